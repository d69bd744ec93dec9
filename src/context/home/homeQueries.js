import { dayOf } from '../../core/days.js';
import { defineQuery } from '../store/defineQuery.js';
import { useQueueCounts, useSettings } from '../store/storeHooks.js';
import { readHome } from './readHome.js';

const useHomeFor = defineQuery('home', readHome, ['lessons', 'cards', 'reviews', 'answers'], {
  keptSeconds: Infinity,
});

/** @param {import('./readHome.js').Plan} plan @param {number} now */
const askedOf = ({ targetLevel, readsKana }, now) => ({
  targetLevel,
  readsKana,
  today: dayOf(now),
});

export const useHome = () => useHomeFor(askedOf(useSettings(), useQueueCounts().now));

/** So that a launch draws Home whole, and once. @returns {import('../store/store.js').Thunk<unknown>} */
export const readHomeAhead = () => (dispatch, getState) =>
  dispatch(useHomeFor.readAhead(askedOf(getState().settings.values, Date.now())));
