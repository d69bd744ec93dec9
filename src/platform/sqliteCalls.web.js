/* global PACKS */
import { connectionError, fetchParts } from './contentDownload.web.js';

/** @import { Commands } from './sqliteWorker.web.js' */

/** @type {Worker | undefined} */
let worker;

/** @type {Map<number, { resolve(value: any): void, reject(error: Error): void, onProgress?(fraction: number): void }>} */
const calls = new Map();
let lastCallId = 0;

/**
 * @template {keyof Commands} Name
 * @param {Name} command
 * @param {Parameters<Commands[Name]>[0]} args
 * @param {(fraction: number) => void} [onProgress]
 * @returns {Promise<Awaited<ReturnType<Commands[Name]>>>}
 */
export const call = (command, args, onProgress) =>
  new Promise((resolve, reject) => {
    if (!worker) throw connectionError('SQLite’s worker did not load.');
    calls.set(++lastCallId, { resolve, reject, onProgress });
    worker.postMessage({ id: lastCallId, command, args });
  });

/** @param {MessageEvent<{ id: number, progress?: number, error?: string, result?: unknown }>} event */
function onMessage({ data: { id, progress, error, result } }) {
  const pending = calls.get(id);
  if (progress !== undefined) return pending?.onProgress?.(progress);
  calls.delete(id);
  if (error === undefined) pending?.resolve(result);
  else pending?.reject(new Error(error));
}

function onLoadFailure() {
  worker = undefined;
  for (const { reject } of calls.values()) reject(connectionError('SQLite’s worker did not load.'));
  calls.clear();
}

/** @param {Worker} started */
const listenTo = (started) =>
  Object.assign(started, { onmessage: onMessage, onerror: onLoadFailure });

/** If this copy of the worker's script fails, the next start fetches the plain one. @param {Blob} script */
export function startWorkerFrom(script) {
  worker = listenTo(new Worker(URL.createObjectURL(script), { type: 'module' }));
}

async function start() {
  worker ??= listenTo(
    new Worker(new URL('./sqliteWorker.web.js', import.meta.url), { type: 'module' }),
  );
  await call('start', { parts: await fetchParts(PACKS.engine, { mustKeep: false }) });
}

/** @type {Promise<void> | undefined} */
let started;

/** Starts it once, or again after a failure. */
export const startSqlite = () =>
  (started ??= start().catch((error) => {
    started = undefined;
    throw error;
  }));

// A page in the back/forward cache would hold on to the files, and shut every other tab out.
addEventListener('pagehide', ({ persisted }) => persisted && worker?.terminate());
