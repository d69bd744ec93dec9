// The pieces that a passage could be made of. A cost is about the logarithm of a piece's rarity.
/** @import { Entry } from '../dictionary/entry.js' */
/** @import { Searchable } from '../search/terms.js' */
/** @import { Role } from './grammar.js' */
/** @import { Match } from './matches.js' */
/** @import { Passage } from './passage.js' */
/** @import { Inflection, Span } from './spans.js' */
import { counterReading } from '../text/counts.js';
import { readByContext } from './contextRules.js';
import { roleOf } from './grammar.js';
import { findMatches, HAS_KATAKANA } from './matches.js';
import { fullNameAt, isLikeSurname, isTitleAt } from './names.js';
import { readByFurigana, SCRIPT } from './passage.js';
import { isReadAs } from './readings.js';

/**
 * What splitting reads of an entry.
 * @typedef {Omit<Searchable, 'classes'> & Pick<Entry, 'id' | 'headword' | 'reading' | 'level'>
 *   & { pos: string[], firstClass: string, wordClasses: string[], isRareForm: (term: string) => boolean, hasKanaSense: () => boolean,
 *   hasSuffixSense: () => boolean, whole: () => Entry }} Known
 *
 * @typedef {object} Piece
 * @property {number} start
 * @property {number} end
 * @property {number} cost
 * @property {Role} role
 * @property {{ known: Known, term: string, inflection: Inflection | null } | null} word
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

/** The next that conjugates in this way. @param {Match[]} matches @param {Inflection | null} inflection @param {number} at */
function nextFitting(matches, inflection, at) {
  if (!inflection) return at;
  while (at < matches.length && !matches[at].known.wordClasses.includes(inflection.wordClass)) at++;
  return at;
}

/** @param {Passage} passage @param {Span} span @param {Inflection | null} inflection @param {Match[]} matches @param {Piece[]} pieces */
function addWords(passage, span, inflection, matches, pieces) {
  const { written, folded, scripts, furigana } = passage;
  const { start } = span;
  const { end } = inflection ?? span;
  const { term } = span.lookup;
  let at = nextFitting(matches, inflection, 0);
  if (at === matches.length) return;
  const above = furigana.length ? readByFurigana(passage, start, end) : null;
  const hint = above ?? (scripts[start] === SCRIPT.kanji && readByContext(written, start, end));
  const text = hint ? folded.slice(start, end) : '';
  const splits = (furigana[start] === null ? 1 : 0) + (furigana[end] === null ? 1 : 0);
  const asFragment = isFragment(passage, start, end);
  for (; at < matches.length; at = nextFitting(matches, inflection, at + 1)) {
    const match = matches[at];
    const word = { known: match.known, term, inflection };
    const role = inflection ? roleOf(match.known, inflection) : match.role;
    let cost = asFragment ? match.costAsFragment : match.cost;
    cost += (inflection?.cost ?? 0) + COST.splitFurigana * splits;
    if (scripts[start] === SCRIPT.digit) cost += COST.number;
    if (hint && hint !== text && !isReadAs(word, text, hint)) {
      cost += above ? COST.againstFurigana : COST.againstContext;
    }
    pieces.push({ start, end, cost, role, word });
    if (!inflection && match.isAlsoSuffix) pieces.push({ start, end, cost, role: 'suffix', word });
  }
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
 * @param {(posting: number) => Known | undefined} knownAt
 */
export function findPieces(passage, spans, knownAt) {
  const pieces = otherPieces(passage);
  spans.forEach((span) => {
    const { start, lookup, inflections } = span;
    const isKatakana = passage.scripts[start] === SCRIPT.katakana;
    const matches = (lookup.matches ??= findMatches(lookup, isKatakana, knownAt));
    if (!inflections) return addWords(passage, span, null, matches, pieces);
    for (let at = 0; at < inflections.length; at++) {
      addWords(passage, span, inflections[at], matches, pieces);
    }
  });
  return pieces;
}
