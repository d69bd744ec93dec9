// What every scheduler works on.

/**
 * @typedef {1 | 2 | 3 | 4} Grade
 *
 * What a scheduler keeps of a card for its own use. Nothing else reads it.
 * @typedef {object} Memory
 * @property {number | null} ease
 * @property {number | null} stability
 * @property {number | null} difficulty
 *
 * @typedef {object} Timing
 * @property {(typeof STATES)[number]} state
 * @property {number} intervalDays 0 for a new card, and for one that returns within the sitting.
 * @property {number} reps
 * @property {number} lapses
 * @property {number} dueAt
 * @property {number | null} introducedAt When it was first graded.
 * @property {number | null} gradedAt When it was last graded.
 *
 * @typedef {Timing & Memory} Schedule
 *
 * @typedef {{ grade: Grade, day: string, prevInterval: number }} PastReview
 *
 * @typedef {object} Scheduler
 * @property {string} name Stored in each log.
 * @property {(card: Schedule) => boolean} needsHistory Whether `answer` wants the card with its `history`.
 * @property {(card: Schedule, grade: Grade, now: number) => { intervalDays: number } & Partial<Memory>} answer
 */

export const AGAIN = 1;
export const HARD = 2;
export const GOOD = 3;
export const EASY = 4;

export const STATES = /** @type {const} */ (['new', 'learning', 'review', 'relearning']);

/** A hundred years, as in Anki. */
export const LONGEST_INTERVAL = 36_500;

export const RELEARN_MINUTES = 10;
export const RELEARN_MS = RELEARN_MINUTES * 60_000;
