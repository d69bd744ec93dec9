/** @import { PracticeText } from '../../core/news/article.js' */
/** @import { Database } from '../database.js' */

/**
 * The practice texts, the easiest first.
 * @param {Database} db
 * @returns {Promise<(Pick<PracticeText, 'title' | 'englishTitle' | 'level'> & { id: string })[]>}
 */
export const listReadings = (db) =>
  db.query('SELECT id, level, title, english_title AS englishTitle FROM reading ORDER BY rowid');

/** @param {Database} db @param {string} id @returns {Promise<PracticeText | null>} */
export async function getReading(db, id) {
  const sql = `SELECT level, title, title_pins AS titlePins, english_title AS englishTitle, paragraphs, questions
    FROM reading WHERE id = ?`;
  const [row] = await db.query(sql, [id]);
  if (!row) return null;
  const [titlePins, paragraphs, questions] = [row.titlePins, row.paragraphs, row.questions].map(
    (json) => JSON.parse(json),
  );
  return { ...row, titlePins, paragraphs, questions };
}
