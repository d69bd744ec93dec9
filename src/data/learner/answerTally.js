import groupBy from 'lodash/groupBy.js';
import { itemId } from '../../core/item.js';
import { selectIn } from '../database.js';

/**
 * @import { Database, Statement } from '../database.js'
 * @import { Item } from '../../core/item.js'
 *
 * How an item has fared in tests and rounds.
 * @typedef {{ answers: number, mistakes: number, rightInARow: number }} Tally
 */

/** @param {Item} item @param {boolean} isRight @param {number} now @returns {Statement[]} */
export const tallyAnswer = ({ kind, key }, isRight, now) => [
  [
    'INSERT OR IGNORE INTO answer_tally (kind, key, answered_at) VALUES (?, ?, ?)',
    [kind, key, now],
  ],
  [
    `UPDATE answer_tally SET answers = answers + 1, mistakes = mistakes + 1 - ?1,
      right_in_a_row = (right_in_a_row + 1) * ?1, answered_at = ?2 WHERE kind = ?3 AND key = ?4`,
    [Number(isRight), now, kind, key],
  ],
];

/**
 * The tallies of those items that have been asked.
 * @param {Database} db @param {Item[]} items
 * @returns {Promise<Record<string, Tally | undefined>>} By `itemId`.
 */
export async function getTallies(db, items) {
  const select = `SELECT kind, key, answers, mistakes, right_in_a_row AS rightInARow
    FROM answer_tally WHERE kind = ? AND key`;
  const reads = Object.entries(groupBy(items, 'kind')).map(([kind, ofKind]) =>
    selectIn(
      db,
      select,
      ofKind.map(({ key }) => key),
      [kind],
    ),
  );
  const rows = (await Promise.all(reads)).flat();
  return Object.fromEntries(rows.map(({ kind, key, ...tally }) => [itemId({ kind, key }), tally]));
}
