import { startOfDay } from '../../core/days.js';
import { OFTEN_MISSED, searchTexts } from '../../core/deck/filter.js';
import { CARD_COLUMNS, IS_KNOWN, isAmong, STANDING } from './cards.js';

/**
 * @import { Database, SqlValue } from '../database.js'
 * @import { Item } from '../../core/item.js'
 * @import { Card } from '../../core/review/card.js'
 *
 * A filter, with what its level and "due" stand for.
 * @typedef {import('../../core/deck/filter.js').DeckFilter & { levelItems: Item[] | null, today: string }} Selection
 */

// Each order has an index, so the first page costs the same however large the deck is.
const ORDER_BY = {
  added: 'id DESC',
  due: `${STANDING}, due_at, id`,
  reading: 'reading, id',
  missed: 'lapses DESC, id DESC',
};

/** Where all cards have one standing, naming it would make SQLite sort them. @param {Selection} selection */
const orderOf = ({ order, status }) =>
  order === 'due' && (status === 'due' || status === 'new') ? 'due_at, id' : ORDER_BY[order];

const SEARCHED = `headword || '\t' || reading || '\t' || meaning || '\t' || coalesce(sense, '')
  || '\t' || coalesce(note, '')`;

/** @param {Selection} selection @returns {{ where: string, params: SqlValue[] }} */
function whereOf({ text, kind, status, levelItems, today }) {
  const { anywhere, inReading } = searchTexts(text);
  const holdsText = [
    ...anywhere.map(() => `${SEARCHED} LIKE ? ESCAPE '^'`),
    ...inReading.map(() => "reading LIKE ? ESCAPE '^'"),
  ];
  const conditions = [
    {
      all: '1',
      due: `${STANDING} = 0 AND due_at < ${startOfDay(today, 1)}`,
      new: `${STANDING} = 1`,
      suspended: `${STANDING} >= 2`,
      known: IS_KNOWN,
      missed: `lapses >= ${OFTEN_MISSED}`,
    }[status],
    // Most cards are words. The plus keeps SQLite from collecting and sorting them all.
    kind !== 'all' && `${kind === 'word' ? '+' : ''}kind = ?`,
    // Levels are the dictionary's, and change with it, so no card stores one.
    levelItems && isAmong(levelItems),
    holdsText.length && `(${holdsText.join(' OR ')})`,
  ];
  const patterns = [...anywhere, ...inReading].map((part) => `%${part.replace(/[%_^]/g, '^$&')}%`);
  return {
    where: conditions.filter(Boolean).join(' AND '),
    params: [...(kind === 'all' ? [] : [kind]), ...patterns],
  };
}

/** @param {Database} db @param {Selection} selection @param {number} limit @returns {Promise<Card[]>} */
export function listCards(db, selection, limit) {
  const { where, params } = whereOf(selection);
  return db.query(
    `SELECT ${CARD_COLUMNS} FROM card WHERE ${where} ORDER BY ${orderOf(selection)} LIMIT ?`,
    [...params, limit],
  );
}

/** @param {Database} db @param {Selection} selection @returns {Promise<number>} */
export async function countCards(db, selection) {
  const { where, params } = whereOf(selection);
  return (await db.query(`SELECT count(*) AS cards FROM card WHERE ${where}`, params))[0].cards;
}

/** @param {Database} db @param {Selection} selection @returns {Promise<Pick<Card, 'id' | 'suspended'>[]>} */
export function listCardIds(db, selection) {
  const { where, params } = whereOf(selection);
  return db.query(`SELECT id, suspended FROM card WHERE ${where}`, params);
}

const CARDS_A_READ = 2000;

/** The whole deck, the oldest card first. @param {Database} db @returns {Promise<Card[]>} */
export async function getEveryCard(db) {
  const sql = `SELECT ${CARD_COLUMNS} FROM card WHERE id > ? ORDER BY id LIMIT ${CARDS_A_READ}`;
  const cards = [];
  for (;;) {
    const some = await db.query(sql, [cards.at(-1)?.id ?? 0]);
    cards.push(...some);
    if (some.length < CARDS_A_READ) return cards;
  }
}
