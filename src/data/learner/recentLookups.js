/** @import { Item } from '../../core/item.js' */
/** @import { Database } from '../database.js' */

const KEPT = 10;

/** The latest first. @param {Database} db @returns {Promise<Item[]>} */
export const getRecentLookups = (db) =>
  db.query(`SELECT kind, key FROM recent_lookup ORDER BY at DESC LIMIT ${KEPT}`);

/** Puts an item first, even if the clock has been set back. @param {Database} db @param {Item} item @param {number} now */
export const saveLookup = (db, { kind, key }, now) =>
  db.batch([
    [
      `INSERT OR REPLACE INTO recent_lookup (kind, key, at)
        SELECT ?, ?, max(CAST(? AS INTEGER), coalesce(max(at) + 1, 0)) FROM recent_lookup`,
      [kind, key, now],
    ],
    [
      `DELETE FROM recent_lookup
        WHERE at <= (SELECT at FROM recent_lookup ORDER BY at DESC LIMIT 1 OFFSET ${KEPT})`,
    ],
  ]);

/** @param {Database} db */
export const deleteLookups = (db) => db.batch([['DELETE FROM recent_lookup']]);
