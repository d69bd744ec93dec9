/** @import { Segment } from '../dictionary/entry.js' */
import sumBy from 'lodash/sumBy.js';
import { plainText } from '../text/markup.js';
import { sliceSegments } from './ranges.js';
import { LONGEST_SENTENCE, sentencesOf } from './sentences.js';

/**
 * A row of an article: a paragraph, or some sentences of a long one.
 * @typedef {object} Block
 * @property {Segment[]} segments
 * @property {boolean} endsParagraph
 * @property {string} [translation] Of the paragraph that it ends.
 * @property {boolean} [isTitle]
 */

const LONGEST_BLOCK = 1.5 * LONGEST_SENTENCE;

/**
 * Only the rows near the screen are drawn, so none may be long.
 * @param {Segment[]} paragraph
 * @param {string} [translation]
 * @returns {Block[]}
 */
export function blocksOf(paragraph, translation) {
  /** @type {import('./ranges.js').Range[]} */
  const ranges = [];
  for (const { start, end } of sentencesOf(plainText(paragraph))) {
    const last = ranges.at(-1);
    if (last && end - last.start <= LONGEST_BLOCK) last.end = end;
    else ranges.push({ start, end });
  }
  return ranges
    .map((range) => sliceSegments(paragraph, range))
    .filter((segments) => segments.length > 0)
    .map((segments, index, all) =>
      index < all.length - 1
        ? { segments, endsParagraph: false }
        : { segments, endsParagraph: true, translation },
    );
}

/** Each sentence, with the place of its block. @param {Block[]} blocks */
export const sentencesIn = (blocks) =>
  blocks.flatMap(({ segments }, block) =>
    sentencesOf(plainText(segments)).map((range) => ({ ...range, block })),
  );

/**
 * Sentences from all through a text, of about so many characters in all, or the whole of a short one.
 * @param {Block[]} blocks @param {number} length
 * @returns {{ segments: Segment[] }[]}
 */
export function sampleOf(blocks, length) {
  const sentences = sentencesIn(blocks);
  const stride = sumBy(sentences, ({ start, end }) => end - start) / length;
  return sentences
    .filter((_, at) => Math.floor(at / stride) > Math.floor((at - 1) / stride))
    .map((sentence) => ({ segments: sliceSegments(blocks[sentence.block].segments, sentence) }));
}
