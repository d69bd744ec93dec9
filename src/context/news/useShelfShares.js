import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { listingId } from '../../core/news/suggestion.js';
import { logError } from '../../platform/log.js';
import { useAppDispatch } from '../store/storeHooks.js';
import { readTypicalShare } from './shareReads.js';

/** @import { ArticleKey } from '../../core/news/article.js' */

/** Before each text, so that the shelf is drawn and a tap on it comes first. */
const PAUSE_MS = 150;

/** @param {ArticleKey} key @returns {import('../store/store.js').Thunk<number | undefined>} */
const findShare =
  (key) =>
  (_dispatch, _getState, { databases }) =>
    readTypicalShare(databases, key);

/**
 * The known share of each text, by `listingId`. Each has to be split, so unlike a query this stops
 * once its screen is left.
 * @param {ArticleKey[]} texts
 */
export function useShelfShares(texts) {
  const dispatch = useAppDispatch();
  const [shares, setShares] = useState(/** @type {Record<string, number | undefined>} */ ({}));
  const wanted = JSON.stringify(texts.map(({ source, id }) => ({ source, id })));
  useFocusEffect(
    useCallback(() => {
      let isInFront = true;
      async function weigh() {
        /** @type {typeof shares} */
        const found = {};
        for (const key of JSON.parse(wanted)) {
          await new Promise((resolve) => setTimeout(() => resolve(null), PAUSE_MS));
          if (!isInFront) return;
          found[listingId(key)] = await dispatch(findShare(key));
        }
        if (isInFront) setShares(found);
      }
      weigh().catch((error) => logError('weighing the shelf', error));
      return () => void (isInFront = false);
    }, [dispatch, wanted]),
  );
  return shares;
}
