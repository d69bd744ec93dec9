import snakeCase from 'lodash/snakeCase.js';
import { FIRST_WAY } from '../../core/review/ways.js';
import { newSchedule, SCHEDULE_FIELDS } from '../../core/review/scheduler.js';
import { writeIn } from '../database.js';

/**
 * @import { Database, Statement } from '../database.js'
 * @import { Item } from '../../core/item.js'
 * @import { Card } from '../../core/review/card.js'
 * @import { Schedule } from '../../core/review/schedule.js'
 */

/** The scheduler says what a schedule holds, and each of its fields has a column. */
export const SCHEDULE_COLUMNS = SCHEDULE_FIELDS.map(snakeCase);

/** @param {Schedule} schedule */
export const scheduleValues = (schedule) => SCHEDULE_FIELDS.map((field) => schedule[field]);

export const SET_SCHEDULE = SCHEDULE_COLUMNS.map((column) => `${column} = ?`).join(', ');

export const CARD_COLUMNS = `card.id AS id, item_id AS deckId, kind, key, headword, reading, meaning,
  spelling, sense, sentence, translation, note, way, suspended,
  ${SCHEDULE_FIELDS.map((field) => `${snakeCase(field)} AS ${field}`).join(', ')}`;

/** An item's first card stands for it in lists and counts. */
export const IS_FIRST_CARD = `item.id = item_id AND way = '${FIRST_WAY}'`;

/** CROSS makes SQLite find the items first. */
export const ITEMS_WITH_CARD = `item CROSS JOIN card ON ${IS_FIRST_CARD}`;

export const SELECT_CARDS = `SELECT ${CARD_COLUMNS} FROM card CROSS JOIN item ON item.id = item_id`;

/** 0 for a card that is begun, 1 for a new one, and more for a suspended one. It has an index. */
export const STANDING = "2 * suspended + (state = 'new')";

/** Marked as known, and not graded since. */
export const IS_KNOWN = 'known_at IS NOT NULL AND reps = 0';

/** "I know this" changes no card that has earned a schedule, nor one that would never come back. */
export const IS_MARKABLE = "state = 'new' AND suspended = 0";

/** @param {Schedule & { id: number }} card @returns {Statement} */
export const updateSchedule = (card) => [
  `UPDATE card SET ${SET_SCHEDULE} WHERE id = ?`,
  [...scheduleValues(card), card.id],
];

const LOGS_OF_CARDS = 'card AS logged CROSS JOIN review_log ON card_id = logged.id';

/**
 * A first card with its item's past. `reviews` counts those of every way, and from before a reset.
 * @typedef {Card & { createdAt: number, knownAt: number | null, reviews: number, isKnown: 0 | 1, isMarkable: 0 | 1 }} StoredCard
 */

/** @param {Database} db @param {Item} item @returns {Promise<StoredCard | null>} Its first card. */
export async function getCard(db, { kind, key }) {
  const [card] = await db.query(
    `SELECT ${CARD_COLUMNS}, created_at AS createdAt, known_at AS knownAt, ${IS_KNOWN} AS isKnown,
      ${IS_MARKABLE} AS isMarkable, (SELECT count(*) FROM ${LOGS_OF_CARDS} WHERE logged.item_id = item.id) AS reviews
      FROM ${ITEMS_WITH_CARD} WHERE kind = ? AND key = ?`,
    [kind, key],
  );
  return card ?? null;
}

/** An id can pass to another card, so the item must be the same too. @param {Database} db @param {Card} card @returns {Promise<Card | undefined>} */
export const getCardById = async (db, { id, kind, key }) =>
  (
    await db.query(`${SELECT_CARDS} WHERE card.id = ? AND kind = ? AND key = ?`, [id, kind, key])
  )[0];

/** @param {Database} db @param {number} deckId @returns {Promise<Card[]>} */
export const getFurtherCards = (db, deckId) =>
  db.query(`${SELECT_CARDS} WHERE item_id = ? AND way <> '${FIRST_WAY}' ORDER BY card.id`, [
    deckId,
  ]);

/**
 * @param {Database} db @param {number} deckId @param {number} count
 * @returns {Promise<{ id: number, way: Card['way'], grade: number, at: number, day: string, newInterval: number }[]>} The latest first.
 */
export const getHistory = (db, deckId, count) =>
  db.query(
    `SELECT review_log.id AS id, way, grade, reviewed_at AS at, day, new_interval AS newInterval
      FROM ${LOGS_OF_CARDS} WHERE item_id = ? ORDER BY reviewed_at DESC, review_log.id DESC LIMIT ?`,
    [deckId, count],
  );

/**
 * The reviews since the card was last new, as far as they were logged.
 * @param {Database} db @param {Card} card
 * @returns {Promise<import('../../core/review/schedule.js').PastReview[]>} The oldest first.
 */
export async function getPastReviews(db, { id, reps }) {
  const latestFirst = await db.query(
    `SELECT grade, day, prev_interval AS prevInterval FROM review_log WHERE card_id = ?
      ORDER BY reviewed_at DESC, id DESC LIMIT ?`,
    [id, reps],
  );
  return latestFirst.reverse();
}

/** It comes back as a card of one day. @param {Database} db @param {number} cardId @param {number} dueAt */
export const restCard = (db, cardId, dueAt) =>
  db.batch([
    [
      "UPDATE card SET state = 'review', interval_days = 1, due_at = ? WHERE id = ?",
      [dueAt, cardId],
    ],
  ]);

/** @param {Database} db @param {number[]} deckIds @param {boolean} isSuspended */
export const suspendCards = (db, deckIds, isSuspended) =>
  db.batch(writeIn('UPDATE card SET suspended = ? WHERE item_id', deckIds, [Number(isSuspended)]));

/**
 * Their logs stay, since those reviews did happen. Their lapses go, and so does what Daily revision
 * held against them.
 * @param {Database} db @param {number[]} deckIds @param {number} now
 */
export const resetCards = (db, deckIds, now) =>
  db.batch([
    ...writeIn(
      `UPDATE card SET ${SET_SCHEDULE}, known_at = NULL, marking = NULL WHERE item_id`,
      deckIds,
      scheduleValues(newSchedule(now)),
    ),
    ...writeIn(
      `DELETE FROM revision
        WHERE (SELECT id FROM item WHERE item.kind = revision.kind AND item.key = revision.key)`,
      deckIds,
    ),
  ]);
