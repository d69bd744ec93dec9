import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

/** What a read can depend on, and so what a write can name as changed. */
export const TOPICS = /** @type {const} */ ([
  'cards',
  'reviews',
  'lessons',
  'answers',
  'writing',
  'tests',
  'exams',
  'articles',
  'lookups',
  'plan',
]);

/** @typedef {(typeof TOPICS)[number]} Topic */

/** Each feature adds its reads with `defineQuery`. */
export const api = createApi({
  baseQuery: /** @type {typeof fakeBaseQuery<Error>} */ (fakeBaseQuery)(),
  // Every read depends on 'content', which changes when the full dictionary arrives.
  tagTypes: [...TOPICS, 'content'],
  // SQLite is the cache. An answer that no screen shows could go stale as the day turns.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
