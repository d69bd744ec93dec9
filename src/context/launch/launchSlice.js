import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {Awaited<ReturnType<typeof import('../../data/content/contentInfo.js').getContentInfo>>} ContentInfo
 * @typedef {'storage' | 'content' | 'learner' | 'learnerFault' | 'learnerDamaged' | 'learnerNewer'} Problem
 *
 * @typedef {{ phase: 'opening' | 'openElsewhere' | 'downloading' }
 *   | { phase: 'copying', progress: number }
 *   | { phase: 'failed', problem: Problem, detail: string }
 *   | { phase: 'ready', content: ContentInfo }} LaunchState
 */

const slice = createSlice({
  name: 'launch',
  initialState: /** @type {LaunchState} */ ({ phase: 'opening' }),
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<LaunchState>} action */
    launchMoved: (_, action) => action.payload,
  },
});

export const { launchMoved } = slice.actions;
export const launchReducer = slice.reducer;
