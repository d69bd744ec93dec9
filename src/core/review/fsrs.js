import clamp from 'lodash/clamp.js';
import { MODEL, statesAfter } from './fsrsMemory.js';
import { AGAIN, EASY, GOOD, HARD, LONGEST_INTERVAL } from './schedule.js';

const DAYS_SIMULATED = 365;
/** The share of new cards that are missed at first sight. */
const FIRST_MISSES = 0.3;
/** A rarer run of misses is not followed up. */
const SMALLEST_SHARE = 0.0005;

/** The days until recall falls to the wanted share. @param {number} stability @param {number} percent */
const daysUntil = (stability, percent) =>
  stability * MODEL.calculate_interval_modifier(percent / 100);

/** @param {number} stability @param {number} percent */
const intervalFor = (stability, percent) => Math.max(1, Math.round(daysUntil(stability, percent)));

/**
 * @param {number} percent How much of what is due should be remembered.
 * @returns {import('./schedule.js').Scheduler}
 */
export const fsrsAt = (percent) => ({
  name: 'fsrs',
  needsHistory: ({ state, stability }) => state !== 'new' && stability === null,
  answer(card, grade, now) {
    const after = statesAfter(card, now);
    // Each grade gives at least a day more than the one below it.
    const hard = intervalFor(after(HARD).stability, percent);
    const good = Math.max(intervalFor(after(GOOD).stability, percent), hard + 1);
    const easy = Math.max(intervalFor(after(EASY).stability, percent), good + 1);
    const days = { [AGAIN]: 0, [HARD]: hard, [GOOD]: good, [EASY]: easy }[grade];
    return { ...after(grade), intervalDays: clamp(days, 0, LONGEST_INTERVAL) };
  },
});

/**
 * How often an average card is reviewed in its first year, if it is forgotten as often as the model
 * says. That is also the reviews a day, after a year, for each new card a day.
 * @param {number} percent
 */
export function reviewsInAYear(percent) {
  /**
   * The reviews from this one on, of a share of all cards.
   * @param {import('./fsrsMemory.js').MemoryState | null} state
   * @param {number} lastDay @param {number} share
   * @returns {number}
   */
  function reviewsAfter(state, lastDay, share) {
    const gap = state ? Math.max(1, daysUntil(state.stability, percent)) : 0;
    const day = lastDay + gap;
    // Counting a part of the last gap keeps the figure from jumping as the dial turns.
    if (day >= DAYS_SIMULATED) return (share * (DAYS_SIMULATED - lastDay)) / gap;
    const missed =
      share * (state ? 1 - MODEL.forgetting_curve(gap, state.stability) : FIRST_MISSES);
    const passed = MODEL.next_state(state, gap, GOOD);
    if (missed < SMALLEST_SHARE) return share + missed + reviewsAfter(passed, day, share);
    const relearnt = MODEL.next_state(MODEL.next_state(state, gap, AGAIN), 0, GOOD);
    const later = reviewsAfter(passed, day, share - missed) + reviewsAfter(relearnt, day, missed);
    return share + missed + later;
  }
  return reviewsAfter(null, 0, 1);
}
