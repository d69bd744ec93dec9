/** @import { Point, PointSummary, Sign } from '../../core/grammar/point.js' */
/** @import { Database } from '../database.js' */
import keyBy from 'lodash/keyBy.js';
import { unpackAnswers } from '../../core/grammar/storedAnswers.js';
import { selectIn } from '../database.js';
import { courseExample } from './examples.js';

const SUMMARY = 'id, level, pattern, meaning';

/** @param {Database} db @param {string[]} ids @returns {Promise<PointSummary[]>} */
export const getPointSummaries = (db, ids) =>
  selectIn(db, `SELECT ${SUMMARY} FROM grammar_point WHERE id`, ids);

/** @param {Database} db @param {string[]} ids @returns {Promise<Point[]>} Without those that it lacks. */
export async function getPoints(db, ids) {
  const select = `SELECT ${SUMMARY}, page FROM grammar_point JOIN grammar_page USING (number) WHERE id`;
  const points = (await selectIn(db, select, ids)).map(({ page, ...summary }) => ({
    ...summary,
    ...JSON.parse(page),
  }));
  const linked = points.flatMap(({ confused }) => confused.map((/** @type {any} */ { id }) => id));
  const summaries = keyBy(await getPointSummaries(db, linked), 'id');
  return points.map(({ confused, sentences, ...point }) => ({
    ...point,
    confused: confused.map((/** @type {any} */ link) => ({ ...summaries[link.id], ...link })),
    sentences: sentences.map((/** @type {any} */ { cue, fair, near, wrong, ...sentence }) => {
      return { example: courseExample(sentence), cue, ...unpackAnswers({ fair, near }), wrong };
    }),
  }));
}

/**
 * Every point in teaching order, with what it is found by.
 * @param {Database} db
 * @returns {Promise<(PointSummary & { spellings: string[], names: string[], signs: Sign[] })[]>}
 */
export async function getAllPoints(db) {
  const rows = await db.query(`SELECT ${SUMMARY}, found_by FROM grammar_point ORDER BY number`);
  return rows.map(({ found_by: foundBy, ...summary }) => ({ ...summary, ...JSON.parse(foundBy) }));
}
