import { closeApp, storeSettings, writeStoredFile } from './storedFiles.js';

/**
 * Gives an app that has been opened once a learner file and settings, and opens it again.
 * @param {import('@playwright/test').Page} page
 * @param {string} learnerPath
 * @param {Partial<import('../../src/core/settings.js').Settings>} settings
 */
export async function installLearner(page, learnerPath, settings) {
  await closeApp(page);
  await writeStoredFile(page, 'learner.db', learnerPath);
  await storeSettings(page, JSON.stringify(settings));
  await page.goto(new URL('./', page.url()).href);
}
