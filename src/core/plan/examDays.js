import { shiftDay, weekdayOf } from '../days.js';

/** The furthest that an exam can be. */
export const MOST_DAYS_AHEAD = 2 * 365;

/** The next two sittings of the JLPT, which is on the first Sunday of July and of December. @param {string} today */
export function nextJlptDays(today) {
  const year = Number(today.slice(0, 4));
  return [year, year + 1]
    .flatMap((one) => [`${one}-07-01`, `${one}-12-01`])
    .map((first) => shiftDay(first, 6 - weekdayOf(first)))
    .filter((day) => day > today)
    .slice(0, 2);
}
