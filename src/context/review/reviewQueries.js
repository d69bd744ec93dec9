import { getAccuracy } from '../../data/learner/reviews.js';
import { defineQuery } from '../store/defineQuery.js';

export const useAccuracy = defineQuery(
  'accuracy',
  ({ learner }, /** @type {string} */ today) => getAccuracy(learner, today),
  ['reviews'],
);
