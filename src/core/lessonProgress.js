import { LEVELS } from './levels.js';

/**
 * @typedef {object} LessonProgress
 * @property {number} position The page to resume at, from 0.
 * @property {number} furthest The furthest page reached.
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
 * Where to look for the next lesson: the target, the harder levels, then back down the easier ones.
 * @param {import('./levels.js').Level} target
 */
export function levelsFrom(target) {
  const index = LEVELS.indexOf(target);
  return [...LEVELS.slice(index), ...LEVELS.slice(0, index).reverse()];
}
