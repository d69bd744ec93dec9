import { getContentInfo } from '../../data/content/contentInfo.js';
import { isDamage } from '../../core/faults.js';
import { logError } from '../../platform/log.js';
import { tuneForReading } from '../../data/content/dictionaryTables.js';
import { contentVersions, discardContent, openContent } from '../../platform/sqlite';

/** @import { Database } from '../../data/database.js' */

/** @param {Database} db */
async function check(db) {
  try {
    const info = await getContentInfo(db);
    if (!contentVersions.includes(info.version)) {
      throw new Error('The dictionary is of another version.');
    }
    await tuneForReading(db);
    return { db, info };
  } catch (error) {
    await db.close();
    throw error;
  }
}

/** @param {(fraction: number) => void} onProgress @param {string} [version] */
async function replaceContent(onProgress, version) {
  await discardContent(version);
  return check(await openContent(onProgress, version));
}

/**
 * Opens the dictionary, and copies it afresh from the app package when it is missing, cut short or
 * of another version. Damage deeper in the file shows only when a search gets there, and is
 * repaired then.
 * @param {(fraction: number) => void} onProgress
 */
export async function openContentDatabase(onProgress) {
  const { db, info } = await openContent(onProgress)
    .then(check)
    .catch((error) => {
      logError('checking the dictionary', error);
      return replaceContent(onProgress);
    });

  let working = Promise.resolve(db);
  const reopen = async () => (await replaceContent(() => {}, info.version)).db;

  /** @type {Database['query']} */
  async function query(sql, params) {
    const used = working;
    // A repair that failed, for lack of space say, is tried again by the next query.
    const connection = await used.catch(() => null);
    try {
      if (connection) return await connection.query(sql, params);
    } catch (error) {
      if (working === used && !isDamage(error)) throw error;
      logError('reading the dictionary', error);
    }
    if (working === used) working = Promise.resolve(connection?.close()).then(reopen, reopen);
    return (await working).query(sql, params);
  }

  return { info, db: { ...db, query, close: async () => (await working).close() } };
}
