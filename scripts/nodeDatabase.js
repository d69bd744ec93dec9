/** @import { Database, SqlValue } from '../src/data/database.js' */

// Jest cannot import node:sqlite by name.
export const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

/**
 * A SQLite file behind the app's database interface, for scripts and tests.
 * @param {string} path
 * @param {{ readOnly?: boolean }} [options]
 * @returns {Database}
 */
export function openNodeDatabase(path, { readOnly = false } = {}) {
  const db = new DatabaseSync(path, { readOnly });
  /** @type {Map<string, ReturnType<typeof db.prepare>>} */
  const prepared = new Map();

  /** @param {string} sql @param {SqlValue[]} params */
  function run(sql, params = []) {
    let statement = prepared.get(sql);
    if (!statement) prepared.set(sql, (statement = db.prepare(sql)));
    return statement.all(...params);
  }

  return {
    query: async (sql, params) => run(sql, params),
    async batch(statements) {
      db.exec('BEGIN');
      try {
        for (const [sql, params] of statements) run(sql, params);
        db.exec('COMMIT');
      } catch (error) {
        if (db.isTransaction) db.exec('ROLLBACK');
        throw error;
      }
    },
    close: async () => db.close(),
  };
}
