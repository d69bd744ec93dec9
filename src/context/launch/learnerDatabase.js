import { isDamage } from '../../core/faults.js';
import { migrate } from '../../data/learner/migrations.js';
import { backUpOnly, wasLeftBehind } from '../../platform/cloudBackup';
import { logError } from '../../platform/log.js';
import { discardLearner, openLearner } from '../../platform/sqlite';
import { findCurrentPlace, nextPlace, readPlaces, writePlaces } from './learnerPlaces.js';

/** @import { Place, Places } from './learnerPlaces.js' */

/** @param {Place} place */
const fileAt = ({ fileNumber }) => (fileNumber === 1 ? 'learner.db' : `learner-${fileNumber}.db`);

/** @param {Place} place */
export const discardFileAt = (place) => discardLearner(fileAt(place));

/** Opens or creates a learner file, and leaves its format as it is. @param {Place} place */
export const openFileAt = (place) => openLearner(fileAt(place));

/** @param {Place} place */
async function openUpToDate(place) {
  const db = await openFileAt(place);
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}

/** A restore that was never finished may have left a file there. @param {Places} places */
export async function clearNextPlace(places) {
  const place = nextPlace(places);
  await discardFileAt(place);
  return place;
}

/** Keeps replaced and damaged files from using up the system's backup. Each launch tries again. */
export const backUpOnlyCurrentFile = () =>
  findCurrentPlace()
    .then((place) => backUpOnly(fileAt(place)))
    .catch((error) => logError('moving an earlier learner file', error));

/** The places, without earlier data that stayed on another phone. @returns {Promise<Places>} */
export async function readPlacesAtHand() {
  const { current, replaced } = await readPlaces();
  return replaced && !(await wasLeftBehind(fileAt(replaced))) ? { current, replaced } : { current };
}

/** A damaged file is never deleted: the app moves on to the next name, with the same settings. */
export async function setLearnerFileAside() {
  const places = await readPlaces();
  const { fileNumber } = await clearNextPlace(places);
  await writePlaces({ ...places, current: { ...places.current, fileNumber } });
}

/**
 * @param {(error: Error) => void} onDamage Called whenever a statement runs into damage.
 * @returns {Promise<import('../../data/database.js').Database>}
 */
export async function openLearnerDatabase(onDamage) {
  const db = await openUpToDate(await findCurrentPlace());

  /** @param {Error} error @returns {never} */
  function report(error) {
    if (isDamage(error)) onDamage(error);
    throw error;
  }
  return {
    query: (sql, params) => db.query(sql, params).catch(report),
    batch: (...args) => db.batch(...args).catch(report),
    close: db.close,
  };
}
