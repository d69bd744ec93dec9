/** @import { Segment } from '../dictionary/entry.js' */

/** A stretch of a text, in UTF-16 units. @typedef {{ start: number, end: number }} Range */

/** @param {Range} a @param {Range} b */
export const overlaps = (a, b) => a.start < b.end && b.start < a.end;

/** Each segment with its place in the text. @param {Segment[]} segments */
export function placed(segments) {
  let end = 0;
  return segments.map((segment) => ({ segment, start: end, end: (end += segment.text.length) }));
}

/**
 * The segments of a stretch. Text under furigana is never cut: it belongs where it starts.
 * @param {Segment[]} segments @param {Range} range
 * @returns {Segment[]}
 */
export const sliceSegments = (segments, range) =>
  placed(segments).flatMap(({ segment, start, end }) => {
    if (start >= range.end || end <= range.start) return [];
    if (segment.reading) return start >= range.start ? segment : [];
    return {
      ...segment,
      text: segment.text.slice(Math.max(range.start - start, 0), range.end - start),
    };
  });
