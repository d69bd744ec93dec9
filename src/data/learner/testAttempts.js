import { hasPassed, isRight, partsLeftOut } from '../../core/tests/mockTest.js';
import { tallyAnswer } from './answerTally.js';

/**
 * @import { Database, Statement } from '../database.js'
 * @import { Answer, Attempt, TestSetup } from '../../core/tests/mockTest.js'
 */

const FINISHED = `SELECT id, track, question_count AS count, timed, finished_at AS finishedAt, score,
  left_out AS leftOut FROM test_attempt WHERE finished_at IS NOT NULL`;

/** @param {any} row @returns {Attempt} */
const toAttempt = (row) => ({ ...row, leftOut: JSON.parse(row.leftOut ?? '[]') });

/** @param {Database} db @param {TestSetup} setup @param {number} now @returns {Promise<number>} Its id. */
export async function beginAttempt(db, { track, count, isTimed }, now) {
  await db.batch([
    [
      'INSERT INTO test_attempt (track, question_count, timed, started_at) VALUES (?, ?, ?, ?)',
      [track, count, Number(isTimed), now],
    ],
  ]);
  const [{ id }] = await db.query('SELECT max(id) AS id FROM test_attempt');
  return id;
}

/** @param {Database} db @param {number} id */
export const discardAttempt = (db, id) =>
  db.batch([['DELETE FROM test_attempt WHERE id = ? AND finished_at IS NULL', [id]]]);

/**
 * Answers are written only now, so that an unfinished test counts nowhere. Each keeps its whole
 * question, and so outlives a change to the course.
 * @param {Database} db @param {number} id @param {Answer[]} answers @param {number} now
 */
export async function finishAttempt(db, id, answers, now) {
  const [{ track }] = await db.query('SELECT track FROM test_attempt WHERE id = ?', [id]);
  const score = answers.filter(isRight).length;
  const leftOut = partsLeftOut(track, answers);
  const passed = hasPassed({ score, count: answers.length, leftOut });
  /** @param {Answer} answer @param {number} position @returns {Statement[]} */
  function save(answer, position) {
    const { question, chosen } = answer;
    const { item, type, options } = question;
    return [
      [
        `INSERT INTO test_answer (attempt_id, position, kind, key, type, question, chosen, correct)
          VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          ...[id, position, item?.kind ?? null, item?.key ?? null, type, JSON.stringify(question)],
          ...[chosen === null ? null : options[chosen], Number(isRight(answer))],
        ],
      ],
      ...(item ? tallyAnswer(item, isRight(answer), now) : []),
    ];
  }
  return db.batch([
    [
      `UPDATE test_attempt SET finished_at = ?, score = ?, passed = ?, question_count = ?, left_out = ?
        WHERE id = ?`,
      [
        now,
        score,
        Number(passed),
        answers.length,
        leftOut.length ? JSON.stringify(leftOut) : null,
        id,
      ],
    ],
    ...answers.flatMap(save),
  ]);
}

/**
 * @param {Database} db @param {TestSetup['track']} track @param {number} most
 * @returns {Promise<Attempt[]>} The latest first.
 */
export const getAttempts = async (db, track, most) =>
  (
    await db.query(`${FINISHED} AND track = ? ORDER BY finished_at DESC, id DESC LIMIT ?`, [
      track,
      most,
    ])
  ).map(toAttempt);

/**
 * @param {Database} db @param {number} id
 * @returns {Promise<{ attempt: Attempt, answers: Answer[] } | null>}
 */
export async function getFinishedAttempt(db, id) {
  const [attempt] = await db.query(`${FINISHED} AND id = ?`, [id]);
  if (!attempt) return null;
  const rows = await db.query(
    'SELECT question, chosen FROM test_answer WHERE attempt_id = ? ORDER BY position',
    [id],
  );
  const answers = rows.map((row) => {
    const question = JSON.parse(row.question);
    return { question, chosen: row.chosen === null ? null : question.options.indexOf(row.chosen) };
  });
  return { attempt: toAttempt(attempt), answers };
}
