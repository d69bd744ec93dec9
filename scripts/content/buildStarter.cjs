const { execFileSync } = require('node:child_process');

/** Builds the starter dictionary that the tests read, apart from the app's own content. */
module.exports = () => {
  execFileSync(process.execPath, ['scripts/content/build.js', '--out', 'build/test'], {
    env: { ...process.env, CONTENT_SOURCES: 'none' },
  });
};
