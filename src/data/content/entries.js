/** @import { Entry } from '../../core/dictionary/entry.js' */
/** @import { Database } from '../database.js' */
import { readRowsById } from './dictionaryTables.js';
import { unpackEntry } from './packedEntry.js';

/**
 * @param {Database} db
 * @param {readonly number[]} ids
 * @returns {Promise<Entry[]>} In the order of `ids`, without those that the dictionary lacks.
 */
export async function getEntries(db, ids) {
  const rows = new Map((await readRowsById(db, ids)).map((row) => [row.id, row]));
  return ids.flatMap((id) => rows.get(id) ?? []).map((row) => unpackEntry(row));
}
