// The patched steps of `npm run ios` and `npm run android`, with stand-ins for CocoaPods and Metro.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdirSync, realpathSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { test } from 'node:test';
import { REACT_NATIVE, read, run, scratchFolder } from './checkTools.js';

const NEEDS_A_SHELL = { skip: process.platform === 'win32' };
const CLI = resolve('node_modules/@react-native-community');

/** @param {string} path @param {string} text */
function write(path, text) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text, { mode: 0o755 });
}

function freshClone() {
  const root = scratchFolder();
  for (const path of ['package.json', 'Gemfile', 'ios/Podfile', 'ios/Kotoba.xcodeproj']) {
    cpSync(path, join(root, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
  write(join(root, 'build/content.db'), 'the dictionary');
  return root;
}

/** Fails where `pod install` would: the Podfile names a pod that codegen writes. */
const BUNDLER = `#!/bin/sh
[ "$*" != "exec pod install" ] && exit 0
[ -f build/generated/ios/ReactCodegen/ReactCodegen.podspec ] && : > Podfile.lock
`;

for (const [command, forceInstall] of [
  ['npm run ios', false],
  ['npm run ios -- --force-pods', true],
]) {
  test(`${command} runs codegen before the pods, and keeps the dictionary`, NEEDS_A_SHELL, () => {
    const root = freshClone();
    write(join(root, 'bin/bundle'), BUNDLER);
    const args = [root, join(root, 'ios'), {}, 'ios', resolve(REACT_NATIVE), { forceInstall }];
    const install = `require('${CLI}/cli-config-apple').resolvePods(...${JSON.stringify(args)})`;
    run(process.execPath, ['--eval', install], {
      cwd: root,
      env: { HOME: root, PATH: `${root}/bin:${root}/node_modules/.bin:/usr/bin:/bin` },
    });
    assert.ok(existsSync(join(root, 'ios/Podfile.lock')));
    assert.equal(read(join(root, 'build/content.db')), 'the dictionary');
  });
}

test("Metro's terminal uses the project's Node, not the system's", NEEDS_A_SHELL, () => {
  const folder = scratchFolder();
  const launcher = join(folder, 'launchPackager.command');
  cpSync(`${CLI}/cli-tools/build/launchPackager.command`, launcher);
  write(
    join(folder, '.packager.env'),
    `PROJECT_ROOT="${resolve()}"\nREACT_NATIVE_PATH="${folder}"`,
  );
  write(join(folder, 'cli.js'), '#!/usr/bin/env node\nconsole.log(process.execPath);');
  const { stdout } = run(launcher, [], { env: { CI: '1', PATH: '/usr/bin:/bin' } });
  assert.equal(stdout.trim(), realpathSync('node_modules/.bin/node'));
});
