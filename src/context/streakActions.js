import pick from 'lodash/pick.js';
import { extendStreak } from '../core/streak.js';
import { getLastStudyAt } from '../data/learner/progress.js';
import { notify } from './notices.js';
import { settingsRead } from './settingsSlice.js';
import { changeStoredSettings } from './storedSettings.js';

/**
 * @import { Streak } from '../core/streak.js'
 * @import { Thunk } from './store.js'
 */

/** @param {Streak} settings @returns {Streak} */
const streakOf = (settings) => pick(settings, ['streak', 'lastStudyDate', 'lastStudyAt']);

/**
 * The study itself is saved by now, so a failure here is told but undoes nothing.
 * @param {(stored: Streak) => Streak} change
 * @returns {Thunk<Streak>} The streak as it was.
 */
export const changeStreak = (change) => async (dispatch, getState) => {
  try {
    const { before, after } = await changeStoredSettings(change);
    dispatch(settingsRead({ values: after, source: 'stored' }));
    return streakOf(before);
  } catch {
    notify('Couldn’t save your streak. Check that this device has free space.');
    return streakOf(getState().settings.values);
  }
};

/** @param {number} time */
export const recordStudy = (time) => changeStreak((stored) => extendStreak(stored, time));

/**
 * The streak is stored apart from the grades, so the app can die between the two writes.
 * @returns {Thunk}
 */
export const catchUpStreak =
  () =>
  async (dispatch, getState, { databases }) => {
    const studiedAt = await getLastStudyAt(databases.learner);
    const { values, source } = getState().settings;
    if (source !== 'unreadable' && studiedAt > (values.lastStudyAt ?? 0)) {
      await dispatch(recordStudy(studiedAt));
    }
  };
