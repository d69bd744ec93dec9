import { wordItem } from '../../core/item.js';
import { getVocabulary } from '../../data/content/vocabulary.js';
import { getLists } from '../../data/learner/lists.js';
import { readArticle } from '../news/newsReads.js';
import { findKnownWords } from '../reading/knownWords.js';
import { defineQuery } from '../store/defineQuery.js';

export const useLists = defineQuery('lists', ({ learner }) => getLists(learner), ['cards']);

/**
 * The words of a text that the learner has not studied, in the order in which they are met.
 * @param {import('../../core/news/article.js').ArticleKey} key
 * @returns {import('../store/store.js').Thunk<import('../../core/item.js').Item[]>}
 */
export const findNewWords =
  (key) =>
  async (_dispatch, _getState, { databases }) => {
    const blocks = (await readArticle(databases, key))?.blocks ?? [];
    const ids = (await getVocabulary(databases.content, blocks)).map(({ id }) => id);
    const studied = await findKnownWords(databases, ids);
    return ids.filter((id) => !studied.has(id)).map(wordItem);
  };
