import { startOfTomorrow } from '../days.js';

/**
 * What Home and Review both count from.
 * @typedef {object} QueueCounts
 * @property {number} now When they were counted.
 * @property {string} day Whose cards they are: a sitting keeps its own past midnight.
 * @property {import('./ways.js').Way[]} ways Those that are asked.
 * @property {number} due
 * @property {number} newAvailable New cards within today's limit.
 * @property {boolean} newWaiting Whether the limit holds more back.
 * @property {number} newPerDay
 * @property {number | null} nextRelearnAt When the next ten-minute card returns.
 * @property {number | null} nextDueAt When a card next falls due, tomorrow at the earliest.
 * @property {boolean} hasSuspended
 */

/** @param {QueueCounts} counts */
export const cardsReady = ({ due, newAvailable }) => due + newAvailable;

/** @param {QueueCounts} counts */
export const isDeckEmpty = (counts) =>
  cardsReady(counts) === 0 &&
  !counts.newWaiting &&
  !counts.hasSuspended &&
  counts.nextRelearnAt === null &&
  counts.nextDueAt === null;

/**
 * When time alone next changes what the learner sees: at midnight, or as the minutes until a
 * ten-minute card run down.
 * @param {QueueCounts} counts
 */
export function nextRecountAt({ now, nextRelearnAt }) {
  const nextMinute =
    nextRelearnAt === null ? Infinity : now + ((nextRelearnAt - now) % 60_000 || 60_000);
  return Math.min(startOfTomorrow(now), nextMinute);
}
