import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Release 0.1.0. */
const COMMIT = 'd44d784';
const CHECKOUT = `.cache/release-${COMMIT}`;
const BUILD = `await (await import('./scripts/web/buildStarterWeb.js')).buildStarterWeb()`;

function requireFirstRelease() {
  if (spawnSync('git', ['cat-file', '-e', `${COMMIT}^{commit}`]).status === 0) return;
  throw new Error(
    `The update test builds release 0.1.0 from commit ${COMMIT}, which git cannot find here. ` +
      'In a shallow clone, run `git fetch --unshallow`. Otherwise install git and use a full clone.',
  );
}

/** Builds 0.1.0 on its starter, from git's history, and gives the folder. */
export function buildFirstRelease() {
  const folder = join(CHECKOUT, 'build/test/web');
  if (existsSync(join(folder, 'serviceWorker.js'))) return folder;

  requireFirstRelease();
  rmSync(CHECKOUT, { recursive: true, force: true });
  mkdirSync(CHECKOUT, { recursive: true });
  execFileSync('git', ['archive', '--output', join(CHECKOUT, 'source.tar'), COMMIT]);
  execFileSync('tar', ['-xf', 'source.tar'], { cwd: CHECKOUT });
  symlinkSync(resolve('node_modules'), join(CHECKOUT, 'node_modules'));
  execFileSync(process.execPath, ['--input-type=module', '-e', BUILD], { cwd: CHECKOUT });
  return folder;
}
