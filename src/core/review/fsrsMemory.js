// What FSRS believes of a card: how long it is remembered, and how hard it is.
import clamp from 'lodash/clamp.js';
import { FSRSAlgorithm } from 'ts-fsrs';
import { dayOf, daysBetween } from '../days.js';
import { EASE } from './sm2.js';

/**
 * @import { Grade, PastReview, Schedule } from './schedule.js'
 * @typedef {{ stability: number, difficulty: number }} MemoryState
 */

/** With the library's own weights, since its optimiser cannot run on a phone. */
export const MODEL = new FSRSAlgorithm({});

const USUAL_DIFFICULTY = 5;
const EASE_A_POINT_OF_DIFFICULTY = 25;

/** A clock that was set back must not give a negative time. @param {string} from @param {string} to */
const daysPassed = (from, to) => Math.max(0, daysBetween(from, to));

/**
 * @param {PastReview[]} reviews The oldest first.
 * @param {MemoryState | null} start Null where the first of them was of a new card.
 */
export const replay = (reviews, start = null) =>
  reviews.reduce((state, { grade, day, prevInterval }, at) => {
    const days = at === 0 ? prevInterval : daysPassed(reviews[at - 1].day, day);
    return MODEL.next_state(state, days, grade);
  }, start);

/** SM-2 also aims at about nine in ten, which is what stability measures. @param {number} intervalDays @param {number | null} ease */
const guessedState = (intervalDays, ease) => ({
  stability: Math.max(1, intervalDays),
  difficulty: clamp(
    USUAL_DIFFICULTY + (EASE.start - (ease ?? EASE.start)) / EASE_A_POINT_OF_DIFFICULTY,
    1,
    10,
  ),
});

/**
 * The state that is stored, or else the one that the card's history leads to.
 * @param {Schedule & { history?: PastReview[] }} card
 * @returns {MemoryState | null}
 */
function stateOf({ state, stability, difficulty, history = [], reps, intervalDays, ease }) {
  if (stability !== null && difficulty !== null) return { stability, difficulty };
  if (state === 'new') return null;
  const startInterval = history[0]?.prevInterval ?? intervalDays;
  if (history.length === reps && reps > 0 && startInterval === 0) return replay(history);

  // The log begins part of the way through, so it may not undo an interval that was earned.
  const start = guessedState(startInterval, ease);
  const replayed = replay(history, start) ?? start;
  return { ...replayed, stability: Math.max(replayed.stability, intervalDays) };
}

/**
 * Gives the card's state after each grade.
 * @param {Schedule} card @param {number} now
 * @returns {(grade: Grade) => MemoryState}
 */
export function statesAfter(card, now) {
  const { gradedAt, dueAt, intervalDays } = card;
  // A card that was marked as known has no grade, and is taken as passed one interval before it is due.
  const days =
    gradedAt === null
      ? Math.max(0, intervalDays + daysBetween(dayOf(dueAt), dayOf(now)))
      : daysPassed(dayOf(gradedAt), dayOf(now));
  const state = stateOf(card);
  return (grade) => MODEL.next_state(state, days, grade);
}
