import { newSchedule } from '../../core/scheduler.js';

/**
 * @import { Database, Statement } from '../database.js'
 * @import { Card, CardFace, Schedule } from '../../core/scheduler.js'
 */

export const CARD_COLUMNS = `id, entry_id AS entryId, headword, reading, meaning, state, ease,
  interval_days AS intervalDays, reps, lapses, due_at AS dueAt, introduced_at AS introducedAt`;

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
 * @param {CardFace} face @param {number} now
 * @returns {Statement}
 */
export const insertCard = ({ entryId, headword, reading, meaning }, now) => [
  `INSERT OR IGNORE INTO card (entry_id, headword, reading, meaning, created_at,
    state, ease, interval_days, reps, lapses, due_at, introduced_at)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
  [entryId, headword, reading, meaning, now, ...scheduleValues(newSchedule(now))],
];

/** @param {Card} card @returns {Statement} */
export const updateSchedule = (card) => [
  `UPDATE card SET state = ?, ease = ?, interval_days = ?, reps = ?, lapses = ?, due_at = ?,
    introduced_at = ? WHERE id = ?`,
  [...scheduleValues(card), card.id],
];

/** @param {Database} db @param {CardFace} face @param {number} now */
export const addCard = (db, face, now) => db.batch([insertCard(face, now)]);

/** @param {Database} db @param {number} entryId @returns {Promise<Card | null>} */
export async function getCard(db, entryId) {
  const [card] = await db.query(`SELECT ${CARD_COLUMNS} FROM card WHERE entry_id = ?`, [entryId]);
  return card ?? null;
}

/** @param {Database} db @param {number} entryId */
export const removeCard = (db, entryId) =>
  db.batch([
    ['DELETE FROM review_log WHERE card_id = (SELECT id FROM card WHERE entry_id = ?)', [entryId]],
    ['DELETE FROM card WHERE entry_id = ?', [entryId]],
  ]);
