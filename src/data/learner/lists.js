import { writeIn } from '../database.js';
import { CARD_COLUMNS, ITEMS_WITH_CARD } from './cards.js';
import { statementsFor } from './itemKeys.js';

/**
 * @import { Item } from '../../core/item.js'
 * @import { Database, Statement } from '../database.js'
 *
 * @typedef {{ id: number, name: string, size: number }} WordList
 */

/** @param {Database} db @returns {Promise<WordList[]>} By name. */
export const getLists = (db) =>
  db.query(
    `SELECT id, name, (SELECT count(*) FROM list_item WHERE list_id = list.id) AS size
      FROM list ORDER BY name COLLATE NOCASE`,
  );

/** Makes the list unless there is one of that name. @param {string} name @param {number} now @returns {Statement} */
export const ensureList = (name, now) => [
  'INSERT INTO list (name, created_at) SELECT ?1, ?2 WHERE NOT EXISTS (SELECT 1 FROM list WHERE name = ?1)',
  [name, now],
];

/**
 * Each addition goes after the last, and within one the items keep the order of the deck.
 * The position depends on no row, so SQLite works it out once and not for each item.
 * @param {string} isAmong A condition on `item`, whose parameters follow the name.
 */
const insertInto = (isAmong) =>
  `INSERT OR IGNORE INTO list_item (list_id, item_id, position)
    SELECT list.id, item.id, (SELECT coalesce(max(position) + 1, 0) FROM list_item
        WHERE list_id IN (SELECT id FROM list WHERE name = ?1))
    FROM list CROSS JOIN item WHERE list.name = ?1 AND ${isAmong}`;

/** @param {string} name @param {Item[]} items Of the deck. @param {number} now @returns {Statement[]} */
export const putInList = (name, items, now) => [
  ensureList(name, now),
  ...statementsFor(items, insertInto, [name]),
];

/** @param {Database} db @param {string} name @param {number[]} deckIds @param {number} now */
export const addIdsToList = (db, name, deckIds, now) =>
  db.batch([ensureList(name, now), ...writeIn(insertInto('item.id'), deckIds, [name])]);

/** The items stay in the deck. @param {Database} db @param {number} listId @param {number[]} deckIds */
export const takeOutOfList = (db, listId, deckIds) =>
  db.batch(writeIn('DELETE FROM list_item WHERE list_id = ? AND item_id', deckIds, [listId]));

/** @param {Database} db @param {number} listId @param {string} name */
export const saveListName = (db, listId, name) =>
  db.batch([['UPDATE list SET name = ? WHERE id = ?', [name, listId]]]);

/** @param {number[]} listIds @returns {Statement[]} */
export const deleteLists = (listIds) => [
  ...writeIn('DELETE FROM list_item WHERE list_id', listIds),
  ...writeIn('DELETE FROM list WHERE id', listIds),
];

/**
 * @param {Database} db @param {number} listId @param {{ most?: number, isShuffled?: boolean }} [options]
 * @returns {Promise<import('../../core/review/card.js').Card[]>}
 */
export const getListCards = (db, listId, { most = -1, isShuffled = false } = {}) =>
  db.query(
    `SELECT ${CARD_COLUMNS} FROM (SELECT item_id AS listed, position FROM list_item WHERE list_id = ?)
      CROSS JOIN ${ITEMS_WITH_CARD} WHERE item.id = listed
      ORDER BY ${isShuffled ? 'random()' : 'position, item.id'} LIMIT ?`,
    [listId, most],
  );
