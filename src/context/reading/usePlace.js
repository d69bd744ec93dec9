import debounce from 'lodash/debounce.js';
import { useEffect, useMemo, useState } from 'react';
import { textFrom } from '../../core/reading/place.js';
import { keepPlace } from '../news/newsActions.js';
import { useAppDispatch } from '../store/storeHooks.js';

const SAVE_AFTER_MS = 400;

/**
 * The text from where it was left. Rows have no height until they are drawn, so a list cannot open
 * in its middle: what came before is shown on request.
 * @param {import('../../core/news/article.js').Article & { position: number }} article
 */
export function usePlace(article) {
  const dispatch = useAppDispatch();
  // The article is read again on each return to it, and its rows need not be drawn again for that.
  const [{ source, id, section, blocks, position }] = useState(article);
  const [shown, setShown] = useState(() => textFrom(blocks, position));
  const save = useMemo(
    () =>
      debounce(
        (/** @type {number} */ at) => dispatch(keepPlace({ source, id, section }, at)),
        SAVE_AFTER_MS,
      ),
    [dispatch, id, section, source],
  );
  useEffect(() => void save(shown.start), [save, shown]);
  useEffect(() => () => void save.flush(), [save]);

  return {
    ...shown,
    /** @param {number} at */
    showFrom: (at) => setShown(textFrom(blocks, at)),
    /** @param {number} at A position in what is shown. */
    notePosition: (at) => void save(shown.start + at),
  };
}
