import { test as base, expect } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import { Learner } from '../../scripts/browser/Learner.js';
import { preloadDictionary } from '../../scripts/browser/preloadDictionary.js';
import { closeApp, readStoredFile, writeStoredFile } from '../../scripts/browser/storedFiles.js';
import { DatabaseSync } from '../../scripts/sqlite/nodeDatabase.js';
import { STARTER } from '../../scripts/web/buildStarterWeb.js';
import { startFileServer } from '../../scripts/web/fileServer.js';

export { expect };

export const FULL_APP = 'build/web';
export const STARTER_APP = STARTER.outFolder;

/** A first visit starts SQLite's worker from a blob, which is in the page's own memory. */
export const isOfSite = (site, url) => url.startsWith(site.url) || url.startsWith('blob:');

export const test = base.extend({
  /** The starter starts sooner, so only the tests that need the whole dictionary ask for it. */
  appFolder: [STARTER_APP, { option: true }],

  async site({ appFolder, context }, use) {
    const site = await startFileServer(appFolder);
    // Tests of the first visit itself set `site.folder` instead.
    if (appFolder === FULL_APP) await preloadDictionary(context, site.url, appFolder);
    const strays = [];
    context.on('request', (request) => isOfSite(site, request.url()) || strays.push(request.url()));
    context.on('weberror', (error) => strays.push(error.error().stack));
    await use(site);
    site.stop();
    expect(strays, 'uncaught errors, and requests outside the app’s folder').toEqual([]);
  },

  learner: ({ page }, use) => use(new Learner(page)),

  /** Closes the app, runs SQL on one of its stored files, and opens the app again. */
  async storedSql({ page, site }, use, testInfo) {
    await use(async (prefix, sql) => {
      await closeApp(page);
      const path = testInfo.outputPath('stored.db');
      writeFileSync(path, await readStoredFile(page, prefix));
      const db = new DatabaseSync(path);
      const rows = db
        .prepare(sql)
        .all()
        .map((row) => ({ ...row }));
      db.close();
      if (!sql.startsWith('SELECT')) await writeStoredFile(page, prefix, readFileSync(path));
      await page.goto(site.url);
      return rows;
    });
  },
});

/**
 * Stops the page's clock at a time in Berlin's winter, and lets the app see it as on a return.
 * Search waits for a pause in typing, so it needs a clock that runs.
 */
export async function setClock(page, time) {
  await page.clock.setFixedTime(instant(time));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export const instant = (time) => Date.parse(`${time}+01:00`);

export async function goOffline(page, site) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  site.stop();
  await page.context().setOffline(true);
}

/** Chromium's offline mode outlasts a reload, but the new page's `navigator.onLine` may not know of it. */
export async function reloadOffline(page) {
  await page.reload();
  await page.context().setOffline(false);
  await page.context().setOffline(true);
}

/** Stands in for the browser's voices. What is said collects in `window.spoken`. */
export const installVoices = (page, voices) =>
  page.addInitScript((list) => {
    window.voices = list;
    window.spoken = [];
    window.SpeechSynthesisUtterance = class {
      constructor(text) {
        this.text = text;
      }
    };
    speechSynthesis.getVoices = () => window.voices;
    speechSynthesis.speak = (utterance) => {
      window.spoken.push(utterance);
      utterance.onstart();
    };
  }, voices);

export const JAPANESE_VOICE = { lang: 'ja-JP', localService: true };
