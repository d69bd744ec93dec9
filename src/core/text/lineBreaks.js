/** @import { Segment } from '../dictionary/entry.js' */
import range from 'lodash/range.js';

const CANNOT_START_A_LINE =
  /^[、。，．・：；？！?!,.…‥」』）)】〉》”’ー〜ぁぃぅぇぉっゃゅょァィゥェォッャュョ\s]/;
const CANNOT_END_A_LINE = /[「『（(【〈《“‘]$/;
/** What is drawn as one with the character before it: a mark, a skin tone, a joined emoji. */
const ATTACHED = '(?:[\\p{M}ﾞﾟ]|[\\u{1F3FB}-\\u{1F3FF}]|\\u200D[^])*';
/** A number, a Latin word or a flag stays whole; anything else may break after any character. */
const UNIT = new RegExp(
  `(?:[0-9０-９\\p{Script=Latin}]+|[\\u{1F1E6}-\\u{1F1FF}]{2}|[^])${ATTACHED}`,
  'gu',
);

/**
 * Groups a sentence into the pieces that a line may break between. Text under furigana stays
 * whole, and punctuation stays with its word.
 * @param {Segment[]} segments
 * @param {import('../reading/ranges.js').Range[]} [words] They stay whole too.
 * @returns {Segment[][]}
 */
export function unbreakableRuns(segments, words = []) {
  const insideWords = new Set(words.flatMap(({ start, end }) => range(start + 1, end, 1)));
  let at = 0;
  const units = segments.flatMap((segment) =>
    segment.reading
      ? [segment]
      : (segment.text.match(UNIT) ?? []).map((text) => ({ ...segment, text })),
  );
  /** @type {Segment[][]} */
  const runs = [];
  units.forEach((unit, index) => {
    const joins =
      index > 0 &&
      (insideWords.has(at) ||
        CANNOT_START_A_LINE.test(unit.text) ||
        CANNOT_END_A_LINE.test(units[index - 1].text));
    if (joins) runs[runs.length - 1].push(unit);
    else runs.push([unit]);
    at += unit.text.length;
  });
  return runs;
}
