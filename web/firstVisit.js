/* global PACKS */
import { startDownloads } from '../src/platform/contentDownload.web.js';
import { logError } from '../src/platform/log.js';
import { startWorkerFrom } from '../src/platform/sqliteCalls.web.js';
import { startSqliteEarly } from './startSqliteEarly.js';

/**
 * The host may compress nothing, so the build leaves gzipped copies of the scripts.
 * @param {'app' | 'worker'} name
 * @returns {Promise<string | void>} Nothing, if the copy does not arrive whole.
 */
async function fetchPacked(name) {
  const { content: address } = /** @type {HTMLMetaElement} */ (
    document.querySelector(`meta[name=packed-${name}]`)
  );
  try {
    const body = /** @type {ReadableStream} */ ((await fetch(address)).body);
    return await new Response(body.pipeThrough(new DecompressionStream('gzip'))).text();
  } catch (error) {
    logError(`unpacking the ${name}`, error);
  }
}

/**
 * Gives the scripts the line to themselves, then keeps the line and SQLite's worker busy while the app starts.
 * @param {() => Promise<unknown>} loadPlainApp Used in place of a packed copy that failed.
 */
export async function startFirstVisit(loadPlainApp) {
  const [text, worker] = await Promise.all([fetchPacked('app'), fetchPacked('worker')]);
  startDownloads([...PACKS.engine, ...PACKS.starter.parts]);
  if (worker) startWorkerFrom(new Blob([worker], { type: 'text/javascript' }));
  startSqliteEarly();
  if (!text) return void loadPlainApp();
  document.head.append(Object.assign(document.createElement('script'), { type: 'module', text }));
}
