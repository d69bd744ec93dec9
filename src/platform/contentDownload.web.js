// Fetches and keeps the packed parts of SQLite and the dictionaries, for page and service worker.

/** @import { Trouble } from './download.js' */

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
 * @param {Part} part @param {(count: number) => void} onBytes
 */
async function download(part, onBytes) {
  const stall = new AbortController();
  let timer = setTimeout(() => stall.abort(), STALL_MS);
  const chunks = [];
  try {
    const response = await fetch(addressOf(part), { cache: 'no-store', signal: stall.signal });
    if (!response.ok) throw new DownloadError('refused', `${response.status} for ${part.file}`);
    const reader = /** @type {ReadableStream} */ (response.body).getReader();
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      clearTimeout(timer);
      timer = setTimeout(() => stall.abort(), STALL_MS);
      chunks.push(read.value);
      onBytes(read.value.length);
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
 * Downloads those of the parts that are not kept yet, and so resumes where an earlier call ended.
 * @param {Part[]} parts
 * @param {object} [options]
 * @param {(fraction: number) => void} [options.onProgress]
 * @param {boolean} [options.mustKeep] Otherwise a part that finds no room is only handed back.
 */
export async function fetchParts(parts, { onProgress = () => {}, mustKeep = true } = {}) {
  const total = parts.reduce((sum, { bytes }) => sum + bytes, 0);
  let arrived = 0;
  /** @param {number} count */
  const onBytes = (count) => onProgress(Math.min(1, (arrived += count) / total));

  /** @type {Blob[]} */
  const blobs = [];
  for (const part of parts) {
    const kept = await findKept(part);
    const blob = await (kept ? kept.blob() : download(part, onBytes));
    blobs.push(blob);
    if (kept) {
      arrived += part.bytes;
      continue;
    }
    try {
      await (await caches.open(CACHE)).put(addressOf(part), new Response(blob));
    } catch (error) {
      if (mustKeep) throw new DownloadError('noRoom', String(error));
    }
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
