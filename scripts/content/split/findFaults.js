// What a sentence's labels hold against a piece: 1 where it is wrong, and less where it is in doubt.
/** @import { Passage } from '../../../src/core/split/passage.js' */
/** @import { Piece } from '../../../src/core/split/pieces.js' */
/** @import { Token } from '../furigana/tokenizer.js' */
import { isEverydayWord } from '../../../src/core/dictionary/entry.js';
import { isReadSo, joinsWords, mayBeRead } from '../../../src/core/split/hints.js';
import { NAME_KIND } from '../../../src/core/split/names.js';
import { crosses, SCRIPT } from '../../../src/core/split/passage.js';

import { ENDS_NUMBER, readAsCounter } from '../../../src/core/split/pieces.js';
import { isHiragana } from '../../../src/core/text/kana.js';

/** A word that is one of these entries, or with null a name. @typedef {{ start: number, end: number, ids: (number | null)[] }} Known */

export const DOUBT = 0.5;

const SHORTEST_PART = 3;

/** The JMdict classes that each of the tokenizer's may be. @type {[string, RegExp][]} */
const CLASSES = [
  ['助詞', /^(?:prt|conj|exp|aux|cop|suf|n-suf)/],
  ['助動詞', /^(?:prt|exp|aux|cop|suf|adj-i|v5r-i)/],
  ['動詞', /^(?:v[^s]|vs-|aux|exp)/],
  ['形容詞', /^(?:adj-i|aux|exp|adv)/],
];

/** @param {Piece} piece @param {RegExp} pattern */
const hasClass = ({ word }, pattern) =>
  word?.entry.senses.some(({ pos }) => pos.some((code) => pattern.test(code)));

/** @param {Piece} piece @param {Token} token It starts where the piece does. */
function differsInClass(piece, { text, pos, base }) {
  const { start, end, word, inflection } = piece;
  if (!word) return false;
  const isSame = end - start === text.length;
  const isVerb = /^(?:動詞|形容詞),自立/.test(pos);
  // The tokenizer has potentials as verbs of their own.
  if (isVerb && inflection && isHiragana(base) && !/[えけげせてねべめれ]る$/.test(base)) {
    if (inflection.start <= start + text.length && word.term !== base) return true;
  }
  // なる is better met alone than in となる.
  if (pos.startsWith('助詞') && word.entry.pos.some((code) => /^v(?:[15k]|s-)/.test(code)))
    return true;
  if (!isSame) return false;
  if (pos.startsWith('名詞')) {
    return Boolean(inflection) || (!pos.includes('非自立') && word.entry.pos[0] === 'prt');
  }
  const pattern = CLASSES.find(([name]) => pos.startsWith(name))?.[1];
  return Boolean(pattern && !hasClass(piece, pattern));
}

/**
 * @param {Passage} passage With the sentence's furigana, word starts and pins.
 * @param {Token[]} tokens The tokenizer's opinion of it.
 * @param {boolean} isOurs Whether we wrote it, and so spaced it .
 * @param {Known[]} [known] The passage's pins, if it is left out.
 * @returns {(piece: Piece) => number}
 */
export function faultFinder(passage, tokens, isOurs, known) {
  const { written, scripts, wordStarts } = passage;
  const pins = known ?? passage.pins.map(({ id, ...place }) => ({ ...place, ids: [id] }));
  /** @type {Map<number, Token>} */
  const tokenAt = new Map();
  /** @type {Token[]} The token over each position. */
  const over = [];
  for (const token of tokens) {
    tokenAt.set(over.length, token);
    for (let unit = 0; unit < token.text.length; unit++) over.push(token);
  }
  /** @param {number} at */
  const isParticle = (at) => over[at]?.pos.startsWith('助');
  const particleEdges = new Set(
    [...tokenAt.keys()].filter((at) => isParticle(at) || isParticle(at - 1)),
  );

  /** The tokenizer takes any long run of katakana for one word. @param {number} at */
  const isUnknownLoanword = (at) => scripts[at] === SCRIPT.katakana && over[at]?.reading === null;

  /** @param {number} at */
  function faultOfCut(at) {
    const isSign = scripts[at] === SCRIPT.other || scripts[at - 1] === SCRIPT.other;
    if (isSign || at === 0 || at === scripts.length || wordStarts.has(at)) return 0;
    if (ENDS_NUMBER.test(written[at - 1]) && readAsCounter(passage, at, at + 1)) return 0;
    if (tokenAt.has(at)) return isOurs ? DOUBT : 0;
    if (isUnknownLoanword(at)) return 0;
    return 1;
  }

  /** @param {Piece} piece */
  function swallowsParticle({ start, end, word, inflection }) {
    if (isOurs || !crosses(particleEdges, start, inflection?.start ?? end)) return false;
    return !word || !isEverydayWord(word.entry) || /^n/.test(word.entry.pos[0]);
  }

  /** @param {Piece} piece */
  function faultAsName(piece) {
    const { start, end, word, name } = piece;
    const { pos = '', text = '' } = tokenAt.get(start) ?? {};
    const isSame = text.length === end - start;
    if (isUnknownLoanword(start)) return Number(!isSame && (!word || end - start < SHORTEST_PART));
    if (word) return isSame && pos.includes('人名') && !isHiragana(text) ? DOUBT : 0;
    if (scripts[start] === SCRIPT.other || piece.isNumber) return 0;
    if (!isSame) return name ? DOUBT : 1;
    const isPerson = name?.kind === NAME_KIND.surname || name?.kind === NAME_KIND.given;
    if (pos.includes('人名')) return isPerson || scripts[start] === SCRIPT.katakana ? 0 : DOUBT / 2;
    if (!pos.includes('固有名詞')) return 1;
    return name && !isPerson ? 0 : DOUBT / 2;
  }

  /** @param {Piece} piece */
  function faultOf(piece) {
    const { start, end, word } = piece;
    const pin = pins.find((one) => start <= one.start && one.start < end);
    if (pin) {
      const isPinned = pin.start === start && pin.ids.includes(word?.entry.id ?? null);
      if (!isPinned || (!word && end !== pin.end)) return 1;
      if (!word) return piece.name || scripts[start] !== SCRIPT.kanji ? 0 : DOUBT / 2;
      return mayBeRead(passage, piece) ? Math.max(faultOfCut(end), end < pin.end ? DOUBT : 0) : 1;
    }
    if (joinsWords(passage, piece) || swallowsParticle(piece)) return 1;
    if ((word || piece.name?.reading) && !mayBeRead(passage, piece)) return 1;
    const token = tokenAt.get(start);

    const doubt = token && differsInClass(piece, token) ? DOUBT : 0;
    return Math.max(faultOfCut(start), faultOfCut(end), faultAsName(piece), doubt);
  }

  return (piece) => faultOf(piece) || (piece.word && !isReadSo(passage, piece) ? DOUBT : 0);
}
