import { logError } from '../../platform/log.js';
import { readSpareCopy, writeSpareCopy } from '../../platform/spareCopy';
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
const FIRST_PLACE = { fileNumber: 1, settingsKey: SETTINGS_KEYS[0] };

/** @param {string} text @returns {Places} */
function parsePlaces(text) {
  const stored = JSON.parse(text);
  // 0.1.0 stored only the file's number.
  if (Number.isInteger(stored)) return { current: { ...FIRST_PLACE, fileNumber: stored } };
  if (!Number.isInteger(stored?.current?.fileNumber)) throw new Error(`${KEY} names no file.`);
  return stored;
}

/**
 * A spare copy stands in where the value is lost or unreadable, since the first file may be out of date.
 * @returns {Promise<Places>}
 */
export async function readPlaces() {
  try {
    return parsePlaces((await readValue(KEY)) ?? (await readSpareCopy(KEY)) ?? '1');
  } catch (error) {
    const spare = await readSpareCopy(KEY);
    if (spare === null) throw error;
    logError('finding the learner file', error);
    return parsePlaces(spare);
  }
}

/** A failure can wait: each launch tries again. @param {Places} places */
async function updateSpareCopy(places) {
  const text = JSON.stringify(places);
  try {
    if ((await readSpareCopy(KEY)) !== text) await writeSpareCopy(KEY, text);
  } catch (error) {
    logError('copying the place of the learner file', error);
  }
}

/** @param {Places} places */
export async function writePlaces(places) {
  await writeValue(KEY, JSON.stringify(places));
  await updateSpareCopy(places);
}

/** The place to open, even while no value can be read: with no spare copy, the data never moved. */
export async function findCurrentPlace() {
  try {
    const places = await readPlaces();
    if (places.replaced || places.current.fileNumber > 1) await updateSpareCopy(places);
    return places.current;
  } catch (error) {
    if ((await readSpareCopy(KEY)) !== null) throw error;
    logError('finding the learner file', error);
    return FIRST_PLACE;
  }
}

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
