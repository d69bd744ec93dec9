import { connect } from './nodeConnection.js';

/** @import { Database } from '../../src/data/database.js' */

export { DatabaseSync } from './nodeConnection.js';

/**
 * A SQLite file behind the app's database interface, for scripts and tests.
 * @param {string} path
 * @param {{ readOnly?: boolean }} [options]
 * @returns {Database}
 */
export function openNodeDatabase(path, { readOnly = false } = {}) {
  const { db, run } = connect(path, { readOnly });
  return {
    query: async (sql, params) => run(sql, params),
    async batch(statements) {
      run('BEGIN');
      try {
        for (const [sql, params] of statements) run(sql, params);
        run('COMMIT');
      } catch (error) {
        if (db.isTransaction) run('ROLLBACK');
        throw error;
      }
    },
    close: async () => db.close(),
  };
}
