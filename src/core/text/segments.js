/** @import { Segment } from '../dictionary/entry.js' */

/**
 * A sentence's segments as the content database stores them, in far fewer bytes than JSON:
 * one segment a line, with a tab before its reading.
 * @param {Segment[]} segments Their text holds no tab or line break.
 */
export const packSegments = (segments) =>
  segments.map(({ text, reading }) => (reading ? `${text}\t${reading}` : text)).join('\n');

/**
 * @param {string} packed
 * @returns {Segment[]}
 */
export const unpackSegments = (packed) =>
  packed.split('\n').map((line) => {
    const [text, reading] = line.split('\t');
    return reading ? { text, reading } : { text };
  });
