// Usage: npm run screens [-- SCENE…]
// Writes a light and a dark picture of every screen. They show the starter dictionary, so that
// nothing made from other people's data is committed.
import { chromium } from '@playwright/test';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { installLearner } from '../browser/installLearner.js';
import { launchOptions } from '../browser/launchOptions.js';
import { Learner } from '../browser/Learner.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';
import { seededRandom } from '../chance/seededRandom.js';
import { buildStarterWeb, STARTER } from '../web/buildStarterWeb.js';
import { serveFolder } from '../web/serveFolder.js';
import { simulateLearner } from './simulateLearner.js';

/**
 * @typedef {object} Stage
 * @property {import('@playwright/test').Page} page
 * @property {Learner} learner
 * @property {string} url
 * @property {(name: string, readyAt: string | RegExp, of?: Learner) => Promise<void>} picture
 *
 * @typedef {(stage: Stage) => Promise<void>} Scene
 */

const FOLDER = 'screens';
const LEARNER_FILE = `${STARTER.contentFolder}/pictured-learner.db`;
const NOW = new Date(2027, 2, 30, 18).getTime();
const SETTLE_MS = 400;

await buildStarterWeb();
rmSync(LEARNER_FILE, { force: true });
const databases = {
  content: openNodeDatabase(`${STARTER.contentFolder}/content.db`, { readOnly: true }),
  learner: openNodeDatabase(LEARNER_FILE),
};
const settings = await simulateLearner(databases, { now: NOW, random: seededRandom(1) });
await databases.learner.close();

const server = await serveFolder(STARTER.outFolder, 0);
const browser = await chromium.launch(launchOptions);

/** @param {string} file In `scenes`. Each starts on Home, in a profile of its own. */
async function play(file) {
  const { default: scene, isFreshInstall } = await import(`./scenes/${file}`);
  const context = await browser.newContext({
    viewport: { width: 390, height: 780 },
    deviceScaleFactor: 2,
  });
  await context.clock.setSystemTime(NOW);
  // Headless Chromium has no voices, and would draw every speaker button dimmed.
  await context.addInitScript(() =>
    Object.assign(speechSynthesis, { getVoices: () => [{ lang: 'ja-JP', localService: true }] }),
  );
  const page = await context.newPage();
  const learner = new Learner(page);

  /** @type {Stage['picture']} */
  async function picture(name, text, { page: shown, sees } = learner) {
    await sees(text);
    for (const colorScheme of /** @type {const} */ (['light', 'dark'])) {
      await shown.emulateMedia({ colorScheme });
      await shown.waitForTimeout(SETTLE_MS);
      await shown.screenshot({ path: `${FOLDER}/${name}-${colorScheme}.png` });
    }
  }

  await page.goto(server.url);
  await learner.sees('Start learning');
  if (!isFreshInstall) await installLearner(page, LEARNER_FILE, settings);
  await scene({ page, learner, picture, url: server.url });
  await context.close();
}

const chosen = process.argv.slice(2).map((name) => `${name}.js`);
if (!chosen.length) rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER, { recursive: true });
for (const file of chosen.length ? chosen : readdirSync('scripts/screens/scenes')) await play(file);

await browser.close();
await server.close();
console.log(`The pictures are in ${FOLDER}/.`);
