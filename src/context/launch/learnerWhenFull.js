import { isStorageRefusal } from '../../core/faults.js';
import { migrate } from '../../data/learner/migrations.js';
import { logError } from '../../platform/log.js';
import { openLearnerCopy } from '../../platform/sqlite';
import { openLearnerDatabase } from './learnerDatabase.js';

/** @import { Database } from '../../data/database.js' */

/**
 * Where there is no room to create the learner's file or to bring it up to date, reads come from a
 * copy in memory. Nothing is ever saved to the copy: each write tries the real file again.
 * @param {(error: Error) => void} onDamage
 * @returns {Promise<{ db: Database, isFull: boolean }>}
 */
export async function openLearnerEvenIfFull(onDamage) {
  try {
    return { db: await openLearnerDatabase(onDamage), isFull: false };
  } catch (error) {
    if (!openLearnerCopy || !isStorageRefusal(error)) throw error;
    logError('opening the learner file', error);
  }

  const copy = await openLearnerCopy();
  await migrate(copy);
  /** @type {Database | undefined} */
  let real;
  return {
    isFull: true,
    db: {
      query: (sql, params) => (real ?? copy).query(sql, params),
      batch: async (...args) => (real ??= await openLearnerDatabase(onDamage)).batch(...args),
      close: () => copy.close().then(real?.close),
    },
  };
}
