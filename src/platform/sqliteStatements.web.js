// Runs the worker's statements. Compiling one costs more than running it, so the latest are kept.
import QuickLRU from 'quick-lru';

/**
 * @import { Database as Connection, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm'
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

// Values pass through SQLite's own functions. The library's checks around them take four times as
// long, which a backup's ten million values make a wait of many seconds.

const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
/** In UTF-8, for each unit of a string. */
const MOST_BYTES = 3;

/**
 * @param {Sqlite3Static} sqlite @param {number} statement @param {number} place @param {SqlValue} value
 * @returns {number} SQLite's result code.
 */
function bind({ wasm, capi }, statement, place, value) {
  const { exports } = wasm;
  if (value === null || value === undefined) return exports.sqlite3_bind_null(statement, place);
  if (typeof value !== 'string') {
    return Number.isSafeInteger(value)
      ? exports.sqlite3_bind_int64(statement, place, BigInt(value))
      : exports.sqlite3_bind_double(statement, place, value);
  }
  const room = MOST_BYTES * value.length + 1;
  const start = wasm.alloc(room);
  const { written } = encoder.encodeInto(value, wasm.heap8u().subarray(start, start + room));
  return exports.sqlite3_bind_text(statement, place, start, written, capi.SQLITE_WASM_DEALLOC);
}

/** @param {Sqlite3Static} sqlite @param {number} statement @param {number} column */
function valueAt({ wasm, capi }, statement, column) {
  const { exports } = wasm;
  const type = exports.sqlite3_column_type(statement, column);
  if (type === capi.SQLITE_NULL) return null;
  if (type === capi.SQLITE_INTEGER || type === capi.SQLITE_FLOAT) {
    return exports.sqlite3_column_double(statement, column);
  }
  const isText = type === capi.SQLITE_TEXT;
  const start = exports[isText ? 'sqlite3_column_text' : 'sqlite3_column_blob'](statement, column);
  const end = start + exports.sqlite3_column_bytes(statement, column);
  const bytes = wasm.heap8u().subarray(start, end);
  return isText ? decoder.decode(bytes) : bytes.slice();
}

/**
 * The cells of all rows are one list, which reaches the page much sooner than a list or object a row.
 * @param {Sqlite3Static} sqlite @param {Connection} connection @param {string} sql @param {SqlValue[]} params
 */
export function run(sqlite, connection, sql, params = []) {
  const statement = statementFor(connection, sql);
  const pointer = /** @type {number} */ (statement.pointer);
  try {
    params.forEach((value, at) => {
      const code = bind(sqlite, pointer, at + 1, value);
      if (code) connection.checkRc(code);
    });
    const cells = [];
    /** @type {string[]} */
    let names = [];
    while (statement.step()) {
      if (cells.length === 0) names = statement.getColumnNames();
      for (let at = 0; at < names.length; at += 1) cells.push(valueAt(sqlite, pointer, at));
    }
    return { names, cells };
  } finally {
    statement.resetNoThrow(true);
  }
}
