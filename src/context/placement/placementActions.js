import { targetAfter } from '../../core/placement/findings.js';
import { withTarget } from '../../core/settings.js';
import { saveStarts } from '../../data/learner/placement.js';
import { reportError } from '../host/errors.js';
import { promiseAgain } from '../plan/promiseAgain.js';
import { changeSettings } from '../settings/settingsActions.js';
import { saveChange } from '../store/saveChange.js';
import { readPlacementQuestion } from './placementQuestions.js';

/** @import { Start } from '../../core/placement/placementTest.js' */

/**
 * Resolves with null once the test is over, and with false after a failure.
 * @param {import('../../core/placement/ladder.js').Ladders} ladders
 * @param {import('../../core/placement/ability.js').PlacementAnswer[]} answers
 * @returns {import('../store/store.js').Thunk<Awaited<ReturnType<typeof readPlacementQuestion>> | false>}
 */
export const drawPlacementQuestion =
  (ladders, answers) =>
  (_dispatch, _getState, { databases }) =>
    readPlacementQuestion(databases.content, ladders, answers, Math.random).catch((error) => {
      reportError('read the next question', error);
      return false;
    });

/** It makes no cards, so what is skipped costs no reviews. @param {Start[]} starts */
export const startAt = (starts) =>
  saveChange(['plan', 'lessons'], async (dispatch, _getState, { databases }) => {
    await saveStarts(databases.learner, starts, Date.now());
    await dispatch(
      changeSettings((stored) => ({
        ...withTarget(stored, targetAfter(stored.targetLevel, starts)),
        isSettingUp: false,
      })),
    );
    await dispatch(promiseAgain());
  });

export const undoPlacement = () =>
  saveChange(['plan', 'lessons'], async (dispatch, _getState, { databases }) => {
    await saveStarts(databases.learner, [], Date.now());
    await dispatch(promiseAgain());
  });
