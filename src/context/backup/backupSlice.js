import { createSlice } from '@reduxjs/toolkit';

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

/** @param {BackupState} state */
export const isFree = ({ step }) => ['idle', 'refused', 'downloaded'].includes(step);
