import { dayOf, startOfDay } from '../../core/days.js';

/**
 * @import { Track } from '../../core/lessons/tracks.js'
 * @import { Plan } from '../../core/plan/examPlan.js'
 * @import { Database } from '../database.js'
 */

/** A plan whose exam is over counts as none. @param {Database} db @param {Track} track @param {string} today @returns {Promise<Plan | null>} */
export async function getPlan(db, track, today) {
  const [row] = await db.query(
    `SELECT exam_day, minutes_a_day, made_at FROM plan
      WHERE track = ? AND exam_day >= ? AND minutes_a_day IS NOT NULL`,
    [track, today],
  );
  if (!row) return null;
  // A clock that was ahead can leave a plan that was made in the future.
  const [madeDay] = [dayOf(row.made_at), today].sort();
  return { examDay: row.exam_day, minutes: row.minutes_a_day, madeDay };
}

/** @param {Database} db @param {Track} track @param {Plan} plan */
export const savePlan = (db, track, { examDay, minutes, madeDay }) =>
  db.batch([
    [
      'INSERT OR REPLACE INTO plan (track, exam_day, minutes_a_day, made_at) VALUES (?, ?, ?, ?)',
      [track, examDay, minutes, startOfDay(madeDay)],
    ],
  ]);

/** @param {Database} db @param {Track} track */
export const removePlan = (db, track) => db.batch([['DELETE FROM plan WHERE track = ?', [track]]]);

/** @param {Database} db @param {Track} track @returns {Promise<import('../../core/plan/papers.js').SatSection[]>} */
export const getSatSections = (db, track) =>
  db.query(
    `SELECT id AS examId, paper, exam.finished_at IS NOT NULL AS isPaperDone, section,
      exam_section.finished_at AS finishedAt
      FROM exam LEFT JOIN exam_section ON exam_id = id WHERE track = ? ORDER BY id DESC`,
    [track],
  );
