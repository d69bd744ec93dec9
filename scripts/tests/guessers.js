import _ from 'lodash';
import { optionText } from '../../src/core/tests/question.js';

/** @import { Question } from '../../src/core/tests/question.js' */

/** @param {string} a @param {string} b */
const sharedLetters = (a, b) =>
  _.intersection([...a], [...b]).length / _.union([...a], [...b]).length;

/**
 * Ways to answer without knowing any Japanese. Each rates an option, and picks the highest.
 * @type {Record<string, (option: string, place: number, options: string[]) => number>}
 */
const RATINGS = {
  first: (_option, place) => Number(place === 0),
  second: (_option, place) => Number(place === 1),
  third: (_option, place) => Number(place === 2),
  fourth: (_option, place) => Number(place === 3),
  longest: (option) => option.length,
  shortest: (option) => -option.length,
  'most like the rest': (option, _place, options) =>
    _.round(
      _.sumBy(options, (other) => sharedLetters(option, other)),
      6,
    ),
};

/**
 * The share that each guesser gets right, in percent. A tie is settled by chance.
 * @param {Question[]} questions
 */
export function guessersScores(questions) {
  const shown = questions.map((question) => ({
    answer: question.answer,
    options: question.options.map((_option, place) => optionText(question, place)),
  }));
  return _.mapValues(RATINGS, (rate) =>
    _.meanBy(shown, ({ options, answer }) => {
      const ratings = options.map(rate);
      const best = Math.max(...ratings);
      return ratings[answer] === best ? 100 / ratings.filter((r) => r === best).length : 0;
    }),
  );
}
