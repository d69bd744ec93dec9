import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';

export const REACT_NATIVE = 'node_modules/react-native';

/** @param {string} path */
export const read = (path) => readFileSync(path, 'utf8');

/** @param {string} path */
export const readJson = (path) => JSON.parse(read(path));

/** Each match's first group. @param {string} text @param {RegExp} pattern */
export const found = (text, pattern) =>
  [...text.matchAll(new RegExp(pattern, 'g'))].map((hit) => hit[1]);

/** @param {string} program @param {string[]} args @param {{ cwd?: string, env?: NodeJS.ProcessEnv }} [options] */
export function run(program, args, options) {
  const { status, stdout, stderr, error } = spawnSync(program, args, {
    ...options,
    encoding: 'utf8',
  });
  assert.equal(status, 0, `${program} ${args.join(' ')}\n${error ?? stdout + stderr}`);
  return { stdout, stderr };
}

/** A folder that is removed when the checks end. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'kotoba-native-'));
  after(() => rmSync(folder, { recursive: true }));
  return folder;
}

export const nativeLibraries = Object.keys(readJson('package.json').dependencies).filter((name) =>
  readdirSync(`node_modules/${name}`).some(
    (file) => file.endsWith('.podspec') && name !== 'react-native',
  ),
);
