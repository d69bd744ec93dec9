/** @import { Range } from './ranges.js' */

/** Longer ones are cut, so that a text with no full stop can still be drawn and spoken in pieces. */
export const LONGEST_SENTENCE = 200;

const ENDING = /[。．！？!?]+(?![0-9０-９A-Za-z=&])([」』）)”]*)|。/g;
/** 「行こう。」と言った goes on after its quotation. */
const QUOTES = /^(と|って)/;

/** @param {string} text @param {number} start */
function cutAfter(text, start) {
  const most = text.slice(start, start + LONGEST_SENTENCE).replace(/[\uD800-\uDBFF]$/, '');
  const pause = Math.max(...['、', '，', ' ', '　'].map((sign) => most.lastIndexOf(sign)));
  return start + (pause > 0 ? pause + 1 : most.length);
}

/**
 * The sentences of a paragraph, which together cover all of it.
 * @param {string} text
 * @returns {Range[]}
 */
export function sentencesOf(text) {
  const ends = [...text.matchAll(ENDING)].flatMap(({ 0: ending, 1: closers, index }) => {
    const end = index + ending.length;
    return closers && QUOTES.test(text.slice(end, end + 2)) ? [] : end;
  });
  const sentences = [];
  let start = 0;
  for (const last of [...ends, text.length]) {
    while (start < last) {
      const end = last - start > LONGEST_SENTENCE ? cutAfter(text, start) : last;
      sentences.push({ start, end });
      start = end;
    }
  }
  return sentences;
}
