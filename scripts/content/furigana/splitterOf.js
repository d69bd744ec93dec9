/** @import { TextWord } from '../../../src/core/split/splitWords.js' */
import _ from 'lodash';
import { rankOf } from '../../../src/core/search/postings.js';
import { toPassage } from '../../../src/core/split/passage.js';
import { findEndings, findSpans } from '../../../src/core/split/spans.js';
import { splitWords } from '../../../src/core/split/splitWords.js';
import { rowOf } from '../../../src/data/content/dictionaryTables.js';
import { unpackKnown } from '../../../src/data/content/packedEntry.js';

/** @typedef {(text: string) => TextWord[]} Split */

/** The commonest entries. All of them would take the build past its 2 GB. */
const KEPT_IN_MEMORY = 8000;

/**
 * The app's splitter for the build, whose writers cannot wait for a promise.
 * @param {import('node:sqlite').DatabaseSync} db Has its dictionary written already.
 * @returns {Split}
 */
export function splitterOf(db) {
  const rows = db.prepare("SELECT key, list FROM posting WHERE key GLOB 'W*'").all();
  const lists = new Map(rows.map(({ key, list }) => [String(key), String(list)]));
  const entry = db.prepare('SELECT id, record FROM entry WHERE freq_rank = ?');
  /** @param {number} posting */
  function read(posting) {
    const { id, record } = /** @type {any} */ (entry.get(rankOf(posting)));
    return unpackKnown(rowOf(posting, id, record));
  }
  const readOnce = _.memoize(read);
  /** @param {number} posting */
  const knownAt = (posting) => (rankOf(posting) < KEPT_IN_MEMORY ? readOnce : read)(posting);
  return (text) => {
    const passage = toPassage([{ text }]);
    return splitWords(passage, findSpans(passage, findEndings(passage), lists), knownAt);
  };
}
