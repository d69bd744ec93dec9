// Runs the worker's statements. Compiling one costs more than running it, so the latest are kept.
import zipObject from 'lodash/zipObject.js';

/**
 * @import { Database as Connection, PreparedStatement } from '@sqlite.org/sqlite-wasm'
 * @import { SqlValue } from '../data/database.js'
 */

const MOST_KEPT = 64;

/**
 * By their SQL, the least lately used first. Closing a connection frees them.
 * @type {WeakMap<Connection, Map<string, PreparedStatement>>}
 */
const KEPT = new WeakMap();

/** @param {Connection} connection @param {string} sql */
function statementFor(connection, sql) {
  const kept = KEPT.get(connection) ?? new Map();
  KEPT.set(connection, kept);
  const statement = kept.get(sql) ?? connection.prepare(sql);
  kept.delete(sql);
  kept.set(sql, statement);
  if (kept.size > MOST_KEPT) {
    const [[oldSql, oldest]] = kept;
    kept.delete(oldSql);
    oldest.finalize();
  }
  return statement;
}

/** @param {Connection} connection @param {string} sql @param {SqlValue[]} params */
export function run(connection, sql, params = []) {
  const statement = statementFor(connection, sql);
  try {
    // The library refuses an empty list.
    if (params.length) statement.bind(params);
    const rows = [];
    // Not `get({})`, which decodes a column's name again for each cell.
    while (statement.step()) rows.push(statement.get([]));
    const names = rows.length ? statement.getColumnNames() : [];
    return rows.map((row) => zipObject(names, row));
  } finally {
    statement.resetNoThrow(true);
  }
}
