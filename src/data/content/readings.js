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

/**
 * The words of each practice text of a level. They are counted by the build, since splitting a shelf takes seconds.
 * @param {Database} db @param {import('../../core/levels.js').Level} level
 * @returns {Promise<Map<string, { id: number, count: number }[]>>}
 */
export async function getReadingWords(db, level) {
  const rows = await db.query('SELECT id, words FROM reading WHERE level = ?', [level]);
  /** @param {[number, number]} pair */
  const toWord = ([id, count]) => ({ id, count });
  return new Map(rows.map(({ id, words }) => [id, JSON.parse(words).map(toWord)]));
}
