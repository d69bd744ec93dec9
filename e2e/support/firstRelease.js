import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Release 0.1.0. */
const COMMIT = 'd44d784';
const CHECKOUT = `.cache/release-${COMMIT}`;
const BUILD = `await (await import('./scripts/web/buildStarterWeb.js')).buildStarterWeb()`;

/** Builds 0.1.0 on its starter, from git's history, and gives the folder. A shallow clone fails. */
export function buildFirstRelease() {
  const folder = join(CHECKOUT, 'build/test/web');
  if (existsSync(join(folder, 'serviceWorker.js'))) return folder;

  rmSync(CHECKOUT, { recursive: true, force: true });
  mkdirSync(CHECKOUT, { recursive: true });
  execFileSync('git', ['archive', '--output', join(CHECKOUT, 'source.tar'), COMMIT]);
  execFileSync('tar', ['-xf', 'source.tar'], { cwd: CHECKOUT });
  symlinkSync(resolve('node_modules'), join(CHECKOUT, 'node_modules'));
  execFileSync(process.execPath, ['--input-type=module', '-e', BUILD], { cwd: CHECKOUT });
  return folder;
}
