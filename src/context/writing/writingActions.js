import { saveWritingAttempt } from '../../data/learner/writing.js';
import { saveChange } from '../store/saveChange.js';

/** @param {import('../../data/learner/writing.js').FinishedAttempt} attempt */
export const recordWriting = (attempt) =>
  saveChange(['writing'], (_dispatch, _getState, { databases }) =>
    saveWritingAttempt(databases.learner, attempt, Date.now()),
  );
