/** @import { Searchable } from '../core/search/terms.js' */
/** @import { Database } from './database.js' */
import { isCommon, rankOf } from '../core/search/postings.js';
import { marksFor } from './database.js';

/** @typedef {Searchable & { id: number, packed: string }} EntryRow */

/** The most that Android's SQLite binds. A search stays under it, and so takes one statement. */
const MAX_PARAMETERS = 999;

/**
 * @param {Database} db
 * @param {string} select A statement that ends in the column to be matched.
 * @param {(string | number)[]} values
 */
async function selectIn(db, select, values) {
  const distinct = [...new Set(values)];
  /** @type {any[]} */
  const rows = [];
  for (let start = 0; start < distinct.length; start += MAX_PARAMETERS) {
    const some = distinct.slice(start, start + MAX_PARAMETERS);
    rows.push(...(await db.query(`${select} IN (${marksFor(some)})`, some)));
  }
  return rows;
}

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

/** Room for any rank. */
const DIGITS = 6;

const RECORDS = `
  WITH RECURSIVE place(at) AS (
    SELECT 1 UNION ALL SELECT at + ${DIGITS} FROM place WHERE at + ${DIGITS} < CAST(? AS INTEGER)
  )
  SELECT at, id, record FROM place CROSS JOIN entry
  ON freq_rank = CAST(substr(CAST(? AS BLOB), at, ${DIGITS}) AS INTEGER)`;

/** One column is quicker to read than three, and smaller. None of the three has this character. */
const FIELD_BREAK = '\r';

/** @param {Pick<EntryRow, 'classes' | 'terms' | 'packed'>} row */
export const recordOf = ({ classes, terms, packed }) => [classes, terms, packed].join(FIELD_BREAK);

/**
 * The entries of these postings, in the same order. Their ranks travel as one string, so that one
 * statement reads any number of them.
 * @param {Database} db
 * @param {number[]} postings
 * @param {string[]} [needles] Leaves out the entries that have none of these texts.
 * @returns {Promise<EntryRow[]>}
 */
export async function readRows(db, postings, needles = []) {
  if (!postings.length) return [];
  const ranks = postings.map((posting) => String(rankOf(posting)).padStart(DIGITS)).join('');
  const filter = needles.map(() => 'instr(record, ?)').join(' OR ');
  const sql = filter ? `${RECORDS} WHERE ${filter}` : RECORDS;
  const rows = await db.query(sql, [ranks.length, ranks, ...needles]);
  return rows.map(({ at, id, record }) => {
    const fields = record.split(FIELD_BREAK);
    const posting = postings[(at - 1) / DIGITS];
    return {
      id,
      freqRank: rankOf(posting),
      common: isCommon(posting),
      classes: fields[0],
      terms: fields[1],
      packed: fields[2],
    };
  });
}

/** More than the dictionary takes. Only the pages that are read count as memory. */
const MAPPED_BYTES = 64 * 2 ** 20;

/**
 * Has SQLite map the file into memory, which spares a search a system call for each entry that it
 * reads. Call it once after opening. A SQLite that cannot map files ignores it.
 * @param {Database} db
 */
export const mapDictionary = (db) => db.query(`PRAGMA mmap_size = ${MAPPED_BYTES}`);
