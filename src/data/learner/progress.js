import keyBy from 'lodash/keyBy.js';
import { marksFor } from '../database.js';
import { insertCard } from './cards.js';

/**
 * @import { Database, Statement } from '../database.js'
 * @import { LessonProgress } from '../../core/lessonProgress.js'
 * @import { CardFace } from '../../core/scheduler.js'
 */

/**
 * Those of the lessons that have been opened, by id.
 * @param {Database} db @param {string[]} lessonIds At most a level's.
 * @returns {Promise<Record<string, LessonProgress | undefined>>}
 */
export async function getLessonProgress(db, lessonIds) {
  const rows = await db.query(
    `SELECT lesson_id AS lessonId, position, furthest, completed_at AS completedAt
      FROM lesson_progress WHERE lesson_id IN (${marksFor(lessonIds)})`,
    lessonIds,
  );
  return keyBy(rows, 'lessonId');
}

/**
 * The lesson left open, unless another was finished since: a glance at an N1 lesson should not
 * hold Home for ever.
 * @param {Database} db
 * @returns {Promise<string | null>}
 */
export async function getOpenLessonId(db) {
  const [latest] = await db.query(`SELECT lesson_id, completed_at FROM lesson_progress
    ORDER BY coalesce(completed_at, opened_at) DESC, completed_at LIMIT 1`);
  return latest?.completed_at === null ? latest.lesson_id : null;
}

/** @param {string} lessonId @param {number} position @param {number} now @returns {Statement[]} */
const moveTo = (lessonId, position, now) => [
  ['INSERT OR IGNORE INTO lesson_progress (lesson_id, opened_at) VALUES (?, ?)', [lessonId, now]],
  [
    `UPDATE lesson_progress SET position = ?1, furthest = max(furthest, ?1), opened_at = ?2
      WHERE lesson_id = ?3`,
    [position, now, lessonId],
  ],
];

/** @param {Database} db @param {string} lessonId @param {number} position @param {number} now */
export const saveLessonPosition = (db, lessonId, position, now) =>
  db.batch(moveTo(lessonId, position, now));

/** @param {Database} db @param {string} lessonId @param {CardFace[]} faces @param {number} now */
export const saveFinishedLesson = (db, lessonId, faces, now) =>
  db.batch([
    ...moveTo(lessonId, 0, now),
    ['UPDATE lesson_progress SET completed_at = ? WHERE lesson_id = ?', [now, lessonId]],
    ...faces.map((face) => insertCard(face, now)),
  ]);

/**
 * When a card was last graded or a lesson finished; 0 for never.
 * @param {Database} db
 * @returns {Promise<number>}
 */
export async function getLastStudyAt(db) {
  const [{ at }] = await db.query(`SELECT max(
    coalesce((SELECT reviewed_at FROM review_log ORDER BY id DESC LIMIT 1), 0),
    coalesce((SELECT max(completed_at) FROM lesson_progress), 0)) AS at`);
  return at;
}

/** @param {Database} db */
export const clearProgress = (db) =>
  db.batch([
    // The totals go first, which leaves their triggers nothing to do.
    ['DELETE FROM day_tally'],
    ['DELETE FROM review_log'],
    ['DELETE FROM card'],
    ['DELETE FROM lesson_progress'],
  ]);
