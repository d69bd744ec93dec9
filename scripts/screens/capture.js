// Writes a light and a dark picture of every screen. They show the starter dictionary, so that
// nothing made from other people's data is committed.
import { chromium } from '@playwright/test';
import { mkdirSync, rmSync } from 'node:fs';
import { installLearner } from '../browser/installLearner.js';
import { launchOptions } from '../browser/launchOptions.js';
import { Learner } from '../browser/Learner.js';
import { openNodeDatabase } from '../nodeDatabase.js';
import { seededRandom } from '../seededRandom.js';
import { buildStarterWeb, STARTER } from '../web/buildStarterWeb.js';
import { serveFolder } from '../web/serveFolder.js';
import { simulateLearner } from './simulateLearner.js';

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

/** @param {string} name @param {string | RegExp} text What shows that the screen is ready. */
async function picture(name, text, { page: shown, sees } = learner) {
  await sees(text);
  for (const colorScheme of /** @type {const} */ (['light', 'dark'])) {
    await shown.emulateMedia({ colorScheme });
    await shown.waitForTimeout(SETTLE_MS);
    await shown.screenshot({ path: `${FOLDER}/${name}-${colorScheme}.png` });
  }
}

/** Gets past the cards that were missed last time, whose intervals all look alike. @param {number} count */
async function skipCards(count) {
  for (let done = 0; done < count; done += 1) await learner.grade('Good');
}

rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER);

await page.goto(server.url);
await picture('welcome', 'Start learning');
const secondTab = new Learner(await context.newPage());
await secondTab.page.goto(server.url);
await picture('launch', 'The app is open elsewhere', secondTab);
await secondTab.page.close();

await installLearner(page, LEARNER_FILE, settings);
await picture('home', 'Continue lesson');
await learner.press('Continue lesson');
await picture('lesson', 'Example');
await learner.press('Back');
await learner.tab('Learn').click();
await picture('learn', 'Greetings');

await learner.tab('Dictionary').click();
await picture('dictionary-idle', 'Any conjugated form');
await learner.search('morning');
await picture('dictionary', '今朝');
await learner.search('taberu');
await learner.results.first().click();
await picture('word', 'Meanings');
await learner.press('Back');

await learner.tab('Review').click();
await skipCards(6);
await picture('review-front', 'Show');
await learner.press('Show');
await picture('review-back', 'Again');
await learner.press(/^Good,/);
await learner.sees('Show');
await learner.reviewAll();
await picture('review-summary', 'Accuracy');

await learner.tab('Home').click();
await learner.press('Settings');
await picture('settings', 'Theme');
await learner.press('Reset progress');
await picture('reset', 'Reset progress?');
await learner.press('Cancel');
await learner.press('About and credits');
await picture('about', 'Kotoba Note');

await learner.press('Back');
await learner.press('Back');
await learner.tab('Dictionary').click();
await page.evaluate(() => {
  Worker.prototype.postMessage = () => {
    throw new Error('disk I/O error');
  };
});
await learner.results.first().click();
await picture('error', 'Something went wrong');

await browser.close();
await server.close();
console.log(`The pictures are in ${FOLDER}/.`);
