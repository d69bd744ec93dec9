import { dayOf, shiftDay, startOfDay } from '../../core/days.js';
import { RELEARN_MS } from '../../core/review/schedule.js';
import { SET_BACK_DAYS } from '../../core/review/wrongClock.js';
import { CARD_COLUMNS, STANDING } from './cards.js';

/**
 * @import { Database } from '../database.js'
 * @import { QueueCounts } from '../../core/review/queue.js'
 * @import { Card } from '../../core/review/card.js'
 */

// Each of these matches an index. The CASTs are for Android 7, which binds parameters as text.
const IS_NEW = "state = 'new' AND suspended = 0";
const IS_MISSED = "state = 'relearning' AND suspended = 0";
export const HAS_INTERVAL = 'interval_days > 0 AND suspended = 0';
const NOW = 'CAST(?1 AS INTEGER)';
const DAY_END = 'CAST(?2 AS INTEGER)';

const IS_DUE = `${HAS_INTERVAL} AND due_at < ${DAY_END}`;

/** A missed card can wait no more than its ten minutes, whatever the clock has done since. */
const IS_BACK = `${IS_MISSED} AND due_at NOT BETWEEN ${NOW} + 1 AND ${NOW} + ${RELEARN_MS}`;

/** @param {string} day */
const endOf = (day) => startOfDay(day, 1);

/**
 * A card with an interval is due for the whole of its day; a ten-minute card from its exact time.
 * Cards begun on the next few dates count against the limit too, so a clock set back does not refill it.
 * @param {Database} db @param {number} now @param {number} newPerDay
 * @param {string} day Whose cards to count: a sitting keeps its own past midnight.
 * @returns {Promise<QueueCounts>}
 */
export async function countQueue(db, now, newPerDay, day = dayOf(now)) {
  const [{ due, unseen, introduced, nextRelearnAt, nextDueAt, suspended }] = await db.query(
    `SELECT
      (SELECT count(*) FROM card WHERE ${IS_DUE})
        + (SELECT count(*) FROM card WHERE ${IS_BACK}) AS due,
      (SELECT count(*) FROM (SELECT 1 FROM card WHERE ${IS_NEW} LIMIT ?3)) AS unseen,
      (SELECT coalesce(sum(introduced), 0) FROM day_tally WHERE day BETWEEN ?4 AND ?5) AS introduced,
      (SELECT min(due_at) FROM card
        WHERE ${IS_MISSED} AND due_at BETWEEN ${NOW} + 1 AND ${NOW} + ${RELEARN_MS}) AS nextRelearnAt,
      (SELECT min(due_at) FROM card WHERE ${HAS_INTERVAL} AND due_at >= ${DAY_END}) AS nextDueAt,
      EXISTS (SELECT 1 FROM card WHERE ${STANDING} >= 2) AS suspended`,
    [now, endOf(day), newPerDay + 1, day, shiftDay(day, SET_BACK_DAYS)],
  );
  const newAvailable = Math.min(unseen, Math.max(0, newPerDay - introduced));
  const newWaiting = unseen > newAvailable;
  const hasSuspended = suspended === 1;
  return {
    now,
    day,
    due,
    newAvailable,
    newWaiting,
    newPerDay,
    nextRelearnAt,
    nextDueAt,
    hasSuspended,
  };
}

/** Unlike `countQueue`, this reads them all. @param {Database} db @returns {Promise<number>} */
export const countNewCards = async (db) =>
  (await db.query(`SELECT count(*) AS cards FROM card WHERE ${IS_NEW}`))[0].cards;

const IS_WITHIN_LIMIT = `${IS_NEW} AND CAST(?3 AS INTEGER) > 0`;

/**
 * Ten-minute cards come first, then the longest overdue, then new cards: the learner's own choices
 * before those of lessons, each in the order that they came.
 * @param {Database} db @param {QueueCounts} counts
 * @param {number} frontId A card that stays in front for as long as it is offered at all.
 * @returns {Promise<Card | null>}
 */
export async function getNextCard(db, { now, day, newAvailable }, frontId = 0) {
  const [card] = await db.query(
    `SELECT ${CARD_COLUMNS} FROM card CROSS JOIN item ON item.id = item_id WHERE card.id = coalesce(
      (SELECT id FROM card WHERE id = ?4 AND (${IS_BACK} OR ${IS_DUE} OR ${IS_WITHIN_LIMIT})),
      (SELECT id FROM card WHERE ${IS_BACK} ORDER BY due_at, id LIMIT 1),
      (SELECT id FROM card WHERE ${IS_DUE} ORDER BY due_at, id LIMIT 1),
      (SELECT id FROM card WHERE ${IS_WITHIN_LIMIT} ORDER BY priority, due_at, id LIMIT 1))`,
    [now, endOf(day), newAvailable, frontId],
  );
  return card ?? null;
}
