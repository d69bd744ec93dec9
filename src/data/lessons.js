/** @import { Level } from '../core/levels.js' */
/** @import { Database } from './database.js' */

/**
 * @typedef {object} Lesson
 * @property {string} id Outlives a dictionary update, as do the words that it holds.
 * @property {Level} level
 * @property {number} number From 1 within its level.
 * @property {string} title
 * @property {string} preview A few of its headwords, with 、 between them.
 * @property {number[]} entryIds
 */

const SELECT_LESSONS = 'SELECT id, level, number, title, preview, entry_ids FROM lesson';

/** @param {any} row @returns {Lesson} */
const toLesson = ({ entry_ids, ...lesson }) => ({ ...lesson, entryIds: JSON.parse(entry_ids) });

/**
 * A level's lessons in order. The starter dictionary has none beyond N5.
 * @param {Database} db
 * @param {Level} level
 * @returns {Promise<Lesson[]>}
 */
export async function getLessons(db, level) {
  const rows = await db.query(`${SELECT_LESSONS} WHERE level = ? ORDER BY number`, [level]);
  return rows.map(toLesson);
}

/**
 * @param {Database} db
 * @param {string} id
 * @returns {Promise<Lesson | null>}
 */
export async function getLesson(db, id) {
  const [row] = await db.query(`${SELECT_LESSONS} WHERE id = ?`, [id]);
  return row ? toLesson(row) : null;
}
