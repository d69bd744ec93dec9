// Each lapse or wrong answer puts an item in debt to Daily revision by one right answer.
import { dayOf, startOfDay } from '../../core/days.js';
import { IS_FIRST_CARD } from './cards.js';

/**
 * @import { Database, Statement } from '../database.js'
 * @import { Face, Item } from '../../core/item.js'
 *
 * @typedef {Item & Face & { spelling: string | null, sense: string | null }} WeakCard
 * @typedef {{ owed: number, missedAt: number, rightAt: number | null }} Debt
 */

const FACE = 'kind, key, headword, reading, meaning, spelling, sense';

/** An import of bare words makes cards that have no meaning to ask for, or to offer. */
const HAS_MEANING = "meaning <> ''";

/** @param {string} column Holds a time, or null. The day's bounds are the first two parameters. */
const isOnOtherDay = (column) =>
  `ifnull(${column} NOT BETWEEN CAST(?1 AS INTEGER) AND CAST(?2 AS INTEGER), 1)`;

/** @param {string} day */
const boundsOf = (day) => [startOfDay(day), startOfDay(day, 1) - 1];

/** @param {Item} item @param {number} now @returns {Statement} */
export const noteMiss = ({ kind, key }, now) => [
  `INSERT OR REPLACE INTO revision (kind, key, missed_at, owed)
    VALUES (?1, ?2, ?3, 1 + ifnull((SELECT owed FROM revision WHERE kind = ?1 AND key = ?2), 0))`,
  [kind, key, now],
];

/**
 * An answer on the day of the miss follows a look at the solution, and so pays nothing back. Nor
 * does a second one on the same day. Any right answer lets the item rest until tomorrow.
 * @param {Item} item @param {number} now
 * @returns {Statement[]}
 */
export const noteRightAnswer = ({ kind, key }, now) => [
  [
    `UPDATE revision SET owed = owed - (${isOnOtherDay('missed_at')} AND ${isOnOtherDay('right_at')}),
      right_at = ?3 WHERE kind = ?4 AND key = ?5`,
    [...boundsOf(dayOf(now)), now, kind, key],
  ],
  ['DELETE FROM revision WHERE kind = ? AND key = ? AND owed = 0', [kind, key]],
];

/** @param {Database} db @param {Item} item @returns {Promise<Debt | null>} */
export async function getDebt(db, { kind, key }) {
  const [debt] = await db.query(
    'SELECT owed, missed_at AS missedAt, right_at AS rightAt FROM revision WHERE kind = ? AND key = ?',
    [kind, key],
  );
  return debt ?? null;
}

/** @param {Item} item @param {Debt | null} debt @returns {Statement} */
export const setDebt = ({ kind, key }, debt) =>
  debt
    ? [
        'INSERT OR REPLACE INTO revision VALUES (?, ?, ?, ?, ?)',
        [kind, key, debt.owed, debt.missedAt, debt.rightAt],
      ]
    : ['DELETE FROM revision WHERE kind = ? AND key = ?', [kind, key]];

/**
 * The items of the deck that owe most, without those that rest today.
 * @param {Database} db @param {string} today @param {number} most
 * @returns {Promise<WeakCard[]>} The weakest first.
 */
export const getWeakCards = (db, today, most) =>
  db.query(
    `SELECT ${FACE} FROM revision CROSS JOIN item USING (kind, key) CROSS JOIN card ON ${IS_FIRST_CARD}
      WHERE suspended = 0 AND ${HAS_MEANING} AND ${isOnOtherDay('right_at')}
      ORDER BY owed DESC LIMIT ?3`,
    [...boundsOf(today), most],
  );

/** @param {Database} db @param {number} most @returns {Promise<WeakCard[]>} */
export const getLatestCards = (db, most) =>
  db.query(`SELECT ${FACE} FROM item WHERE ${HAS_MEANING} ORDER BY id DESC LIMIT ?`, [most]);
