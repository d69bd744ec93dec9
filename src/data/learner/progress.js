import { SOURCE } from '../../core/review/card.js';
import { insertCards } from './cards.js';
import { keepIfUnmarked } from './known.js';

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

/** @param {Database} db @returns {Promise<Set<string>>} Their ids. */
export async function getFinishedLessons(db) {
  // One text costs much less to hand over than a row for each.
  const [{ ids }] = await db.query(
    "SELECT group_concat(lesson_id, '\t') AS ids FROM lesson_progress WHERE completed_at IS NOT NULL",
  );
  return new Set(ids?.split('\t'));
}

/**
 * The unfinished lessons in which a page has been turned, the latest first. A time that is still to
 * come is from a wrong clock, and goes last.
 * @param {Database} db @param {number} now
 * @returns {Promise<{ lessonId: string, target: Track | null, furthest: number }[]>} Format 1 kept no target.
 */
export const getHalfDoneLessons = (db, now) =>
  db.query(
    `SELECT lesson_id AS lessonId, target, furthest FROM lesson_progress
      WHERE completed_at IS NULL AND furthest > 0
      ORDER BY opened_at > CAST(? AS INTEGER), opened_at DESC`,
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
    ...insertCards(cards, SOURCE.lesson, visit.now),
    keepIfUnmarked(cards),
  ]);
