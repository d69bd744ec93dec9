import { readValue, writeValue } from '../../platform/storage';

/**
 * Where a learner's data is: a SQLite file, and a key for the settings. One stored value names both,
 * so a restore switches both with one write, and no kill can come between them.
 * @typedef {{ fileNumber: number, settingsKey: string }} Place
 *
 * @typedef {object} Places
 * @property {Place} current
 * @property {Replaced} [replaced]
 *
 * What the last restore took out of use, and when.
 * @typedef {Place & { at: number, holdings: import('../../data/learner/backupTables.js').Holdings }} Replaced
 */

const KEY = 'learnerFile';

/** For the current settings, the replaced ones, and those of a restore under way. */
const SETTINGS_KEYS = ['settings', 'settings.b', 'settings.c'];

/** @type {Place} */
export const FIRST_PLACE = { fileNumber: 1, settingsKey: SETTINGS_KEYS[0] };

/** @returns {Promise<Places>} */
export async function readPlaces() {
  const stored = JSON.parse((await readValue(KEY)) ?? '1');
  // 0.1.0 stored only the file's number.
  return typeof stored === 'number' ? { current: { ...FIRST_PLACE, fileNumber: stored } } : stored;
}

/** @param {Places} places */
export const writePlaces = (places) => writeValue(KEY, JSON.stringify(places));

/**
 * A place that is not in use. Numbers only go up, so it is never that of a file that was set aside.
 * @param {Places} places
 * @returns {Place}
 */
export const nextPlace = ({ current, replaced }) => ({
  fileNumber: Math.max(current.fileNumber, replaced?.fileNumber ?? 0) + 1,
  settingsKey: SETTINGS_KEYS.filter(
    (key) => key !== current.settingsKey && key !== replaced?.settingsKey,
  )[0],
});
