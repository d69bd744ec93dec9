import { dayOf, daysBetween } from '../days.js';

/**
 * Study that is dated no further ahead than this is taken for a clock that has been set back. If the
 * clock was ahead instead, waiting costs no more than these days.
 */
export const SET_BACK_DAYS = 7;

/**
 * Study that is dated later than now means that the clock was ahead then, or is set back now. It
 * was ahead if all of that study is far off, and fits in the days that have really passed since the
 * study before it.
 * @param {{ firstAt: number, dayCount: number }} later
 * @param {number | null} lastBefore The last study up to now.
 * @param {number} now
 */
export function provesClockWasAhead({ firstAt, dayCount }, lastBefore, now) {
  const lead = daysBetween(dayOf(now), dayOf(firstAt));
  const daysPassed = daysBetween(dayOf(lastBefore ?? now), dayOf(now));
  return lead > SET_BACK_DAYS && dayCount <= daysPassed + 1;
}
