/** @import { Database, Statement } from '../database.js' */

/** Every time zone's midnight falls on a quarter of an hour, so such slots add up to any day. */
export const SLOT_MS = 900_000;

/** @param {'NEW' | 'OLD'} row @param {'+' | '-'} sign */
const tallyDue = (row, sign) => `
  INSERT OR IGNORE INTO due_tally SELECT ${row}.due_at / ${SLOT_MS}, 0 WHERE ${row}.interval_days > 0;
  UPDATE due_tally SET cards = cards ${sign} 1
    WHERE slot = ${row}.due_at / ${SLOT_MS} AND ${row}.interval_days > 0;
  DELETE FROM due_tally WHERE slot = ${row}.due_at / ${SLOT_MS} AND cards = 0;`;

/**
 * Step N takes a file from format N - 1 to format N. A released step never changes: add another.
 * Times are milliseconds since 1970; days are local dates.
 */
const MIGRATIONS = [
  [
    `CREATE TABLE card (
      id INTEGER PRIMARY KEY,
      entry_id INTEGER NOT NULL UNIQUE,
      headword TEXT NOT NULL,
      reading TEXT NOT NULL,
      meaning TEXT NOT NULL,
      created_at INTEGER NOT NULL,
      state TEXT NOT NULL,
      ease INTEGER NOT NULL,
      interval_days INTEGER NOT NULL,
      reps INTEGER NOT NULL,
      lapses INTEGER NOT NULL,
      due_at INTEGER NOT NULL,
      introduced_at INTEGER
    )`,
    'CREATE INDEX card_by_state ON card (state, due_at)',
    'CREATE INDEX card_by_due_day ON card (due_at) WHERE interval_days > 0',
    `CREATE TABLE review_log (
      id INTEGER PRIMARY KEY,
      card_id INTEGER NOT NULL,
      grade INTEGER NOT NULL,
      reviewed_at INTEGER NOT NULL,
      day TEXT NOT NULL,
      prev_interval INTEGER NOT NULL,
      new_interval INTEGER NOT NULL
    )`,
    'CREATE INDEX review_log_by_card ON review_log (card_id)',
    `CREATE TABLE lesson_progress (
      lesson_id TEXT PRIMARY KEY,
      position INTEGER NOT NULL DEFAULT 0,
      furthest INTEGER NOT NULL DEFAULT 0,
      opened_at INTEGER NOT NULL,
      completed_at INTEGER
    ) WITHOUT ROWID`,

    // Two running totals keep Home and the chart as quick after ten years as after ten days.
    'CREATE TABLE due_tally (slot INTEGER PRIMARY KEY, cards INTEGER NOT NULL)',
    `CREATE TRIGGER card_added AFTER INSERT ON card WHEN NEW.interval_days > 0
      BEGIN ${tallyDue('NEW', '+')} END`,
    `CREATE TRIGGER card_changed AFTER UPDATE ON card
      BEGIN ${tallyDue('OLD', '-')} ${tallyDue('NEW', '+')} END`,
    `CREATE TRIGGER card_removed AFTER DELETE ON card BEGIN ${tallyDue('OLD', '-')} END`,
    `CREATE TABLE day_tally (
      day TEXT PRIMARY KEY,
      reviews INTEGER NOT NULL DEFAULT 0,
      correct INTEGER NOT NULL DEFAULT 0,
      introduced INTEGER NOT NULL DEFAULT 0
    ) WITHOUT ROWID`,
    `CREATE TRIGGER review_logged AFTER INSERT ON review_log BEGIN
      INSERT OR IGNORE INTO day_tally (day) VALUES (NEW.day);
      UPDATE day_tally SET reviews = reviews + 1, correct = correct + (NEW.grade > 1)
        WHERE day = NEW.day;
    END`,
    `CREATE TRIGGER review_removed AFTER DELETE ON review_log BEGIN
      UPDATE day_tally SET reviews = reviews - 1, correct = correct - (OLD.grade > 1)
        WHERE day = OLD.day;
      DELETE FROM day_tally WHERE day = OLD.day AND reviews = 0 AND introduced = 0;
    END`,
  ],
];

export class NewerFormatError extends Error {}

/**
 * Brings a learner file up to the present format, in one transaction.
 * @param {Database} db
 */
export async function migrate(db) {
  const [{ user_version: format }] = await db.query('PRAGMA user_version');
  if (format > MIGRATIONS.length) {
    throw new NewerFormatError(
      `The file has format ${format}; this app reads ${MIGRATIONS.length}.`,
    );
  }
  if (format === MIGRATIONS.length) return;
  const steps = [...MIGRATIONS.slice(format).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await db.batch(steps.map((sql) => /** @type {Statement} */ ([sql])));
}
