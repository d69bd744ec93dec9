/** @import { Searchable } from '../../core/search/terms.js' */
/** @import { Database } from '../database.js' */
import { isCommon, rankOf } from '../../core/search/postings.js';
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

/** Added to a rank, it gives every one the same number of digits. */
const PADDING = 100_000;
const DIGITS = 6;

/** One column is quicker to read than three, and smaller. No field has this character. */
const FIELD_BREAK = '\r';
const FIELDS_IN_A_ROW = 5;

/** All rows come back as one text, which costs much less to hand over than a row each. */
const RECORDS = `
  WITH RECURSIVE place(at) AS (
    SELECT 1 UNION ALL SELECT at + ${DIGITS} FROM place WHERE at + ${DIGITS} < CAST(? AS INTEGER)
  )
  SELECT group_concat(at || '${FIELD_BREAK}' || id || '${FIELD_BREAK}' || record, '${FIELD_BREAK}') AS text
  FROM place CROSS JOIN entry
  ON freq_rank = CAST(substr(CAST(? AS BLOB), at, ${DIGITS}) AS INTEGER) - ${PADDING}`;

/** @param {Pick<EntryRow, 'classes' | 'terms' | 'packed'>} row */
export const recordOf = ({ classes, terms, packed }) => [classes, terms, packed].join(FIELD_BREAK);

/** @param {number} posting @param {number} id @param {string} record @returns {EntryRow} */
export function rowOf(posting, id, record) {
  const [classes, terms, packed] = record.split(FIELD_BREAK);
  return { id, freqRank: rankOf(posting), common: isCommon(posting), classes, terms, packed };
}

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
  const ranks = postings.map((posting) => PADDING + rankOf(posting)).join('');
  const filter = needles.map(() => 'instr(record, ?)').join(' OR ');
  const sql = filter ? `${RECORDS} WHERE ${filter}` : RECORDS;
  const [{ text }] = await db.query(sql, [ranks.length, ranks, ...needles]);
  const fields = text?.split(FIELD_BREAK) ?? [];
  const rows = [];
  for (let field = 0; field < fields.length; field += FIELDS_IN_A_ROW) {
    const posting = postings[(fields[field] - 1) / DIGITS];
    rows.push({
      id: Number(fields[field + 1]),
      freqRank: rankOf(posting),
      common: isCommon(posting),
      classes: fields[field + 2],
      terms: fields[field + 3],
      packed: fields[field + 4],
    });
  }
  return rows;
}

/** More than the dictionary takes. Only the pages that are read count as memory. */
const MAPPED_BYTES = 80 * 2 ** 20;

/**
 * Spares a search most of its system calls. Call it once after opening. It takes no lasting lock:
 * iOS may kill a suspended app that holds one on a file in its package.
 * @param {Database} db
 */
export async function tuneForReading(db) {
  // A SQLite that cannot map files ignores this.
  await db.query(`PRAGMA mmap_size = ${MAPPED_BYTES}`);
}
