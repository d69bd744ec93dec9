import maxBy from 'lodash/maxBy.js';
import { LEVELS } from './levels.js';

/**
 * @typedef {object} LessonProgress
 * @property {string} lessonId
 * @property {number} position The page to resume at, from 0.
 * @property {number} furthest The furthest page reached.
 * @property {number} openedAt
 * @property {number | null} completedAt
 */

/**
 * Only "Finish" makes a lesson 100%.
 * @param {LessonProgress | undefined} progress @param {number} wordCount
 */
export function percentDone(progress, wordCount) {
  if (!progress) return 0;
  if (progress.completedAt !== null) return 100;
  return Math.floor((100 * Math.min(progress.furthest, wordCount - 1)) / wordCount);
}

/**
 * The lesson left open, unless another was finished since: a glance at an N1 lesson should not
 * hold Home for ever.
 * @param {LessonProgress[]} progress
 */
export function openLessonId(progress) {
  const latest = maxBy(progress, ({ completedAt, openedAt }) => completedAt ?? openedAt);
  return latest?.completedAt === null ? latest.lessonId : null;
}

/**
 * Where to look for the next lesson: the target, the harder levels, then back down the easier ones.
 * @param {import('./levels.js').Level} target
 */
export function levelsFrom(target) {
  const index = LEVELS.indexOf(target);
  return [...LEVELS.slice(index), ...LEVELS.slice(0, index).reverse()];
}
