// The one door to the scheduler: screens and SQL ask here, and never which rule is in use.
import { addDays } from '../days.js';
import { AGAIN, RELEARN_MS } from './schedule.js';
import { SM2 } from './sm2.js';

/** @import { Grade, Schedule } from './schedule.js' */

const SCHEDULER = SM2;

export const SCHEDULER_NAME = SCHEDULER.name;

/** A new card that is passed at under this many days is still being learnt. */
const SETTLED_DAYS = 3;

/** @param {number} now @returns {Schedule} */
export const newSchedule = (now) => ({
  state: 'new',
  intervalDays: 0,
  reps: 0,
  lapses: 0,
  dueAt: now,
  introducedAt: null,
  gradedAt: null,
  ease: null,
  stability: null,
  difficulty: null,
  ...SCHEDULER.firstMemory,
});

export const SCHEDULE_FIELDS = /** @type {(keyof Schedule)[]} */ (Object.keys(newSchedule(0)));

/** @param {Schedule} card @param {number} intervalDays @returns {Schedule['state']} */
function nextState({ state }, intervalDays) {
  if (intervalDays === 0) return 'relearning';
  const isYoung = state === 'new' || state === 'learning';
  return isYoung && intervalDays < SETTLED_DAYS ? 'learning' : 'review';
}

/**
 * @template {Schedule} T
 * @param {T} card @param {Grade} grade @param {number} now
 * @returns {T}
 */
export function applyGrade(card, grade, now) {
  const { intervalDays, ...memory } = SCHEDULER.answer(card, grade, now);
  return {
    ...card,
    ...memory,
    state: nextState(card, intervalDays),
    intervalDays,
    reps: card.reps + 1,
    lapses: card.lapses + (grade === AGAIN ? 1 : 0),
    dueAt: intervalDays === 0 ? now + RELEARN_MS : addDays(now, intervalDays),
    introducedAt: card.introducedAt ?? now,
    gradedAt: now,
  };
}
