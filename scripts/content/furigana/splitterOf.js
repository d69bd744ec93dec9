/** @import { TextWord } from '../../../src/core/split/splitWords.js' */
import _ from 'lodash';
import { toPassage } from '../../../src/core/split/passage.js';
import { findEndings, findSpans } from '../../../src/core/split/spans.js';
import { splitWords } from '../../../src/core/split/splitWords.js';
import { ENTRY_ROWS } from '../../../src/data/content/dictionaryTables.js';
import { unpackIndexedEntry } from '../../../src/data/content/packedEntry.js';

/** @typedef {(text: string) => TextWord[]} Split */

/**
 * The app's splitter for the build, whose writers cannot wait for a promise.
 * @param {import('node:sqlite').DatabaseSync} db Has its dictionary written already.
 * @returns {Split}
 */
export function splitterOf(db) {
  const rows = db.prepare("SELECT key, list FROM posting WHERE key GLOB 'W*'").all();
  const lists = new Map(rows.map(({ key, list }) => [String(key), String(list)]));
  const row = db.prepare(`${ENTRY_ROWS} WHERE freq_rank = ?`);
  const entryAt = _.memoize((/** @type {number} */ freqRank) =>
    unpackIndexedEntry(/** @type {any} */ (row.get(freqRank))),
  );
  return (text) => {
    const passage = toPassage([{ text }]);
    return splitWords(passage, findSpans(passage, findEndings(passage), lists), entryAt);
  };
}
