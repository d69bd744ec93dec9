import SQLite from 'react-native-sqlite-storage';
import manifest from '../../build/content.json';

/** @import { DatabaseParams, SQLiteDatabase } from 'react-native-sqlite-storage' */
/** @import { Database, SqlValue, Statement } from '../data/database.js' */

export const contentVersion = manifest.version;

// Every version's copy has this one name: no old copy can be left behind, and Android's backup
// rules, which take no wildcard, can exclude it.
const CONTENT_FILE = 'content.db';

/**
 * Android copies the packaged file where no copy exists, and iOS reads it in place. Neither reports
 * progress. The caller checks the version, and discards a copy that is outdated or damaged.
 * @type {(onProgress: (fraction: number) => void) => Promise<Database>}
 */
export const openContent = () =>
  open({ name: CONTENT_FILE, createFromLocation: `~${CONTENT_FILE}`, readOnly: true });

/** Removes the working copy, so that the next `openContent` makes a new one. */
export async function discardContent() {
  // The library fails when there is no copy. One that could not be removed fails the next check.
  await called((done, fail) => SQLite.deleteDatabase({ name: CONTENT_FILE }, done, fail)).catch(
    () => {},
  );
}

/**
 * Opens or creates a learner file where the system's backup includes it.
 * @param {string} fileName
 */
export const openLearner = (fileName) => open({ name: fileName, location: 'Library' });

/** No error where there is no such file. @param {string} fileName */
export const discardLearner = (fileName) =>
  called((done, fail) =>
    SQLite.deleteDatabase({ name: fileName, location: 'Library' }, done, fail),
  ).catch(() => {});

/**
 * @param {DatabaseParams} options
 * @returns {Promise<Database>}
 */
async function open(options) {
  const { name } = options;
  /** @type {SQLiteDatabase} */
  const file = await inTurn(name, () =>
    called((done, fail) => SQLite.openDatabase(options, done, fail)),
  );
  return {
    query: (sql, params) => inTurn(name, () => execute(file, sql, params)),
    batch: (statements) => inTurn(name, () => transact(file, statements)),
    close: () => inTurn(name, () => called((done, fail) => file.close(done, fail))),
  };
}

/**
 * Sends one statement at a time. The library's `sqlBatch` carries on after a failure, and since a
 * full disk ends the transaction, it would commit the remaining statements one by one.
 * @param {SQLiteDatabase} file
 * @param {Statement[]} statements
 */
async function transact(file, statements) {
  await execute(file, 'BEGIN');
  try {
    for (const [sql, params] of statements) await execute(file, sql, params);
    await execute(file, 'COMMIT');
  } catch (error) {
    // Fails when SQLite has already rolled back, and the first error is the one that explains.
    await execute(file, 'ROLLBACK').catch(() => {});
    throw error;
  }
}

/**
 * @param {SQLiteDatabase} file
 * @param {string} sql
 * @param {SqlValue[]} params
 * @returns {Promise<any[]>}
 */
async function execute(file, sql, params = []) {
  const result = await called((done, fail) => file.executeSql(sql, params, done, fail));
  return result.rows.raw();
}

/** @type {Map<string, Promise<unknown>>} */
const lastWork = new Map();

/**
 * Runs a file's work in order, so that nothing reads or joins another caller's transaction.
 * @template T
 * @param {string} fileName
 * @param {() => Promise<T>} work
 */
function inTurn(fileName, work) {
  const result = Promise.resolve(lastWork.get(fileName)).then(work, work);
  lastWork.set(fileName, result);
  return result;
}

/**
 * The library's own promises resolve when opening fails, so its callbacks are wrapped instead.
 * @param {(done: (value?: any) => void, fail: (reason: any) => void) => unknown} call
 * @returns {Promise<any>}
 */
function called(call) {
  return new Promise((resolve, reject) => call(resolve, (reason) => reject(errorFrom(reason))));
}

/** @param {{ message: string } | string | undefined} reason */
function errorFrom(reason = 'The database did not say what failed') {
  const message = typeof reason === 'string' ? reason : reason.message;
  // Copying the dictionary is plain file work, which has its own word for a full disk.
  return new Error(message.includes('ENOSPC') ? `database or disk is full: ${message}` : message);
}
