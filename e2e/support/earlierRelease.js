import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const RELEASES = { '0.1.0': 'd44d784', '0.2.0': '423cc57' };

const BUILD = `await (await import('./scripts/web/buildStarterWeb.js')).buildStarterWeb()`;

function requireCommit(release) {
  const commit = RELEASES[release];
  if (spawnSync('git', ['cat-file', '-e', `${commit}^{commit}`]).status === 0) return;
  throw new Error(
    `The update test builds release ${release} from commit ${commit}, which git cannot find here. ` +
      'In a shallow clone, run `git fetch --unshallow`. Otherwise install git and use a full clone.',
  );
}

/** Builds a release on its starter, from git's history, and gives the folder. */
export function buildRelease(release) {
  const checkout = `.cache/release-${RELEASES[release]}`;
  const folder = join(checkout, 'build/test/web');
  if (existsSync(join(folder, 'serviceWorker.js'))) return folder;

  requireCommit(release);
  rmSync(checkout, { recursive: true, force: true });
  mkdirSync(checkout, { recursive: true });
  execFileSync('git', ['archive', '--output', join(checkout, 'source.tar'), RELEASES[release]]);
  execFileSync('tar', ['-xf', 'source.tar'], { cwd: checkout });
  symlinkSync(resolve('node_modules'), join(checkout, 'node_modules'));
  execFileSync(process.execPath, ['--input-type=module', '-e', BUILD], { cwd: checkout });
  return folder;
}
