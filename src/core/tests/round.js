import partition from 'lodash/partition.js';
import { isSpokenOnly, remixed } from './question.js';

/**
 * @import { Chosen, Question, Random } from './question.js'
 *
 * A run of questions that ends once each has been answered rightly.
 * @typedef {object} Round
 * @property {{ question: Question, isRepeat: boolean }[]} waiting The first is being asked.
 * @property {number} total
 * @property {Question[]} missed Those that were wrong the first time.
 * @property {number} unheard How many were left out unasked, since the voice failed.
 *
 * @typedef {{ total: number, right: number, missed: Question[], unheard: number }} RoundResult By first answers.
 */

/** @param {Question[]} questions @returns {Round} */
export const startRound = (questions) => ({
  waiting: questions.map((question) => ({ question, isRepeat: false })),
  total: questions.length,
  missed: [],
  unheard: 0,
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

/** Drops what can only be heard. A question that has had its first answer still counts. @param {Round} round @returns {Round} */
export function withoutListening(round) {
  const [spoken, waiting] = partition(round.waiting, ({ question }) =>
    isSpokenOnly(question.prompt),
  );
  const unheard = spoken.filter(({ isRepeat }) => !isRepeat).length;
  return { ...round, waiting, total: round.total - unheard, unheard };
}

/** @param {Round} round @returns {RoundResult} */
export const roundResult = ({ total, missed, unheard }) => ({
  total,
  right: total - missed.length,
  missed,
  unheard,
});
