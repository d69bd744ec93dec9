import { selectIn } from '../database.js';

/**
 * The pitch accents of each entry's reading, the usual one first.
 * @param {import('../database.js').Database} db
 * @param {number[]} ids
 * @returns {Promise<Map<number, number[]>>} Without the entries whose accent is unknown or in doubt.
 */
export async function getAccents(db, ids) {
  const rows = await selectIn(db, 'SELECT entry_id, accents FROM pitch WHERE entry_id', ids);
  return new Map(rows.map(({ entry_id, accents }) => [entry_id, accents.split(' ').map(Number)]));
}
