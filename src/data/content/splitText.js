/** @import { Segment } from '../../core/dictionary/entry.js' */
/** @import { TextWord } from '../../core/split/splitWords.js' */
/** @import { Database } from '../database.js' */
import { toPassage } from '../../core/split/passage.js';
import { findEndings, findSpans, keysFor } from '../../core/split/spans.js';
import { splitWords } from '../../core/split/splitWords.js';
import { readLists, readRows } from './dictionaryTables.js';
import { unpackIndexedEntry } from './packedEntry.js';

/**
 * The dictionary's words in a Japanese text, in order. Names and unknown runs are left out.
 * @param {Database} db
 * @param {Segment[]} segments Their furigana are taken as hints.
 * @returns {Promise<TextWord[]>}
 */
export async function splitText(db, segments) {
  const passage = toPassage(segments);
  const endings = findEndings(passage);
  const spans = findSpans(passage, endings, await readLists(db, keysFor(passage, endings)));
  const rows = await readRows(
    db,
    spans.flatMap(({ freqRanks }) => freqRanks),
  );
  const entries = new Map(rows.map((row) => [row.freqRank, unpackIndexedEntry(row)]));
  return splitWords(passage, spans, (freqRank) => entries.get(freqRank));
}
