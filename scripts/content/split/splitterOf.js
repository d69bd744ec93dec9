/** @import { Segment } from '../../../src/core/dictionary/entry.js' */
/** @import { Passage } from '../../../src/core/split/passage.js' */
/** @import { TextWord } from '../../../src/core/split/splitWords.js' */
/** @import { Sqlite } from '../writers/writeTable.js' */
import _ from 'lodash';
import { ranksOfWord } from '../../../src/core/search/wordList.js';
import { keepToPins } from '../../../src/core/split/hints.js';
import { matchFinder } from '../../../src/core/split/matches.js';
import { toPassage } from '../../../src/core/split/passage.js';
import { findPieces } from '../../../src/core/split/pieces.js';
import { findEndings, findSpans, undo } from '../../../src/core/split/spans.js';
import { splitWords } from '../../../src/core/split/splitWords.js';
import { unpackWeights, WEIGHTS_KEY } from '../../../src/core/split/weights.js';
import { ENTRY_ROWS } from '../../../src/data/content/dictionaryTables.js';
import { unpackIndexedEntry } from '../../../src/data/content/packedEntry.js';

/** @typedef {(text: string | Segment[]) => TextWord[]} Split */

const LONGEST_KEPT_TAIL = 5;
const LONGEST_KEPT_TERM = 3;

/** Several writers split texts, and each would unpack the same entries. @type {WeakMap<Sqlite, ReturnType<typeof pieceFinder>>} */
const finders = new WeakMap();

/**
 * Finds the pieces of a passage as the app does, for the build, whose writers cannot wait for a promise.
 * @param {Sqlite} db Has its dictionary and names written already.
 * @param {Set<number>} [spoken] See `Weights`.
 */
export function pieceFinder(db, spoken = new Set()) {
  const rows = db.prepare("SELECT key, list FROM posting WHERE key GLOB '[PW]*'").all();
  const lists = new Map(rows.map(({ key, list }) => [String(key), String(list)]));
  const row = db.prepare(`${ENTRY_ROWS} WHERE freq_rank = ?`);
  const findMatches = matchFinder(
    _.memoize((freqRank) => unpackIndexedEntry(/** @type {any} */ (row.get(freqRank)))),
  );
  // Only short tails recur, and keeping all would take much memory.
  const undoShort = _.memoize(undo);
  /** @param {string} tail */
  const undoTail = (tail) => (tail.length <= LONGEST_KEPT_TAIL ? undoShort(tail) : undo(tail));
  const ranksOfShort = _.memoize((term) => ranksOfWord(lists, term));
  /** @type {typeof ranksOfWord} */
  const ranksOf = (all, term) =>
    term.length <= LONGEST_KEPT_TERM ? ranksOfShort(term) : ranksOfWord(all, term);
  /** @param {Passage} passage @param {number[]} [pinned] */
  return (passage, pinned = []) => {
    const endings = findEndings(passage, undoTail);
    const spans = findSpans(
      passage,
      endings,
      lists,
      (rank) => spoken.has(rank) || pinned.includes(rank),
      ranksOf,
    );
    return findPieces(passage, spans, { lists, findMatches });
  };
}

/** The same, made once for each database. @param {Sqlite} db @param {Set<number>} spoken */
export function sharedPieceFinder(db, spoken) {
  const finder = finders.get(db) ?? pieceFinder(db, spoken);
  finders.set(db, finder);
  return finder;
}

/** The app's splitter, with names. @param {Sqlite} db @param {number} [doubtMargin] @returns {Split} */
export function splitterOf(db, doubtMargin) {
  const packed = db.prepare('SELECT list FROM posting WHERE key = ?').get(WEIGHTS_KEY)?.list;
  const weights = unpackWeights(/** @type {string | undefined} */ (packed));
  const piecesOf = sharedPieceFinder(db, weights.spoken);
  const byId = db.prepare(`${ENTRY_ROWS} WHERE id = ?`);
  return (text) => {
    const passage = toPassage(typeof text === 'string' ? [{ text }] : text);
    const pinned = passage.pins
      .flatMap(({ id }) => /** @type {any[]} */ (byId.all(id)))
      .map(unpackIndexedEntry);
    const pieces = piecesOf(passage, _.map(pinned, 'freqRank'));
    return splitWords(passage, keepToPins(passage, pieces, pinned), weights, doubtMargin);
  };
}
