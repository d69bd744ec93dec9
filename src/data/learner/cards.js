import groupBy from 'lodash/groupBy.js';
import { itemId } from '../../core/item.js';
import { newSchedule } from '../../core/review/scheduler.js';
import { selectIn } from '../database.js';

/**
 * @import { Database, Statement } from '../database.js'
 * @import { Item } from '../../core/item.js'
 * @import { Card, NewCard, Source } from '../../core/review/card.js'
 * @import { Schedule } from '../../core/review/scheduler.js'
 */

export const CARD_COLUMNS = `id, kind, key, headword, reading, meaning, sense, sentence, note,
  suspended, state, ease, interval_days AS intervalDays, reps, lapses, due_at AS dueAt,
  introduced_at AS introducedAt`;

/** @param {Schedule} card */
const scheduleValues = (card) => [
  card.state,
  card.ease,
  card.intervalDays,
  card.reps,
  card.lapses,
  card.dueAt,
  card.introducedAt,
];

/**
 * Leaves a card that is already there as it is.
 * @param {NewCard} card @param {Source} source @param {number} now
 * @returns {Statement}
 */
export const insertCard = (card, source, now) => [
  `INSERT OR IGNORE INTO card (kind, key, headword, reading, meaning, sense, sentence, note, source,
    created_at, state, ease, interval_days, reps, lapses, due_at, introduced_at)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
  [
    ...[card.kind, card.key, card.headword, card.reading, card.meaning],
    ...[card.sense ?? null, card.sentence ?? null, card.note ?? null, source, now],
    ...scheduleValues(newSchedule(now)),
  ],
];

/** @param {Schedule & { id: number }} card @returns {Statement} */
export const updateSchedule = (card) => [
  `UPDATE card SET state = ?, ease = ?, interval_days = ?, reps = ?, lapses = ?, due_at = ?,
    introduced_at = ? WHERE id = ?`,
  [...scheduleValues(card), card.id],
];

/**
 * Which of the items have a card.
 * @param {Database} db @param {Item[]} items
 * @returns {Promise<Set<string>>} By `itemId`.
 */
export async function findInDeck(db, items) {
  const found = new Set();
  for (const [kind, ofKind] of Object.entries(groupBy(items, 'kind'))) {
    // One text costs much less to hand over than a row for each of a level's words.
    const rows = await selectIn(
      db,
      "SELECT group_concat(key, '\t') AS keys FROM card WHERE kind = ? AND key",
      ofKind.map(({ key }) => key),
      [kind],
    );
    for (const key of rows.flatMap(({ keys }) => keys?.split('\t') ?? [])) {
      found.add(itemId({ kind: ofKind[0].kind, key }));
    }
  }
  return found;
}

/**
 * @template {Item} T
 * @param {Database} db @param {T[]} items
 */
export async function withoutCards(db, items) {
  const inDeck = await findInDeck(db, items);
  return items.filter((item) => !inDeck.has(itemId(item)));
}

/** @param {Database} db @param {NewCard[]} cards @param {Source} source @param {number} now */
export const addCards = (db, cards, source, now) =>
  db.batch(cards.map((card) => insertCard(card, source, now)));

/** @param {Database} db @param {Item} item @returns {Promise<Card | null>} */
export async function getCard(db, { kind, key }) {
  const sql = `SELECT ${CARD_COLUMNS} FROM card WHERE kind = ? AND key = ?`;
  return (await db.query(sql, [kind, key]))[0] ?? null;
}

/** @param {Database} db @param {number[]} cardIds */
export const removeCards = (db, cardIds) =>
  db.batch(
    cardIds.flatMap((id) => [
      ['DELETE FROM review_log WHERE card_id = ?', [id]],
      ['DELETE FROM card WHERE id = ?', [id]],
    ]),
  );
