import { execFileSync } from 'node:child_process';
import { buildWeb } from './buildWeb.js';

/** The browser app on the starter dictionary, apart from the app's own build. */
export const STARTER = { contentFolder: 'build/test', outFolder: 'build/test/web' };

export async function buildStarterWeb() {
  execFileSync(process.execPath, ['scripts/content/build.js', '--out', STARTER.contentFolder], {
    env: { ...process.env, CONTENT_SOURCES: 'none' },
  });
  await buildWeb(STARTER);
}
