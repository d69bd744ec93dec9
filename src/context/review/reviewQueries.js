import { findLookAlike } from '../../data/learner/lookAlikes.js';
import { getAccuracy } from '../../data/learner/reviews.js';
import { defineQuery } from '../store/defineQuery.js';
import { judgeRecall } from './recallReads.js';

export const useAccuracy = defineQuery(
  'accuracy',
  ({ learner }, /** @type {string} */ today) => getAccuracy(learner, today),
  ['reviews'],
);

export const useLookAlike = defineQuery(
  'lookAlike',
  ({ learner }, /** @type {import('../../core/review/card.js').DeckItem} */ item) =>
    findLookAlike(learner, item),
);

/**
 * @param {string} typed @param {import('./reviewSlice.js').ShownCard} shown
 * @returns {import('../store/store.js').Thunk<Awaited<ReturnType<typeof judgeRecall>>>}
 */
export const checkRecall =
  (typed, shown) =>
  (_dispatch, _getState, { databases }) =>
    judgeRecall(databases.content, typed, shown);
