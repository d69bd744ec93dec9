// Runs the worker's statements. Compiling one costs more than running it, so the latest are kept.
import zipObject from 'lodash/zipObject.js';
import QuickLRU from 'quick-lru';

/**
 * @import { Database as Connection, PreparedStatement } from '@sqlite.org/sqlite-wasm'
 * @import { SqlValue } from '../data/database.js'
 */

/**
 * By their SQL. Closing a connection frees them.
 * @type {WeakMap<Connection, QuickLRU<string, PreparedStatement>>}
 */
const KEPT = new WeakMap();

/** @param {Connection} connection @param {string} sql */
function statementFor(connection, sql) {
  const kept =
    KEPT.get(connection) ??
    new QuickLRU({ maxSize: 64, onEviction: (_, statement) => statement.finalize() });
  KEPT.set(connection, kept);
  if (!kept.has(sql)) kept.set(sql, connection.prepare(sql));
  return /** @type {PreparedStatement} */ (kept.get(sql));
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
