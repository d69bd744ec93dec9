// Usage: node scripts/content/build.js [--out DIR] [--if-stale] [--release]. See docs/content.md.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { buildContent } from './buildContent.js';
import { ContentError } from './ContentError.js';
import { CONTENT_DIR } from './course/readCourse.js';
import { chooseSources } from './sources/chooseSources.js';

const { values: flags } = parseArgs({
  options: {
    out: { type: 'string' },
    'if-stale': { type: 'boolean' },
    release: { type: 'boolean' },
  },
});

// The user's paths are resolved before moving to the project's root, where all others start.
const options = {
  ...chooseSources(process.env.CONTENT_SOURCES),
  outDir: flags.out ? resolve(flags.out) : 'build',
  contentDir: CONTENT_DIR,
  ifStale: flags['if-stale'],
  release: flags.release,
  report: console.log,
};
process.chdir(resolve(import.meta.dirname, '../..'));

try {
  await buildContent(options);
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
