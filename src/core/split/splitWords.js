/** @import { Weights } from './weights.js' */
/** @import { IndexedEntry } from './matches.js' */
/** @import { Passage } from './passage.js' */
/** @import { Piece } from './pieces.js' */
import uniqBy from 'lodash/uniqBy.js';
import { nameOf } from '../search/deinflect.js';
import { counterReading, readNumeral } from '../text/counts.js';
import { isHiragana } from '../text/kana.js';
import { bestPath, byStart } from './bestPath.js';
import { DOUBT_MARGIN, inDoubt } from './doubt.js';
import { costsIn } from './features.js';
import { costOfHints } from './hints.js';
import { NAME_KIND } from './names.js';
import { readByFurigana, SCRIPT } from './passage.js';
import { NUMERAL, readAsCounter } from './pieces.js';
import { isReadAs, readingOf } from './readings.js';

/**
 * @typedef {object} TextWord
 * @property {number} start In UTF-16 units of the text as given.
 * @property {number} end
 * @property {(Pick<IndexedEntry, 'id' | 'level'> & { firstClass: string, form: string | null, term: string, reading: string })[]} candidates
 *   The likeliest first, each with its dictionary form as it is spelt, folded, and read. A name has none.
 * @property {string | null} reading Of the whole word as it stands, in hiragana, where it is sure.
 * @property {string | null} [guess] The likeliest, where it is not.
 */

const MOST_CANDIDATES = 5;

/** How much dearer than the best a word may be, and still be offered. */
const OFFER_MARGIN = 12;

const NATIVE_COUNT = /^(?:ひと|ふた|ついたち|はたち)|[かつ]$(?<!がつ|さつ)/;
const COUNT = new RegExp(`^(${NUMERAL}|何)(.*)$`);

/** @param {Piece} piece */
const counts = ({ word, inflection }) => !inflection && Boolean(word?.entry.pos.includes('ctr'));

/**
 * 6本 is ろっぽん. Undefined for what is no count.
 * @param {Passage} passage @param {number} start @param {Piece} last
 */
function readCount({ written }, start, last) {
  const { end, word } = last;
  const [, numeral, text] = COUNT.exec(written.slice(start, end)) ?? [];
  if (!numeral) return undefined;
  const preceding = written.slice(Math.max(0, start - 1), start);
  if (!text) return readNumeral(numeral, null, preceding) ?? undefined;
  const reading =
    counterReading(text, written.slice(end, end + 2)) ?? (counts(last) && word?.reading);
  return reading ? readNumeral(numeral, { text, reading }, preceding) : undefined;
}

/**
 * @param {Passage} passage
 * @param {number} start Before the pieces' own, if a number comes first.
 * @param {Piece} best
 * @param {boolean} isInDoubt
 */
function sureReading(passage, start, best, isInDoubt) {
  const text = passage.folded.slice(start, best.end);
  if (isHiragana(text)) return text;
  const given = readByFurigana(passage, start, best.end);
  if (given !== null) return given;
  const isCount = start < best.start;
  if (isCount || best.isNumber || /^\d|日$/.test(text)) {
    const counted = readCount(passage, start, best);
    if (counted !== undefined || isCount) return counted ?? null;
  }
  return isInDoubt ? null : readingOf(passage, best);
}

/** Each entry once. @param {Piece[]} pieces @returns {TextWord['candidates']} */
const toCandidates = (pieces) =>
  uniqBy(
    pieces.flatMap(({ word, inflection }) => (word ? { word, inflection } : [])),
    ({ word }) => word.entry.id,
  )
    .slice(0, MOST_CANDIDATES)
    .map(({ word: { entry, term, reading }, inflection }) => ({
      id: entry.id,
      level: entry.level,
      firstClass: entry.senses[0].pos[0],
      term,
      reading,
      form: inflection && nameOf(inflection.chain),
    }));

/**
 * Chooses the likeliest words and names of a whole passage. docs/search.md says how.
 * @param {Passage} passage @param {Piece[]} pieces @param {Weights} weights @param {number} [doubtMargin]
 * @returns {TextWord[]}
 */
export function splitWords(passage, pieces, weights, doubtMargin = DOUBT_MARGIN) {
  const { scripts, furigana, pins, starts, ends } = passage;
  const { ofPiece, ofJoin } = costsIn(passage, weights);
  for (const piece of pieces) piece.cost = ofPiece(piece) + costOfHints(passage, piece);
  const startingAt = byStart(pieces, scripts.length);
  const { path, nearPieces } = bestPath(startingAt, ofJoin);
  const doubted = inDoubt(passage, path, nearPieces(doubtMargin));

  /** @param {number} start @param {number} end */
  const piecesOver = (start, end) => startingAt[start].filter((piece) => piece.end === end);
  /** Furigana can tie a bare number to a word that is no counter: 八時半 is 八 and 時半. @param {Piece} number @param {Piece} piece */
  const isReadTogether = (number, { start, end }) =>
    !number.word && furigana[start] === null && readByFurigana(passage, number.start, end) !== null;
  /** @param {Piece | null} number @param {Piece | null} piece */
  const isCount = (number, piece) =>
    (number?.isNumber || number?.word?.entry.pos[0] === 'num') &&
    piece?.word &&
    !pins.some(({ start }) => start === number.start) &&
    (counts(piece) ||
      readAsCounter(passage, piece.start, piece.end) ||
      isReadTogether(number, piece));

  /** In 500億円 it is 億 that a learner looks up, so such a number is a word apart. @param {Piece} piece @returns {TextWord | null} */
  function largeNumber(piece) {
    const { start, end, isNumber } = piece;
    if (!isNumber || scripts[start] !== SCRIPT.digit || scripts[end - 1] !== SCRIPT.kanji)
      return null;
    const units = piecesOver(end - 1, end).filter(({ word }) => word?.entry.pos.includes('num'));
    const reading = sureReading(passage, start, piece, false);
    const candidates = toCandidates(units.sort((a, b) => a.rarity - b.rarity));
    return { start: starts[start], end: ends[end - 1], reading, candidates };
  }

  /** Set phrases that are made of several words of the path: 腕を組む. */
  const cuts = new Set(path.map(({ end }) => end));
  const idioms = path.flatMap(({ start, end }) =>
    startingAt[start].filter(
      (piece) => piece.end > end + 1 && cuts.has(piece.end) && piece.word?.entry.pos[0] === 'exp',
    ),
  );

  return path.flatMap((best, index) => {
    const before = index ? path[index - 1] : null;
    const after = path[index + 1] ?? null;
    // What follows may be a counter that changes the sound of its number.
    const isNumeral =
      best.isNumber &&
      scripts[best.start] === SCRIPT.kanji &&
      (after?.word || scripts[best.end] !== SCRIPT.kanji);
    const large = largeNumber(best);
    if (large && !isCount(best, after)) return large;
    if (!(best.word || best.name || isNumeral) || isCount(best, after)) return [];
    const { end } = best;
    const start = before && isCount(before, best) ? before.start : best.start;

    /** @param {Piece} piece */
    const costHere = (piece) => ofJoin(before, piece) + piece.cost + ofJoin(piece, after);
    const least = costHere(best);
    const rivals = piecesOver(best.start, end)
      .filter((piece) => piece !== best)
      .map((piece) => ({ piece, extra: costHere(piece) - least }))
      .filter(({ extra }) => extra < OFFER_MARGIN)
      .sort((a, b) => a.extra - b.extra)
      .map(({ piece }) => piece);
    const reading = sureReading(passage, start, best, doubted.has(best));
    const guess = !reading && doubted.has(best) && { guess: readingOf(passage, best) };
    const place = { start: starts[start], end: ends[end - 1], reading, ...guess };

    const whole = piecesOver(start, end).filter(
      (piece) => (start < best.start || !best.word) && reading && isReadAs(passage, piece, reading),
    );
    // 三月 and 1人 are words of their own, but 3月 is a number and a counter like any other.
    const isOwnWord = scripts[start] !== SCRIPT.digit || NATIVE_COUNT.test(reading ?? '');
    if (!best.word) {
      const isEntry = isOwnWord && (best.isNumber || best.name?.kind === NAME_KIND.place);
      return { ...place, candidates: isEntry ? toCandidates(whole) : [] };
    }
    const phrases = idioms.filter(
      (idiom) => !best.word?.entry.pos.includes('prt') && idiom.start <= start && end <= idiom.end,
    );
    const isPinned = pins.some((pin) => pin.start === best.start);
    const leading = isOwnWord && !isPinned ? [...whole, best] : [best, ...whole];
    const word = { ...place, candidates: toCandidates(leading.concat(phrases, rivals)) };
    const number = before && start < best.start && largeNumber(before);
    if (!number || !number.reading || !reading?.startsWith(number.reading)) return word;
    return [number, { ...word, start: number.end, reading: reading.slice(number.reading.length) }];
  });
}
