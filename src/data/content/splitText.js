/** @import { Segment } from '../../core/dictionary/entry.js' */
/** @import { TextWord } from '../../core/split/splitWords.js' */
/** @import { Database } from '../database.js' */
import { keepToPins } from '../../core/split/hints.js';
import { matchFinder } from '../../core/split/matches.js';
import { toPassage } from '../../core/split/passage.js';
import { findPieces } from '../../core/split/pieces.js';
import { findEndings, findSpans, keysFor } from '../../core/split/spans.js';
import { splitWords } from '../../core/split/splitWords.js';
import { unpackWeights, WEIGHTS_KEY, WEIGHTS_VERSION_KEY } from '../../core/split/weights.js';
import { readLists, readRows, readRowsById } from './dictionaryTables.js';
import { unpackIndexedEntry } from './packedEntry.js';

/** Unpacking takes as long as splitting a page. A first visit changes dictionary, hence the version. */
let kept = { version: '', weights: unpackWeights() };

/** @param {Database} db @param {string} [version] */
async function readWeights(db, version) {
  if (!version) return unpackWeights();
  if (version === kept.version) return kept.weights;
  const lists = await readLists(db, [WEIGHTS_KEY]);
  kept = { version, weights: unpackWeights(lists.get(WEIGHTS_KEY)) };
  return kept.weights;
}

/**
 * The words of a Japanese text in order, with its names and bare numbers, which have no candidates.
 * @param {Database} db
 * @param {Segment[]} segments Their furigana, word starts and pins are trusted.
 * @returns {Promise<TextWord[]>}
 */
export async function splitWithNames(db, segments) {
  const passage = toPassage(segments);
  const endings = findEndings(passage);
  const lists = await readLists(db, [WEIGHTS_VERSION_KEY, ...keysFor(passage, endings)]);
  const pinned = await readRowsById(
    db,
    passage.pins.flatMap(({ id }) => id ?? []),
  );
  const weights = await readWeights(db, lists.get(WEIGHTS_VERSION_KEY));
  const spans = findSpans(
    passage,
    endings,
    lists,
    (rank) => weights.spoken.has(rank) || pinned.some(({ freqRank }) => freqRank === rank),
  );
  const rows = await readRows(
    db,
    spans.flatMap(({ freqRanks }) => freqRanks),
  );
  const entries = new Map(rows.map((row) => [row.freqRank, unpackIndexedEntry(row)]));
  const findMatches = matchFinder((freqRank) => entries.get(freqRank));
  const pieces = findPieces(passage, spans, { lists, findMatches });
  return splitWords(passage, keepToPins(passage, pieces, pinned.map(unpackIndexedEntry)), weights);
}

/** The dictionary's words alone. @param {Database} db @param {Segment[]} segments */
export const splitText = async (db, segments) =>
  (await splitWithNames(db, segments)).filter(({ candidates }) => candidates.length);
