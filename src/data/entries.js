/** @import { Entry } from '../core/entry.js' */
/** @import { Database } from './database.js' */
import { unpackEntry } from './packedEntry.js';

/** Room for any JMdict number. */
const DIGITS = 8;

/**
 * Reads the entry rows that have one of the numbers, in their order. The numbers travel as one
 * string, so that there can be more of them than the 999 parameters of Android's SQLite.
 * @param {Database} db
 * @param {string} columns
 * @param {'id' | 'freq_rank'} key
 * @param {readonly number[]} numbers
 */
export async function selectEntries(db, columns, key, numbers) {
  const list = numbers.map((number) => String(number).padStart(DIGITS)).join('');
  if (!list) return [];
  return db.query(
    `WITH RECURSIVE place(at) AS (
       SELECT 1 UNION ALL SELECT at + ${DIGITS} FROM place WHERE at + ${DIGITS} < CAST(? AS INTEGER)
     )
     SELECT ${columns} FROM place
     CROSS JOIN entry ON ${key} = CAST(substr(CAST(? AS BLOB), at, ${DIGITS}) AS INTEGER)`,
    [list.length, list],
  );
}

/**
 * @param {Database} db
 * @param {readonly number[]} ids
 * @returns {Promise<Entry[]>} In the order of `ids`, without those that the dictionary lacks.
 */
export async function getEntries(db, ids) {
  const possible = ids.filter((id) => Number.isInteger(id) && String(id).length <= DIGITS);
  const columns = 'id, freq_rank AS freqRank, common, terms, packed';
  return (await selectEntries(db, columns, 'id', possible)).map(unpackEntry);
}
