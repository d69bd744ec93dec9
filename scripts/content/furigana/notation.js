/** @import { Segment } from '../../../src/core/entry.js' */

/** What takes furigana, as the body of a character class. */
export const KANJI = '\\p{Script=Han}〆ヵヶ';

const ANY_KANJI = new RegExp(`[${KANJI}]`, 'u');
const ANNOTATED_RUN = new RegExp(`([${KANJI}]+)\\[([ぁ-ゖァ-ヺー]+)\\]`, 'u');

/** @param {string} text */
export const hasKanji = (text) => ANY_KANJI.test(text);

/**
 * Reads text in which `[reading]` follows each run of kanji, such as 食[た]べます.
 * @param {string} annotated
 * @returns {Segment[]}
 */
export function parseFurigana(annotated) {
  const parts = annotated.split(ANNOTATED_RUN);
  /** @type {Segment[]} */
  const segments = [];
  for (let at = 0; at < parts.length; at += 3) {
    const [plain, text, reading] = parts.slice(at, at + 3);
    if (plain) segments.push({ text: plain });
    if (text) segments.push({ text, reading });
  }
  return segments;
}
