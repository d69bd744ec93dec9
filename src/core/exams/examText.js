import { KANJI, plainText } from '../text/markup.js';

/**
 * A run of an exam's text. One that `isBare` is printed without its furigana, which still guide
 * the voice and a tap.
 * @typedef {import('../dictionary/entry.js').Segment & { isBare?: boolean }} ExamSegment
 */

export const GAP = '（　　）';
export const CELL_BREAK = '|';

/** A longer phrase may not fit a line of large text. */
const LONGEST_UNBROKEN = 7;
const READ_RUN = `[${KANJI}0-9０-９]+`;
const IS_READ_RUN = new RegExp(`^${READ_RUN}$`, 'u');
const ENDS_IN_READ_RUN = new RegExp(`${READ_RUN}$`, 'u');
const PIECE = new RegExp(`(?:\\^([^[^]+)|(${READ_RUN}))\\[(-?)([ぁ-ゖァ-ヺー]+)\\]|[{}]`, 'gu');

/**
 * Reads `今日^中[じゅう]に {出[-だ]す}`. Unlike the course's markup it keeps its spaces, and a kanji may
 * have no furigana. A hyphen marks furigana that are not printed.
 * @param {string} markup
 * @returns {ExamSegment[]}
 */
export function parseExamText(markup) {
  /** @type {ExamSegment[]} */
  const segments = [];
  let marked = false;
  let end = 0;
  /** @param {ExamSegment} segment */
  const add = (segment) => segment.text && segments.push(marked ? { ...segment, marked } : segment);
  for (const match of markup.matchAll(PIECE)) {
    const [piece, delimited, run, hyphen, reading] = match;
    add({ text: markup.slice(end, match.index) });
    end = match.index + piece.length;
    if (reading) add({ text: delimited ?? run, reading, ...(hyphen && { isBare: true }) });
    else marked = piece === '{';
  }
  add({ text: markup.slice(end) });
  return segments;
}

/** The reverse of `parseExamText`. @param {ExamSegment[]} segments */
export function examMarkup(segments) {
  let markup = '';
  segments.forEach(({ text, reading, isBare, marked }, at) => {
    if (marked && !segments[at - 1]?.marked) markup += '{';
    if (reading && (!IS_READ_RUN.test(text) || ENDS_IN_READ_RUN.test(markup.slice(-2))))
      markup += '^';
    markup += reading ? `${text}[${isBare ? '-' : ''}${reading}]` : text;
    if (marked && !segments[at + 1]?.marked) markup += '}';
  });
  return markup;
}

/** As the paper shows it. @param {ExamSegment[]} segments */
export const asPrinted = (segments) =>
  segments.map(({ isBare, reading, ...segment }) => (isBare ? segment : { ...segment, reading }));

/** @param {string} markup */
export const withoutMarkup = (markup) => plainText(parseExamText(markup));

/** For a terminal, where 【】 stand for the underline. @param {string} markup */
export const underlinedText = (markup) =>
  withoutMarkup(markup.replaceAll('{', '【').replaceAll('}', '】'));

/**
 * A beginner's text parts its phrases by spaces, and a line should break at those. A blank that
 * broke would look like two.
 * @param {ExamSegment[]} segments
 */
export function phrasesIn(segments) {
  const text = plainText(segments);
  const phrases = text.includes(' ') ? [...text.matchAll(/[^ 、。]+/g)] : [];
  return [...phrases, ...text.matchAll(/[＿★]+/g)]
    .map(({ 0: phrase, index }) => ({ start: index, end: index + phrase.length }))
    .filter(({ start, end }) => end - start <= LONGEST_UNBROKEN);
}
