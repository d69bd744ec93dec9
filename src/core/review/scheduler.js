import clamp from 'lodash/clamp.js';
import { addDays } from '../days.js';

/**
 * @typedef {1 | 2 | 3 | 4} Grade
 *
 * @typedef {object} Schedule
 * @property {'new' | 'learning' | 'review' | 'relearning'} state
 * @property {number} ease In hundredths, since 25 × 2.3 is 57.49… in floats and would round down.
 * @property {number} intervalDays
 * @property {number} reps
 * @property {number} lapses
 * @property {number} dueAt
 * @property {number | null} introducedAt When it was first graded.
 */

export const AGAIN = 1;
export const HARD = 2;
export const GOOD = 3;
export const EASY = 4;

export const RELEARN_MINUTES = 10;
export const RELEARN_MS = RELEARN_MINUTES * 60_000;

const START_EASE = 250;
export const MIN_EASE = 130;
export const MAX_EASE = 300;
const EASE_CHANGE = { [AGAIN]: -20, [HARD]: -15, [GOOD]: 0, [EASY]: 15 };
const HARD_PERCENT = 120;
const EASY_PERCENT = 130;
const SECOND_INTERVAL = 3;
export const MAX_INTERVAL = 365;

/** @param {number} now @returns {Schedule} */
export const newSchedule = (now) => ({
  state: 'new',
  ease: START_EASE,
  intervalDays: 0,
  reps: 0,
  lapses: 0,
  dueAt: now,
  introducedAt: null,
});

/**
 * Goes by the previous interval, not by reps, or a lapsed card would stay at 0 days for ever.
 * @param {Schedule} card
 */
function goodInterval({ intervalDays, ease }) {
  if (intervalDays === 0) return 1;
  if (intervalDays === 1) return SECOND_INTERVAL;
  return Math.round((intervalDays * ease) / 100);
}

/**
 * The days until the card returns; 0 means within the sitting.
 * @param {Schedule} card @param {Grade} grade
 */
export function nextInterval(card, grade) {
  const days = {
    [AGAIN]: 0,
    // Rounded to the nearest, 1 and 2 days would never grow.
    [HARD]: Math.max(1, Math.ceil((card.intervalDays * HARD_PERCENT) / 100)),
    [GOOD]: goodInterval(card),
    [EASY]: Math.ceil((goodInterval(card) * EASY_PERCENT) / 100),
  };
  return Math.min(days[grade], MAX_INTERVAL);
}

/** @param {Schedule} card @param {number} intervalDays @returns {Schedule['state']} */
function nextState({ state }, intervalDays) {
  if (intervalDays === 0) return 'relearning';
  const isYoung = state === 'new' || state === 'learning';
  return isYoung && intervalDays < SECOND_INTERVAL ? 'learning' : 'review';
}

/**
 * @template {Schedule} T
 * @param {T} card @param {Grade} grade @param {number} now
 * @returns {T}
 */
export function applyGrade(card, grade, now) {
  const intervalDays = nextInterval(card, grade);
  return {
    ...card,
    state: nextState(card, intervalDays),
    ease: clamp(card.ease + EASE_CHANGE[grade], MIN_EASE, MAX_EASE),
    intervalDays,
    reps: card.reps + 1,
    lapses: card.lapses + (grade === AGAIN ? 1 : 0),
    dueAt: grade === AGAIN ? now + RELEARN_MS : addDays(now, intervalDays),
    introducedAt: card.introducedAt ?? now,
  };
}
