import sortBy from 'lodash/sortBy.js';
import { mixOptions, shuffled } from '../tests/question.js';
import { QUESTION_TYPES } from './questionTypes.js';

/**
 * @import { Random } from '../tests/question.js'
 * @import { ExamQuestion, QuestionSet } from './paper.js'
 *
 * `key` names a written set, so that its answers can be counted. A made one has none.
 * @typedef {QuestionSet & { key?: string }} PracticeSet
 */

/** @param {string} key @returns {import('../item.js').Item} */
export const setItem = (key) => ({ kind: 'question', key });

/** The options in a new order, so that a place cannot be learnt by heart. @param {ExamQuestion} question @param {Random} random */
function remixed(question, random) {
  const { options: before, spokenOptions, answer } = question;
  const mixed = mixOptions(
    before[answer],
    before.filter((_, place) => place !== answer),
    random,
  );
  const spoken = spokenOptions && mixed.options.map((one) => spokenOptions[before.indexOf(one)]);
  return { ...question, ...mixed, ...(spoken && { spokenOptions: spoken }) };
}

/**
 * About five minutes of one type, from the sets that were asked least.
 * @param {PracticeSet[]} sets @param {(set: PracticeSet) => number} timesAsked @param {Random} random
 */
export function drawPractice(sets, timesAsked, random) {
  /** @type {PracticeSet[]} */
  const round = [];
  let count = 0;
  for (const set of sortBy(shuffled(sets, random), timesAsked)) {
    if (count >= QUESTION_TYPES[set.type].inRound) break;
    round.push({ ...set, questions: set.questions.map((one) => remixed(one, random)) });
    count += set.questions.length;
  }
  return round;
}
