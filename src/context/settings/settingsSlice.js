import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../core/settings.js';

/**
 * @typedef {object} SettingsState
 * @property {import('../../core/settings.js').Settings} values
 * @property {'loading' | 'absent' | 'stored' | 'unreadable'} source "absent" is a first launch.
 * @property {Stored} [stored] Only with the source "stored".
 *
 * The value as it is stored, with any fields of a later version, and its key.
 * @typedef {{ key: string, fields: Record<string, unknown> }} Stored
 */

const slice = createSlice({
  name: 'settings',
  initialState: /** @type {SettingsState} */ ({ values: DEFAULT_SETTINGS, source: 'loading' }),
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<SettingsState>} action */
    settingsRead: (_, action) => action.payload,
  },
});

export const { settingsRead } = slice.actions;
export const settingsReducer = slice.reducer;
