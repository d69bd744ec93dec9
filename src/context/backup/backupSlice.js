import { createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual.js';

/**
 * @import { Holdings } from '../../data/learner/backupTables.js'
 *
 * A backup that has been read into a file of its own, and waits for the learner's word.
 * @typedef {object} Offer
 * @property {number} savedAt
 * @property {Holdings} holdings
 * @property {import('../../core/settings.js').Settings | null} settings Null if it has none.
 * @property {import('../launch/learnerPlaces.js').Place} place
 *
 * It is in the store, so that leaving the screen neither loses a step nor lets a second one begin.
 * @typedef {{ step: 'idle' }
 *   | { step: 'saving' | 'reading', progress: number }
 *   | { step: 'downloaded', savedAt: number }
 *   | { step: 'refused', fileName: string, reason: string }
 *   | { step: 'asking', offer: Offer }} BackupState
 */

const slice = createSlice({
  name: 'backup',
  initialState: /** @type {BackupState} */ ({ step: 'idle' }),
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<BackupState>} action */
    backupMoved: (_, action) => action.payload,
  },
});

export const { backupMoved } = slice.actions;
export const backupReducer = slice.reducer;

/**
 * The bar is drawn at each new percent, not for each of a million reviews' 500 pages.
 * @param {'saving' | 'reading'} step @param {number} fraction
 * @returns {import('../store/store.js').Thunk}
 */
export const showProgress = (step, fraction) => async (dispatch, getState) => {
  const progress = Math.floor(100 * fraction) / 100;
  if (!isEqual(getState().backup, { step, progress })) dispatch(backupMoved({ step, progress }));
};

/** @param {BackupState} state */
export const isFree = ({ step }) => ['idle', 'refused', 'downloaded'].includes(step);
