import { chartDays } from '../../core/review/accuracy.js';
import { dayOf } from '../../core/days.js';
import { AGAIN } from '../../core/review/schedule.js';
import { applyGrade, DEFAULT_SCHEDULER } from '../../core/review/scheduler.js';
import { updateSchedule } from './cards.js';
import { getDebt, noteMiss, setDebt } from './revision.js';

/**
 * @import { Database, Statement } from '../database.js'
 * @import { Card } from '../../core/review/card.js'
 * @import { Grade } from '../../core/review/schedule.js'
 */

/**
 * All that is needed to take a grade back.
 * @typedef {object} Review
 * @property {Card} before
 * @property {Grade} grade
 * @property {number} at
 * @property {string} day
 * @property {import('./revision.js').Debt | null} debt What Daily revision held before an Again.
 */

/**
 * Removing the card later does not hand its place in the day's limit back; only undo does.
 * @param {Review} review @param {1 | -1} change
 * @returns {Statement[]}
 */
const countIntroduction = ({ before, day }, change) =>
  before.introducedAt === null
    ? [['UPDATE day_tally SET introduced = introduced + ? WHERE day = ?', [change, day]]]
    : [];

/**
 * @param {Database} db @param {Card} card @param {Grade} grade @param {number} now
 * @returns {Promise<Review>}
 */
export async function saveReview(db, card, grade, now, scheduler = DEFAULT_SCHEDULER) {
  const after = applyGrade(card, grade, now, scheduler);
  const debt = grade === AGAIN ? await getDebt(db, card) : null;
  const review = { before: card, grade, at: now, day: dayOf(now), debt };
  await db.batch([
    updateSchedule(after),
    [
      `INSERT INTO review_log (card_id, grade, reviewed_at, day, prev_state, prev_interval,
        new_interval, scheduler) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        card.id,
        grade,
        now,
        review.day,
        card.state,
        card.intervalDays,
        after.intervalDays,
        scheduler.name,
      ],
    ],
    ...countIntroduction(review, 1),
    ...(grade === AGAIN ? [noteMiss(card, now)] : []),
  ]);
  return review;
}

/** @param {Database} db @param {Review} review */
export const undoReview = (db, review) =>
  db.batch([
    ...countIntroduction(review, -1),
    [
      `DELETE FROM review_log WHERE id = (SELECT id FROM review_log
        WHERE card_id = ? AND reviewed_at = ? AND grade = ? AND prev_interval = ?
        ORDER BY id DESC LIMIT 1)`,
      [review.before.id, review.at, review.grade, review.before.intervalDays],
    ],
    updateSchedule(review.before),
    ...(review.grade === AGAIN ? [setDebt(review.before, review.debt)] : []),
  ]);

/**
 * One count for each day of the chart.
 * @param {Database} db @param {string} today
 * @returns {Promise<import('../../core/review/accuracy.js').DayCount[]>}
 */
export async function getAccuracy(db, today) {
  const days = chartDays(today);
  const rows = await db.query(
    'SELECT day, reviews, correct FROM day_tally WHERE day BETWEEN ? AND ?',
    [days[0], today],
  );
  return days.map((day) => rows.find((row) => row.day === day) ?? { day, reviews: 0, correct: 0 });
}
