// The one door to the scheduler: screens and SQL ask here, and never which rule is in use.
import { addDays } from '../days.js';
import { fsrsAt } from './fsrs.js';
import { statesAfter } from './fsrsMemory.js';
import { AGAIN, RELEARN_MS } from './schedule.js';
import { EASE, SM2 } from './sm2.js';

/** @import { Grade, Schedule } from './schedule.js' */

export const DEFAULT_SCHEDULER = SM2;

/** @param {Pick<import('../settings.js').Preferences, 'scheduler' | 'retention'>} settings */
export const schedulerOf = ({ scheduler, retention }) =>
  scheduler === 'fsrs' ? fsrsAt(retention) : SM2;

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
  ease: EASE.start,
  stability: null,
  difficulty: null,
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
export function applyGrade(card, grade, now, scheduler = DEFAULT_SCHEDULER) {
  const { intervalDays, ...memory } = scheduler.answer(card, grade, now);
  return {
    ...card,
    // A state that FSRS once had is kept current under any scheduler, for a switch back.
    ...(card.stability !== null && statesAfter(card, now)(grade)),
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
