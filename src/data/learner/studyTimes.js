import { dayOf } from '../../core/days.js';
import { provesClockWasAhead } from '../../core/review/wrongClock.js';
import { RELEARN_MS } from '../../core/review/schedule.js';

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
 * Brings back the cards that were put off under a date in the future, as if they had been graded
 * now. No clock can be trusted enough to rewrite history, so the logs keep their dates.
 * @param {Database} db @param {number} now
 * @returns {Promise<boolean>} Whether there were any.
 */
export async function recallFutureCards(db, now) {
  const today = dayOf(now);
  const [{ firstAt, dayCount }] = await db.query(
    `SELECT (SELECT min(reviewed_at) FROM review_log WHERE reviewed_at > CAST(? AS INTEGER)) AS firstAt,
      (SELECT count(*) FROM day_tally WHERE day > ?) AS dayCount`,
    [now, today],
  );
  if (firstAt === null) return false;
  const lastBefore = await getLastStudyAt(db, now);
  if (!provesClockWasAhead({ firstAt, dayCount }, lastBefore || null, now)) return false;
  const putOff = await db.query('SELECT 1 FROM card WHERE graded_at > ? LIMIT 1', [now]);
  if (putOff.length === 0) return false;

  await db.batch([
    [
      `UPDATE card SET due_at = ?1 + max(interval_days * ${DAY_MS}, ${RELEARN_MS}), graded_at = ?1,
        introduced_at = min(introduced_at, ?1) WHERE graded_at > ?1`,
      [now],
    ],
    // Left where they are, those cards would use up the limit of new ones when that date came.
    ['INSERT OR IGNORE INTO day_tally (day) VALUES (?)', [today]],
    [
      `UPDATE day_tally SET introduced = (SELECT sum(introduced) FROM day_tally WHERE day >= ?1)
        WHERE day = ?1`,
      [today],
    ],
    ['UPDATE day_tally SET introduced = 0 WHERE day > ?', [today]],
  ]);
  return true;
}
