import * as fs from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import memoize from 'lodash/memoize.js';
import SQLite from 'react-native-sqlite-storage';
import manifest from '../../build/content.json';
import { takeIntoUse } from './cloudBackup.js';
import { writePieces } from './files.js';

/** @import { DatabaseParams, SQLiteDatabase } from 'react-native-sqlite-storage' */
/** @import { Database, SqlValue, Statement } from '../data/database.js' */
/** @import { Download } from './download.js' */

export const contentVersions = [manifest.version];

/**
 * Fetches what the databases need to open, which on a phone is all in the app package.
 * @type {(report: (download: Download) => void) => Promise<void>}
 */
export const prepareDatabases = async () => {};

/**
 * Null where there is no more to get than the app started on. After it, `openContent` gives the
 * full dictionary.
 */
export const downloadFullContent =
  /** @type {((report: (download: Download) => void) => Promise<void>) | null} */ (null);

// Every version's copy has this one name: no old copy can be left behind, and Android's backup
// rules, which take no wildcard, can exclude it.
const CONTENT_FILE = 'content.db';

/**
 * Android copies the packaged file where no copy exists, and iOS reads it in place. Neither reports
 * progress. The caller checks the version, and discards a copy that is outdated or damaged.
 * A browser may have two versions, and opens the better unless one is named.
 * @type {(onProgress: (fraction: number) => void, version?: string) => Promise<Database>}
 */
export const openContent = () =>
  open({ name: CONTENT_FILE, createFromLocation: `~${CONTENT_FILE}`, readOnly: true });

/**
 * Removes the working copy, so that the next `openContent` makes a new one.
 * @type {(version?: string) => Promise<void>}
 */
export const discardContent = () => discard({ name: CONTENT_FILE });

/**
 * Opens or creates a learner file where the system's backup includes it.
 * @param {string} fileName
 */
export async function openLearner(fileName) {
  await takeIntoUse(fileName);
  return open({ name: fileName, location: 'Library' });
}

/** @param {string} fileName */
export async function discardLearner(fileName) {
  await takeIntoUse(fileName);
  await discard({ name: fileName, location: 'Library' });
}

const BORROWED_FILE = 'borrowed.db';

/**
 * Opens another program's SQLite file for reading. The plugin reads it in place, from the app's own
 * documents, and closing deletes it.
 * @param {Uint8Array} bytes
 * @returns {Promise<Database>}
 */
export async function openBytes(bytes) {
  const path = `${fs.DocumentDirectoryPath}/${BORROWED_FILE}`;
  try {
    await writePieces(path, bytes);
    const db = await open({
      name: BORROWED_FILE,
      createFromLocation: BORROWED_FILE,
      readOnly: true,
    });
    return { ...db, close: () => db.close().then(() => fs.unlink(path)) };
  } catch (error) {
    await fs.unlink(path);
    throw error;
  }
}

/** Opens, in memory, a copy of the learner file that was last asked for. Only a browser can. */
export const openLearnerCopy = /** @type {(() => Promise<Database>) | null} */ (null);

/** @param {DatabaseParams} options */
async function discard(options) {
  // The library fails when there is no such file. One that could not be removed fails its next use.
  await called((done, fail) => SQLite.deleteDatabase(options, done, fail)).catch(() => {});
}

/** A file's work runs in order, so that nothing reads or joins another caller's transaction. */
const lockOf = /** @type {(fileName: string) => Mutex} */ (memoize(() => new Mutex()));

/**
 * @param {DatabaseParams} options
 * @returns {Promise<Database>}
 */
async function open(options) {
  const lock = lockOf(options.name);
  /** @type {SQLiteDatabase} */
  const file = await lock.runExclusive(() =>
    called((done, fail) => SQLite.openDatabase(options, done, fail)),
  );
  return {
    query: (sql, params) => lock.runExclusive(() => execute(file, sql, params)),
    batch: (statements, onProgress) =>
      lock.runExclusive(() => transact(file, statements, onProgress)),
    close: () => lock.runExclusive(() => called((done, fail) => file.close(done, fail))),
  };
}

/**
 * Sends one statement at a time. The library's `sqlBatch` carries on after a failure, and since a
 * full disk ends the transaction, it would commit the remaining statements one by one.
 * @param {SQLiteDatabase} file
 * @param {Statement[]} statements
 * @param {(fraction: number) => void} [onProgress]
 */
async function transact(file, statements, onProgress) {
  await execute(file, 'BEGIN');
  try {
    for (const [done, [sql, params]] of statements.entries()) {
      onProgress?.(done / statements.length);
      await execute(file, sql, params);
    }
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
