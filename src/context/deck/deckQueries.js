import { getCard } from '../../data/learner/cards.js';
import { reportError } from '../host/errors.js';
import { defineQuery } from '../store/defineQuery.js';
import {
  readCardWithHistory,
  readDeckCount,
  readDeckIds,
  readDeckPage,
  readForecast,
  readItemPage,
  readItemCounts,
} from './deckReads.js';

export const useCard = defineQuery(
  'card',
  ({ learner }, /** @type {import('../../core/item.js').Item} */ item) => getCard(learner, item),
  ['cards'],
);

export const useCardWithHistory = defineQuery('cardWithHistory', readCardWithHistory, [
  'cards',
  'reviews',
]);

export const useItemPage = defineQuery('itemPage', readItemPage, ['cards']);

export const useDeckPage = defineQuery('deckPage', readDeckPage, ['cards'], { showsLast: true });

/** Apart from the page, which should not wait for every card to be counted. */
export const useDeckCount = defineQuery('deckCount', readDeckCount, ['cards'], { showsLast: true });

export const useItemCounts = defineQuery('itemCounts', readItemCounts, ['cards']);

export const useForecast = defineQuery('forecast', readForecast, ['cards']);

/**
 * Every card that the filter lets through. It resolves with null after a failure.
 * @param {import('../../core/deck/filter.js').DeckFilter} filter
 * @returns {import('../store/store.js').Thunk<Awaited<ReturnType<typeof readDeckIds>> | null>}
 */
export const findDeckIds =
  (filter) =>
  (_dispatch, _getState, { databases }) =>
    readDeckIds(databases, filter).catch((error) => {
      reportError('select the cards', error);
      return null;
    });
