/** @import { ArticleKey } from '../../core/news/article.js' */
/** @import { Thunk } from '../store/store.js' */
import orderBy from 'lodash/orderBy.js';
import { useEffect, useState } from 'react';
import { wordItem } from '../../core/item.js';
import { shareKnown } from '../../core/reading/vocabulary.js';
import { getFaces } from '../../data/content/faces.js';
import { getVocabulary } from '../../data/content/vocabulary.js';
import { findKnownWords, KNOWN_WORDS_TOPICS } from '../reading/knownWords.js';
import { defineQuery } from '../store/defineQuery.js';
import { useAppDispatch } from '../store/storeHooks.js';
import { readArticle } from './newsReads.js';

/** @typedef {{ id: number, count: number, card: import('../../core/review/card.js').NewCard }} TextEntry */

/**
 * Every word of a text or chapter, the most frequent first, and then in the order in which they are met.
 * @param {ArticleKey} key @param {(fraction: number) => void} [onProgress] It may throw, to stop the count.
 * @returns {Thunk<TextEntry[]>}
 */
export const countTextWords =
  (key, onProgress) =>
  async (_dispatch, _getState, { databases }) => {
    const { blocks = [] } = (await readArticle(databases, key)) ?? {};
    const words = await getVocabulary(databases.content, blocks, onProgress);
    const faces = await getFaces(
      databases.content,
      words.map(({ id }) => wordItem(id)),
    );
    const cards = new Map(faces.map((face) => [Number(face.key), face]));
    return orderBy(words, 'count', 'desc').flatMap(({ id, count }) => {
      const card = cards.get(id);
      return card ? { id, count, card } : [];
    });
  };

const useKnownIds = defineQuery(
  'knownIds',
  async (databases, /** @type {number[]} */ ids) => [...(await findKnownWords(databases, ids))],
  KNOWN_WORDS_TOPICS,
);

/**
 * The words of a text that the learner does not know. They are counted once, since a chapter takes
 * seconds, and `words` is undefined until then.
 * @param {ArticleKey} key
 */
export function useUnknownWords({ source, id, section }) {
  const dispatch = useAppDispatch();
  const [percent, setPercent] = useState(0);
  const [counted, setCounted] = useState(
    /** @type {{ all?: TextEntry[], error?: unknown }} */ ({}),
  );
  useEffect(() => {
    let isWanted = true;
    /** @param {number} fraction */
    function onProgress(fraction) {
      if (!isWanted) throw new Error('The screen was left.');
      setPercent(Math.round(100 * fraction));
    }
    dispatch(countTextWords({ source, id, section }, onProgress)).then(
      (all) => isWanted && setCounted({ all }),
      (error) => isWanted && setCounted({ error }),
    );
    return () => void (isWanted = false);
  }, [dispatch, id, section, source]);

  const { all, error } = counted;
  const knownIds = useKnownIds(all?.map((word) => word.id) ?? []);
  if (error) throw error;
  if (!all || !knownIds) return { percent };
  const known = new Set(knownIds);
  return {
    percent,
    words: all.filter((word) => !known.has(word.id)),
    share: shareKnown(all, known),
  };
}
