/** @import { Searchable } from '../../core/search/terms.js' */
/** @import { Database } from '../database.js' */
import { selectIn } from '../database.js';

/** @typedef {Searchable & { id: number, packed: string }} EntryRow */

/**
 * What the index has under the keys.
 * @param {Database} db
 * @param {string[]} keys
 * @returns {Promise<Map<string, string>>}
 */
export async function readLists(db, keys) {
  const rows = await selectIn(db, 'SELECT key, list FROM posting WHERE key', keys);
  return new Map(rows.map(({ key, list }) => [key, list]));
}

export const ENTRY_ROWS =
  'SELECT freq_rank AS freqRank, id, standing, classes, terms, packed FROM entry';

/** No column holds this character, which is `char(30)` in SQL. */
const ROW_BREAK = '\x1e';
const COLUMNS = ['freq_rank', 'id', 'standing', 'classes', 'terms', 'packed'];
/** Each column comes as one text, since handing over a cell costs more than finding its row. */
const ENTRY_COLUMNS = `SELECT ${COLUMNS.map((name) => `group_concat(${name}, char(30)) AS ${name}`)} FROM entry`;

/** @param {Record<string, string | null>} columns @returns {EntryRow[]} */
function rowsIn(columns) {
  if (!columns.id) return [];
  const [ranks, ids, standings, classes, terms, packed] = COLUMNS.map((name) =>
    (columns[name] ?? '').split(ROW_BREAK),
  );
  return ranks.map((freqRank, at) => ({
    freqRank: Number(freqRank),
    id: Number(ids[at]),
    standing: Number(standings[at]),
    classes: classes[at],
    terms: terms[at],
    packed: packed[at],
  }));
}

/** @param {Database} db @param {readonly number[]} freqRanks @returns {Promise<EntryRow[]>} In any order. */
export const readRows = async (db, freqRanks) =>
  (await selectIn(db, `${ENTRY_COLUMNS} WHERE freq_rank`, freqRanks)).flatMap(rowsIn);

/** @param {Database} db @param {readonly number[]} ids @returns {Promise<EntryRow[]>} In any order. */
export const readRowsById = (db, ids) => selectIn(db, `${ENTRY_ROWS} WHERE id`, ids);

/** A browser takes seconds to scan all the entries. */
const MOST_SCANNED = 50_000;

/**
 * The next entries whose terms fit a GLOB pattern, the most useful first.
 * @param {Database} db @param {string} glob @param {number} afterRank @param {number} count
 * @returns {Promise<EntryRow[]>}
 */
export const scanRows = (db, glob, afterRank, count) =>
  db.query(
    `${ENTRY_ROWS} WHERE freq_rank > ? AND freq_rank <= ${MOST_SCANNED} AND terms GLOB ? ORDER BY freq_rank LIMIT ${count}`,
    [afterRank, glob],
  );

/** More than the dictionary takes. Only the pages that are read count as memory. */
const MAPPED_BYTES = 96 * 2 ** 20;

/**
 * Spares a search most of its system calls. Call it once after opening. It takes no lasting lock:
 * iOS may kill a suspended app that holds one on a file in its package.
 * @param {Database} db
 */
export async function tuneForReading(db) {
  await Promise.all([
    // A SQLite that cannot map files ignores this.
    db.query(`PRAGMA mmap_size = ${MAPPED_BYTES}`),
    // Each `IN (…)` list is a temporary table, which would otherwise be made ready for a file.
    db.query('PRAGMA temp_store = MEMORY'),
  ]);
}
