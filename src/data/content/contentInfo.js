/** @import { Database } from '../database.js' */

/**
 * @typedef {object} ContentInfo
 * @property {string} version
 * @property {'full' | 'starter'} kind
 * @property {string | null} dictionaryDate JMdict's date, as YYYY-MM-DD. The starter has none.
 * @property {number} entryCount
 */

/**
 * Doubles as the launch check. The version is the last thing in the file, so reading this one row
 * throws on a file that is empty or cut short anywhere.
 * @param {Database} db
 * @returns {Promise<ContentInfo>}
 */
export async function getContentInfo(db) {
  const [row] = await db.query('SELECT version, kind, dictionary_date, entry_count FROM info');
  if (!/^[0-9a-f]{12}$/.test(row?.version)) throw new Error('The dictionary file is damaged.');
  return {
    version: row.version,
    kind: row.kind,
    dictionaryDate: row.dictionary_date ?? null,
    entryCount: row.entry_count,
  };
}
