import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {import('../../platform/download.js').Download} Download
 * @typedef {Download & { isUnderWay: boolean }} DownloadState The flag is for the full dictionary.
 */

/** Apart from the launch's slice, so that each percent does not draw every screen again. */
const slice = createSlice({
  name: 'download',
  initialState: /** @type {DownloadState} */ ({ progress: 0, trouble: null, isUnderWay: false }),
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<Partial<DownloadState>>} action */
    downloadMoved: (state, action) => ({ ...state, ...action.payload }),
  },
});

export const { downloadMoved } = slice.actions;
export const downloadReducer = slice.reducer;
