/**
 * What the data layer asks of an open SQLite file. Its SQL must run on SQLite 3.9.2 (Android 7).
 *
 * @typedef {string | number | null} SqlValue
 * @typedef {[sql: string, params?: SqlValue[]]} Statement
 *
 * @typedef {object} Database
 * @property {(sql: string, params?: SqlValue[]) => Promise<any[]>} query Reads rows. Android binds
 *   every parameter here as text, and null as '', so compare with a column or CAST it.
 * @property {(statements: Statement[]) => Promise<void>} batch Writes all of them, or none.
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
 * Whether SQLite blames the file itself, as opposed to a full disk or a passing fault.
 * @param {unknown} error
 */
export const isDamage = (error) =>
  error instanceof Error && /malformed|not a database|corrupt|no such table/i.test(error.message);
