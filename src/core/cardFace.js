import { mainMeaning } from './entry.js';

/**
 * @import { Entry, Word } from './entry.js'
 * @import { CardFace } from './scheduler.js'
 */

/** @param {Entry} entry @returns {CardFace} */
export const faceOf = (entry) => ({
  entryId: entry.id,
  headword: entry.headword,
  reading: entry.reading,
  meaning: mainMeaning(entry),
});

/**
 * Stands in for an entry that the dictionary no longer has.
 * @param {CardFace} face
 * @returns {Word}
 */
export const wordFromFace = ({ entryId, headword, reading, meaning }) => ({
  id: entryId,
  headword,
  reading,
  spellings: [],
  readings: [],
  senses: [{ glosses: [meaning], pos: [], tags: [], note: null, onlyFor: [] }],
  courseMeaning: null,
  listMeaning: null,
  level: null,
  common: false,
  freqRank: Number.MAX_SAFE_INTEGER,
  examples: [],
  spoken: reading,
  lookalikes: [],
  tagNames: {},
});
