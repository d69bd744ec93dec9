/* global FILES, PACKS */
import { precacheAndRoute } from 'workbox-precaching';
import { dropAllBut, fetchParts } from '../src/platform/contentDownload.web.js';

const worker = /** @type {ServiceWorkerGlobalScope} */ (/** @type {unknown} */ (self));
const { engine, starter, content } = PACKS;

/** The caches of version 0.1.0. */
const OLD_CACHE_PREFIX = `kotoba-app ${worker.registration.scope} `;

// One file that fails its hash fails the install, and the present version carries on. The app keeps
// its place after the `?`, so every query is the same page.
// @ts-expect-error The build defines FILES.
precacheAndRoute(FILES, { ignoreURLParametersMatching: [/.*/] });

/** An update waits for the full dictionary, so that no learner is put back on the starter. */
async function install() {
  const dictionary = worker.registration.active ? content : starter;
  await fetchParts([...engine, ...dictionary.parts]);
  await worker.skipWaiting();
}

async function dropOldVersions() {
  for (const name of await caches.keys()) {
    if (name.startsWith(OLD_CACHE_PREFIX)) await caches.delete(name);
  }
  await dropAllBut([...engine, ...starter.parts, ...content.parts]);
  await worker.clients.claim();
}

worker.addEventListener('install', (event) => event.waitUntil(install()));
worker.addEventListener('activate', (event) => event.waitUntil(dropOldVersions()));
