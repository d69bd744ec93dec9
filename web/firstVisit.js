/* global PACKS */
import { startDownloads } from '../src/platform/contentDownload.web.js';
import { logError } from '../src/platform/log.js';
import { startSqliteEarly } from './startSqliteEarly.js';

/** The host may compress nothing, so the build leaves a gzipped copy of the app's script. */
async function fetchPackedApp() {
  const { content: address } = /** @type {HTMLMetaElement} */ (
    document.querySelector('meta[name=packed-app]')
  );
  const body = /** @type {ReadableStream} */ ((await fetch(address)).body);
  return new Response(body.pipeThrough(new DecompressionStream('gzip'))).text();
}

/**
 * Gives the app's script the line to itself, then keeps the line and SQLite's worker busy while it starts.
 * @param {() => Promise<unknown>} loadPlainApp Used if the packed copy does not arrive whole.
 */
export async function startFirstVisit(loadPlainApp) {
  const text = await fetchPackedApp().catch((error) => logError('unpacking the app', error));
  startDownloads([...PACKS.engine, ...PACKS.starter.parts]);
  startSqliteEarly();
  if (!text) return void loadPlainApp();
  document.head.append(Object.assign(document.createElement('script'), { type: 'module', text }));
}
