import range from 'lodash/range.js';
import { startOfDay } from '../../core/days.js';
import { HAS_INTERVAL } from './queue.js';

/**
 * How many cards with an interval fall due on each day. Today has the overdue ones too.
 * @param {import('../database.js').Database} db @param {string} today @param {number} dayCount
 * @returns {Promise<number[]>}
 */
export async function getForecast(db, today, dayCount) {
  const ends = range(dayCount).map((day) => startOfDay(today, day + 1));
  const days = ends.map((end, day) => `(${ends[day - 1] ?? 0}, ${end})`);
  const rows = await db.query(
    `WITH day(start, finish) AS (VALUES ${days.join(',')})
      SELECT (SELECT count(*) FROM card WHERE ${HAS_INTERVAL} AND due_at >= start AND due_at < finish) AS cards
      FROM day ORDER BY start`,
  );
  return rows.map(({ cards }) => cards);
}
