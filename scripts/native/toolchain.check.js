// The steps of a phone build that need neither Gradle nor Xcode, called as those tools call them.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { nativeLibraries, REACT_NATIVE, read, readJson, run, scratchFolder } from './checkTools.js';

/** @type {Record<string, string>} */
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const BUNDLERS = {
  android: [`${REACT_NATIVE}/cli.js`, 'bundle'],
  ios: [
    `${REACT_NATIVE}/scripts/bundle.js`,
    'bundle',
    '--config-cmd',
    `node ${REACT_NATIVE}/cli.js config`,
  ],
};

const out = scratchFolder();

/** @param {string} name */
const packageOf = (name) => readJson(`node_modules/${name}/package.json`);

for (const [platform, bundler] of Object.entries(BUNDLERS)) {
  test(`the ${platform} release bundle holds only phone code, and hermesc compiles it`, (t) => {
    const bundle = join(out, `${platform}.js`);
    run(process.execPath, [
      ...bundler,
      ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', 'index.js', '--assets-dest', join(out, platform)],
      ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    ]);
    /** @type {{ sections: { map: { sources: string[] } }[] }} */
    const { sections } = readJson(`${bundle}.map`);
    const sources = sections.flatMap(({ map }) => map.sources);
    assert.ok(sources.some((source) => /src.platform.sqlite\.js$/.test(source)));
    const forBrowsers = /src.platform.*\.web\.js$|react-native-web|react-dom|sqlite-wasm/;
    assert.deepEqual(
      sources.filter((source) => forBrowsers.test(source)),
      [],
    );
    assert.ok(read(bundle).includes(readJson('build/content.json').version));

    const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`;
    run(hermesc, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
    t.diagnostic(`${(statSync(`${bundle}.hbc`).size / 1e6).toFixed(1)} MB of bytecode`);
  });
}

test('autolinking links every native library on both systems', () => {
  const { stdout, stderr } = run(process.execPath, [`${REACT_NATIVE}/cli.js`, 'config']);
  assert.doesNotMatch(stderr, /invalid/i);
  const { project, dependencies } = JSON.parse(stdout);
  assert.equal(project.ios.automaticPodsInstallation, true);
  assert.deepEqual(Object.keys(dependencies).sort(), nativeLibraries.toSorted());
  for (const { name, platforms } of Object.values(dependencies)) {
    assert.ok(existsSync(platforms.ios?.podspecPath), `${name} has no podspec`);
    const gradle = read(join(platforms.android.sourceDir, 'build.gradle'));
    assert.doesNotMatch(gradle, /jcenter\(/, `${name} uses a repository that Gradle 9 removed`);
    assert.match(gradle, /namespace/, `${name} has no namespace`);
  }
});

test('codegen writes the interfaces of every library that declares some', () => {
  const generated = join(out, 'codegen');
  const codegen = `${REACT_NATIVE}/scripts/generate-codegen-artifacts.js`;
  run(process.execPath, [
    codegen,
    '--path',
    '.',
    '--targetPlatform',
    'all',
    '--outputPath',
    generated,
  ]);
  const files = readdirSync(generated, { recursive: true, encoding: 'utf8' });
  const names = nativeLibraries.flatMap((name) => packageOf(name).codegenConfig?.name ?? []);
  assert.notDeepEqual(names, []);
  for (const name of names) {
    for (const ending of ['.cpp', '.mm']) {
      const file = `${name}-generated${ending}`;
      assert.ok(
        files.some((path) => path.endsWith(file)),
        `${file} is missing`,
      );
    }
  }
});
