import { extendStreak, isUncounted, streakOf } from '../../core/review/streak.js';
import { getLastStudyAt, recallFutureCards } from '../../data/learner/studyTimes.js';
import { reportError } from '../host/errors.js';
import { changeStoredSettings } from '../settings/storedSettings.js';
import { api } from '../store/api.js';

/**
 * @import { Streak } from '../../core/review/streak.js'
 * @import { Thunk } from '../store/store.js'
 */

/**
 * The study itself is saved by now, so a failure here is told but undoes nothing.
 * @param {(stored: Streak) => Streak} change
 * @returns {Thunk<Streak>} The streak as it was.
 */
export const changeStreak = (change) => async (dispatch, getState) => {
  try {
    return streakOf(await dispatch(changeStoredSettings(change)));
  } catch (error) {
    reportError('save your streak', error);
    return streakOf(getState().settings.values);
  }
};

/**
 * For every grade, not once a day: after a flight, a time left out could be counted as a new day.
 * @param {number} time
 */
export const recordStudy = (time) => changeStreak((stored) => extendStreak(stored, time));

/**
 * Brings back cards that a wrong clock put in the future. Then counts any study that the streak lacks: it
 * is stored apart from the grades, so the app can die between the two writes.
 * @returns {Thunk}
 */
export const catchUpStudy =
  () =>
  async (dispatch, getState, { databases: { learner } }) => {
    const now = Date.now();
    const wasAhead = await recallFutureCards(learner, now);
    if (wasAhead) dispatch(api.util.invalidateTags(['cards']));
    const studiedAt = wasAhead ? now : await getLastStudyAt(learner, now);
    const { values, source } = getState().settings;
    if (source !== 'unreadable' && isUncounted(values, studiedAt)) {
      await dispatch(recordStudy(studiedAt));
    }
  };
