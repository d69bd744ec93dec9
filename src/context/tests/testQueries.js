import { getAttempts } from '../../data/learner/testAttempts.js';
import { defineQuery } from '../store/defineQuery.js';
import { readResult } from './readResult.js';
import { readLessonRound, readListRound, readRevision } from './roundReads.js';

export const ATTEMPTS_SHOWN = 20;

export const useAttempts = defineQuery(
  'attempts',
  ({ learner }, /** @type {import('../../core/lessons/tracks.js').Track} */ track) =>
    getAttempts(learner, track, ATTEMPTS_SHOWN),
  ['tests'],
);

export const useResult = defineQuery('testResult', readResult, ['tests']);

// A round names no topic, since its own answers must not draw it again.
export const useLessonRound = defineQuery('lessonRound', readLessonRound);
export const useRevision = defineQuery('revision', readRevision);
export const useListRound = defineQuery('listRound', readListRound);
