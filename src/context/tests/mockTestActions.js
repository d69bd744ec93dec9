import { beginAttempt, discardAttempt, finishAttempt } from '../../data/learner/testAttempts.js';
import { saveChange } from '../store/saveChange.js';
import { drawMockTest } from './drawMockTest.js';
import { testBegun } from './mockTestSlice.js';
import { checkListening } from './useListening.js';

/** @import { TestInProgress } from './mockTestSlice.js' */

/** Resolves with the attempt's id. @param {import('../../core/tests/mockTest.js').TestSetup} setup */
export const beginTest = (setup) =>
  saveChange([], async (dispatch, _getState, { databases: { content, learner } }) => {
    const canListen = setup.track === 'JFT' && (await dispatch(checkListening()));
    const questions = await drawMockTest(content, { ...setup, canListen }, Math.random);
    const attemptId = await beginAttempt(learner, setup, Date.now());
    dispatch(testBegun({ attemptId, setup, questions, now: Date.now() }));
    return attemptId;
  });

/** @param {TestInProgress} test One whose every question is over. */
export const finishTest = ({ attemptId, questions, chosen }) =>
  saveChange(['tests', 'answers'], (_dispatch, _getState, { databases }) => {
    const answers = questions.map((question, at) => ({ question, chosen: chosen[at] }));
    return finishAttempt(databases.learner, attemptId, answers, Date.now());
  });

/** @param {number} attemptId */
export const discardTest = (attemptId) =>
  saveChange([], (_dispatch, _getState, { databases }) =>
    discardAttempt(databases.learner, attemptId),
  );
