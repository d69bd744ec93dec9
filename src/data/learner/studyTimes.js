import { dayOf } from '../../core/days.js';
import { provesClockWasAhead } from '../../core/review/wrongClock.js';
import { RELEARN_MS } from '../../core/review/scheduler.js';

/** @import { Database } from '../database.js' */

const DAY_MS = 86_400_000;

/**
 * When a card was last graded or a lesson finished, up to now; 0 for never.
 * @param {Database} db @param {number} now
 * @returns {Promise<number>}
 */
export async function getLastStudyAt(db, now) {
  const [{ at }] = await db.query(
    `SELECT max(
      coalesce((SELECT max(reviewed_at) FROM review_log WHERE reviewed_at <= CAST(?1 AS INTEGER)), 0),
      coalesce((SELECT max(completed_at) FROM lesson_progress WHERE completed_at <= CAST(?1 AS INTEGER)), 0)
    ) AS at`,
    [now],
  );
  return at;
}

/**
 * Moves reviews that were made under a date in the future to now, with the cards that they put off.
 * @param {Database} db @param {number} now
 * @returns {Promise<boolean>} Whether there were any.
 */
export async function redateFutureReviews(db, now) {
  const today = dayOf(now);
  const [{ firstAt, dayCount }] = await db.query(
    `SELECT (SELECT min(reviewed_at) FROM review_log WHERE reviewed_at > CAST(? AS INTEGER)) AS firstAt,
      (SELECT count(*) FROM day_tally WHERE day > ?) AS dayCount`,
    [now, today],
  );
  if (firstAt === null || dayCount === 0) return false;
  const lastBefore = await getLastStudyAt(db, now);
  if (!provesClockWasAhead({ firstAt, dayCount }, lastBefore || null, now)) return false;

  /** @param {string} column */
  const addLater = (column) =>
    `${column} = ${column} + (SELECT sum(${column}) FROM day_tally WHERE day > ?1)`;
  await db.batch([
    [
      `UPDATE card SET due_at = ?1 + max(interval_days * ${DAY_MS}, ${RELEARN_MS}),
        introduced_at = min(introduced_at, ?1)
        WHERE reps > 0 AND id IN (SELECT card_id FROM review_log WHERE reviewed_at > ?1)`,
      [now],
    ],
    ['UPDATE review_log SET reviewed_at = ?1, day = ?2 WHERE reviewed_at > ?1', [now, today]],
    ['INSERT OR IGNORE INTO day_tally (day) VALUES (?)', [today]],
    [
      `UPDATE day_tally SET ${['reviews', 'correct', 'introduced'].map(addLater).join(', ')}
        WHERE day = ?1`,
      [today],
    ],
    ['DELETE FROM day_tally WHERE day > ?', [today]],
  ]);
  return true;
}
