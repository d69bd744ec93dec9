import isPlainObject from 'lodash/isPlainObject.js';
import { checkSettings, DEFAULT_SETTINGS } from '../../core/settings.js';
import { logError } from '../../platform/log.js';
import { readValue, writeValue } from '../../platform/storage';
import { readPlaces } from '../launch/learnerPlaces.js';
import { settingsRead } from './settingsSlice.js';

/**
 * @import { Settings } from '../../core/settings.js'
 * @import { SettingsState, Stored } from './settingsSlice.js'
 */

const UNREADABLE_KEY = 'settings.unreadable';

/** @param {string} text @returns {Record<string, unknown> | null} */
function parseObject(text) {
  try {
    const value = JSON.parse(text);
    return isPlainObject(value) ? value : null;
  } catch (error) {
    logError('parsing the settings', error);
    return null;
  }
}

async function fetchSettings() {
  const key = (await readPlaces()).current.settingsKey;
  return { key, text: await readValue(key) };
}

/** @param {Stored} stored @returns {SettingsState} */
const stateOf = (stored) => ({ values: checkSettings(stored.fields), source: 'stored', stored });

/** @returns {Promise<SettingsState>} */
export async function readSettings() {
  try {
    const { key, text } = await fetchSettings();
    if (text === null) return { values: DEFAULT_SETTINGS, source: 'absent' };
    const fields = parseObject(text);
    if (fields) return stateOf({ key, fields });
  } catch (error) {
    logError('reading the settings', error);
  }
  return { values: DEFAULT_SETTINGS, source: 'unreadable' };
}

/** Rejects if the value cannot be fetched, and copies one that cannot be parsed. @returns {Promise<Stored>} */
async function readToReplace() {
  const { key, text } = await fetchSettings();
  const fields = text === null ? DEFAULT_SETTINGS : parseObject(text);
  if (text && !fields) await writeValue(UNREADABLE_KEY, text);
  return { key, fields: fields ?? {} };
}

/**
 * Changes some fields of what is stored. Once that has been read, it is not read again: one instance
 * of the app runs at a time, and a restore loads the settings anew. Call it in turn.
 * @param {(stored: Settings) => Partial<Settings>} change
 * @returns {import('../store/store.js').Thunk<Settings>} The settings as they were.
 */
export const changeStoredSettings = (change) => async (dispatch, getState) => {
  const { key, fields } = getState().settings.stored ?? (await readToReplace());
  const before = checkSettings(fields);
  const changed = { ...fields, ...change(before) };
  await writeValue(key, JSON.stringify(changed));
  dispatch(settingsRead(stateOf({ key, fields: changed })));
  return before;
};
