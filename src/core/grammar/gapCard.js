/** @import { GapSentence, Point } from './point.js' */
import range from 'lodash/range.js';
import { kanaText } from '../text/markup.js';
import { segmentsOf } from './point.js';

/**
 * How a typed answer fares. `near` is good Japanese, but with another pattern.
 * @typedef {'right' | 'near' | 'wrong'} Verdict
 */

/** Each review takes the next sentence. @param {Point} point @param {number} reps */
export const sentenceFor = ({ sentences }, reps) => sentences[reps % sentences.length];

/** All that the card tells of how its kanji are read. @param {Point} point @param {GapSentence} sentence */
export const furiganaOf = ({ pattern }, { example, cue }) => [
  ...example.segments,
  ...segmentsOf(`${cue} ${pattern}`),
];

/**
 * @param {GapSentence} sentence
 * @param {(kana: string) => boolean} isTyped Whether these kana are what the learner typed.
 * @returns {Verdict}
 */
export function judgeGap({ example: { segments }, fair, near, wrong }, isTyped) {
  if (fair.some(isTyped)) return 'right';
  if (near.some(isTyped)) return 'near';
  if (wrong.some((option) => isTyped(kanaText(segmentsOf(option))))) return 'wrong';

  // With a gap after 食べ, people type 食べながら as readily as ながら.
  const marks = segments.map(({ marked }) => Boolean(marked));
  const before = kanaText(segments.slice(0, marks.indexOf(true)));
  const after = kanaText(segments.slice(marks.lastIndexOf(true) + 1));
  /** @param {string} answer */
  const isTypedInContext = (answer) =>
    range(before.length + 1).some((from) =>
      range(after.length + 1).some((to) =>
        isTyped(before.slice(from) + answer + after.slice(0, to)),
      ),
    );
  if (fair.some(isTypedInContext)) return 'right';
  return near.some(isTypedInContext) ? 'near' : 'wrong';
}
