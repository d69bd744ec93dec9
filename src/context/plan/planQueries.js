import { dayOf } from '../../core/days.js';
import { defineQuery } from '../store/defineQuery.js';
import { useQueueCounts, useSettings } from '../store/storeHooks.js';
import { readPlanning } from './planReads.js';

/** @returns {import('./planReads.js').Student} */
export function useStudent() {
  const { targetLevel, readsKana } = useSettings();
  const { now, ways } = useQueueCounts();
  return { targetLevel, readsKana, today: dayOf(now), ways };
}

export const usePlanning = defineQuery('planning', readPlanning, ['plan', 'lessons', 'cards']);
