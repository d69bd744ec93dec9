import { searchDictionary } from '../../data/content/search.js';
import { getSubjects } from '../../data/content/subjects.js';
import { defineQuery } from '../store/defineQuery.js';

export const useSearch = defineQuery('search', async ({ content }, /** @type {string} */ text) => ({
  text,
  results: await searchDictionary(content, text),
}));

/** Null for an own card, and for what the dictionary lacks. */
export const useSubject = defineQuery(
  'subject',
  async ({ content }, /** @type {import('../../core/item.js').Item} */ item) =>
    (await getSubjects(content, [item])).at(0) ?? null,
);
