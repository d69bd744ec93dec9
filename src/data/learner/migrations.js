/** @import { Database, Statement } from '../database.js' */
import { FORMAT_1 } from './formats/format1.js';
import { FORMAT_2 } from './formats/format2.js';

/** Step N takes a file from format N - 1 to format N. A released step never changes: add another. */
const STEPS = [FORMAT_1, FORMAT_2];

export const LEARNER_FORMAT = STEPS.length;

export class NewerFormatError extends Error {}

/**
 * Brings a learner file up to the present format, in one transaction.
 * @param {Database} db
 */
export async function migrate(db) {
  const [{ user_version: format }] = await db.query('PRAGMA user_version');
  if (format > LEARNER_FORMAT) {
    throw new NewerFormatError(`The file has format ${format}; this app reads ${LEARNER_FORMAT}.`);
  }
  if (format === LEARNER_FORMAT) return;
  const steps = [...STEPS.slice(format).flat(), `PRAGMA user_version = ${LEARNER_FORMAT}`];
  await db.batch(steps.map((sql) => /** @type {Statement} */ ([sql])));
}
