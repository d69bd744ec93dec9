/** @import { Pin, Segment } from '../dictionary/entry.js' */
import { parseMarkup, plainText } from '../text/markup.js';
import { placed } from './ranges.js';

/**
 * A sentence of ours as the splitter should take it: its spaces start words, and its marked word
 * is the entry that it teaches.
 * @param {Segment[][]} words
 * @param {number} [entryId]
 * @returns {Segment[]}
 */
export function withWordHints(words, entryId) {
  const segments = words.flatMap(([first, ...rest]) => [{ ...first, opensWord: true }, ...rest]);
  const start = segments.findIndex(({ marked }) => marked);
  if (!entryId || start < 0) return segments;
  const length = [...segments.slice(start), { marked: false }].findIndex(({ marked }) => !marked);
  const text = plainText(segments.slice(start, start + length));
  return segments.map((segment, at) =>
    at === start ? { ...segment, pins: [{ at: 0, text, id: entryId }] } : segment,
  );
}

/**
 * A paragraph of a practice text, with the corrections to its taps.
 * @param {string} markup @param {Pin[]} [pins] By their place in the whole paragraph.
 * @returns {Segment[]}
 */
export const checkedSegments = (markup, pins = []) =>
  placed(withWordHints(parseMarkup(markup))).map(({ segment, start, end }) => {
    const own = pins.filter(({ at }) => start <= at && at < end);
    return own.length
      ? { ...segment, pins: own.map((pin) => ({ ...pin, at: pin.at - start })) }
      : segment;
  });
