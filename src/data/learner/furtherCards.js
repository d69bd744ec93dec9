// An item's cards beyond the first: recall, listening and writing.
import { newSchedule } from '../../core/review/scheduler.js';
import { DAYS_BEFORE_FURTHER_WAYS, FIRST_WAY, WAYS } from '../../core/review/ways.js';
import { marksFor } from '../database.js';
import { SCHEDULE_COLUMNS, scheduleValues } from './cards.js';

/** @import { Way } from '../../core/review/ways.js' */

/** After every origin of a first card. */
export const FURTHER_PRIORITY = 3;

/** @param {readonly string[]} names Our own, never the learner's. */
const listOf = (names) => names.map((name) => `'${name}'`).join(',');

/** The plus keeps SQLite on the index of the dates. @param {Way[]} ways */
export const isAskedBy = (ways) => `+way IN (${listOf(ways)})`;

/** A card that was only marked as known has not been put to the test. */
const IS_SETTLED = `way = '${FIRST_WAY}' AND interval_days >= ${DAYS_BEFORE_FURTHER_WAYS} AND reps > 0`;

export const FIRST_CARD_IS_SETTLED = `EXISTS (SELECT 1 FROM card AS first
  WHERE first.item_id = card.item_id AND ${IS_SETTLED})`;

/**
 * Makes no more of each way than a day can begin, and one at a time for an item. So switching a way
 * on and off again does not leave thousands of cards behind.
 * @param {import('../database.js').Database} db
 * @param {Way[]} ways @param {number} newPerDay @param {number} now
 */
export async function openFurtherCards(db, ways, newPerDay, now) {
  const further = ways.filter((way) => way !== FIRST_WAY);
  if (further.length === 0) return;
  const schedule = scheduleValues(newSchedule(now));
  await db.batch(
    further.map((way) => [
      `INSERT INTO card (item_id, way, priority, ${SCHEDULE_COLUMNS})
        SELECT item_id, '${way}', ${FURTHER_PRIORITY}, ${marksFor(schedule)}
        FROM card CROSS JOIN item ON item.id = item_id
        WHERE ${IS_SETTLED} AND suspended = 0 AND kind IN (${listOf(WAYS[way].kinds)})
          AND coalesce(sense, meaning) <> ''
          AND NOT EXISTS (SELECT 1 FROM card AS sibling WHERE sibling.item_id = card.item_id
            AND (way = '${way}' OR state = 'new' AND ${isAskedBy(ways)}))
        ORDER BY card.id
        LIMIT max(0, ? - (SELECT count(*) FROM card WHERE state = 'new' AND suspended = 0
          AND priority = ${FURTHER_PRIORITY} AND way = '${way}' AND ${FIRST_CARD_IS_SETTLED}))`,
      [...schedule, newPerDay],
    ]),
  );
}
