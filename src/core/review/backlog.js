import ceil from 'lodash/ceil.js';
import clamp from 'lodash/clamp.js';
import mean from 'lodash/mean.js';

/** With this many cards due, Review offers to take them over several days. */
export const BACKLOG = 150;

/** A sitting clears this much of a backlog, beside the cards that fall due each day anyway. */
const SHARE_A_SITTING = 1 / 14;
const CLEARED_A_SITTING = { least: 40, most: 100 };

/**
 * A sitting that can be finished, and how many more days of such sittings the rest will take.
 * @param {number} due @param {number[]} coming What falls due on each of the next days.
 */
export function catchUpPlan(due, coming) {
  const daily = mean(coming);
  const cleared = clamp(due * SHARE_A_SITTING, CLEARED_A_SITTING.least, CLEARED_A_SITTING.most);
  const size = Math.min(due, ceil(daily + cleared, -1));
  return { size, days: Math.ceil((due - size) / Math.max(size - daily, cleared)) };
}
