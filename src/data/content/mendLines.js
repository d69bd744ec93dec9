import chunk from 'lodash/chunk.js';
import { splitText } from './splitText.js';

/** A line break between Japanese letters, and the text on each side that says whether a word spans it. */
const BREAK = /(?<=([^\n]{0,11}[ぁ-ヺー㐀-鿿々]))\n(?=([ぁ-ヺー㐀-鿿々][^\n]{0,11}))/g;
const BREAKS_AT_ONCE = 20;
const APART = '。';

/**
 * Takes out each line break that stands inside a word, as text copied from a PDF or a mail has.
 * The others may end a title or a line of chat, and stay.
 * @param {import('../database.js').Database} db @param {string} text
 */
export async function mendLines(db, text) {
  const inWords = new Set();
  for (const breaks of chunk([...text.matchAll(BREAK)], BREAKS_AT_ONCE)) {
    const windows = breaks.map(([, before, after]) => `${before}\n${after}${APART}`);
    const words = await splitText(db, [{ text: windows.join('') }]);
    let offset = 0;
    breaks.forEach(({ 1: before, index }, at) => {
      const place = offset + before.length;
      if (words.some(({ start, end }) => start < place && place < end)) inWords.add(index);
      offset += windows[at].length;
    });
  }
  return text.replace(/\n/g, (lineBreak, at) => (inWords.has(at) ? '' : lineBreak));
}
