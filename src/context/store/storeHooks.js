import { useDispatch, useSelector } from 'react-redux';

/** @import { AppDispatch, AppState } from './store.js' */

/** @type {() => AppDispatch} */
export const useAppDispatch = useDispatch;

/** @type {import('react-redux').TypedUseSelectorHook<AppState>} */
export const useAppSelector = useSelector;

export const useSettings = () => useAppSelector((state) => state.settings.values);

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
