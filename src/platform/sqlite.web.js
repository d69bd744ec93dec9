import manifest from '../../build/content.json';

/**
 * @import { Database } from '../data/database.js'
 * @import { Commands } from './sqliteWorker.web.js'
 */

export const contentVersion = manifest.version;

// Started at once, so that SQLite compiles while the first screen draws.
const worker = new Worker(new URL('./sqliteWorker.web.js', import.meta.url), { type: 'module' });

/** @type {Map<number, { resolve(value: any): void, reject(error: Error): void, onProgress?(fraction: number): void }>} */
const calls = new Map();
let lastCallId = 0;

/** @type {Error | undefined} */
let workerError;
worker.onerror = () => {
  workerError = new Error('Part of the app did not load. Reload the page.');
  for (const { reject } of calls.values()) reject(workerError);
};

/** @param {MessageEvent<{ id: number, progress?: number, error?: string, result?: unknown }>} event */
worker.onmessage = ({ data: { id, progress, error, result } }) => {
  const pending = calls.get(id);
  if (progress !== undefined) return pending?.onProgress?.(progress);
  calls.delete(id);
  if (error === undefined) pending?.resolve(result);
  else pending?.reject(new Error(error));
};

/**
 * @template {keyof Commands} Name
 * @param {Name} command
 * @param {Parameters<Commands[Name]>[0]} args
 * @param {(fraction: number) => void} [onProgress]
 * @returns {Promise<Awaited<ReturnType<Commands[Name]>>>}
 */
const call = (command, args, onProgress) =>
  new Promise((resolve, reject) => {
    if (workerError) throw workerError;
    calls.set(++lastCallId, { resolve, reject, onProgress });
    worker.postMessage({ id: lastCallId, command, args });
  });

/** @param {string} file @returns {Database} */
const databaseFor = (file) => ({
  query: (sql, params = []) => call('query', { file, sql, params }),
  batch: (statements) => call('batch', { file, statements }),
  close: () => call('close', { file }),
});

const content = {
  file: `/content-${manifest.version}.db`,
  // Gzipped, under an ending that no server takes as a cue to unpack it on the way.
  url: new URL(`content-${manifest.version}.bin`, location.href).href,
  bytes: manifest.bytes,
};

/** @param {(fraction: number) => void} onProgress */
export async function openContent(onProgress) {
  await call('openContent', content, onProgress);
  return databaseFor(content.file);
}

export const discardContent = () => call('discard', content);

/** @param {string} fileName */
export async function openLearner(fileName) {
  const file = `/${fileName}`;
  await call('openLearner', { file });
  return databaseFor(file);
}

/** @param {string} fileName */
export const discardLearner = (fileName) => call('discard', { file: `/${fileName}` });
