/** @import { Segment } from '../dictionary/entry.js' */
import { isHiragana, toHiragana } from '../text/kana.js';

/**
 * A text made ready for splitting. Every position is one in `folded`.
 * @typedef {object} Passage
 * @property {string} written With widths and dakuten made regular, and katakana kept.
 * @property {string} folded As the dictionary's terms are.
 * @property {string} scripts A letter for each position: see SCRIPT.
 * @property {number[]} offsets Where each position, and the end, is in the text as given.
 * @property {(string | null | undefined)[]} furigana At the start of its run; null in the rest of it.
 */

export const SCRIPT = {
  kanji: 'K',
  hiragana: 'h',
  katakana: 'k',
  digit: '0',
  latin: 'a',
  other: ' ',
};

/** @param {string} character */
function scriptOf(character) {
  if (character >= 'ぁ' && character <= 'ゞ') return SCRIPT.hiragana;
  if (/[㐀-鿿々〆〇ヶ\uD840-\uD8BF]/.test(character)) return SCRIPT.kanji;
  if (/[ァ-ヺー]/.test(character)) return SCRIPT.katakana;
  if (/\d/.test(character)) return SCRIPT.digit;
  return /[A-Za-z]/.test(character) ? SCRIPT.latin : SCRIPT.other;
}

/** A character, then its separate dakuten, then what cannot be seen. */
const CHARACTER =
  /([^][\u3099\u309Aﾞﾟ]?)(?:[\uFE00-\uFE0F]|[\u200B-\u200D]|[\u{E0100}-\u{E01EF}])*/gu;

/** @param {Segment[]} segments @returns {Passage} */
export function toPassage(segments) {
  let written = '';
  let scripts = '';
  let length = 0;
  const offsets = [];
  const furigana = [];
  for (const { text, reading } of segments) {
    const start = written.length;
    for (const { 1: character, index } of text.matchAll(CHARACTER)) {
      // ㈱ and ㌔ stay, since a word must not end inside a character.
      const regular = character.normalize('NFKC');
      const kept = regular.length <= character.length ? regular : character;
      written += kept;
      scripts += scriptOf(kept).repeat(kept.length);
      for (let unit = 0; unit < kept.length; unit++) offsets.push(length + index + unit);
    }
    length += text.length;
    const kana = reading && toHiragana(reading.normalize('NFKC'));
    if (!kana || !isHiragana(kana)) continue;
    for (let at = start; at < written.length; at++) furigana[at] = at === start ? kana : null;
  }
  offsets.push(length);
  const folded = toHiragana(written).replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  return { written, folded, scripts, offsets, furigana };
}

/**
 * How the furigana read a stretch, or null if they do not cover its kanji exactly.
 * @param {Passage} passage @param {number} start @param {number} end
 */
export function readByFurigana({ folded, scripts, furigana }, start, end) {
  if (furigana[start] === null || furigana[end] === null) return null;
  let kana = '';
  for (let at = start; at < end; at++) {
    const above = furigana[at];
    if (above !== undefined) kana += above ?? '';
    else if (scripts[at] === SCRIPT.hiragana || scripts[at] === SCRIPT.katakana) kana += folded[at];
    else return null;
  }
  return kana;
}
