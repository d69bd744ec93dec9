import { getLessonPosition } from '../../data/learner/progress.js';
import { defineQuery } from '../store/defineQuery.js';
import { readKanaProgress } from './kanaReads.js';

export const useKanaProgress = defineQuery('kanaProgress', readKanaProgress, [
  'answers',
  'writing',
  'lessons',
]);

/** Where a kana lesson was left, which may be past its pages. */
export const useStoredStep = defineQuery(
  'kanaStep',
  ({ learner }, /** @type {string} */ lessonId) => getLessonPosition(learner, lessonId),
  ['lessons'],
);
