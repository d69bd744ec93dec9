// Item response theory on a grid. A learner's ability is the place in the course where they know half.
import range from 'lodash/range.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';

/**
 * @import { PlacedKind } from './ladder.js'
 *
 * @typedef {object} PlacementAnswer
 * @property {PlacedKind} kind
 * @property {string} lessonId
 * @property {number} place Of that lesson.
 * @property {'right' | 'wrong' | 'passed'} outcome
 */

const ABILITIES = range(-1, 6.5, 0.05);

/** Over this many levels, the odds of knowing an item fall by a factor of e. */
export const FALL = 0.33;
const SLIP = 0.06;
const LUCKY_GUESS = 0.3;

/** How far, in levels, kanji and grammar commonly stand from a learner's words. */
const SPREAD_FROM_WORDS = { kanji: 1, grammar: 0.6 };

/** @param {number} ability @param {number} place */
export const chanceOfKnowing = (ability, place) => 1 / (1 + Math.exp((place - ability) / FALL));

/**
 * A right answer proves less from someone who has never said "I don't know".
 * @param {PlacementAnswer[]} answers
 */
function shareGuessed(answers) {
  const [wrong, passed] = ['wrong', 'passed'].map((wanted) =>
    sumBy(answers, ({ outcome }) => Number(outcome === wanted)),
  );
  return (wrong + 1) / (wrong + passed + 1.5);
}

/** @param {PlacementAnswer} answer @param {number} ability @param {number} guesses */
function chanceOf({ place, outcome }, ability, guesses) {
  const knows = chanceOfKnowing(ability, place);
  if (outcome === 'passed') return 1 - knows;
  return outcome === 'right'
    ? knows * (1 - SLIP) + (1 - knows) * guesses * LUCKY_GUESS
    : knows * SLIP + (1 - knows) * guesses * (1 - LUCKY_GUESS);
}

/**
 * The mean of all abilities, each weighed by how well it explains the answers.
 * @param {PlacementAnswer[]} answers Of every kind. @param {PlacedKind} kind
 * @returns {number}
 */
export function abilityIn(answers, kind) {
  const own = answers.filter((answer) => answer.kind === kind);
  const guesses = shareGuessed(answers);
  const inWords = kind === 'word' ? 0 : abilityIn(answers, 'word');
  const weights = ABILITIES.map((ability) =>
    own.reduce(
      (weight, answer) => weight * chanceOf(answer, ability, guesses),
      kind === 'word' ? 1 : Math.exp(-(((ability - inWords) / SPREAD_FROM_WORDS[kind]) ** 2) / 2),
    ),
  );
  return sum(weights.map((weight, at) => weight * ABILITIES[at])) / sum(weights);
}
