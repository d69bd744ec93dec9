/** @import { Segment } from '../dictionary/entry.js' */
import { ShallowParser } from './ShallowParser.js';

const UNSEEN_TAGS = ['script', 'style', 'rp', 'rtc', 'template', 'noscript', 'iframe', 'title'];
const BREAKING_TAGS =
  /^(br|hr|p|div|li|dd|dt|tr|h[1-6]|blockquote|section|article|aside|pre|figure|figcaption)$/;

/** Gathers the text and furigana of HTML from a parser's events. A block ends its line. */
export function rubyCollector() {
  /** @type {Segment[]} */
  const segments = [];
  let [text, reading, unseen, isInReading, rubyStart] = ['', '', 0, false, 0];
  // Asking a long text for its last character would copy all of it, at every paragraph.
  let endsLine = false;
  function endSegment() {
    const last = segments.length > rubyStart ? segments.at(-1) : undefined;
    // <rb>漢<rb>字<rt>かん<rt>じ gives all its kanji first.
    if (last?.reading && reading && !text.trim()) last.reading += reading;
    else if (text) segments.push(reading ? { text, reading } : { text });
    [text, reading, endsLine] = ['', '', false];
  }
  return {
    /** @param {string} name @param {boolean} opens */
    meetTag(name, opens) {
      if (UNSEEN_TAGS.includes(name)) unseen += opens ? 1 : -1;
      else if (BREAKING_TAGS.test(name) && !endsLine) [text, endsLine] = [`${text}\n`, true];
      else if (name === 'rt') isInReading = opens;
      // Space before </ruby> only lays out the markup.
      if (name === 'ruby' && !opens) text = text.trim();
      if (name === 'ruby' || (name === 'rt' && !opens)) endSegment();
      if (name === 'ruby') rubyStart = segments.length;
    },
    /** @param {string} piece */
    meetText(piece) {
      if (unseen > 0) return;
      if (isInReading) reading += piece;
      else if (piece) [text, endsLine] = [text + piece, piece.endsWith('\n')];
    },
    /** What has been gathered since the last call. */
    take() {
      endSegment();
      return segments.splice(0);
    },
  };
}

/**
 * The text of HTML, with the furigana of `<ruby>漢字<rt>かんじ</rt></ruby>`. Other tags are dropped,
 * and scripts with them.
 * @param {string} html
 */
export function parseRuby(html) {
  const { meetTag, meetText, take } = rubyCollector();
  new ShallowParser({
    onopentagname: (name) => meetTag(name, true),
    onclosetag: (name) => meetTag(name, false),
    ontext: meetText,
  }).end(html);
  return take();
}
