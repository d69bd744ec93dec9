// The pieces that a passage could be made of. A cost is about the logarithm of a piece's rarity.
/** @import { Entry } from '../dictionary/entry.js' */
/** @import { Searchable } from '../search/terms.js' */
/** @import { Role } from './grammar.js' */
/** @import { Passage } from './passage.js' */
/** @import { Inflection, Span } from './spans.js' */
import { isEverydayWord } from '../dictionary/entry.js';
import { EDGE, LINE, lineAt } from '../search/terms.js';
import { counterReading } from '../text/counts.js';
import { isHiragana } from '../text/kana.js';
import { readByContext } from './contextRules.js';
import { roleOf } from './grammar.js';
import { readByFurigana, SCRIPT } from './passage.js';
import { isReadAs } from './readings.js';

/**
 * What splitting reads of an entry.
 * @typedef {Searchable & Pick<Entry, 'id' | 'headword' | 'reading' | 'level'>
 *   & { pos: string[], isRareForm: (term: string) => boolean, hasKanaSense: () => boolean,
 *   whole: () => Entry }} Known
 *
 * @typedef {object} Piece
 * @property {number} start
 * @property {number} end
 * @property {number} cost
 * @property {Role} role
 * @property {{ known: Known, term: string, inflection: Inflection | null } | null} word
 */

const COST = {
  /** 写真を撮る is better met as its words. It is still offered with each of them. */
  rareExpression: 12,
  otherSpelling: 2,
  rareSpelling: 8,
  otherScript: 7,
  /** A kanji word in kana, by its length: き is seldom 木. */
  inKana: [0, 8, 3, 1.5],
  oftenInKana: 0.5,
  rareInKana: 3,
  againstFurigana: 12,
  againstContext: 5,
  splitFurigana: 3,
  shortLoanword: 3,
  number: 4,
  unknown: 22,
  name: 11.5,
  nameKanji: 8,
  surname: 10.5,
  beforeTitle: -9,
  foreignName: 15,
  foreignKana: 3.5,
};

/** 山田 is far more often a person than a rice field in the hills. */
const LIKE_A_SURNAME =
  /^[山川田中大小高上下松竹木石森西北原内井村青前][田川村山本木井野原島崎橋沢中下口]$/;

/** The commonest words are all about as frequent. */
const COMMONEST = 30;

/** @param {Passage} passage @param {Span} span @param {Known} known @param {number} line */
function spellingCost({ written, scripts }, { start, end, term }, known, line) {
  const { headword, reading } = known;
  const text = written.slice(start, end);
  const isLead = line === LINE.lead;
  const other = isLead ? 0 : known.isRareForm(term) ? COST.rareSpelling : COST.otherSpelling;
  if (/[^ぁ-ー]/.test(term)) return other;
  const isKatakana = scripts[start] === SCRIPT.katakana;
  if (isKatakana !== /^[ァ-ヺ]/.test(reading)) {
    // アテナ is a name, and not 宛名.
    const isKanjiWord = isKatakana && headword !== reading && !known.hasKanaSense();
    return other + COST.otherScript * (isKanjiWord ? 2 : 1);
  }
  if (isKatakana) {
    const isPart = scripts[start - 1] === SCRIPT.katakana || scripts[end] === SCRIPT.katakana;
    return other + (isPart && text.length < 3 ? COST.shortLoanword : 0);
  }
  // Half in katakana, it is the end of one word and the start of the next.
  if (/[ァ-ヺ]/.test(text) && !/[ァ-ヺ]/.test(reading)) return other + 2 * COST.otherScript;
  const rare = isEverydayWord(known) ? 0 : COST.rareInKana;
  if (headword === reading) return other + rare;
  const isOften = term.length > 1 && known.level && known.hasKanaSense();
  return other + rare + (isOften ? COST.oftenInKana : COST.inKana[Math.min(term.length, 3)]);
}

/** @param {Passage} passage @param {Span} span @param {(posting: number) => Known | undefined} knownAt @param {Piece[]} pieces */
function addWords(passage, span, knownAt, pieces) {
  const { start, end, term, inflection } = span;
  const text = passage.folded.slice(start, end);
  const above = passage.furigana.length ? readByFurigana(passage, start, end) : null;
  const isKanji = passage.scripts[start] === SCRIPT.kanji;
  const hint = above ?? (isKanji && readByContext(passage.written, start, end));
  const needle = EDGE + term + EDGE;
  const splits = Number(passage.furigana[start] === null) + Number(passage.furigana[end] === null);
  for (const posting of span.postings) {
    const known = knownAt(posting);
    const position = known?.terms.indexOf(needle) ?? -1;
    if (!known || position < 0) continue;
    if (inflection && !` ${known.classes} `.includes(` ${inflection.wordClass} `)) continue;
    const word = { known, term, inflection };
    const role = roleOf(known, inflection);
    let cost = Math.log(known.freqRank + COMMONEST);
    if (known.pos[0] === 'exp' && !isEverydayWord(known) && !isHiragana(term)) {
      cost += COST.rareExpression;
    }
    cost += spellingCost(passage, span, known, lineAt(known.terms, position));
    cost += (inflection?.cost ?? 0) + COST.splitFurigana * splits;
    if (passage.scripts[start] === SCRIPT.digit) cost += COST.number;
    if (hint && hint !== text && !isReadAs(word, text, hint)) {
      cost += above ? COST.againstFurigana : COST.againstContext;
    }
    pieces.push({ start, end, cost, role, word });
    if (role === 'noun' && known.pos.some((code) => code.endsWith('suf'))) {
      pieces.push({ start, end, cost, role: 'suffix', word });
    }
  }
}

export const NUMERAL = '(?:\\d+(?:[,.]\\d+)*|[〇一二三四五六七八九十百千万億兆])+';

/** What shows that the kanji before it are a name. */
const TITLE =
  /^(?:さん|さま|様|氏|くん|君|ちゃん|先生|選手|容疑者|被告|監督|首相|大臣|知事|社長|教授)/;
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
    for (let length = 1; length <= LONGEST_NAME; length++) {
      if (scripts[at + length - 1] !== SCRIPT.kanji) break;
      const titled = TITLE.test(written.slice(at + length, at + length + 3));
      const cost = COST.name + COST.nameKanji * length + (titled ? COST.beforeTitle : 0);
      const isSurname = length === 2 && LIKE_A_SURNAME.test(written.slice(at, at + length));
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
  for (const span of spans) addWords(passage, span, knownAt, pieces);
  return pieces;
}
