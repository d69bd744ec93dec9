/** @import { Question, Random } from '../tests/question.js' */
/** @import { GapSentence, Point } from './point.js' */
import compact from 'lodash/compact.js';
import zip from 'lodash/zip.js';
import { withGap } from '../tests/itemQuestions.js';
import { ROUND_SIZE } from '../tests/practice.js';
import { mixOptions, shuffled } from '../tests/question.js';
import { gapOf, grammarItem, patternText } from './point.js';

/** @param {GapSentence} sentence */
const gapMarkup = ({ example }) =>
  gapOf(example.words)
    .map(({ text, reading }) => (reading ? `${text}[${reading}]` : text))
    .join('');

/** @param {Point} point @param {GapSentence} sentence @param {Random} random @returns {Question} */
export function gapQuestion(point, sentence, random) {
  const { segments, translation, spoken } = sentence.example;
  return {
    type: 'grammar',
    item: grammarItem(point.id),
    ask: 'What belongs in the gap?',
    prompt: { lines: [withGap(segments)], english: translation },
    solution: {
      lines: [segments],
      english: translation,
      note: `${patternText(point)}: ${point.meaning}`,
      speech: spoken,
    },
    optionsIn: 'japanese',
    ...mixOptions(gapMarkup(sentence), sentence.wrong, random),
  };
}

/** A round that goes over a lesson's points again and again, with a new sentence each time. @param {Point[]} points @param {Random} random */
export function gapRound(points, random) {
  const byPoint = points.map((point) =>
    shuffled(point.sentences, random).map((sentence) => gapQuestion(point, sentence, random)),
  );
  const laps = zip(...byPoint).map((lap) => shuffled(compact(lap), random));
  return laps.flat().slice(0, ROUND_SIZE);
}
