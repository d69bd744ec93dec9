/* global RELEASE */

/**
 * The build puts RELEASE in front of this file, so each new version changes it.
 * @type {{ version: string, files: string[], content: string }}
 */
// @ts-expect-error See above.
const { version, files, content } = RELEASE;

const worker = /** @type {ServiceWorkerGlobalScope} */ (/** @type {unknown} */ (self));
const { scope } = worker.registration;

const APP_CACHE_PREFIX = `kotoba-app ${scope} `;
const APP_CACHE = APP_CACHE_PREFIX + version;
/** Shared with the page, which fills it on the first visit so as to show the progress. */
const CONTENT_CACHE = 'kotoba-content';

/** @param {Cache} cache @param {string} file */
async function keep(cache, file) {
  // A name with a hash in it always means the same bytes, so an older version's copy will do.
  const isHashed = file.startsWith('assets/');
  const old = isHashed ? await caches.match(file) : undefined;
  if (old) await cache.put(file, old);
  else await cache.add(new Request(file, { cache: isHashed ? 'default' : 'reload' }));
}

async function install() {
  const cache = await caches.open(APP_CACHE);
  await Promise.all(files.map((file) => keep(cache, file)));
  // An update takes over only once it has all that it needs to start offline.
  const contentCache = await caches.open(CONTENT_CACHE);
  if (worker.registration.active && !(await contentCache.match(content)))
    await contentCache.add(content);
  await worker.skipWaiting();
}

async function dropOldVersions() {
  for (const name of await caches.keys()) {
    if (name.startsWith(APP_CACHE_PREFIX) && name !== APP_CACHE) await caches.delete(name);
  }
  const contentCache = await caches.open(CONTENT_CACHE);
  for (const { url } of await contentCache.keys()) {
    if (url.startsWith(scope) && url !== scope + content) await contentCache.delete(url);
  }
  await worker.clients.claim();
}

/** @param {Request} request @param {string} file */
async function answer(request, file) {
  const kept = await caches.match(file, { cacheName: APP_CACHE, ignoreVary: true });
  // Some servers redirect index.html to its folder, and a page may not come from a redirect.
  return kept ? new Response(kept.body, kept) : fetch(request);
}

worker.addEventListener('install', (event) => event.waitUntil(install()));
worker.addEventListener('activate', (event) => event.waitUntil(dropOldVersions()));
worker.addEventListener('fetch', (event) => {
  const file = event.request.url.split(/[?#]/)[0].replace(scope, '') || 'index.html';
  if (files.includes(file)) event.respondWith(answer(event.request, file));
});
