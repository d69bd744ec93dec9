/** @import { GapSentence, Point } from './point.js' */
import range from 'lodash/range.js';
import { answersOf } from './answerVariants.js';
import { kanaAround, segmentsOf } from './point.js';

/**
 * How a typed answer fares. `near` is good Japanese, but with another pattern. No list holds every
 * paraphrase, so only an answer that was written as a mistake is called `wrong`.
 * @typedef {'right' | 'near' | 'wrong' | 'unknown'} Verdict
 */

/** A letter or two are in the sentence with any answer, and trying them all would take seconds. */
const MOST_IN_CONTEXT = 20;

/** Each review takes the next sentence. @param {Point} point @param {number} reps */
export const sentenceFor = ({ sentences }, reps) => sentences[reps % sentences.length];

/** All that the card tells of how its kanji are read. @param {Point} point @param {GapSentence} sentence */
export const furiganaOf = ({ pattern }, { example, cue }) => [
  ...example.segments,
  ...segmentsOf(`${cue} ${pattern}`),
];

/**
 * @param {import('./answerVariants.js').Gap} sentence
 * @param {import('../text/typedAnswer.js').IsTyped} isTyped
 * @returns {Verdict}
 */
export function judgeGap(sentence, isTyped) {
  const { before, after } = kanaAround(sentence.example.segments);
  const answers = answersOf(sentence).filter(({ kana }) => isTyped.isIn(before + kana + after));

  // With a gap after 食べ, people type 食べながら as readily as ながら.
  /** @param {{ kana: string }} answer */
  const isTypedInContext = ({ kana }) =>
    range(before.length + 1).some((from) =>
      range(after.length + 1).some((to) => isTyped(before.slice(from) + kana + after.slice(0, to))),
    );
  const inContext = () =>
    answers
      .filter(({ verdict }) => verdict !== 'wrong')
      .slice(0, MOST_IN_CONTEXT)
      .find(isTypedInContext);
  return (answers.find(({ kana }) => isTyped(kana)) ?? inContext())?.verdict ?? 'unknown';
}
