import { shiftDay } from '../days.js';
import { percentOf } from '../text/wording.js';

/**
 * @typedef {{ reviews: number, correct: number }} ReviewCount "Correct" is any grade but Again.
 * @typedef {ReviewCount & { day: string }} DayCount
 */

export const CHART_DAYS = 30;

/**
 * Null without reviews: such a day is a gap, not 0%.
 * @param {ReviewCount} tally
 */
export const percentCorrect = ({ reviews, correct }) =>
  reviews === 0 ? null : percentOf(correct, reviews);

/**
 * The chart's days, oldest first.
 * @param {string} today
 */
export const chartDays = (today) =>
  Array.from({ length: CHART_DAYS }, (_, index) => shiftDay(today, index + 1 - CHART_DAYS));
