/** @import { QuestionSet } from '../../core/exams/paper.js' */
/** @import { Track } from '../../core/lessons/tracks.js' */
/** @import { Database } from '../database.js' */
import base64 from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** Deflated, the papers take a third of the room. The phones' SQLite bridge carries only text. @param {QuestionSet[]} sets */
export const packPaper = (sets) =>
  base64.fromByteArray(deflateSync(strToU8(JSON.stringify(sets)), { level: 9 }));

/**
 * @param {Database} db @param {{ track: Track, paper: number }} key
 * @returns {Promise<QuestionSet[] | null>} Null on a first visit, until the full dictionary has come.
 */
export async function getPaper(db, { track, paper }) {
  const [row] = await db.query('SELECT sets FROM exam_paper WHERE track = ? AND paper = ?', [
    track,
    paper,
  ]);
  return row ? JSON.parse(strFromU8(inflateSync(base64.toByteArray(row.sets)))) : null;
}

/**
 * The words of a track whose reading or spelling can be asked in their sentence.
 * @param {Database} db @param {Track} track @param {'reading' | 'spelling'} type
 * @returns {Promise<{ id: number, wrong: string[] }[]>}
 */
export async function getAskableWords(db, track, type) {
  const [row] = await db.query('SELECT words FROM exam_word WHERE track = ? AND type = ?', [
    track,
    type,
  ]);
  return JSON.parse(row?.words ?? '[]').map(
    (/** @type {[number, ...string[]]} */ [id, ...wrong]) => ({
      id,
      wrong,
    }),
  );
}

/** @param {Database} db @param {import('../../core/levels.js').Level} level @returns {Promise<string[]>} */
export const getPointIds = async (db, level) =>
  (await db.query('SELECT id FROM grammar_point WHERE level = ?', [level])).map(({ id }) => id);
