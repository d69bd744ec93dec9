import { createSlice } from '@reduxjs/toolkit';
import { AGAIN } from '../core/scheduler.js';

/**
 * @import { PayloadAction } from '@reduxjs/toolkit'
 *
 * The front of the queue. The rest stays in SQLite, so its length costs nothing.
 * @typedef {object} Queue
 * @property {import('../core/queue.js').QueueCounts | null} counts Null when they cannot be read.
 * @property {{ card: import('../core/scheduler.js').Card, word: import('../core/entry.js').Word } | null} current
 *
 * @typedef {object} LastGrade
 * @property {import('../data/learner/reviews.js').Review} review
 * @property {import('../core/streak.js').Streak} streakBefore
 *
 * @typedef {object} Sitting
 * @property {import('../core/accuracy.js').Tally} tally
 * @property {LastGrade | null} lastGrade
 * @property {number} lastGradedAt
 * @property {number} turn Goes up with each grade and undo, so that one showing takes one grade.
 *
 * @typedef {Queue & Sitting} ReviewState
 */

/** After a break this long, the summary counts afresh and the last grade stands. */
const SITTING_BREAK_MS = 60 * 60_000;

const NO_SITTING = { tally: { reviews: 0, correct: 0 }, lastGrade: null, lastGradedAt: 0 };

/** @param {ReviewState} state @param {LastGrade} lastGrade @param {1 | -1} change */
function count(state, { review }, change) {
  state.tally.reviews += change;
  if (review.grade !== AGAIN) state.tally.correct += change;
  state.turn += 1;
}

const slice = createSlice({
  name: 'review',
  initialState: /** @type {ReviewState} */ ({
    counts: null,
    current: null,
    turn: 0,
    ...NO_SITTING,
  }),
  reducers: {
    /** @param {PayloadAction<Queue>} action */
    queueRead(state, action) {
      const idleMs = (action.payload.counts?.now ?? 0) - state.lastGradedAt;
      return { ...state, ...action.payload, ...(idleMs > SITTING_BREAK_MS && NO_SITTING) };
    },
    /** @param {PayloadAction<{ queue: Queue, lastGrade: LastGrade }>} action */
    cardGraded(state, action) {
      const { queue, lastGrade } = action.payload;
      count(state, lastGrade, 1);
      Object.assign(state, queue, { lastGrade, lastGradedAt: lastGrade.review.at });
    },
    /** @param {PayloadAction<Queue>} action */
    gradeUndone(state, action) {
      if (state.lastGrade) count(state, state.lastGrade, -1);
      Object.assign(state, action.payload, { lastGrade: null });
    },
    undoWithdrawn: (state) => ({ ...state, lastGrade: null }),
    sittingEnded: (state) => ({ ...state, ...NO_SITTING }),
  },
});

export const { queueRead, cardGraded, gradeUndone, undoWithdrawn, sittingEnded } = slice.actions;
export const reviewReducer = slice.reducer;
