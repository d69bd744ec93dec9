/** @import { Database, Statement } from '../database.js' */
import { FORMAT_1 } from './formats/format1.js';
import { FORMAT_2 } from './formats/format2.js';
import { FORMAT_3 } from './formats/format3.js';

/** Step N takes a file from format N - 1 to format N. A released step never changes: add another. */
const STEPS = [FORMAT_1, FORMAT_2, FORMAT_3];

export const LEARNER_FORMAT = STEPS.length;

export class NewerFormatError extends Error {}

/**
 * Brings a learner file up to a format, in one transaction.
 * @param {Database} db @param {number} wanted An earlier one is for the rows of an earlier backup.
 */
export async function migrate(db, wanted = LEARNER_FORMAT) {
  const [{ user_version: format }] = await db.query('PRAGMA user_version');
  if (format > wanted) {
    throw new NewerFormatError(`The file has format ${format}; this app reads ${wanted}.`);
  }
  if (format === wanted) return;
  const steps = [...STEPS.slice(format, wanted).flat(), `PRAGMA user_version = ${wanted}`];
  await db.batch(steps.map((sql) => /** @type {Statement} */ ([sql])));
}
