import { selectIn } from '../database.js';
import { ITEMS_WITH_CARD } from './cards.js';

/**
 * Which of the words were passed at their last review, or marked as known. Both give an interval.
 * @param {import('../database.js').Database} db @param {number[]} entryIds
 * @returns {Promise<Set<number>>}
 */
export async function findStudied(db, entryIds) {
  const rows = await selectIn(
    db,
    `SELECT key FROM ${ITEMS_WITH_CARD} WHERE kind = 'word' AND interval_days > 0 AND key`,
    entryIds.map(String),
  );
  return new Set(rows.map(({ key }) => Number(key)));
}
