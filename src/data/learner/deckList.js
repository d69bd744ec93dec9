import uniq from 'lodash/uniq.js';
import { startOfDay } from '../../core/days.js';
import { OFTEN_MISSED } from '../../core/deck/filter.js';
import { searchPatterns } from '../../core/deck/searchPatterns.js';
import { queryState } from '../../core/search/query.js';
import { CARD_COLUMNS, IS_FIRST_CARD, IS_KNOWN, ITEMS_WITH_CARD, STANDING } from './cards.js';
import { hasDueSibling, mayComeOn } from './queue.js';

/**
 * @import { Database, SqlValue } from '../database.js'
 * @import { Item } from '../../core/item.js'
 * @import { Card } from '../../core/review/card.js'
 *
 * What the dictionary and the calendar say of a filter.
 * @typedef {object} FilterFacts
 * @property {Item[] | null} levelItems
 * @property {Item[]} foundWords What a search of the dictionary for its text gives.
 * @property {string} day
 *
 * @typedef {import('../../core/deck/filter.js').DeckFilter & FilterFacts} Selection
 */

const CARDS_WITH_ITEM = `card CROSS JOIN item ON ${IS_FIRST_CARD}`;

// Each order walks an index of the first table, so a page costs the same however large the deck is.
const ORDERS = {
  added: { from: ITEMS_WITH_CARD, by: 'item.id DESC' },
  reading: { from: ITEMS_WITH_CARD, by: 'reading, item.id' },
  due: { from: CARDS_WITH_ITEM, by: `${STANDING}, due_at, card.id` },
  missed: { from: CARDS_WITH_ITEM, by: 'lapses DESC, card.id DESC' },
};

/** The order in which a list is played and exported. @param {number} listId */
const listOrder = (listId) => ({
  from: ITEMS_WITH_CARD,
  by: `(SELECT position FROM list_item WHERE list_id = ${Number(listId)} AND list_item.item_id = item.id), item.id`,
});

/** @param {Selection} selection */
function orderOf({ order, status, listId }) {
  const { from, by } =
    order === 'added' && listId !== undefined ? listOrder(listId) : ORDERS[order];
  return {
    // What is due may be any of an item's cards.
    from: status === 'due' ? from.replace(IS_FIRST_CARD, 'item.id = item_id') : from,
    // Where all cards have one standing, naming it would make SQLite sort them.
    by: order === 'due' && (status === 'due' || status === 'new') ? 'due_at, card.id' : by,
  };
}

const SEARCHED = `headword || '\t' || reading || '\t' || meaning || '\t' || coalesce(sense, '')
  || '\t' || coalesce(note, '') || '\t' || coalesce(spelling, '')`;

/** @param {string} text */
const quoted = (text) => `'${text.replace(/'/g, "''")}'`;

/**
 * A level has too many keys to bind, so they stand in the statement. They are all the dictionary's.
 * @param {Item[]} items
 */
function isAmong(items) {
  const ofKinds = uniq(items.map(({ kind }) => kind)).map((kind) => {
    const keys = items.filter((item) => item.kind === kind).map(({ key }) => quoted(key));
    return `kind = ${quoted(kind)} AND key IN (${keys})`;
  });
  return `(${ofKinds.join(' OR ') || 0})`;
}

/** @param {Selection} selection @returns {{ where: string, params: SqlValue[] }} */
function whereOf({ text, kind, status, listId, levelItems, foundWords, ...studyDay }) {
  const { anywhere, inReading } = searchPatterns(text);
  const holdsText = [
    ...anywhere.map(() => `${SEARCHED} LIKE ? ESCAPE '^'`),
    ...inReading.map(() => 'reading GLOB ?'),
  ];
  const conditions = [
    {
      all: '1',
      due: `${STANDING} = 0 AND due_at < ${startOfDay(studyDay.day, 1)} AND ${mayComeOn(studyDay)}
        AND NOT ${hasDueSibling(studyDay, `sibling.id < card.id AND ${mayComeOn(studyDay)}`)}`,
      new: `${STANDING} = 1`,
      suspended: `${STANDING} >= 2`,
      known: IS_KNOWN,
      missed: `lapses >= ${OFTEN_MISSED}`,
    }[status],
    // Most cards are words. The plus keeps SQLite from collecting and sorting them all.
    kind !== 'all' && `${kind === 'word' ? '+' : ''}kind = ?`,
    listId !== undefined &&
      `item.id IN (SELECT item_id FROM list_item WHERE list_id = ${Number(listId)})`,
    // Levels are the dictionary's, and change with it, so no card stores one.
    levelItems && isAmong(levelItems),
    queryState(text) !== 'blank' && `(${[isAmong(foundWords), ...holdsText].join(' OR ')})`,
  ];
  return {
    where: conditions.filter(Boolean).join(' AND '),
    params: [...(kind === 'all' ? [] : [kind]), ...anywhere, ...inReading],
  };
}

/** @param {Database} db @param {Selection} selection @param {number} limit @returns {Promise<Card[]>} */
export function listCards(db, selection, limit) {
  const { where, params } = whereOf(selection);
  const { from, by } = orderOf(selection);
  return db.query(`SELECT ${CARD_COLUMNS} FROM ${from} WHERE ${where} ORDER BY ${by} LIMIT ?`, [
    ...params,
    limit,
  ]);
}

/** @param {Database} db @param {string} columns @param {Selection} selection */
function selectAll(db, columns, selection) {
  const { where, params } = whereOf(selection);
  return db.query(`SELECT ${columns} FROM ${orderOf(selection).from} WHERE ${where}`, params);
}

/** @param {Database} db @param {Selection} selection @returns {Promise<number>} */
export const countCards = async (db, selection) =>
  (await selectAll(db, 'count(*) AS cards', selection))[0].cards;

/** @param {Database} db @param {Selection} selection @returns {Promise<Pick<Card, 'deckId' | 'suspended'>[]>} */
export const listDeckIds = (db, selection) =>
  selectAll(db, 'item_id AS deckId, suspended', selection);

const CARDS_A_READ = 2000;

/** Each item's first card, the oldest first. @param {Database} db @returns {Promise<Card[]>} */
export async function getEveryCard(db) {
  const sql = `SELECT ${CARD_COLUMNS} FROM ${ITEMS_WITH_CARD}
    WHERE item.id > ? ORDER BY item.id LIMIT ${CARDS_A_READ}`;
  const cards = [];
  for (;;) {
    const some = await db.query(sql, [cards.at(-1)?.deckId ?? 0]);
    cards.push(...some);
    if (some.length < CARDS_A_READ) return cards;
  }
}
