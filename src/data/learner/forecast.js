import range from 'lodash/range.js';
import { startOfDay } from '../../core/days.js';
import { SLOT_MS } from './queue.js';

/**
 * How many cards with an interval fall due on each day. Today has the overdue ones too.
 * @param {import('../database.js').Database} db @param {string} today @param {number} dayCount
 * @returns {Promise<number[]>}
 */
export async function getForecast(db, today, dayCount) {
  const ends = range(dayCount).map((day) => startOfDay(today, day + 1) / SLOT_MS);
  const days = ends.map((end, day) => `(${ends[day - 1] ?? 0}, ${end})`);
  const rows = await db.query(
    `WITH day(start, finish) AS (VALUES ${days.join(',')})
      SELECT (SELECT coalesce(sum(cards), 0) FROM due_tally WHERE slot >= start AND slot < finish) AS cards
      FROM day ORDER BY start`,
  );
  return rows.map(({ cards }) => cards);
}
