/** @import { Passage } from './passage.js' */
/** @import { IndexedEntry } from './matches.js' */
/** @import { Piece } from './pieces.js' */
/** @import { Span } from './spans.js' */
import uniqBy from 'lodash/uniqBy.js';
import { nameOf } from '../search/deinflect.js';
import { counterReading, readNumeral } from '../text/counts.js';
import { isHiragana } from '../text/kana.js';
import { BEST_JOIN, bestPath } from './bestPath.js';
import { readByContext } from './contextRules.js';
import { JOIN_COSTS } from './grammar.js';
import { readByFurigana, SCRIPT } from './passage.js';
import { findPieces, NUMERAL } from './pieces.js';
import { isReadAs, usualReading } from './readings.js';

/**
 * @typedef {object} TextWord
 * @property {number} start In UTF-16 units of the text as given.
 * @property {number} end
 * @property {(Pick<IndexedEntry, 'id' | 'level'> & { firstClass: string, form: string | null })[]} candidates
 *   The likeliest first.
 * @property {string | null} reading Of the whole word as it stands, in hiragana, where it is sure.
 */

const MOST_CANDIDATES = 5;

/** How much dearer than the best a word may be, and still be offered, or put its reading in doubt. */
const MARGIN = { offered: 9, doubt: 1.5 };

/** Two kanji side by side are seldom two words, unless one is an affix. */
const LONE_KANJI = 2;
const KNOWN_COUNTER = BEST_JOIN;
/** What follows の is a noun: 魂の叫び. */
const STEM_AFTER_NO = 4;

const NATIVE_COUNT = /^(?:ひと|ふた|ついたち|はたち)|[かつ]$(?<!がつ|さつ)/;
const COUNT = new RegExp(`^(${NUMERAL}|何)(.*)$`);

/** @param {Passage} passage @param {Piece} piece */
const readAsCounter = ({ written }, { start, end }) =>
  counterReading(written.slice(start, end), written.slice(end, end + 2));

/** Whether this is the entry for that reading: にん, and not ひと. @param {Passage} passage @param {Piece} piece */
function isCounter(passage, piece) {
  const { start, end, word } = piece;
  const reading = word && readAsCounter(passage, piece);
  return reading && isReadAs(word, passage.folded.slice(start, end), reading);
}

/** @param {Passage} passage @returns {(before: Piece | null, piece: Piece | null) => number} */
function joinCostIn(passage) {
  const { scripts } = passage;
  /** @param {Piece} piece */
  const isLone = ({ start, end, role, word }) =>
    role === 'stem'
      ? end - start === 1
      : word?.term.length === 1 && (role === 'noun' || role === 'verb');
  return (before, piece) => {
    if (!before || !piece) return JOIN_COSTS[piece?.role ?? 'break'][before?.role ?? 'break'];
    const cost = JOIN_COSTS[piece.role][before.role];
    if (piece.role === 'stem' && before.word?.term === 'の') return cost + STEM_AFTER_NO;
    if (before.role === 'number') return isCounter(passage, piece) ? KNOWN_COUNTER : cost;
    if (scripts[piece.start] !== SCRIPT.kanji || scripts[piece.start - 1] !== SCRIPT.kanji) {
      return cost;
    }
    return cost + (isLone(before) ? LONE_KANJI : 0) + (isLone(piece) ? LONE_KANJI : 0);
  };
}

/**
 * 6本 is ろっぽん. Undefined for what is no count.
 * @param {Passage} passage @param {number} start @param {Piece} last
 */
function readCount({ written, folded }, start, { end, role, word }) {
  const [, numeral, text] = COUNT.exec(written.slice(start, end)) ?? [];
  if (!numeral) return undefined;
  const preceding = written.slice(Math.max(0, start - 1), start);
  if (!text) return readNumeral(numeral, null, preceding) ?? undefined;
  const reading =
    counterReading(text, written.slice(end, end + 2)) ??
    (role === 'counter' && word && usualReading(word, folded.slice(end - text.length, end)));
  return reading ? readNumeral(numeral, { text, reading }, preceding) : undefined;
}

/**
 * @param {Passage} passage
 * @param {number} start Before the pieces' own, if a number comes first.
 * @param {Piece[]} likely The best piece, and those that are nearly as good.
 */
function sureReading(passage, start, likely) {
  const { end } = likely[0];
  const text = passage.folded.slice(start, end);
  if (isHiragana(text)) return text;
  const given = readByFurigana(passage, start, end) ?? readByContext(passage.written, start, end);
  if (given !== undefined) return given;
  const isCount = start < likely[0].start;
  if (isCount || /^\d|日$/.test(text)) {
    const counted = readCount(passage, start, likely[0]);
    if (counted !== undefined || isCount) return counted ?? null;
  }
  const readings = likely.map(({ word }) => word && usualReading(word, text));
  return readings.every((reading) => reading === readings[0]) ? readings[0] : null;
}

/** Each entry once. @param {Piece[]} pieces @returns {TextWord['candidates']} */
const toCandidates = (pieces) =>
  uniqBy(
    pieces.flatMap(({ word }) => word ?? []),
    ({ entry }) => entry.id,
  )
    .slice(0, MOST_CANDIDATES)
    .map(({ entry: { id, level, senses }, inflection }) => ({
      id,
      level,
      firstClass: senses[0].pos[0],
      form: inflection && nameOf(inflection.chain),
    }));

/**
 * Chooses the likeliest words of a whole passage. docs/search.md says how.
 * @param {Passage} passage
 * @param {Span[]} spans
 * @param {(freqRank: number) => IndexedEntry | undefined} entryAt
 * @returns {TextWord[]}
 */
export function splitWords(passage, spans, entryAt) {
  /** @type {Piece[][]} */
  const startingAt = Array.from({ length: passage.folded.length }, () => []);
  findPieces(passage, spans, entryAt).forEach((piece) => startingAt[piece.start].push(piece));
  const join = joinCostIn(passage);
  const path = bestPath(startingAt, join);

  /** @param {number} start @param {number} end */
  const wordsOver = (start, end) =>
    startingAt[start].filter((piece) => piece.end === end && piece.word);
  /** Furigana can tie a bare number to a word that is no counter: 八時半 is 八 and 時半. @param {Piece} number @param {Piece} piece */
  const isReadTogether = (number, { start, end }) =>
    !number.word &&
    passage.furigana[start] === null &&
    readByFurigana(passage, number.start, end) !== null;
  /** @param {Piece | null} number @param {Piece | null} piece */
  const isCount = (number, piece) =>
    number?.role === 'number' &&
    piece?.word &&
    (piece.role === 'counter' || readAsCounter(passage, piece) || isReadTogether(number, piece));

  /** Set phrases that are made of several words of the path: 腕を組む. */
  const ends = new Set(path.map(({ end }) => end));
  const idioms = path.flatMap(({ start, end }) =>
    startingAt[start].filter(
      (piece) => piece.end > end + 1 && ends.has(piece.end) && piece.word?.entry.pos[0] === 'exp',
    ),
  );

  return path.flatMap((best, index) => {
    const before = index ? path[index - 1] : null;
    const after = path[index + 1] ?? null;
    if (!best.word || isCount(best, after)) return [];
    const { end } = best;
    const start = before && isCount(before, best) ? before.start : best.start;

    /** @param {Piece} piece */
    const costHere = (piece) => join(before, piece) + piece.cost + join(piece, after);
    const least = costHere(best);
    const rivals = wordsOver(best.start, end)
      .filter((piece) => piece !== best)
      .map((piece) => ({ piece, extra: costHere(piece) - least }))
      .sort((a, b) => a.extra - b.extra);
    /** @param {number} margin */
    const within = (margin) =>
      rivals.filter(({ extra }) => extra < margin).map(({ piece }) => piece);
    const reading = sureReading(passage, start, [best].concat(within(MARGIN.doubt)));

    const text = passage.folded.slice(start, end);
    const counts =
      start === best.start
        ? []
        : wordsOver(start, end).filter(
            ({ word }) => word && reading && isReadAs(word, text, reading),
          );
    // 三月 and 1人 are words of their own, but 3月 is a number and a counter like any other.
    const isOwnWord = !/^\d/.test(text) || NATIVE_COUNT.test(reading ?? '');
    const phrases = idioms.filter(
      (idiom) => best.role !== 'particle' && idiom.start <= start && end <= idiom.end,
    );
    const leading = isOwnWord ? counts.concat(best) : [best].concat(counts);
    const candidates = toCandidates(leading.concat(phrases, within(MARGIN.offered)));
    return { start: passage.offsets[start], end: passage.offsets[end], candidates, reading };
  });
}
