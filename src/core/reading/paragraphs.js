/** @import { Segment } from '../dictionary/entry.js' */
import { plainText } from '../text/markup.js';
import { parseRuby } from '../text/ruby.js';

/** Furigana stand over a word. Over more, they could not be wrapped. */
export const LONGEST_RUBY = 40;

/**
 * Makes line ends, spaces and separate dakuten regular, and drops what SQLite or a font cannot hold.
 * @param {string} text
 */
export const cleanText = (text) =>
  text
    .replace(/\r\n?|[\u2028\u2029\v\f]/g, '\n')
    .replace(/[\t ]+/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cs}\uFEFF]/gu, '')
    // Normalising a run of marks takes the square of its length, and no letter bears so many.
    .replace(/(\p{M}{30})\p{M}+/gu, '$1')
    .normalize('NFC');

/**
 * A paragraph a line, without the blank ones and without indents.
 * @param {Segment[]} segments
 * @returns {Segment[][]}
 */
function toParagraphs(segments) {
  /** @type {Segment[][]} */
  const paragraphs = [[]];
  for (const segment of segments) {
    cleanText(segment.text)
      .split('\n')
      .forEach((line, index) => {
        if (index > 0) paragraphs.push([]);
        const paragraph = paragraphs[paragraphs.length - 1];
        const text = paragraph.length ? line : line.trimStart();
        if (text) paragraph.push({ ...segment, text });
      });
  }
  return paragraphs.filter((paragraph) => paragraph.length > 0);
}

/** @param {string} text */
export const plainParagraphs = (text) => toParagraphs([{ text }]);

/** @param {string} html With its furigana as ruby. */
export const rubyParagraphs = (html) =>
  toParagraphs(
    parseRuby(html).map(({ text, reading = '' }) => {
      const kana = cleanText(reading).replace(/\s/g, '');
      const fits = kana && Math.max(text.length, kana.length) <= LONGEST_RUBY;
      return fits ? { text: text.trim(), reading: kana } : { text };
    }),
  );

/** @param {Segment[][]} paragraphs */
export const paragraphsText = (paragraphs) => paragraphs.map(plainText).join('\n');
