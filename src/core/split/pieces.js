// The pieces that a passage could be made of. A cost is about the logarithm of a piece's rarity.
/** @import { Role } from './grammar.js' */
/** @import { IndexedEntry, TermMatch } from './matches.js' */
/** @import { Passage } from './passage.js' */
/** @import { Inflection, Span } from './spans.js' */
import { hasClass } from '../search/terms.js';
import { counterReading } from '../text/counts.js';
import { readByContext } from './contextRules.js';
import { roleOf } from './grammar.js';
import { findMatches, HAS_KATAKANA } from './matches.js';
import { fullNameAt, isLikeSurname, isTitleAt } from './names.js';
import { readByFurigana, SCRIPT } from './passage.js';
import { isReadAs } from './readings.js';

/**
 * @typedef {object} Piece
 * @property {number} start
 * @property {number} end
 * @property {number} cost
 * @property {Role} role
 * @property {{ entry: IndexedEntry, term: string, inflection: Inflection | null } | null} word
 */

const COST = {
  againstFurigana: 12,
  againstContext: 5,
  splitFurigana: 3,
  number: 4,
  unknown: 22,
  name: 11.5,
  nameKanji: 8,
  surname: 10.5,
  fullName: 11,
  beforeTitle: -9,
  foreignName: 15,
  foreignKana: 3.5,
};

/**
 * Two katakana among more, or a word half in katakana: the end of one word and the start of the next.
 * @param {Passage} passage @param {number} start @param {number} end
 */
function isFragment({ written, scripts }, start, end) {
  if (scripts[start] !== SCRIPT.katakana) return HAS_KATAKANA.test(written.slice(start, end));
  return (
    end - start < 3 && (scripts[start - 1] === SCRIPT.katakana || scripts[end] === SCRIPT.katakana)
  );
}

/**
 * The pieces of a span's entries, in one conjugation or in none.
 * @param {Passage} passage @param {Span} span @param {Inflection | null} inflection @param {TermMatch[]} matches
 * @returns {Piece[]}
 */
function wordPieces(passage, span, inflection, matches) {
  const { written, folded, scripts, furigana } = passage;
  const { start, term } = span;
  const { end } = inflection ?? span;
  const fitting = matches.filter(
    ({ entry }) => !inflection || hasClass(entry, inflection.wordClass),
  );
  if (!fitting.length) return [];
  const above = furigana.length ? readByFurigana(passage, start, end) : null;
  const hint = above ?? (scripts[start] === SCRIPT.kanji && readByContext(written, start, end));
  const text = hint ? folded.slice(start, end) : '';
  const splits = (furigana[start] === null ? 1 : 0) + (furigana[end] === null ? 1 : 0);
  const asFragment = isFragment(passage, start, end);
  return fitting.flatMap((match) => {
    const word = { entry: match.entry, term, inflection };
    const role = inflection ? roleOf(match.entry, inflection) : match.role;
    let cost = asFragment ? match.costAsFragment : match.cost;
    cost += (inflection?.cost ?? 0) + COST.splitFurigana * splits;
    if (scripts[start] === SCRIPT.digit) cost += COST.number;
    if (hint && hint !== text && !isReadAs(word, text, hint)) {
      cost += above ? COST.againstFurigana : COST.againstContext;
    }
    const piece = { start, end, cost, role, word };
    return !inflection && match.isAlsoSuffix ? [piece, { ...piece, role: 'suffix' }] : piece;
  });
}

export const NUMERAL = '(?:\\d+(?:[,.]\\d+)*|[〇一二三四五六七八九十百千万億兆])+';

const LONGEST_NAME = 4;

/** Numbers, names and whatever else may be no word of the dictionary. @param {Passage} passage */
function otherPieces({ written, scripts }) {
  /** @type {Piece[]} */
  const pieces = [];
  /** @param {number} start @param {number} length @param {Role} role @param {number} cost */
  const add = (start, length, role, cost) =>
    pieces.push({ start, end: start + length, cost, role, word: null });

  for (const { 0: run, index } of written.matchAll(new RegExp(NUMERAL, 'g'))) {
    add(index, run.length, 'number', COST.number);
  }
  for (const { 0: run, index } of scripts.matchAll(/k+|a+/g)) {
    add(index, run.length, 'noun', COST.foreignName + COST.foreignKana * run.length);
  }
  for (let at = 0; at < written.length; at++) {
    if (scripts[at] === SCRIPT.other) {
      add(at, 1, /[」』)）】%]/.test(written[at]) ? 'noun' : 'break', 0);
      continue;
    }
    if (scripts[at] !== SCRIPT.kanji) add(at, 1, 'noun', COST.unknown);
    if (
      written[at] === '何' &&
      scripts[at + 1] === SCRIPT.kanji &&
      counterReading(written[at + 1], '')
    ) {
      add(at, 1, 'number', COST.number);
    }
    const fullName = scripts[at + 2] === SCRIPT.kanji && fullNameAt(written, at);
    if (fullName) add(at, fullName.length, 'noun', COST.fullName);
    for (let length = 1; length <= LONGEST_NAME; length++) {
      if (scripts[at + length - 1] !== SCRIPT.kanji) break;
      const titled = isTitleAt(written, at + length);
      const cost = COST.name + COST.nameKanji * length + (titled ? COST.beforeTitle : 0);
      const isSurname = length === 2 && isLikeSurname(written.slice(at, at + length));
      add(at, length, 'noun', isSurname ? Math.min(cost, COST.surname) : cost);
    }
  }
  return pieces;
}

/**
 * @param {Passage} passage
 * @param {Span[]} spans
 * @param {(freqRank: number) => IndexedEntry | undefined} entryAt
 */
export function findPieces(passage, spans, entryAt) {
  const words = spans.flatMap((span) => {
    const matches = findMatches(span, passage.scripts[span.start] === SCRIPT.katakana, entryAt);
    const inflections = span.inflections ?? [null];
    return inflections.flatMap((inflection) => wordPieces(passage, span, inflection, matches));
  });
  return [...otherPieces(passage), ...words];
}
