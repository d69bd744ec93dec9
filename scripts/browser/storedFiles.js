// Reaches into the browser's private file system, where the app keeps its databases.

import { expect } from '@playwright/test';

/** @import { Page } from '@playwright/test' */

/**
 * Leaves the app for another page of its origin, which frees its files.
 * @param {Page} page
 */
export const closeApp = (page) => page.goto(new URL('icon-192.png', page.url()).href);

/**
 * Runs in the page. SQLite's pool gives each file a random name and a header with the real one.
 * @param {{ prefix: string, replace?: boolean }} change The new bytes wait in the page's file input.
 */
async function accessInPage({ prefix, replace }) {
  const HEADER_BYTES = 4096;
  const root = await navigator.storage.getDirectory();
  const pool = await (await root.getDirectoryHandle('.kotoba')).getDirectoryHandle('.opaque');
  for await (const handle of /** @type {any} */ (pool).values()) {
    const file = await handle.getFile();
    const [name] = (await file.slice(0, 512).text()).split('\0');
    if (!name.startsWith(`/${prefix}`) || !name.endsWith('.db')) continue;
    if (!replace) return new Uint8Array(await file.slice(HEADER_BYTES).arrayBuffer()).toBase64();

    const bytes = new Blob([
      await file.slice(0, HEADER_BYTES).arrayBuffer(),
      ...(document.querySelector('input')?.files ?? []),
    ]);
    await bytes.stream().pipeTo(await handle.createWritable());
    return '';
  }
  throw new Error(`No stored file starts with ${prefix}.`);
}

/** @param {Page} page @param {string} prefix The start of the file's name. */
export const readStoredFile = async (page, prefix) =>
  Buffer.from(await page.evaluate(accessInPage, { prefix }), 'base64');

/**
 * Call `closeApp` first. Its worker lets go of the files a moment after the page has gone.
 * @param {Page} page @param {string} prefix @param {Buffer | string} source Bytes, or a path.
 */
export async function writeStoredFile(page, prefix, source) {
  // As an argument, a large file would take a slowed page minutes to parse.
  await page.evaluate(() => (document.body.innerHTML = '<input type="file">'));
  const file = typeof source === 'string' ? source : { name: 'file', mimeType: '', buffer: source };
  await page.setInputFiles('input', file);
  const change = { prefix, replace: true };
  await expect(() => page.evaluate(accessInPage, change)).toPass({ timeout: 30_000 });
}

/**
 * Runs in the page, on the store that src/platform/storage.web.js makes.
 * @param {string | undefined} text Without it, it only reads.
 */
async function accessSettings(text) {
  /** @param {IDBRequest} request */
  const answer = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const db = await answer(indexedDB.open('kotoba'));
  const store = db.transaction('values', 'readwrite').objectStore('values');
  if (text !== undefined) store.put(text, 'settings');
  const stored = await answer(store.get('settings'));
  await new Promise((resolve) => (store.transaction.oncomplete = resolve));
  db.close();
  return stored;
}

/** @param {Page} page @param {string} text */
export const storeSettings = (page, text) => page.evaluate(accessSettings, text);

/** @param {Page} page @returns {Promise<string>} */
export const storedSettings = (page) => page.evaluate(accessSettings, undefined);
