import { dayOf, daysBetween } from '../days.js';

/** With no earlier study to go by, a smaller lead is more likely a clock set back. */
const LEAD_THAT_PROVES_DAYS = 7;

/**
 * Study that is dated later than now means that the clock was ahead then, or is set back now. It
 * was ahead if it jumped over missed days to get there, and the study fits in the days that have
 * really passed since the jump.
 * @param {{ firstAt: number, dayCount: number }} later
 * @param {number | null} lastBefore The last study up to now.
 * @param {number} now
 */
export function provesClockWasAhead({ firstAt, dayCount }, lastBefore, now) {
  const from = dayOf(lastBefore ?? now);
  const jump = daysBetween(from, dayOf(firstAt));
  const daysPassed = daysBetween(from, dayOf(now));
  return jump > (lastBefore === null ? LEAD_THAT_PROVES_DAYS : 1) && dayCount <= daysPassed + 1;
}
