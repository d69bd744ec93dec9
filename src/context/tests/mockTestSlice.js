import { createSlice } from '@reduxjs/toolkit';
import { SECONDS_A_QUESTION } from '../../core/tests/mockTest.js';

/**
 * @import { PayloadAction } from '@reduxjs/toolkit'
 * @import { TestSetup } from '../../core/tests/mockTest.js'
 * @import { Chosen, Question } from '../../core/tests/question.js'
 *
 * @typedef {object} TestInProgress
 * @property {number} attemptId
 * @property {TestSetup} setup
 * @property {Question[]} questions
 * @property {Chosen[]} chosen One for each question that is over.
 * @property {number | null} deadline Of the present question, in a timed test.
 * @property {number | null} timedOutAt When the question before it ran out, if it did.
 * @property {boolean} isSilent Whether the present question could not be heard. Its timer waits.
 */

/** A tap this soon after a time-out was meant for the question that has gone. */
const LATE_TAP_MS = 500;

/** @param {TestSetup} setup @param {number} now */
const deadlineFrom = ({ isTimed }, now) => (isTimed ? now + 1000 * SECONDS_A_QUESTION : null);

const slice = createSlice({
  name: 'mockTest',
  initialState: /** @type {TestInProgress | null} */ (null),
  reducers: {
    /** @param {unknown} _ @param {PayloadAction<Pick<TestInProgress, 'attemptId' | 'setup' | 'questions'> & { now: number }>} action */
    testBegun: (_, { payload: { now, ...test } }) => ({
      ...test,
      chosen: [],
      deadline: deadlineFrom(test.setup, now),
      timedOutAt: null,
      isSilent: false,
    }),

    /**
     * Ends the question at `position`, if it is still the present one. Null is a time-out.
     * @param {TestInProgress | null} test
     * @param {PayloadAction<{ position: number, chosen: Chosen, now: number }>} action
     */
    questionEnded(test, { payload: { position, chosen, now } }) {
      if (!test || position !== test.chosen.length || position === test.questions.length) return;
      if (test.isSilent) return;
      if (test.timedOutAt !== null && Math.abs(now - test.timedOutAt) < LATE_TAP_MS) return;
      const isLate = chosen === null || (test.deadline !== null && now >= test.deadline);
      test.chosen.push(isLate ? null : chosen);
      test.timedOutAt = isLate ? now : null;
      test.deadline = deadlineFrom(test.setup, now);
    },

    /** @param {TestInProgress | null} test */
    voiceFailed(test) {
      if (test) Object.assign(test, { isSilent: true, deadline: null, timedOutAt: null });
    },

    /**
     * Asks the present question afresh, or the next one once all listening has been taken out.
     * @param {TestInProgress | null} test
     * @param {PayloadAction<{ canListen: boolean, now: number }>} action
     */
    silenceEnded(test, { payload: { canListen, now } }) {
      if (!test?.isSilent) return;
      const isKept = test.questions.map(({ type }) => canListen || type !== 'listening');
      test.questions = test.questions.filter((_, at) => isKept[at]);
      test.chosen = test.chosen.filter((_, at) => isKept[at]);
      test.isSilent = false;
      test.deadline = deadlineFrom(test.setup, now);
    },

    testClosed: () => null,
  },
});

export const { testBegun, questionEnded, voiceFailed, silenceEnded, testClosed } = slice.actions;
export const mockTestReducer = slice.reducer;
