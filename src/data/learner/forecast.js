import range from 'lodash/range.js';
import { startOfDay } from '../../core/days.js';
import { WAY_NAMES } from '../../core/review/ways.js';
import { isAskedBy } from './furtherCards.js';
import { HAS_INTERVAL } from './queue.js';

/**
 * How many items have a card with an interval that falls due on each day. Today has the overdue ones too.
 * @param {import('../database.js').Database} db @param {string} today @param {number} dayCount
 * @returns {Promise<number[]>}
 */
export async function getForecast(db, today, dayCount, ways = WAY_NAMES) {
  const ends = range(dayCount).map((day) => startOfDay(today, day + 1));
  const days = ends.map((end, day) => `(${ends[day - 1] ?? 0}, ${end})`);
  const rows = await db.query(
    `WITH day(start, finish) AS (VALUES ${days.join(',')})
      SELECT (SELECT count(DISTINCT item_id) FROM card
        WHERE ${HAS_INTERVAL} AND ${isAskedBy(ways)} AND due_at >= start AND due_at < finish) AS cards
      FROM day ORDER BY start`,
  );
  return rows.map(({ cards }) => cards);
}
