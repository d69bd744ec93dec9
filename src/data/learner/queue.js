import { dayOf, shiftDay, startOfTomorrow } from '../../core/days.js';
import { CARD_COLUMNS } from './cards.js';
import { SLOT_MS } from './migrations.js';

/**
 * @import { Database } from '../database.js'
 * @import { QueueCounts } from '../../core/queue.js'
 * @import { Card } from '../../core/scheduler.js'
 */

/**
 * Cards begun on "later" dates count too, so a clock set back does not refill the limit. The window
 * ends, or one sitting under a clock that was a year fast would stop new cards for a year.
 */
const LIMIT_WINDOW_DAYS = 7;

/**
 * A card with an interval is due for the whole of its day; a ten-minute card from its exact time.
 * @param {Database} db @param {number} now @param {number} newPerDay
 * @returns {Promise<QueueCounts>}
 */
export async function countQueue(db, now, newPerDay) {
  const today = dayOf(now);
  const tomorrow = startOfTomorrow(now);
  // The CASTs are for Android 7, whose min() gives NULL when compared with a parameter bound as text.
  const [{ due, unseen, introduced, nextRelearnAt, nextDueAt }] = await db.query(
    `SELECT
      (SELECT coalesce(sum(cards), 0) FROM due_tally WHERE slot < ?1)
        + (SELECT count(*) FROM card WHERE state = 'relearning' AND due_at <= ?2) AS due,
      (SELECT count(*) FROM (SELECT 1 FROM card WHERE state = 'new' LIMIT ?3)) AS unseen,
      (SELECT coalesce(sum(introduced), 0) FROM day_tally WHERE day BETWEEN ?4 AND ?5) AS introduced,
      (SELECT min(due_at) FROM card WHERE state = 'relearning' AND due_at > CAST(?2 AS INTEGER)) AS nextRelearnAt,
      (SELECT min(due_at) FROM card WHERE interval_days > 0 AND due_at >= CAST(?6 AS INTEGER)) AS nextDueAt`,
    [tomorrow / SLOT_MS, now, newPerDay + 1, today, shiftDay(today, LIMIT_WINDOW_DAYS), tomorrow],
  );
  const newAvailable = Math.min(unseen, Math.max(0, newPerDay - introduced));
  const newWaiting = unseen > newAvailable;
  return { now, due, newAvailable, newWaiting, newPerDay, nextRelearnAt, nextDueAt };
}

/** @param {string} condition */
const earliestWhere = (condition) =>
  `(SELECT id FROM card WHERE ${condition} ORDER BY due_at, id LIMIT 1)`;

/**
 * Ten-minute cards come first, then the longest overdue, then new cards in the order they came.
 * @param {Database} db @param {QueueCounts} counts
 * @returns {Promise<Card | null>}
 */
export async function getNextCard(db, { now, newAvailable }) {
  const [card] = await db.query(
    `SELECT ${CARD_COLUMNS} FROM card WHERE id = coalesce(
      ${earliestWhere("state = 'relearning' AND due_at <= ?")},
      ${earliestWhere('interval_days > 0 AND due_at < ?')},
      CASE WHEN CAST(? AS INTEGER) > 0 THEN ${earliestWhere("state = 'new'")} END)`,
    [now, startOfTomorrow(now), newAvailable],
  );
  return card ?? null;
}
