// A place in a text is the number of characters before it, so it holds at any width and text size.
/** @import { Block } from './blocks.js' */
import findLast from 'lodash/findLast.js';
import sumBy from 'lodash/sumBy.js';
import { plainText } from '../text/markup.js';
import { placed, sliceSegments } from './ranges.js';
import { sentencesOf } from './sentences.js';

/** @param {Block} block */
const lengthOf = ({ segments }) => sumBy(segments, 'text.length');

/**
 * The rest of a text, from the start of the sentence that holds a position. Past the end, that is the last.
 * @param {Block[]} blocks @param {number} position
 * @returns {{ start: number, blocks: Block[] }}
 */
export function textFrom(blocks, position) {
  let [at, before] = [0, 0];
  while (at < blocks.length - 1 && before + lengthOf(blocks[at]) <= position) {
    before += lengthOf(blocks[at++]);
  }
  const first = blocks[at];
  if (!first) return { start: 0, blocks };
  const { start: sentence = 0 } =
    findLast(sentencesOf(plainText(first.segments)), ({ start }) => before + start <= position) ??
    {};
  // Text under furigana is never cut.
  const ruby = placed(first.segments).find(
    ({ segment, start, end }) => segment.reading && start < sentence && sentence < end,
  );
  const cut = ruby ? 0 : sentence;
  const segments = sliceSegments(first.segments, { start: cut, end: Infinity });
  return { start: before + cut, blocks: [{ ...first, segments }, ...blocks.slice(at + 1)] };
}

/**
 * The position that is drawn at a depth below the top of the first block.
 * @param {Block[]} blocks @param {number} depth
 * @param {(index: number) => { text: number, whole: number } | undefined} heightsOf
 *   Of a block's Japanese, and of all its row.
 */
export function positionAt(blocks, depth, heightsOf) {
  let [position, left] = [0, Math.max(0, depth)];
  for (const [at, block] of blocks.entries()) {
    const heights = heightsOf(at);
    if (!heights) break;
    if (left < heights.text) return position + Math.floor((lengthOf(block) * left) / heights.text);
    position += lengthOf(block);
    left = Math.max(0, left - heights.whole);
  }
  return position;
}
