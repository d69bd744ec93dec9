import { useCallback, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { nextRecountAt } from '../../core/review/queue.js';
import { refreshTimeZone } from '../../platform/timeZone.js';
import { catchUpWithClock, launch } from '../launch/launchActions.js';
import { createAppStore } from './store.js';
import { useAppDispatch, useAppSelector } from './storeHooks.js';
import { useOnReturn } from '../host/useOnReturn.js';

/** @import { Databases } from './store.js' */

/** Timers stand still while a computer sleeps, so a long wait is taken in steps. */
const LONGEST_WAIT_MS = 60_000;

/** Keeps the counts true as time passes, and as the time zone changes. */
function QueueClock() {
  const dispatch = useAppDispatch();
  const isReady = useAppSelector((state) => state.launch.phase === 'ready');
  const counts = useAppSelector((state) => state.review.counts);
  const catchUp = useCallback(() => {
    refreshTimeZone();
    if (isReady) dispatch(catchUpWithClock());
  }, [dispatch, isReady]);

  useOnReturn(catchUp);
  useEffect(() => {
    if (!counts) return undefined;
    const timer = setTimeout(
      catchUp,
      Math.min(nextRecountAt(counts) - Date.now(), LONGEST_WAIT_MS),
    );
    return () => clearTimeout(timer);
  }, [counts, catchUp]);
  return null;
}

/**
 * Opens the databases, and gives the store to everything below.
 * @param {{ children: React.ReactNode }} props
 */
export function StoreProvider({ children }) {
  const [store] = useState(() => createAppStore(/** @type {Databases} */ ({})));
  useEffect(() => {
    store.dispatch(launch());
  }, [store]);

  return (
    <Provider store={store}>
      <QueueClock />
      {children}
    </Provider>
  );
}
