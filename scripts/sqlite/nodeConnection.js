/** @import { SqlValue } from '../../src/data/database.js' */

// Jest cannot import node:sqlite by name.
export const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

/**
 * Every statement that a script or test sends for the app goes through `run`.
 * @param {string} path
 * @param {{ readOnly: boolean }} options
 */
export function connect(path, { readOnly }) {
  // Node alone turns foreign keys on. Phones and browsers leave them off.
  const db = new DatabaseSync(path, { readOnly, enableForeignKeyConstraints: false });
  /** @type {Map<string, ReturnType<typeof db.prepare>>} */
  const prepared = new Map();

  /** @param {string} sql @param {(SqlValue | bigint)[]} params */
  function run(sql, params = []) {
    let statement = prepared.get(sql);
    if (!statement) prepared.set(sql, (statement = db.prepare(sql)));
    return statement.all(...params);
  }

  return { db, run };
}
