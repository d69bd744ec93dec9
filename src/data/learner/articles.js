/** @import { ArticleKey, Listing, StoredArticle } from '../../core/news/article.js' */
/** @import { Database, Statement } from '../database.js' */
import { MOST_ARTICLES } from '../../core/news/feed.js';
import { forgetPlace } from './readingPlaces.js';

const NEWEST_FIRST = 'ORDER BY published_at DESC, id';

/**
 * Adds an article, or replaces it and keeps its mark as read.
 * @param {ArticleKey['source']} source @param {StoredArticle} article @param {number} now
 * @returns {Statement}
 */
const putArticle = (source, { id, title, body, bodyRuby, publishedAt, level }, now) => [
  `INSERT OR REPLACE INTO article (source, id, title, body, body_ruby, published_at, level, fetched_at, read)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, coalesce((SELECT read FROM article WHERE source = ? AND id = ?), 0))`,
  [source, id, title, body, bodyRuby, publishedAt, level, now, source, id],
];

/** @param {Database} db @param {StoredArticle[]} articles @param {number} now */
export const mergeFeed = (db, articles, now) =>
  db.batch([
    ...articles.map((article) => putArticle('feed', article, now)),
    [
      `DELETE FROM article WHERE source = 'feed' AND id NOT IN
        (SELECT id FROM article WHERE source = 'feed' ${NEWEST_FIRST} LIMIT ${MOST_ARTICLES})`,
    ],
    [
      `DELETE FROM reading_place WHERE source = 'feed'
        AND id NOT IN (SELECT id FROM article WHERE source = 'feed')`,
    ],
  ]);

/** @param {Database} db @param {StoredArticle} text */
export const addOwnText = (db, text) => db.batch([putArticle('own', text, text.publishedAt)]);

/** @param {Database} db @param {ArticleKey} key */
export const removeArticle = (db, { source, id }) =>
  db.batch([
    ['DELETE FROM article WHERE source = ? AND id = ?', [source, id]],
    forgetPlace({ source, id }),
  ]);

/** @param {Database} db @param {ArticleKey['source']} source @returns {Promise<Listing[]>} */
export async function listArticles(db, source) {
  const rows = await db.query(
    `SELECT source, id, title, level, published_at AS publishedAt, read FROM article
      WHERE source = ? ${NEWEST_FIRST}`,
    [source],
  );
  return rows.map((row) => ({ ...row, read: row.read === 1 }));
}

/** @param {Database} db @param {ArticleKey} key @returns {Promise<StoredArticle | null>} */
export async function getArticle(db, { source, id }) {
  const sql = `SELECT id, title, body, body_ruby AS bodyRuby, published_at AS publishedAt, level
    FROM article WHERE source = ? AND id = ?`;
  return (await db.query(sql, [source, id]))[0] ?? null;
}

/** @param {Database} db @param {ArticleKey} key @param {number} now */
export const markRead = (db, { source, id }, now) =>
  db.batch([
    source === 'practice'
      ? ['INSERT OR IGNORE INTO reading_progress (reading_id, read_at) VALUES (?, ?)', [id, now]]
      : ['UPDATE article SET read = 1 WHERE source = ? AND id = ? AND read = 0', [source, id]],
  ]);

/** The ids of the practice texts that have been opened. @param {Database} db @returns {Promise<Set<string>>} */
export const getReadPractice = async (db) =>
  new Set((await db.query('SELECT reading_id AS id FROM reading_progress')).map(({ id }) => id));
