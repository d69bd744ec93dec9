import { remixed } from './question.js';

/**
 * @import { Chosen, Question, Random } from './question.js'
 *
 * A run of questions that ends once each has been answered rightly.
 * @typedef {object} Round
 * @property {{ question: Question, isRepeat: boolean }[]} waiting The first is being asked.
 * @property {number} total
 * @property {Question[]} missed Those that were wrong the first time.
 *
 * @typedef {{ total: number, right: number, missed: Question[] }} RoundResult By first answers.
 */

/** @param {Question[]} questions @returns {Round} */
export const startRound = (questions) => ({
  waiting: questions.map((question) => ({ question, isRepeat: false })),
  total: questions.length,
  missed: [],
});

/**
 * A missed question goes to the back.
 * @param {Round} round @param {Chosen} chosen @param {Random} random
 * @returns {Round}
 */
export function answerRound(round, chosen, random) {
  const [{ question, isRepeat }, ...rest] = round.waiting;
  if (chosen === question.answer) return { ...round, waiting: rest };
  return {
    ...round,
    waiting: [...rest, { question: remixed(question, random), isRepeat: true }],
    missed: isRepeat ? round.missed : [...round.missed, question],
  };
}

/** @param {Round} round @returns {RoundResult} */
export const roundResult = ({ total, missed }) => ({ total, right: total - missed.length, missed });
