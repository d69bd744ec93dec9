import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { streakOf } from '../../core/review/streak.js';
import { preferencesOf } from '../../core/settings.js';

/** @import { AppDispatch, AppState } from './store.js' */

/** @type {() => AppDispatch} */
export const useAppDispatch = useDispatch;

/** @type {import('react-redux').TypedUseSelectorHook<AppState>} */
export const useAppSelector = useSelector;

const selectPreferences = createSelector(
  (/** @type {AppState} */ state) => state.settings.values,
  preferencesOf,
);

/**
 * Leaves out the streak, which every grade changes, so that a grade draws no other screen again.
 * @returns {import('../../core/settings.js').Preferences}
 */
export const useSettings = () => useAppSelector(selectPreferences, shallowEqual);

export const useStreak = () =>
  useAppSelector(({ settings }) => streakOf(settings.values), shallowEqual);

/** Only for screens, which are drawn after the launch has counted the queue. */
export function useQueueCounts() {
  const counts = useAppSelector((state) => state.review.counts);
  if (!counts) throw new Error('Your cards could not be read.');
  return counts;
}

/** Only for screens, which are drawn after the launch has opened the dictionary. */
export function useContentInfo() {
  const launch = useAppSelector((state) => state.launch);
  if (launch.phase !== 'ready') throw new Error('The dictionary is not open.');
  return launch.content;
}
