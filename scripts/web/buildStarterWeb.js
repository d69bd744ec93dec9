import buildStarter from '../content/buildStarter.cjs';
import { buildWeb } from './buildWeb.js';

/** The browser app on the starter dictionary, apart from the app's own build. */
export const STARTER = { contentFolder: 'build/test', outFolder: 'build/test/web' };

export async function buildStarterWeb() {
  buildStarter();
  await buildWeb(STARTER);
}
