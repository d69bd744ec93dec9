// What is in the deck. How each item is asked, and when, is in cards.js.
import chunk from 'lodash/chunk.js';
import { itemId } from '../../core/item.js';
import { PRIORITY_OF } from '../../core/review/card.js';
import { FIRST_WAY } from '../../core/review/ways.js';
import { newSchedule } from '../../core/review/scheduler.js';
import { insertRows, marksFor } from '../database.js';
import { SCHEDULE_COLUMNS, scheduleValues } from './cards.js';
import { selectFor, statementsFor } from './itemKeys.js';

/**
 * @import { Item } from '../../core/item.js'
 * @import { NewCard, Origin } from '../../core/review/card.js'
 * @import { Database, Statement } from '../database.js'
 */

const ITEM_COLUMNS =
  'kind key headword reading meaning spelling sense sentence translation note origin created_at';

/** Each has its whole history to delete, so small steps let a bar show how far a removal is. */
const ITEMS_A_REMOVAL = 100;

/**
 * The caller must give each its first card in the same write.
 * @param {NewCard[]} items @param {Origin} origin @param {number} now
 */
export function insertBareItems(items, origin, now) {
  const rows = items.map((item) => [
    ...[item.kind, item.key, item.headword, item.reading, item.meaning],
    ...[item.spelling, item.sense, item.sentence, item.translation, item.note].map(
      (text) => text ?? null,
    ),
    ...[origin, now],
  ]);
  return insertRows('item', ITEM_COLUMNS.split(' '), rows, 'INSERT OR IGNORE');
}

/**
 * Adds items with their first cards, and leaves those that are there already as they are.
 * @param {NewCard[]} items @param {Origin} origin @param {number} now
 * @returns {Statement[]}
 */
export function insertItems(items, origin, now) {
  const card = [FIRST_WAY, PRIORITY_OF[origin], ...scheduleValues(newSchedule(now))];
  return [
    ...insertBareItems(items, origin, now),
    // A new item is numbered after all the others, so those past the last card's are the new ones.
    [
      `INSERT INTO card (item_id, way, priority, ${SCHEDULE_COLUMNS})
        SELECT id, ${marksFor(card)} FROM item
        WHERE id > (SELECT coalesce(max(item_id), 0) FROM card) ORDER BY id`,
      card,
    ],
  ];
}

/**
 * @param {Database} db @param {Item[]} items
 * @returns {Promise<Set<string>>} Those that are in the deck, by `itemId`.
 */
export const findInDeck = async (db, items) =>
  new Set((await selectFor(db, 'SELECT kind, key FROM item', items)).map(itemId));

/**
 * @template {Item} T
 * @param {Database} db @param {T[]} items
 */
export async function notInDeck(db, items) {
  const inDeck = await findInDeck(db, items);
  return items.filter((item) => !inDeck.has(itemId(item)));
}

/**
 * Resolves with those that were not in the deck yet.
 * @param {Database} db @param {NewCard[]} items @param {Origin} origin @param {number} now
 */
export async function addItems(db, items, origin, now) {
  const added = await notInDeck(db, items);
  await db.batch(insertItems(added, origin, now));
  return added;
}

/** Items that "I know this" brought are a lesson's once it is finished, and outlast an undo. @param {Item[]} items */
export const creditToLesson = (items) =>
  statementsFor(
    items,
    (isAmong) => `UPDATE item SET origin = 'lesson' WHERE origin = 'known' AND ${isAmong}`,
  );

/** @param {Database} db @param {number} deckId @param {string | null} note */
export const saveNote = (db, deckId, note) =>
  db.batch([['UPDATE item SET note = ? WHERE id = ?', [note, deckId]]]);

/** The items go with their cards and their history. @param {number[]} deckIds @returns {Statement[]} */
export const deleteItems = (deckIds) =>
  chunk(deckIds, ITEMS_A_REMOVAL).flatMap((ids) => {
    const isAmong = `IN (${marksFor(ids)})`;
    return /** @type {Statement[]} */ ([
      [
        `DELETE FROM review_log WHERE card_id IN (SELECT id FROM card WHERE item_id ${isAmong})`,
        ids,
      ],
      [`DELETE FROM card WHERE item_id ${isAmong}`, ids],
      [`DELETE FROM list_item WHERE item_id ${isAmong}`, ids],
      [`DELETE FROM item WHERE id ${isAmong}`, ids],
    ]);
  });

/** @param {Database} db @param {number[]} deckIds */
export const removeItems = (db, deckIds) => db.batch(deleteItems(deckIds));
