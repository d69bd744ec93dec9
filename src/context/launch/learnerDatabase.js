import { isDamage } from '../../core/faults.js';
import { logError } from '../../platform/log.js';
import { migrate } from '../../data/learner/migrations.js';
import { openLearner } from '../../platform/sqlite';
import { readValue, writeValue } from '../../platform/storage';

/** Counts fresh starts. A damaged file is never deleted: the app moves on to the next name. */
const FILE_NUMBER_KEY = 'learnerFile';

const readFileNumber = async () => Number(await readValue(FILE_NUMBER_KEY)) || 1;

export const setLearnerFileAside = async () =>
  writeValue(FILE_NUMBER_KEY, String((await readFileNumber()) + 1));

/**
 * @param {(error: Error) => void} onDamage Called whenever a statement runs into damage.
 * @returns {Promise<import('../../data/database.js').Database>}
 */
export async function openLearnerDatabase(onDamage) {
  const number = await readFileNumber().catch((error) => {
    logError('finding the learner file', error);
    return 1;
  });
  const db = await openLearner(number === 1 ? 'learner.db' : `learner-${number}.db`);
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }

  /** @param {Error} error @returns {never} */
  function report(error) {
    if (isDamage(error)) onDamage(error);
    throw error;
  }
  return {
    query: (sql, params) => db.query(sql, params).catch(report),
    batch: (statements) => db.batch(statements).catch(report),
    close: db.close,
  };
}
