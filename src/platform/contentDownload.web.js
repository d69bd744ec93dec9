// Fetches and keeps the packed parts of SQLite and the dictionaries, for page and service worker.

/**
 * @import { Trouble } from './download.js'
 * @typedef {(countSoFar: number) => void} OnBytes
 */

/** Kept parts are the "app package", from which a damaged dictionary is replaced offline. */
const CACHE = 'kotoba-content';
const STALL_MS = 10_000;

export class DownloadError extends Error {
  /** @param {Trouble} trouble @param {string} detail */
  constructor(trouble, detail) {
    super(`A download failed (${trouble}): ${detail}`);
    this.trouble = trouble;
  }
}

/** The trouble behind a request that got no whole answer. @param {string} detail */
export const connectionError = (detail) =>
  new DownloadError(navigator.onLine ? 'cut' : 'offline', detail);

/** @param {Part} part */
const addressOf = ({ file }) => new URL(file, location.href).href;

/** @param {Blob} blob */
async function hashOf(blob) {
  const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/**
 * The hash is checked here: with its own `integrity`, fetch would hide the progress and the cause.
 * @param {Part} part @param {OnBytes} onBytes
 */
async function download(part, onBytes) {
  const stall = new AbortController();
  let timer = setTimeout(() => stall.abort(), STALL_MS);
  const chunks = [];
  let count = 0;
  try {
    const response = await fetch(addressOf(part), { cache: 'no-store', signal: stall.signal });
    if (!response.ok) throw new DownloadError('refused', `${response.status} for ${part.file}`);
    const reader = /** @type {ReadableStream} */ (response.body).getReader();
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      clearTimeout(timer);
      timer = setTimeout(() => stall.abort(), STALL_MS);
      chunks.push(read.value);
      onBytes((count += read.value.length));
    }
  } catch (error) {
    if (error instanceof DownloadError) throw error;
    if (stall.signal.aborted) throw new DownloadError('stalled', part.file);
    throw connectionError(`${error} for ${part.file}`);
  } finally {
    clearTimeout(timer);
  }
  const blob = new Blob(chunks);
  if ((await hashOf(blob)) !== part.hash) throw new DownloadError('wrongFile', part.file);
  return blob;
}

/** @param {Part} part */
const findKept = (part) => caches.match(addressOf(part), { cacheName: CACHE });

/** @param {Part[]} parts */
export const areKept = async (parts) => (await Promise.all(parts.map(findKept))).every(Boolean);

/**
 * @param {Part} part @param {OnBytes} onBytes
 * @returns {Promise<{ blob: Blob, refusal?: string }>} With why it could not be kept, if so.
 */
async function downloadAndKeep(part, onBytes) {
  const blob = await download(part, onBytes);
  try {
    await (await caches.open(CACHE)).put(addressOf(part), new Response(blob));
    return { blob };
  } catch (error) {
    return { blob, refusal: String(error) };
  }
}

/** @type {Map<string, { listeners: OnBytes[], result: ReturnType<typeof downloadAndKeep> }>} */
const underWay = new Map();

/** Callers who want a part at the same time get one download. @type {typeof downloadAndKeep} */
function share(part, onBytes) {
  const running = underWay.get(part.file);
  if (running) {
    running.listeners.push(onBytes);
    return running.result;
  }
  const listeners = [onBytes];
  const result = downloadAndKeep(part, (count) =>
    listeners.forEach((listener) => listener(count)),
  ).finally(() => underWay.delete(part.file));
  underWay.set(part.file, { listeners, result });
  return result;
}

/**
 * Sends the requests at once: a look in the cache would have to wait for a busy page. It leaves a
 * failure for `fetchParts` to meet and report.
 * @param {Part[]} parts
 */
export const startDownloads = (parts) =>
  Promise.allSettled(parts.map((part) => share(part, () => {})));

/**
 * Downloads those of the parts that are not kept yet, and so resumes where an earlier call ended.
 * @param {Part[]} parts
 * @param {object} [options]
 * @param {(fraction: number) => void} [options.onProgress]
 * @param {boolean} [options.mustKeep] Otherwise a part that finds no room is only handed back.
 */
export async function fetchParts(parts, { onProgress = () => {}, mustKeep = true } = {}) {
  const total = parts.reduce((sum, { bytes }) => sum + bytes, 0);
  let done = 0;
  /** @type {Blob[]} */
  const blobs = [];
  for (const part of parts) {
    const kept = await findKept(part);
    const { blob, refusal } = kept
      ? { blob: await kept.blob() }
      : await share(part, (count) => onProgress(Math.min(1, (done + count) / total)));
    if (refusal && mustKeep) throw new DownloadError('noRoom', refusal);
    blobs.push(blob);
    done += part.bytes;
  }
  return blobs;
}

/** @param {Part[]} parts */
export async function dropParts(parts) {
  const cache = await caches.open(CACHE);
  await Promise.all(parts.map((part) => cache.delete(addressOf(part))));
}

/** Drops what earlier versions at this address have kept. @param {Part[]} parts */
export async function dropAllBut(parts) {
  const wanted = parts.map(addressOf);
  const cache = await caches.open(CACHE);
  for (const { url } of await cache.keys()) {
    if (url.startsWith(new URL('./', location.href).href) && !wanted.includes(url)) {
      await cache.delete(url);
    }
  }
}
