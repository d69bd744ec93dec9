import { shiftDay, startOfMonth } from '../../core/days.js';
import { getDaysStudied } from '../../data/learner/daySteps.js';
import { defineQuery } from '../store/defineQuery.js';
import { readTrackProgress } from './progressReads.js';

export const useTrackProgress = defineQuery(
  'trackProgress',
  readTrackProgress,
  ['cards', 'lessons', 'answers'],
  { showsLast: true },
);

export const useDaysStudied = defineQuery(
  'daysStudied',
  ({ learner }, /** @type {string} */ month) =>
    getDaysStudied(learner, month, shiftDay(startOfMonth(month, 1), -1)),
  ['reviews', 'lessons', 'articles', 'exams', 'plan'],
  { showsLast: true },
);
