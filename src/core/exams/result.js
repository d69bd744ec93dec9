import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { dayOf } from '../days.js';
import { itemId } from '../item.js';
import { shortDate } from '../text/wording.js';
import { BLUEPRINTS } from './blueprints.js';
import { isHeard, QUESTION_TYPES } from './questionTypes.js';

/**
 * @typedef {{ type: import('./questionTypes.js').TypeName, score: number, count: number }} TypeScore
 */

/** @param {{ score: number, count: number }[]} scores */
export const totalOf = (scores) => ({
  score: sumBy(scores, 'score'),
  count: sumBy(scores, 'count'),
});

/** @param {{ finishedAt: number | null, scores: TypeScore[] }} exam A finished one. */
export function summaryText({ finishedAt, scores }) {
  const { score, count } = totalOf(scores);
  const leftOut = scores.some(({ type }) => isHeard(type)) ? '' : ', without listening';
  return `${score} of ${count}${leftOut} · ${shortDate(dayOf(finishedAt ?? 0))}`;
}

/**
 * The raw score in each section of the real result. One that was left out has a count of 0.
 * @param {import('../lessons/tracks.js').Track} track @param {TypeScore[]} scores
 */
export const scoresBySection = (track, scores) =>
  BLUEPRINTS[track].scores.map((section) => ({
    ...section,
    ...totalOf(scores.filter(({ type }) => section.skills.includes(QUESTION_TYPES[type].skill))),
  }));

/**
 * The type to work on, if any was missed. One slip in one question says less than five in eight, so
 * each share is drawn towards a half.
 * @param {TypeScore[]} scores
 */
export const weakestType = (scores) =>
  minBy(
    scores.filter(({ score, count }) => score < count),
    ({ score, count }) => (score + 1) / (count + 2),
  )?.type;

/** The words and grammar points of some questions. @param {import('./paper.js').PlacedQuestion[]} questions */
export const linksOf = (questions) =>
  uniqBy(
    questions.flatMap(({ question }) => question.links),
    itemId,
  );

/** A passage's link is only a help, so only the other types say how well an item is known. @param {import('./paper.js').PlacedQuestion} placed */
export const testedItem = ({ set, question }) =>
  ['vocabulary', 'grammar'].includes(QUESTION_TYPES[set.type].skill)
    ? question.links[0]
    : undefined;
