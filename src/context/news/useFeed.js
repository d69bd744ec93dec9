import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { messageOf } from '../../core/faults.js';
import { logError } from '../../platform/log.js';
import { watchConnection } from '../../platform/network';
import { newsAddress } from '../../platform/newsAddress.js';
import { notify } from '../host/notices.js';
import { useOnReturn } from '../host/useOnReturn.js';
import { useAppDispatch } from '../store/storeHooks.js';
import { fetchFeed } from './fetchFeed.js';
import { keepNews } from './newsActions.js';

const FRESH_FOR_MS = 30 * 60_000;

export const hasFeed = () => newsAddress() !== '';

/** Updates the news when asked, and unasked when it is in front, online and no longer fresh. */
export function useFeed() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [isOnline, setOnline] = useState(/** @type {boolean | null} */ (null));
  const [isUpdating, setUpdating] = useState(false);
  const attempt = useRef({ isUnderWay: false, at: -Infinity });
  useEffect(() => watchConnection(setOnline), []);

  const update = useCallback(async () => {
    if (attempt.current.isUnderWay) return;
    attempt.current = { isUnderWay: true, at: isOnline ? Date.now() : -Infinity };
    setUpdating(true);
    try {
      await dispatch(keepNews(await fetchFeed(newsAddress())));
    } catch (error) {
      logError('updating the news', error);
      notify(`Couldn’t update news. ${isOnline ? messageOf(error) : 'You are offline.'}`);
    }
    attempt.current.isUnderWay = false;
    setUpdating(false);
  }, [dispatch, isOnline]);

  const updateIfStale = useCallback(() => {
    const isStale = Math.abs(Date.now() - attempt.current.at) > FRESH_FOR_MS;
    if (isFocused && isOnline && isStale) update();
  }, [isFocused, isOnline, update]);
  useFocusEffect(updateIfStale);
  useOnReturn(updateIfStale);

  return { isOffline: isOnline === false, isUpdating, update };
}
