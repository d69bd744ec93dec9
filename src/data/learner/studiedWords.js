import { ITEMS_WITH_CARD } from './cards.js';
import { selectFor } from './itemKeys.js';

/**
 * Which of the items were passed at their last review, or marked as known. Both give an interval.
 * @param {import('../database.js').Database} db
 * @param {import('../../core/kinds.js').Kind} kind @param {string[]} keys
 * @returns {Promise<string[]>}
 */
export async function findStudiedKeys(db, kind, keys) {
  const items = keys.map((key) => ({ kind, key }));
  const rows = await selectFor(db, `SELECT key, interval_days FROM ${ITEMS_WITH_CARD}`, items);
  return rows.flatMap((row) => (row.interval_days > 0 ? row.key : []));
}

/** The same for words. @param {import('../database.js').Database} db @param {number[]} entryIds */
export const findStudied = async (db, entryIds) =>
  new Set((await findStudiedKeys(db, 'word', entryIds.map(String))).map(Number));
