/** @import { Segment } from '../dictionary/entry.js' */

/** What takes furigana, as the body of a character class. */
export const KANJI = '\\p{Script=Han}〆ヵヶ';

const ANY_KANJI = new RegExp(`[${KANJI}]`, 'u');
const PIECE = new RegExp(`([${KANJI}]+)\\[([ぁ-ゖァ-ヺー]+)\\]|[{} ]`, 'gu');

/** @param {string} text */
export const hasKanji = (text) => ANY_KANJI.test(text);

/**
 * Reads a sentence as the course writes it: `パン を {食[た]べます}。` Spaces part the words, brackets
 * hold furigana, and braces mark the word that is taught.
 * @param {string} markup
 * @returns {Segment[][]} Word by word.
 */
export function parseMarkup(markup) {
  /** @type {Segment[][]} */
  const words = [[]];
  let marked = false;
  let end = 0;
  /** @param {Segment} segment */
  const add = (segment) =>
    segment.text && words[words.length - 1].push(marked ? { ...segment, marked } : segment);

  for (const { 0: piece, 1: text, 2: reading, index } of markup.matchAll(PIECE)) {
    add({ text: markup.slice(end, index) });
    end = index + piece.length;
    if (text) add({ text, reading });
    else if (piece === ' ') words.push([]);
    else marked = piece === '{';
  }
  add({ text: markup.slice(end) });
  return words.filter((word) => word.length);
}

/** @param {Segment[]} segments */
export const plainText = (segments) => segments.map(({ text }) => text).join('');

/** The text with each kanji replaced by its furigana. @param {Segment[]} segments */
export const kanaText = (segments) => segments.map(({ text, reading }) => reading ?? text).join('');
