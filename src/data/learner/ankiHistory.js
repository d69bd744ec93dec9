// Stores what an Anki package brings, all in one write, and takes it back.
import chunk from 'lodash/chunk.js';
import { hasLongerHistory } from '../../core/anki/cards.js';
import { dayOf, startOfDay } from '../../core/days.js';
import { itemId } from '../../core/item.js';
import { PRIORITY_OF } from '../../core/review/card.js';
import { FIRST_WAY } from '../../core/review/ways.js';
import { insertRows, selectIn, writeIn } from '../database.js';
import { SCHEDULE_COLUMNS, scheduleValues } from './cards.js';
import { FURTHER_PRIORITY } from './furtherCards.js';
import { selectFor } from './itemKeys.js';
import { deleteItems, insertBareItems, notInDeck } from './items.js';
import { deleteLists, getLists, putInList } from './lists.js';

/**
 * @import { AnkiItem } from '../../core/anki/history.js'
 * @import { AnkiReview } from '../anki/collection.js'
 * @import { Database, SqlValue, Statement } from '../database.js'
 *
 * @typedef {{ id: number, item: AnkiItem, way: string, card: import('../../core/anki/cards.js').AnkiCard }} Arrival
 *
 * What undoing needs. Everything with an id above `last`'s came with the package.
 * @typedef {object} AnkiReceipt
 * @property {number} added
 * @property {number} updated Cards of the deck that took Anki's longer history.
 * @property {boolean} hasRecallCards
 * @property {{ item: number, card: number, list: number }} last
 * @property {Record<'card' | 'review_log' | 'list_item', Record<string, SqlValue>[]>} replaced
 */

const ROWS_A_STATEMENT = 400;

/** Anki's cards that the deck lacks, or has with a shorter history. @param {Database} db @param {AnkiItem[]} items */
async function findWinners(db, items) {
  const rows = await selectFor(
    db,
    `SELECT kind, key, card.id AS id, way, state, (SELECT count(*) FROM review_log WHERE card_id = card.id) AS reviews
      FROM item CROSS JOIN card ON item_id = item.id`,
    items,
  );
  const stored = new Map(rows.map((row) => [`${row.way} ${itemId(row)}`, row]));
  return items.flatMap((item) =>
    [...item.cards].flatMap(([way, card]) => {
      const own = stored.get(`${way} ${itemId(item)}`);
      const wins = !own || hasLongerHistory(card, { reviews: own.reviews, schedule: own });
      return wins ? { item, way, card, replacedId: own?.id } : [];
    }),
  );
}

/** Numbers stand in the text, since binding millions of them is most of the wait. @param {SqlValue} value A number, or a name of ours. */
const literal = (value) => (typeof value === 'string' ? `'${value}'` : String(value));

/** @param {Arrival[]} arrivals @returns {Statement[]} */
const insertCards = (arrivals) =>
  chunk(arrivals, ROWS_A_STATEMENT).map((some) => {
    const rows = some.map(({ id, way, card }) => {
      const priority = way === FIRST_WAY ? PRIORITY_OF.import : FURTHER_PRIORITY;
      const values = [
        id,
        way,
        priority,
        Number(card.isSuspended),
        ...scheduleValues(card.schedule),
      ];
      return `((SELECT id FROM item WHERE kind = ? AND key = ?), ${values.map(literal)})`;
    });
    return [
      `INSERT INTO card (item_id, id, way, priority, suspended, ${SCHEDULE_COLUMNS}) VALUES ${rows}`,
      some.flatMap(({ item }) => [item.kind, item.key]),
    ];
  });

/** @param {Arrival[]} arrivals @param {AsyncIterable<AnkiReview[]>} reviews The oldest first. */
async function insertReviews(arrivals, reviews) {
  const ids = new Map(arrivals.map(({ id, card }) => [card.id, id]));
  /** @type {Statement[]} */
  const statements = [];
  let [day, dayEnd] = ['', -Infinity];
  for await (const page of reviews) {
    for (const some of chunk(
      page.filter(({ cardId }) => ids.has(cardId)),
      ROWS_A_STATEMENT,
    )) {
      const rows = some.map(({ cardId, grade, at, state, before, after, tookMs }) => {
        if (at >= dayEnd) [day, dayEnd] = [dayOf(at), startOfDay(dayOf(at), 1)];
        return `(${ids.get(cardId)},${grade},${at},'${day}','${state}',${before},${after},'anki',${tookMs})`;
      });
      // No row can conflict. OR IGNORE spares SQLite a copy of each page that a statement changes.
      statements.push([
        `INSERT OR IGNORE INTO review_log (card_id, grade, reviewed_at, day, prev_state, prev_interval, new_interval,
          scheduler, took_ms) VALUES ${rows}`,
      ]);
    }
  }
  return statements;
}

/**
 * @param {Database} db @param {AnkiItem[]} items @param {AsyncIterable<AnkiReview[]>} reviews @param {number} now
 * @returns {Promise<AnkiReceipt>}
 */
export async function saveAnkiItems(db, items, reviews, now) {
  const [last] = await db.query(
    `SELECT ${['item', 'card', 'list'].map((table) => `(SELECT coalesce(max(id), 0) FROM ${table}) AS ${table}`)}`,
  );
  const added = await notInDeck(db, items);
  const winners = await findWinners(db, items);
  const arrivals = winners.map((winner, at) => ({ ...winner, id: last.card + at + 1 }));
  const replacedIds = winners.flatMap(({ replacedId }) => replacedId ?? []);
  const replaced = {
    card: await selectIn(db, 'SELECT * FROM card WHERE id', replacedIds),
    review_log: await selectIn(db, 'SELECT * FROM review_log WHERE card_id', replacedIds),
    list_item: await db.query('SELECT * FROM list_item'),
  };
  const decks = [...new Set(items.flatMap((item) => item.decks))];
  await db.batch([
    ...insertBareItems(added, 'import', now),
    ...writeIn('DELETE FROM review_log WHERE card_id', replacedIds),
    // On Android's oldest SQLite, REPLACE damages an index on an expression.
    ...writeIn('DELETE FROM card WHERE id', replacedIds),
    ...insertCards(arrivals),
    ...(await insertReviews(arrivals, reviews)),
    ...decks.flatMap((deck) =>
      putInList(
        deck,
        items.filter((item) => item.decks.includes(deck)),
        now,
      ),
    ),
  ]);
  const hasRecallCards = arrivals.some(({ way }) => way === 'recall');
  return { added: added.length, updated: replacedIds.length, hasRecallCards, last, replaced };
}

/** @param {Database} db @param {AnkiReceipt} receipt */
export async function undoAnkiItems(db, { last, replaced }) {
  const added = await db.query('SELECT id FROM item WHERE id > ?', [last.item]);
  const lists = (await getLists(db)).filter(({ id }) => id > last.list);
  await db.batch([
    ...deleteItems(added.map(({ id }) => id)),
    ['DELETE FROM review_log WHERE card_id > ?', [last.card]],
    ['DELETE FROM card WHERE id > ?', [last.card]],
    ...deleteLists(lists.map(({ id }) => id)),
    ['DELETE FROM list_item'],
    ...Object.entries(replaced).flatMap(([table, rows]) =>
      insertRows(table, Object.keys(rows[0] ?? {}), rows.map(Object.values)),
    ),
  ]);
}
