/** @import { ArticleKey, Place } from '../../core/news/article.js' */
/** @import { Database, Statement } from '../database.js' */

/** @param {Database} db @param {ArticleKey} key @returns {Promise<Place>} The start, for a text never opened. */
export async function getPlace(db, { source, id }) {
  const sql = 'SELECT section, position FROM reading_place WHERE source = ? AND id = ?';
  return (await db.query(sql, [source, id]))[0] ?? { section: 0, position: 0 };
}

/**
 * The reader saves its place as it closes, and so also after its text was deleted. That is ignored.
 * @param {Database} db @param {ArticleKey} key @param {number} position @param {number} now
 */
export const savePlace = (db, { source, id, section = 0 }, position, now) =>
  db.batch([
    [
      `INSERT OR REPLACE INTO reading_place (source, id, section, position, opened_at)
        SELECT ?, ?, ?, ?, ? WHERE CASE ? WHEN 'practice' THEN 1
          WHEN 'document' THEN EXISTS (SELECT 1 FROM document WHERE id = ?)
          ELSE EXISTS (SELECT 1 FROM article WHERE source = ? AND id = ?) END`,
      [source, id, section, position, now, source, id, source, id],
    ],
  ]);

/** @param {ArticleKey} key @returns {Statement} */
export const forgetPlace = ({ source, id }) => [
  'DELETE FROM reading_place WHERE source = ? AND id = ?',
  [source, id],
];
