/** @import { Segment } from '../dictionary/entry.js' */
import { Parser } from 'htmlparser2';

const UNSEEN_TAGS = ['script', 'style', 'rp', 'rtc', 'template', 'noscript', 'iframe', 'title'];
const BREAKING_TAGS = /^(br|hr|p|div|li|dd|dt|tr|h[1-6]|blockquote|section|figure|figcaption)$/;

/**
 * The text of HTML, with the furigana of `<ruby>漢字<rt>かんじ</rt></ruby>`. A block ends its line.
 * Other tags are dropped, and scripts with them.
 * @param {string} html
 */
export function parseRuby(html) {
  /** @type {Segment[]} */
  const segments = [];
  let [text, reading, unseen, isInReading] = ['', '', 0, false];
  function endSegment() {
    if (text) segments.push(reading ? { text, reading } : { text });
    [text, reading] = ['', ''];
  }
  /** @param {string} name @param {boolean} opens */
  function meetTag(name, opens) {
    if (UNSEEN_TAGS.includes(name)) unseen += opens ? 1 : -1;
    else if (BREAKING_TAGS.test(name) && !text.endsWith('\n')) text += '\n';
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
  return segments;
}
