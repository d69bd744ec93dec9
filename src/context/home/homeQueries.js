import { dayOf } from '../../core/days.js';
import { defineQuery } from '../store/defineQuery.js';
import { useQueueCounts, useSettings } from '../store/storeHooks.js';
import { readHome } from './readHome.js';

const useHomeFor = defineQuery('home', readHome, ['lessons', 'cards', 'reviews', 'answers']);

export function useHome() {
  const { targetLevel, readsKana } = useSettings();
  return useHomeFor({ targetLevel, readsKana, today: dayOf(useQueueCounts().now) });
}
