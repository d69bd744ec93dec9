import { countStep } from './daySteps.js';
import { creditToLesson, insertItems } from './items.js';

/**
 * @import { Database, Statement } from '../database.js'
 * @import { Track } from '../../core/lessons/tracks.js'
 * @import { NewCard } from '../../core/review/card.js'
 *
 * When a page is turned, and under which target.
 * @typedef {{ lessonId: string, target: Track, now: number }} Visit
 */

/** The page to resume at, from 0. @param {Database} db @param {string} lessonId @returns {Promise<number>} */
export async function getLessonPosition(db, lessonId) {
  const [row] = await db.query('SELECT position FROM lesson_progress WHERE lesson_id = ?', [
    lessonId,
  ]);
  return row?.position ?? 0;
}

/**
 * @typedef {object} LessonVisit
 * @property {string} lessonId
 * @property {Track | null} target The one under which it was last read. Format 1 kept none.
 * @property {number} furthest
 * @property {0 | 1} isFinished
 */

/**
 * Each lesson that was finished or had a page turned, the latest first. A time that is still to
 * come is from a wrong clock, and goes last.
 * @param {Database} db @param {number} now
 * @returns {Promise<LessonVisit[]>}
 */
export const getLessonVisits = (db, now) =>
  db.query(
    `SELECT lesson_id AS lessonId, target, furthest, completed_at IS NOT NULL AS isFinished
      FROM lesson_progress ORDER BY opened_at > CAST(? AS INTEGER), opened_at DESC`,
    [now],
  );

/** @param {Visit} visit @param {number} position @returns {Statement[]} */
const moveTo = ({ lessonId, target, now }, position) => [
  ['INSERT OR IGNORE INTO lesson_progress (lesson_id, opened_at) VALUES (?, ?)', [lessonId, now]],
  [
    `UPDATE lesson_progress SET position = ?1, furthest = max(furthest, ?1), opened_at = ?2,
      target = ?3 WHERE lesson_id = ?4`,
    [position, now, target, lessonId],
  ],
];

/** @param {Database} db @param {Visit} visit @param {number} position */
export const saveLessonPosition = (db, visit, position) => db.batch(moveTo(visit, position));

/** A card that is there already keeps its schedule. @param {Database} db @param {Visit} visit @param {NewCard[]} cards */
export const saveFinishedLesson = (db, visit, cards) =>
  db.batch([
    ...moveTo(visit, 0),
    [
      'UPDATE lesson_progress SET completed_at = ? WHERE lesson_id = ?',
      [visit.now, visit.lessonId],
    ],
    ...insertItems(cards, 'lesson', visit.now),
    ...creditToLesson(cards),
    countStep('lesson', visit.now),
  ]);
