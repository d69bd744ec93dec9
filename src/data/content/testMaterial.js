import keyBy from 'lodash/keyBy.js';
import { selectIn } from '../database.js';

/**
 * @import { Database } from '../database.js'
 * @import { PoolName } from '../../core/tests/mockTest.js'
 *
 * What the build has worked out for a word of the course.
 * @typedef {object} WordMaterial
 * @property {string[][]} foilSets Each has three words' keys.
 * @property {string[]} readings Three wrong ones, or none.
 * @property {string[]} pictureFoils Three words' keys, or none.
 * @property {string | null} spoken Null where the voice can be handed the headword.
 */

export const SET_BREAK = ',';

/** @param {string | null} list */
const split = (list) => (list ? list.split(' ') : []);

/**
 * The keys that a track's tests draw on.
 * @param {Database} db @param {import('../../core/lessons/tracks.js').Track} track
 * @returns {Promise<Record<PoolName, string[]>>}
 */
export async function getPools(db, track) {
  const rows = await db.query('SELECT name, keys FROM test_pool WHERE track = ?', [track]);
  return /** @type {any} */ (Object.fromEntries(rows.map(({ name, keys }) => [name, split(keys)])));
}

/**
 * @param {Database} db @param {string[]} keys
 * @returns {Promise<Record<string, WordMaterial>>} By key, for those words that have it.
 */
export async function getWordMaterial(db, keys) {
  const select = `SELECT entry_id, foils, readings, picture_foils, spoken
    FROM test_word LEFT JOIN homograph USING (entry_id) WHERE foils <> '' AND entry_id`;
  const rows = await selectIn(db, select, keys.map(Number));
  return Object.fromEntries(
    rows.map((row) => [
      row.entry_id,
      {
        foilSets: row.foils.split(SET_BREAK).map(split),
        readings: split(row.readings),
        pictureFoils: split(row.picture_foils),
        spoken: row.spoken ?? null,
      },
    ]),
  );
}

/** Those of some words that have a kanji above their level. @param {Database} db @param {string[]} keys */
export async function getKeysInKana(db, keys) {
  const select = 'SELECT entry_id FROM test_word WHERE in_kana AND entry_id';
  return (await selectIn(db, select, keys.map(Number))).map((row) => String(row.entry_id));
}

/** @param {Database} db @param {string[]} keys @returns {Promise<Record<string, string>>} SVG by key. */
export async function getPictures(db, keys) {
  const select =
    'SELECT entry_id, svg FROM course_word JOIN picture ON code = picture_code WHERE entry_id';
  const rows = await selectIn(db, select, keys.map(Number));
  return Object.fromEntries(rows.map((row) => [row.entry_id, row.svg]));
}

/** @param {Database} db @param {string[]} ids @returns {Promise<Record<string, string[]>>} */
export async function getPhraseFoils(db, ids) {
  const rows = await selectIn(db, 'SELECT id, foils FROM test_phrase WHERE id', ids);
  return Object.fromEntries(rows.map(({ id, foils }) => [id, split(foils)]));
}

/**
 * @param {Database} db @param {string[]} ids
 * @returns {Promise<Record<string, import('../../core/tests/notices.js').Notice>>}
 */
export async function getNotices(db, ids) {
  const select = 'SELECT id, text, translation, question, options FROM notice WHERE id';
  const rows = await selectIn(db, select, ids);
  return keyBy(
    rows.map((row) => ({ ...row, options: JSON.parse(row.options) })),
    'id',
  );
}
