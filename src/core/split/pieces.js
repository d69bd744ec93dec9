// The pieces that a passage could be made of.
/** @import { TermMatch } from './matches.js' */
/** @import { Name } from './names.js' */
/** @import { Passage } from './passage.js' */
/** @import { Inflection, Span } from './spans.js' */
/** @import { Ending, Traits } from './traits.js' */
import { hasClass } from '../search/terms.js';
import { counterReading } from '../text/counts.js';
import { STOP } from './features.js';
import { namesAt } from './names.js';
import { crosses, SCRIPT } from './passage.js';
import { markPhrases } from './phrases.js';
import { plainTraits } from './traits.js';

/**
 * @typedef {object} Piece
 * @property {number} start
 * @property {number} end
 * @property {number} rarity About the logarithm of how seldom it is met. What was learnt is added to it.
 * @property {number} cost With that added.
 * @property {Traits} traits
 * @property {Ending | null} ending
 * @property {TermMatch | null} word
 * @property {Inflection | null} inflection
 * @property {Name | null} name
 * @property {boolean} isUnknown Whether it is a letter that nothing explains.
 * @property {boolean} isNumber
 * @property {number} afterNumber What it costs more there: see AFTER_NUMBER.
 * @property {number} inPhrase What a set phrase around it says of it, or 0: see `phrases.js`.
 *
 * @typedef {object} Lexicon
 * @property {Map<string, string>} lists Of words and of names.
 * @property {(span: Span, isKatakana: boolean) => TermMatch[]} findMatches
 */

/** Where learning starts from. */
const RARITY = {
  number: 4,
  /** 3月 is a number and a counter like any other. Its own entry is still offered. */
  countAsWord: 40,
  drawl: 7,
  name: 7,
  eachNameStep: 0.8,
  unknown: 22,
  unknownKanji: 11.5,
  eachKanji: 8,
  foreign: 15,
  eachLetter: 3,
};

/** 人 is にん there, and not ひと, and 24日夜 has no 日夜. */
export const AFTER_NUMBER = { counter: -6, overCounter: 10 };

export const NUMERAL = '(?:\\d+(?:[,.]\\d+)*|[〇一二三四五六七八九十百千万億兆])+';

/** What only draws out or cuts off the sound before it: わー, くそっ, たあああ. */
const DRAWL = /[ーっぁぃぅぇぉ]+|([あいうえお])\1+/g;

/** They make one syllable with the kana before. */
const GLIDES = ['ゃ', 'ゅ', 'ょ'];

const LONGEST_UNKNOWN = 3;
const LONGEST_SHAPE = 6;

/** @param {number} start @param {number} end @param {number} rarity @param {Traits} traits @returns {Piece} */
export const barePiece = (start, end, rarity, traits) => ({
  start,
  end,
  rarity,
  cost: rarity,
  traits,
  ending: null,
  word: null,
  inflection: null,
  name: null,
  isUnknown: false,
  isNumber: false,
  afterNumber: 0,
  inPhrase: 0,
});

/** @param {Passage} passage @param {number} start @param {number} end */
export const readAsCounter = ({ written }, start, end) =>
  counterReading(written.slice(start, end), written.slice(end, end + 2));

/** @param {Passage} passage @param {number} at */
const followsNumber = ({ written }, at) => ENDS_NUMBER.test(written[at - 1] ?? '');
export const ENDS_NUMBER = new RegExp(`${NUMERAL}|何`);

/** @param {Passage} passage @param {Span} span @param {Lexicon} lexicon @param {Piece[]} pieces Added to. */
function addWords(passage, span, { findMatches }, pieces) {
  const { start } = span;
  const { scripts } = passage;
  const matches = findMatches(span, scripts[start] === SCRIPT.katakana);
  const isCounted = followsNumber(passage, start);
  const counter = isCounted && readAsCounter(passage, start, span.end);
  const startsAsCounter =
    isCounted && scripts[start] === SCRIPT.kanji && readAsCounter(passage, start, start + 1);
  // Katakana that start after hiragana, or stop before them, are the edge of a word.
  const kana = scripts.slice(start, span.end);
  const isMixed = kana.includes('hk') || kana.includes('kh');
  const followsNoun = [SCRIPT.kanji, SCRIPT.katakana].includes(scripts[start - 1]);
  const afterDigits = /^\d+(.*)/.exec(passage.written.slice(start, span.end))?.[1];
  const extra =
    afterDigits === undefined
      ? 0
      : counterReading(afterDigits, '')
        ? RARITY.countAsWord
        : RARITY.number;
  for (const inflection of span.inflections ?? [null]) {
    const { end } = inflection ?? span;
    if (crosses(passage.spaces, start, end) || GLIDES.includes(passage.folded[end])) continue;
    for (const word of matches) {
      if (inflection && !hasClass(word.entry, inflection.wordClass)) continue;
      if (word.isVoiced && (inflection || !followsNoun)) continue;
      const isOdd = isMixed && !word.entry.headword.includes(passage.written[span.end - 1]);
      const rarity =
        word.rarity + (inflection?.ending.rarity ?? 0) + extra + (isOdd ? RARITY.foreign : 0);
      const piece = barePiece(start, end, rarity, word.traits);
      piece.word = word;
      piece.inflection = inflection;
      piece.ending = inflection?.ending ?? null;
      if (!inflection && word.reading === counter) piece.afterNumber = AFTER_NUMBER.counter;
      else if (startsAsCounter && !word.entry.pos.some((code) => /ctr|suf/.test(code)))
        piece.afterNumber = AFTER_NUMBER.overCounter;
      pieces.push(piece);
    }
  }
}

/** Numbers, names and whatever else may be no word of the dictionary. @param {Passage} passage @param {Lexicon} lexicon */
function otherPieces({ written, scripts, spaces }, { lists }) {
  /** @type {Piece[]} */
  const pieces = [];
  /** @param {number} start @param {number} length @param {number} rarity @param {string} role */
  function add(start, length, rarity, role, kind = role, key = '') {
    const shape = `${scripts[start]}${Math.min(length, LONGEST_SHAPE)}`;
    const piece = barePiece(start, start + length, rarity, plainTraits(role, kind, key, shape));
    piece.isUnknown = role === 'unknown';
    piece.isNumber = role === 'number';
    if (!crosses(spaces, start, start + length)) pieces.push(piece);
    return piece;
  }

  for (const { 0: run, index } of written.matchAll(new RegExp(NUMERAL, 'g'))) {
    add(index, run.length, RARITY.number, 'number');
  }
  for (const { 0: run, index } of scripts.matchAll(/k+|a+/g)) {
    add(index, run.length, RARITY.foreign + RARITY.eachLetter * run.length, 'name', run[0]);
  }
  for (const { 0: run, index } of written.matchAll(DRAWL)) {
    if (scripts[index - 1] !== SCRIPT.hiragana) continue;
    add(index, run.length, RARITY.drawl, 'drawl', 'drawl', run[0]);
  }
  for (let at = 0; at < written.length; at++) {
    const character = written[at];
    if (scripts[at] === SCRIPT.other) {
      // Any sign may end a sentence, as an emoji does.
      const sign = '。、「」『』()・%'.includes(character) ? character : STOP;
      add(at, 1, 0, sign);
      continue;
    }
    for (const name of namesAt(lists, written, at)) {
      const { text, kind, rarity } = name;
      const key = `${rarity} ${scripts[at]} ${text.length > 1}`;
      add(at, text.length, RARITY.name + RARITY.eachNameStep * rarity, 'name', kind, key).name =
        name;
    }
    if (scripts[at] !== SCRIPT.kanji) add(at, 1, RARITY.unknown, 'unknown');
    const next = scripts[at + 1] === SCRIPT.kanji ? written[at + 1] : '';
    if (character === '何' && counterReading(next, '')) add(at, 1, RARITY.number, 'number');
    for (let length = 1; length <= LONGEST_UNKNOWN; length++) {
      if (scripts[at + length - 1] !== SCRIPT.kanji) break;
      add(at, length, RARITY.unknownKanji + RARITY.eachKanji * length, 'name', 'kanji');
    }
  }
  return pieces;
}

/** @param {Passage} passage @param {Span[]} spans @param {Lexicon} lexicon */
export function findPieces(passage, spans, lexicon) {
  const pieces = otherPieces(passage, lexicon);
  for (const span of spans) addWords(passage, span, lexicon, pieces);
  markPhrases(passage, pieces);
  return pieces;
}
