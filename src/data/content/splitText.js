/** @import { Segment } from '../../core/dictionary/entry.js' */
/** @import { Known } from '../../core/split/pieces.js' */
/** @import { Lookup } from '../../core/split/spans.js' */
/** @import { TextWord } from '../../core/split/splitWords.js' */
/** @import { Database } from '../database.js' */
import { postingOf } from '../../core/search/postings.js';
import { toPassage } from '../../core/split/passage.js';
import { findEndings, findSpans, keysFor } from '../../core/split/spans.js';
import { splitWords } from '../../core/split/splitWords.js';
import { readLists, readRows } from './dictionaryTables.js';
import { unpackKnown } from './packedEntry.js';

/** About what a long article needs. */
const MOST_KEPT = 5000;

/** @type {WeakMap<Database, { lists: Map<string, string>, lookups: Map<string, Lookup>, known: Map<number, Known> }>} */
const READ = new WeakMap();

/** The paragraphs of a text have most of their words in common. @param {Database} db */
function recentlyRead(db) {
  const kept = READ.get(db);
  if (kept && kept.known.size < MOST_KEPT) return kept;
  const fresh = { lists: new Map(), lookups: new Map(), known: new Map() };
  READ.set(db, fresh);
  return fresh;
}

/**
 * The dictionary's words in a Japanese text, in order. Names and unknown runs are left out.
 * @param {Database} db
 * @param {Segment[]} segments Their furigana are taken as hints.
 * @returns {Promise<TextWord[]>}
 */
export async function splitText(db, segments) {
  const { lists, lookups, known } = recentlyRead(db);
  const passage = toPassage(segments);
  const endings = findEndings(passage);
  const keys = keysFor(passage, endings).filter((key) => !lists.has(key));
  (await readLists(db, keys)).forEach((list, key) => lists.set(key, list));

  const spans = findSpans(passage, endings, lists, lookups);
  /** @type {Set<number>} */
  const unread = new Set();
  spans.forEach(({ lookup }) => {
    if (!lookup.matches)
      lookup.postings.forEach((posting) => known.has(posting) || unread.add(posting));
  });
  (await readRows(db, [...unread])).forEach((row) => known.set(postingOf(row), unpackKnown(row)));
  return splitWords(passage, spans, (posting) => known.get(posting));
}
