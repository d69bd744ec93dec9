/** @import { Segment } from '../dictionary/entry.js' */
import { Parser } from 'htmlparser2';
import { plainText } from '../text/markup.js';

const UNSEEN_TAGS = ['script', 'style', 'rp', 'rtc', 'template', 'noscript', 'iframe', 'title'];
const BREAKING_TAGS = /^(br|hr|p|div|li|dd|dt|tr|h[1-6]|blockquote|section|figure|figcaption)$/;
/** Furigana stand over a word. Over more, they could not be wrapped. */
const LONGEST_RUBY = 40;

/**
 * Makes line ends, spaces and separate dakuten regular, and drops what SQLite or a font cannot hold.
 * @param {string} text
 */
export const cleanText = (text) =>
  text
    .replace(/\r\n?|[\u2028\u2029\v\f]/g, '\n')
    .replace(/[\t ]+/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cs}\uFEFF]/gu, '')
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

/**
 * Reads text with `<ruby>漢字<rt>かんじ</rt></ruby>`. Other tags are dropped, and scripts with them.
 * @param {string} html
 */
export function rubyParagraphs(html) {
  /** @type {Segment[]} */
  const segments = [];
  let [text, reading, unseen, isInReading] = ['', '', 0, false];
  function endSegment() {
    const kana = cleanText(reading).replace(/\s/g, '');
    const fits = kana && Math.max(text.length, kana.length) <= LONGEST_RUBY;
    if (text) segments.push(fits ? { text: text.trim(), reading: kana } : { text });
    [text, reading] = ['', ''];
  }
  /** @param {string} name @param {boolean} opens */
  function meetTag(name, opens) {
    if (UNSEEN_TAGS.includes(name)) unseen += opens ? 1 : -1;
    else if (BREAKING_TAGS.test(name)) text += '\n';
    else if (name === 'rt') isInReading = opens;
    // Space before </ruby> only lays out the markup.
    if (name === 'ruby' && !opens) text = text.trim();
    if (name === 'ruby' || (name === 'rt' && !opens)) endSegment();
  }
  new Parser({
    onopentagname: (name) => meetTag(name, true),
    onclosetag: (name) => meetTag(name, false),
    ontext(piece) {
      if (unseen > 0) return;
      if (isInReading) reading += piece;
      else text += piece;
    },
  }).end(html);
  endSegment();
  return toParagraphs(segments);
}

/** @param {Segment[][]} paragraphs */
export const paragraphsText = (paragraphs) => paragraphs.map(plainText).join('\n');
