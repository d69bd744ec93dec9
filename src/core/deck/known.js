import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { addDays } from '../days.js';
import { newSchedule } from '../review/scheduler.js';

/** A card with an interval this long counts as learnt. */
export const LEARNT_DAYS = 21;

const FIRST_DAY = 7;
const LAST_DAY = { soonest: 90, latest: 365 };
const CARDS_A_DAY = 20;

/** Multiples of it fall evenly between 0 and 1, however few are taken. */
const GOLDEN_RATIO = 0.618034;

/** The day, counted from today, by which so many known cards have all come back. @param {number} count */
export const lastKnownDay = (count) =>
  clamp(FIRST_DAY + Math.ceil(count / CARDS_A_DAY) - 1, LAST_DAY.soonest, LAST_DAY.latest);

/**
 * Deals known cards out over the coming months, the quietest days first. No day gets a second one
 * before every day has one.
 * @param {number} count
 * @param {number[]} load The reviews that each day has already, from today on.
 * @returns {number[]} In how many days each card comes back.
 */
export function spreadKnown(count, load) {
  const days = sortBy(
    range(FIRST_DAY, lastKnownDay(count) + 1),
    (day) => load[day] ?? 0,
    (day) => (day * GOLDEN_RATIO) % 1,
  );
  return range(count).map((index) => days[index % days.length]);
}

/**
 * It counts as begun, so that its first grade takes no place in that day's limit of new cards.
 * @param {number} days @param {number} now
 * @returns {import('../review/schedule.js').Schedule}
 */
export const knownSchedule = (days, now) => ({
  ...newSchedule(now),
  state: 'review',
  intervalDays: Math.max(days, LEARNT_DAYS),
  dueAt: addDays(now, days),
  introducedAt: now,
});

/** @param {number} count */
export const whenKnownReturn = (count) =>
  `${count === 1 ? 'within' : 'spread over'} the next ${Math.round(lastKnownDay(count) / 30)} months`;
