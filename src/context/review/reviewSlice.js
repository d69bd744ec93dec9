import { createSlice } from '@reduxjs/toolkit';
import { dayOf } from '../../core/days.js';
import { AGAIN } from '../../core/review/schedule.js';

/**
 * @import { PayloadAction } from '@reduxjs/toolkit'
 * @import { Streak } from '../../core/review/streak.js'
 * @import { Review } from '../../data/learner/reviews.js'
 *
 * @typedef {object} ShownCard
 * @property {import('../../core/review/card.js').Card} card
 * @property {import('../../core/subject.js').Subject | null} subject Null where the card is all there is.
 * @property {string[]} studiedKanji Those of its text that need no furigana.
 * @property {boolean} isHomophone Whether a listening card needs its sentence to be told apart.
 *
 * The front of the queue. The rest stays in SQLite, so its length costs nothing.
 * @typedef {object} Queue
 * @property {import('../../core/review/queue.js').QueueCounts | null} counts Null when they cannot be read.
 * @property {ShownCard | null} current
 *
 * @typedef {object} Sitting
 * @property {string | null} sittingDay Whose cards Review offers, while it is the open tab.
 * @property {number} activeAt
 * @property {boolean} isFresh Whether the card in front is left over from an earlier sitting.
 * @property {import('../../core/review/accuracy.js').ReviewCount} tally
 * @property {number | null} goal How many cards are to be passed, once a long queue has been cut short.
 * @property {Review | null} lastGrade
 * @property {Streak | null} streakBefore What undoing the last grade goes back to.
 * @property {Review | null} undone Its card is owed another showing.
 * @property {number} turn Goes up whenever a card should lie face down, so that one showing takes one grade.
 *
 * @typedef {Queue & Sitting} ReviewState
 */

const NO_GRADES = { tally: { reviews: 0, correct: 0 }, goal: null, lastGrade: null, undone: null };

/** @param {ReviewState} state @param {Review} review @param {1 | -1} change */
function count(state, { grade }, change) {
  state.tally.reviews += change;
  if (grade !== AGAIN) state.tally.correct += change;
  state.turn += 1;
}

const slice = createSlice({
  name: 'review',
  initialState: /** @type {ReviewState} */ ({
    counts: null,
    current: null,
    sittingDay: null,
    activeAt: 0,
    isFresh: true,
    turn: 0,
    streakBefore: null,
    ...NO_GRADES,
  }),
  reducers: {
    /** @param {PayloadAction<Queue>} action */
    queueRead: (state, action) => ({ ...state, ...action.payload, isFresh: false }),
    /** @param {PayloadAction<{ queue: Queue, review: Review }>} action */
    cardGraded(state, action) {
      const { queue, review } = action.payload;
      count(state, review, 1);
      Object.assign(state, queue, { lastGrade: review, undone: null, activeAt: review.at });
    },
    /** @param {PayloadAction<Streak>} action */
    streakNoted: (state, action) => ({ ...state, streakBefore: action.payload }),
    /** @param {PayloadAction<{ queue: Queue, undone: Review }>} action */
    gradeUndone(state, action) {
      const { queue, undone } = action.payload;
      count(state, undone, -1);
      Object.assign(state, queue, { lastGrade: null, undone });
    },
    /** @param {PayloadAction<number>} action */
    goalSet: (state, action) => ({ ...state, goal: action.payload }),
    undoWithdrawn: (state) => ({ ...state, lastGrade: null }),
    /** @param {PayloadAction<number>} action The time. */
    reviewOpened: (state, action) => ({
      ...state,
      sittingDay: dayOf(action.payload),
      activeAt: action.payload,
    }),
    reviewLeft: (state) => ({ ...state, sittingDay: null }),
    /** @param {PayloadAction<number>} action The time. */
    sittingRestarted: (state, action) => ({
      ...state,
      ...NO_GRADES,
      sittingDay: state.sittingDay && dayOf(action.payload),
      activeAt: action.payload,
      isFresh: true,
      turn: state.turn + 1,
    }),
  },
});

export const {
  queueRead,
  cardGraded,
  streakNoted,
  gradeUndone,
  goalSet,
  undoWithdrawn,
  reviewOpened,
  reviewLeft,
  sittingRestarted,
} = slice.actions;
export const reviewReducer = slice.reducer;
