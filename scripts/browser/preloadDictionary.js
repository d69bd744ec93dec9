import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { PARTS_FOLDER } from '../web/packFile.js';

/**
 * Fills the browser's cache as an update does, so that the app's first launch is on the full
 * dictionary and not on the starter.
 * @param {import('@playwright/test').BrowserContext} context
 * @param {string} url Where the folder is served.
 * @param {string} folder A built app.
 */
export async function preloadDictionary(context, url, folder) {
  const page = await context.newPage();
  await page.goto(`${url}icon-192.png`);
  await page.evaluate(
    async (files) => (await caches.open('kotoba-content')).addAll(files),
    readdirSync(join(folder, PARTS_FOLDER)).map((name) => `${PARTS_FOLDER}/${name}`),
  );
  await page.close();
}
