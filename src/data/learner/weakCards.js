import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { itemId } from '../../core/item.js';

/**
 * @import { Database } from '../database.js'
 * @import { Face, Item } from '../../core/item.js'
 *
 * @typedef {Item & Face & { sense: string | null }} WeakCard
 */

const FACE = 'kind, key, headword, reading, meaning, sense';
const WEAKNESS = 'lapses + ifnull(mistakes - right_in_a_row, 0)';
const COLUMNS = `${FACE}, ${WEAKNESS} AS weakness`;
/** An import of bare words makes cards that have no meaning to ask for, or to offer. */
const HAS_MEANING = "meaning <> ''";
const IS_WEAK = `suspended = 0 AND ${HAS_MEANING} AND ${WEAKNESS} > 0 AND ifnull(right_in_a_row = 0 OR answered_at
  NOT BETWEEN CAST(?1 AS INTEGER) AND CAST(?2 AS INTEGER), 1)`;

// Each walks an index from its worst end, so a large deck costs no more than a small one.
const MOST_LAPSED = `SELECT ${COLUMNS} FROM card LEFT JOIN answer_tally USING (kind, key)
  WHERE lapses > 0 AND ${IS_WEAK} ORDER BY lapses DESC LIMIT ?3`;
const MOST_MISTAKEN = `SELECT ${COLUMNS} FROM answer_tally CROSS JOIN card USING (kind, key)
  WHERE mistakes > right_in_a_row AND ${IS_WEAK} ORDER BY mistakes DESC LIMIT ?3`;

/**
 * The cards with the most lapses and mistakes, less their present run of right answers. One that
 * has been answered rightly today rests until tomorrow.
 * @param {Database} db @param {{ from: number, to: number }} today @param {number} most
 * @returns {Promise<WeakCard[]>} The weakest first.
 */
export async function getWeakCards(db, { from, to }, most) {
  const reads = [MOST_LAPSED, MOST_MISTAKEN].map((sql) => db.query(sql, [from, to, most]));
  const cards = uniqBy((await Promise.all(reads)).flat(), (card) => itemId(card));
  return orderBy(cards, 'weakness', 'desc').slice(0, most);
}

/** @param {Database} db @param {number} most @returns {Promise<WeakCard[]>} */
export const getLatestCards = (db, most) =>
  db.query(`SELECT ${FACE} FROM card WHERE ${HAS_MEANING} ORDER BY id DESC LIMIT ?`, [most]);
