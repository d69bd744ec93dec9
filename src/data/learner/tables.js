/** @import { Database, Statement } from '../database.js' */

/** Every learner table. The running totals come first, so that emptying leaves their triggers idle. */
export const LEARNER_TABLES = /** @type {const} */ ([
  'day_tally',
  'due_tally',
  'review_log',
  'card',
  'lesson_progress',
  'writing_attempt',
  'test_attempt',
  'test_answer',
  'answer_tally',
  'article',
  'reading_progress',
]);

/** @type {Statement[]} */
const EMPTY_EVERY_TABLE = LEARNER_TABLES.map((table) => [`DELETE FROM ${table}`]);

/** @param {Database} db */
export const clearProgress = (db) => db.batch(EMPTY_EVERY_TABLE);
