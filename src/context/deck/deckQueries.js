import { getCard } from '../../data/learner/cards.js';
import { defineQuery } from '../store/defineQuery.js';

export const useCard = defineQuery(
  'card',
  ({ learner }, /** @type {import('../../core/item.js').Item} */ item) => getCard(learner, item),
  ['cards'],
);
