/** @import { ArticleKey } from '../../core/news/article.js' */
import { mendLines } from '../../data/content/mendLines.js';
import { addOwnText, markRead, mergeFeed, removeArticle } from '../../data/learner/articles.js';
import { removeDocument } from '../../data/learner/documents.js';
import { savePlace } from '../../data/learner/readingPlaces.js';
import { saveChange } from '../store/saveChange.js';

/** @template Result @param {(learner: import('../../data/database.js').Database) => Promise<Result>} change */
const changeArticles = (change) =>
  saveChange(['articles'], (_dispatch, _getState, { databases }) => change(databases.learner));

/** @param {import('../../core/news/article.js').StoredArticle[]} articles */
export const keepNews = (articles) => changeArticles((db) => mergeFeed(db, articles, Date.now()));

/** Resolves with its key. @param {{ title: string, body: string }} text */
export const keepOwnText = ({ title, body: pasted }) =>
  saveChange(['articles'], async (_dispatch, _getState, { databases }) => {
    const body = await mendLines(databases.content, pasted);
    const publishedAt = Date.now();
    const id = `${publishedAt}-${Math.random().toString(36).slice(2, 8)}`;
    await addOwnText(databases.learner, {
      id,
      title,
      body,
      bodyRuby: null,
      level: null,
      publishedAt,
    });
    return /** @type {ArticleKey} */ ({ source: 'own', id });
  });

/** @param {ArticleKey} key */
export const deleteArticle = (key) =>
  changeArticles((db) =>
    key.source === 'document' ? removeDocument(db, key.id) : removeArticle(db, key),
  );

/** @param {ArticleKey} key @param {number} position */
export const keepPlace = (key, position) =>
  changeArticles((db) => savePlace(db, key, position, Date.now()));

/** @param {ArticleKey} key */
export const noteRead = (key) => changeArticles((db) => markRead(db, key, Date.now()));
