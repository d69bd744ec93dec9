import isPlainObject from 'lodash/isPlainObject.js';
import { checkSettings, DEFAULT_SETTINGS } from '../../core/settings.js';
import { logError } from '../../platform/log.js';
import { readValue, writeValue } from '../../platform/storage';
import { readPlaces } from '../launch/learnerPlaces.js';

/** @import { Settings } from '../../core/settings.js' */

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

/** @returns {Promise<import('./settingsSlice.js').SettingsState>} */
export async function readSettings() {
  const text = await readPlaces()
    .then(({ current }) => readValue(current.settingsKey))
    .catch((error) => {
      logError('reading the settings', error);
      return '';
    });
  if (text === null) return { values: DEFAULT_SETTINGS, source: 'absent' };
  const stored = parseObject(text);
  return { values: checkSettings(stored ?? {}), source: stored ? 'stored' : 'unreadable' };
}

/**
 * Changes some fields of what is stored now, not of what is in memory: after a failed read, memory
 * holds only defaults. It rejects rather than write over a value that it could not fetch.
 * @param {(stored: Settings) => Partial<Settings>} change
 */
export async function changeStoredSettings(change) {
  const { settingsKey } = (await readPlaces()).current;
  const text = await readValue(settingsKey);
  const stored = text === null ? DEFAULT_SETTINGS : parseObject(text);
  if (text && !stored) await writeValue(UNREADABLE_KEY, text);
  const before = checkSettings(stored ?? {});
  const changed = { ...stored, ...change(before) };
  await writeValue(settingsKey, JSON.stringify(changed));
  return { before, after: checkSettings(changed) };
}
