import chunk from 'lodash/chunk.js';
import flatten from 'lodash/flatten.js';

/**
 * What the data layer asks of an open SQLite file. Its SQL must run on SQLite 3.9.2 (Android 7).
 *
 * @typedef {string | number | null} SqlValue
 * @typedef {[sql: string, params?: SqlValue[]]} Statement
 * @typedef {(fraction: number) => void} OnProgress
 *
 * @typedef {object} Database
 * @property {(sql: string, params?: SqlValue[]) => Promise<any[]>} query Reads rows. Android binds
 *   every parameter here as text, and null as '', so compare with a column or CAST it.
 * @property {(statements: Statement[], onProgress?: OnProgress) => Promise<void>} batch
 *   Writes all of them, or none.
 * @property {() => Promise<void>} close
 */

/** The most that Android 7's SQLite binds in one statement. */
export const MAX_PARAMETERS = 999;

/**
 * The marks for an `IN (…)` list or a `VALUES (…)` row.
 * @param {readonly unknown[]} values
 */
export const marksFor = (values) => values.map(() => '?').join(',');

/**
 * Reads the rows that have any of the values, in as few statements as the limit allows.
 * @param {Database} db
 * @param {string} select A statement that ends in the column to be matched.
 * @param {readonly (string | number)[]} values
 * @param {SqlValue[]} params Those of `select` itself.
 */
export async function selectIn(db, select, values, params = []) {
  const distinct = [...new Set(values)];
  const room = MAX_PARAMETERS - params.length;
  /** @type {any[]} */
  const rows = [];
  for (let start = 0; start < distinct.length; start += room) {
    const some = distinct.slice(start, start + room);
    rows.push(...(await db.query(`${select} IN (${marksFor(some)})`, [...params, ...some])));
  }
  return rows;
}

/**
 * Writes to the rows that have any of the ids, in as few statements as the limit allows.
 * @param {string} write A statement that ends in the column to be matched.
 * @param {number[]} ids @param {SqlValue[]} params Those of `write` itself.
 * @returns {Statement[]}
 */
export const writeIn = (write, ids, params = []) =>
  chunk(ids, MAX_PARAMETERS - params.length).map((some) => [
    `${write} IN (${marksFor(some)})`,
    [...params, ...some],
  ]);

/**
 * The same file, whose writes say how far they are.
 * @param {Database} db @param {OnProgress} [onProgress]
 * @returns {Database}
 */
export const withProgress = (db, onProgress) => ({
  ...db,
  batch: (statements) => db.batch(statements, onProgress),
});

/**
 * As few statements as store the rows. A phone sends each statement on its own.
 * @param {string} table @param {string[]} columns @param {SqlValue[][]} rows
 * @param {string} verb
 * @returns {Statement[]}
 */
export function insertRows(table, columns, rows, verb = 'INSERT') {
  const marks = `(${marksFor(columns)})`;
  return chunk(rows, Math.floor(MAX_PARAMETERS / columns.length)).map((some) => [
    `${verb} INTO ${table} (${columns}) VALUES ${some.map(() => marks)}`,
    flatten(some),
  ]);
}
