import { tallyAnswer } from '../../data/learner/answerTally.js';
import { saveChange } from '../store/saveChange.js';

/** @param {import('../../core/item.js').Item} item @param {boolean} isRight */
export const recordAnswer = (item, isRight) =>
  saveChange(['answers'], (_dispatch, _getState, { databases }) =>
    databases.learner.batch(tallyAnswer(item, isRight, Date.now())),
  );
