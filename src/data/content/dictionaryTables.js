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
  const lists = new Map();
  rows.forEach(({ key, list }) => lists.set(key, list));
  return lists;
}

/** Added to a rank, it gives every one the same number of digits. */
const PADDING = 100_000;
const DIGITS = 6;

/** One column is quicker to read than three, and smaller. No field has these characters. */
const FIELD_BREAK = '\r';
const RECORD_BREAK = '\f';

/**
 * All rows come back as one text, which costs much less to hand over than a row each. The ranks
 * count 1, 2, 3 without a gap, so the table also serves to step through the list that is asked for.
 */
const RECORDS = `
  SELECT group_concat(place.freq_rank) AS places, group_concat(entry.id) AS ids,
    group_concat(entry.record, '${RECORD_BREAK}') AS records
  FROM entry AS place CROSS JOIN entry
  ON entry.freq_rank = CAST(
    substr(CAST(? AS BLOB), place.freq_rank * ${DIGITS} + 1, -${DIGITS}) AS INTEGER
  ) - ${PADDING}
  WHERE place.freq_rank <= CAST(? AS INTEGER)`;

/** The statement for each number of needles. @type {string[]} */
const WITH_NEEDLES = [RECORDS];

/** @param {Pick<EntryRow, 'classes' | 'terms' | 'packed'>} row */
export const recordOf = ({ classes, terms, packed }) => [classes, terms, packed].join(FIELD_BREAK);

/** @param {number} posting @param {number} id @param {string} record @returns {EntryRow} */
export function rowOf(posting, id, record) {
  const first = record.indexOf(FIELD_BREAK);
  const second = record.indexOf(FIELD_BREAK, first + 1);
  return {
    id,
    freqRank: rankOf(posting),
    common: isCommon(posting),
    classes: record.slice(0, first),
    terms: record.slice(first + 1, second),
    packed: record.slice(second + 1),
  };
}

/**
 * The entries of these postings, in the same order. Their ranks travel as one string, so that one
 * statement reads any number of them.
 * @param {Database} db
 * @param {number[]} postings Each one once.
 * @param {string[]} [needles] Leaves out the entries that have none of these texts.
 * @returns {Promise<EntryRow[]>}
 */
export async function readRows(db, postings, needles = []) {
  if (!postings.length) return [];
  const ranks = postings.reduce((text, posting) => text + (PADDING + rankOf(posting)), '');
  const sql = (WITH_NEEDLES[needles.length] ??=
    `${RECORDS} AND (${needles.map(() => 'instr(entry.record, ?)').join(' OR ')})`);
  const { places, ids, records } = (await db.query(sql, [ranks, postings.length, ...needles]))[0];
  if (!records) return [];
  const placeOf = JSON.parse(`[${places}]`);
  const idOf = JSON.parse(`[${ids}]`);
  return String(records)
    .split(RECORD_BREAK)
    .map((record, row) => rowOf(postings[placeOf[row] - 1], idOf[row], record));
}

/** More than the dictionary takes. Only the pages that are read count as memory. */
const MAPPED_BYTES = 80 * 2 ** 20;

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
