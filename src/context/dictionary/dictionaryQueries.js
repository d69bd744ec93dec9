import { readPhraseIndex } from '../../data/content/phrases.js';
import { searchAnything } from '../../data/content/searchAnything.js';
import { defineQuery } from '../store/defineQuery.js';

export const useSearch = defineQuery(
  'search',
  async ({ content }, /** @type {string} */ text) => ({
    text,
    ...(await searchAnything(content, text)),
  }),
  [],
  { showsLast: true },
);

/** Read when the tab opens, so that finding phrases costs a search no statement. */
export const usePhraseIndex = defineQuery('phraseIndex', ({ content }) => readPhraseIndex(content));
