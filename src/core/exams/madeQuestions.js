// Questions that are made from the course's own sentences, and so never run out.
import { gapOf, grammarItem, patternText, segmentsOf } from '../grammar/point.js';
import { wordItem } from '../item.js';
import { withGap } from '../tests/itemQuestions.js';
import { examMarkup } from './examText.js';

/**
 * @import { Example } from '../dictionary/entry.js'
 * @import { GapSentence, Point } from '../grammar/point.js'
 * @import { ExamSegment } from './examText.js'
 * @import { ExamQuestion, QuestionSet } from './paper.js'
 *
 * A word that stands in its sentence just as the dictionary writes it.
 * @typedef {{ id: number, headword: string, reading: string, meaning: string, example: Example, wrong: string[] }} AskedWord
 */

/**
 * @param {QuestionSet['type']} type @param {Example} example @param {ExamSegment[]} asked
 * @param {Pick<ExamQuestion, 'options' | 'why' | 'links'>} rest The right option is the first.
 * @returns {QuestionSet}
 */
const madeSet = (type, { segments, translation }, asked, rest) => ({
  type,
  lines: [],
  questions: [
    {
      id: `${type}-${rest.links[0].key}`,
      prompt: { markup: examMarkup(asked), english: translation },
      solution: examMarkup(segments),
      answer: 0,
      ...rest,
    },
  ],
});

/** @param {'reading' | 'spelling'} type @param {AskedWord} word */
export function wordQuestion(type, { id, headword, reading, meaning, example, wrong }) {
  const [shown, right] = type === 'reading' ? [headword, reading] : [reading, headword];
  const { segments } = example;
  const asked = segments.flatMap((segment, at) => {
    if (!segment.marked) return segment;
    return segments[at - 1]?.marked ? [] : { text: shown, marked: true };
  });
  const why = `${headword} is read ${reading}, and means “${meaning}”.`;
  return madeSet(type, example, asked, { options: [right, ...wrong], why, links: [wordItem(id)] });
}

/** Its wrong options were written to be wrong for the translation, so that is shown. @param {Point} point @param {GapSentence} sentence */
export function grammarQuestion(point, { example, wrong }) {
  const right = gapOf(example.words).map((segment) => ({ ...segment, marked: false }));
  const set = madeSet('grammar', example, withGap(example.segments), {
    options: [right, ...wrong.map(segmentsOf)].map(examMarkup),
    why: `${patternText(point)} means “${point.meaning}”.`,
    links: [grammarItem(point.id)],
  });
  return { ...set, scene: { markup: '', english: example.translation } };
}
