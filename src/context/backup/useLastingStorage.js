import { useEffect, useState, useSyncExternalStore } from 'react';
import { isDeckEmpty } from '../../core/review/queue.js';
import {
  askForLastingStorage,
  getStorageState,
  installApp,
  watchStorageState,
} from '../../platform/lastingStorage';
import { reportError } from '../host/errors.js';
import { useQueueCounts, useStreak } from '../store/storeHooks.js';

export const useStorageState = () => useSyncExternalStore(watchStorageState, getStorageState);

export const install = () => installApp().catch((error) => reportError('install the app', error));

/**
 * Whether there is progress that could be lost. It asks the browser to keep it when some is
 * made, and never at load: a browser is readier to agree then, and so is a learner.
 */
export function useIsProgressAtRisk() {
  const { lastStudyAt } = useStreak();
  const hasCards = !isDeckEmpty(useQueueCounts());
  const [atFirst] = useState({ lastStudyAt, hasCards });
  const hasGrown = lastStudyAt !== atFirst.lastStudyAt || (hasCards && !atFirst.hasCards);
  useEffect(() => {
    if (hasGrown) askForLastingStorage();
  }, [hasGrown]);
  return useStorageState().risk !== null && (hasCards || lastStudyAt !== null);
}
