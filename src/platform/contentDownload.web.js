/** The service worker fills and prunes the same cache when a new version arrives. */
const CACHE = 'kotoba-content';

/** @param {string} url */
async function fetchContent(url) {
  const response = await fetch(url).catch(() => {
    throw new Error('The dictionary could not be downloaded. Check your connection.');
  });
  if (!response.ok) throw new Error(`The dictionary could not be downloaded (${response.status}).`);
  return response;
}

/**
 * Hands the unpacked dictionary to `save`, and keeps the download as the "app package" from which a
 * damaged copy can be replaced offline.
 * @param {{ url: string, bytes: number }} content
 * @param {(nextChunk: () => Promise<Uint8Array | undefined>) => Promise<unknown>} save
 * @param {(fraction: number) => void} onProgress
 */
export async function unpackContent({ url, bytes }, save, onProgress) {
  const cache = await caches.open(CACHE);
  const kept = await cache.match(url);
  const response = kept ?? (await fetchContent(url));
  const spare = kept ? null : response.clone();
  const packed = /** @type {ReadableStream} */ (response.body);
  const reader = packed.pipeThrough(new DecompressionStream('gzip')).getReader();

  let received = 0;
  let reportedPercent = 0;
  async function nextChunk() {
    const { value } = await reader.read().catch(async () => {
      await cache.delete(url);
      throw new Error('The dictionary arrived incomplete. Check your connection.');
    });
    received += value?.length ?? 0;
    const percent = Math.floor((100 * received) / bytes);
    if (percent > reportedPercent) onProgress((reportedPercent = percent) / 100);
    return value;
  }

  await save(nextChunk);
  // Without room for the spare, the app still works.
  if (spare) await cache.put(url, spare).catch(() => {});
}
