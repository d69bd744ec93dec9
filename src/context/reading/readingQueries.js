/** @import { Segment } from '../../core/dictionary/entry.js' */
/** @import { Thunk } from '../store/store.js' */
import { getWords } from '../../data/content/words.js';
import { defineQuery } from '../store/defineQuery.js';
import { KNOWN_WORDS_TOPICS } from './knownWords.js';
import { readFurigana, readLookups, readSpoken } from './readingReads.js';

export const useFurigana = defineQuery('furigana', readFurigana, KNOWN_WORDS_TOPICS);

/** The entries of a tapped word. The answer says which word it is for, as it outlasts the question. */
export const useCandidates = defineQuery(
  'candidates',
  async ({ content }, /** @type {import('../../core/reading/lookups.js').TapTarget} */ lookup) => ({
    lookup,
    words: await getWords(
      content,
      lookup.candidates.map(({ id }) => id),
    ),
  }),
  [],
  { showsLast: true },
);

/** Read at a tap, so that a sentence that is only looked at costs nothing. @param {Segment[]} segments @returns {Thunk<import('../../core/reading/lookups.js').TapTarget[]>} */
export const findLookups =
  (segments) =>
  (_dispatch, _getState, { databases }) =>
    readLookups(databases, segments);

/** @param {Segment[]} segments @returns {Thunk<string>} */
export const findSpoken =
  (segments) =>
  (_dispatch, _getState, { databases }) =>
    readSpoken(databases, segments);
