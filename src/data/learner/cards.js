import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { itemId } from '../../core/item.js';
import { newSchedule } from '../../core/review/scheduler.js';
import { marksFor, MAX_PARAMETERS, selectIn } from '../database.js';

/**
 * @import { Database, SqlValue, Statement } from '../database.js'
 * @import { Item } from '../../core/item.js'
 * @import { Card, NewCard, Source } from '../../core/review/card.js'
 * @import { Schedule } from '../../core/review/scheduler.js'
 */

export const CARD_COLUMNS = `id, kind, key, headword, reading, meaning, sense, sentence, note,
  suspended, state, ease, interval_days AS intervalDays, reps, lapses, due_at AS dueAt,
  introduced_at AS introducedAt`;

/** 0 for a card that is begun, 1 for a new one, and more for a suspended one. It has an index. */
export const STANDING = "2 * suspended + (state = 'new')";

/** Marked as known, and not graded since. */
export const IS_KNOWN = 'known_at IS NOT NULL AND reps = 0';

/** @param {Schedule} card */
const scheduleValues = (card) => [
  card.state,
  card.ease,
  card.intervalDays,
  card.reps,
  card.dueAt,
  card.introducedAt,
  card.lapses,
];

const SET_ALL_BUT_LAPSES =
  'state = ?, ease = ?, interval_days = ?, reps = ?, due_at = ?, introduced_at = ?';
const SET_SCHEDULE = `${SET_ALL_BUT_LAPSES}, lapses = ?`;

/**
 * Leaves the cards that are already there as they are. A phone sends each statement on its own, so
 * one holds as many cards as it can.
 * @param {(NewCard & { known?: Schedule })[]} cards @param {Source} source @param {number} now
 * @returns {Statement[]}
 */
export function insertCards(cards, source, now) {
  const rows = cards.map((card) => [
    ...[card.kind, card.key, card.headword, card.reading, card.meaning],
    ...[card.sense ?? null, card.sentence ?? null, card.note ?? null, source, now],
    ...[card.known ? now : null, ...scheduleValues(card.known ?? newSchedule(now))],
  ]);
  return chunk(rows, MAX_PARAMETERS / rows[0]?.length).map((some) => [
    `INSERT OR IGNORE INTO card (kind, key, headword, reading, meaning, sense, sentence, note, source,
      created_at, known_at, state, ease, interval_days, reps, due_at, introduced_at, lapses)
      VALUES ${some.map((row) => `(${marksFor(row)})`).join(',')}`,
    some.flat(),
  ]);
}

/**
 * Setting `lapses` writes a page of its index even for the same value, which most grades can spare.
 * @param {Schedule & { id: number }} card @param {Schedule} [before]
 * @returns {Statement}
 */
export const updateSchedule = (card, before) =>
  card.lapses === before?.lapses
    ? [
        `UPDATE card SET ${SET_ALL_BUT_LAPSES} WHERE id = ?`,
        [...scheduleValues(card).slice(0, -1), card.id],
      ]
    : [`UPDATE card SET ${SET_SCHEDULE} WHERE id = ?`, [...scheduleValues(card), card.id]];

/**
 * @param {string} write A statement that ends in the column to be matched.
 * @param {number[]} ids @param {SqlValue[]} params Those of `write` itself.
 * @returns {Statement[]}
 */
export const writeIn = (write, ids, params = []) =>
  chunk(ids, MAX_PARAMETERS - params.length).map((some) => [
    `${write} IN (${marksFor(some)})`,
    [...params, ...some],
  ]);

/**
 * Gives cards a schedule that no grade led to. A card's `known_at` equals its `created_at` only if
 * "I know this" made the card, which is how undoing that knows to remove it.
 * @param {number[]} ids @param {Schedule} schedule @param {number | null} knownAt
 */
export const reschedule = (ids, schedule, knownAt) =>
  writeIn(`UPDATE card SET ${SET_SCHEDULE}, known_at = max(?, created_at + 1) WHERE id`, ids, [
    ...scheduleValues(schedule),
    knownAt,
  ]);

/**
 * @param {Database} db @param {string} columns @param {Item[]} items
 * @returns {Promise<any[]>} Of the items' cards.
 */
export async function selectCards(db, columns, items) {
  const reads = Object.entries(groupBy(items, 'kind')).map(([kind, ofKind]) =>
    selectIn(
      db,
      `SELECT ${columns} FROM card WHERE kind = ? AND key`,
      ofKind.map(({ key }) => key),
      [kind],
    ),
  );
  return (await Promise.all(reads)).flat();
}

/** Any text as SQL. A NUL would end the statement. @param {string} text */
const literal = (text) =>
  /['\0]/.test(text)
    ? `'${text.replace(/'/g, "''").replace(/\0/g, "'||char(0)||'")}'`
    : `'${text}'`;

/**
 * A condition for the items' cards. The keys stand in the statement: a level has too many to bind.
 * @param {Item[]} items
 */
export function isAmong(items) {
  const ofKinds = Object.entries(groupBy(items, 'kind')).map(
    ([kind, ofKind]) =>
      `kind = ${literal(kind)} AND key IN (${ofKind.map(({ key }) => literal(key))})`,
  );
  return `(${ofKinds.join(' OR ') || 0})`;
}

/**
 * Which of the items have a card.
 * @param {Database} db @param {Item[]} items
 * @returns {Promise<Set<string>>} By `itemId`.
 */
export const findInDeck = async (db, items) =>
  new Set((await selectCards(db, 'kind, key', items)).map(itemId));

/**
 * @template {Item} T
 * @param {Database} db @param {T[]} items
 */
export async function withoutCards(db, items) {
  const inDeck = await findInDeck(db, items);
  return items.filter((item) => !inDeck.has(itemId(item)));
}

/** @param {Database} db @param {NewCard[]} cards @param {Source} source @param {number} now */
export const addCards = (db, cards, source, now) => db.batch(insertCards(cards, source, now));

/**
 * A card with its past. `reviews` counts those from before a reset too, which `reps` does not.
 * @typedef {Card & { createdAt: number, knownAt: number | null, isKnown: 0 | 1, reviews: number }} StoredCard
 */

const STORED_CARD = `SELECT ${CARD_COLUMNS}, created_at AS createdAt, known_at AS knownAt,
  ${IS_KNOWN} AS isKnown, (SELECT count(*) FROM review_log WHERE card_id = card.id) AS reviews
  FROM card WHERE kind = ? AND key = ?`;

/** @param {Database} db @param {Item} item @returns {Promise<StoredCard | null>} */
export const getCard = async (db, { kind, key }) =>
  (await db.query(STORED_CARD, [kind, key]))[0] ?? null;

/**
 * @param {Database} db @param {number} cardId @param {number} count
 * @returns {Promise<{ id: number, grade: number, day: string, newInterval: number }[]>} The latest first.
 */
export const getHistory = (db, cardId, count) =>
  db.query(
    `SELECT id, grade, day, new_interval AS newInterval FROM review_log WHERE card_id = ?
      ORDER BY reviewed_at DESC, id DESC LIMIT ?`,
    [cardId, count],
  );

/** @param {Database} db @param {number} cardId @param {string | null} note */
export const saveNote = (db, cardId, note) =>
  db.batch([['UPDATE card SET note = ? WHERE id = ?', [note, cardId]]]);

/** @param {Database} db @param {number[]} cardIds @param {boolean} isSuspended */
export const suspendCards = (db, cardIds, isSuspended) =>
  db.batch(writeIn('UPDATE card SET suspended = ? WHERE id', cardIds, [Number(isSuspended)]));

/** Their logs stay, since those reviews did happen. @param {Database} db @param {number[]} cardIds @param {number} now */
export const resetCards = (db, cardIds, now) =>
  db.batch(reschedule(cardIds, newSchedule(now), null));

/** @param {Database} db @param {number[]} cardIds */
export const removeCards = (db, cardIds) =>
  db.batch([
    ...writeIn('DELETE FROM review_log WHERE card_id', cardIds),
    ...writeIn('DELETE FROM card WHERE id', cardIds),
  ]);
