import buildStarter from '../content/buildStarter.cjs';
import { buildWeb, STARTER_FOLDER } from './buildWeb.js';

/** The browser app on the starter dictionary, apart from the app's own build. */
export const STARTER = { contentFolder: STARTER_FOLDER, outFolder: `${STARTER_FOLDER}/web` };

export async function buildStarterWeb() {
  buildStarter();
  await buildWeb(STARTER);
}
