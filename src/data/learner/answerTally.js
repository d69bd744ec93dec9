import { itemId } from '../../core/item.js';
import { CARD_KINDS } from '../../core/kinds.js';
import { selectFor } from './itemKeys.js';
import { noteMiss, noteRightAnswer } from './revision.js';

/**
 * @import { Database, Statement } from '../database.js'
 * @import { Item } from '../../core/item.js'
 *
 * How an item has fared in tests and rounds.
 * @typedef {{ answers: number, mistakes: number, rightInARow: number }} AnswerTally
 */

/** @param {Item} item @param {boolean} isRight @param {number} now @returns {Statement[]} */
export function tallyAnswer(item, isRight, now) {
  const { kind, key } = item;
  const revision = isRight ? noteRightAnswer(item, now) : [noteMiss(item, now)];
  return [
    [
      'INSERT OR IGNORE INTO answer_tally (kind, key, answered_at) VALUES (?, ?, ?)',
      [kind, key, now],
    ],
    [
      `UPDATE answer_tally SET answers = answers + 1, mistakes = mistakes + 1 - ?1,
        right_in_a_row = (right_in_a_row + 1) * ?1, answered_at = ?2 WHERE kind = ?3 AND key = ?4`,
      [Number(isRight), now, kind, key],
    ],
    ...(CARD_KINDS.includes(kind) ? revision : []),
  ];
}

/**
 * The tallies of those items that have been asked.
 * @param {Database} db @param {Item[]} items
 * @returns {Promise<Record<string, AnswerTally | undefined>>} By `itemId`.
 */
export async function getTallies(db, items) {
  const select =
    'SELECT kind, key, answers, mistakes, right_in_a_row AS rightInARow FROM answer_tally';
  const rows = await selectFor(db, select, items);
  return Object.fromEntries(rows.map(({ kind, key, ...tally }) => [itemId({ kind, key }), tally]));
}
