/** @import { Database } from '../database.js' */

/** @typedef {{ target: string, correctStrokes: number, totalStrokes: number }} FinishedAttempt */

/** @param {Database} db @param {FinishedAttempt} attempt @param {number} now */
export const saveWritingAttempt = (db, { target, correctStrokes, totalStrokes }, now) =>
  db.batch([
    [
      'INSERT INTO writing_attempt (target, correct_strokes, total_strokes, at) VALUES (?, ?, ?, ?)',
      [target, correctStrokes, totalStrokes, now],
    ],
  ]);

/**
 * Those of the targets that have been written. It looks at one attempt of each, however many there are.
 * @param {Database} db @param {string[]} targets At most a chart's worth.
 * @returns {Promise<string[]>}
 */
export async function findWritten(db, targets) {
  const rows = await db.query(
    `WITH wanted (target) AS (VALUES ${targets.map(() => '(?)').join(',')})
      SELECT target FROM wanted
      WHERE EXISTS (SELECT 1 FROM writing_attempt WHERE writing_attempt.target = wanted.target)`,
    targets,
  );
  return rows.map(({ target }) => target);
}
