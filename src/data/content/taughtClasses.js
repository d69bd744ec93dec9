import { selectIn } from '../database.js';

/**
 * The classes of the sense that the course teaches, for those of the words that it has.
 * @param {import('../database.js').Database} db @param {number[]} entryIds
 * @returns {Promise<Map<number, string[]>>}
 */
export async function getTaughtClasses(db, entryIds) {
  const rows = await selectIn(db, 'SELECT entry_id, pos FROM course_word WHERE entry_id', entryIds);
  return new Map(rows.map((row) => [row.entry_id, row.pos.split(' ')]));
}
