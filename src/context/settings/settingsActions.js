import { promiseAgain } from '../plan/promiseAgain.js';
import { recount } from '../review/recount.js';
import { saveChange } from '../store/saveChange.js';
import { settingsRead } from './settingsSlice.js';
import { changeStoredSettings, readSettings } from './storedSettings.js';

/**
 * New values, or a way to get them from the stored ones, so that quick steps all count.
 * @typedef {Partial<import('../../core/settings.js').Preferences>} Values
 * @typedef {Values | ((stored: import('../../core/settings.js').Settings) => Values)} SettingsChange
 */

const SHAPE_THE_QUEUE = /** @type {const} */ ([
  'newPerDay',
  'asksRecall',
  'asksListen',
  'asksWrite',
  'scheduler',
]);

/** @returns {import('../store/store.js').Thunk} */
export const loadSettings = () => async (dispatch) => {
  dispatch(settingsRead(await readSettings()));
};

/** @param {SettingsChange} change */
export const changeSettings = (change) =>
  saveChange([], async (dispatch, getState) => {
    const before = getState().settings.values;
    await dispatch(changeStoredSettings(typeof change === 'function' ? change : () => change));
    const { values } = getState().settings;
    if (SHAPE_THE_QUEUE.some((field) => values[field] !== before[field])) {
      await dispatch(recount());
      await dispatch(promiseAgain());
    }
  });
