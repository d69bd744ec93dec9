// Released in 0.1.0, and so frozen. Times are milliseconds since 1970; days are local dates.
export const FORMAT_1 = [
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
  `CREATE INDEX card_by_state ON card (state, due_at)`,
  `CREATE INDEX card_by_due_day ON card (due_at) WHERE interval_days > 0`,
  `CREATE TABLE review_log (
      id INTEGER PRIMARY KEY,
      card_id INTEGER NOT NULL,
      grade INTEGER NOT NULL,
      reviewed_at INTEGER NOT NULL,
      day TEXT NOT NULL,
      prev_interval INTEGER NOT NULL,
      new_interval INTEGER NOT NULL
    )`,
  `CREATE INDEX review_log_by_card ON review_log (card_id)`,
  `CREATE TABLE lesson_progress (
      lesson_id TEXT PRIMARY KEY,
      position INTEGER NOT NULL DEFAULT 0,
      furthest INTEGER NOT NULL DEFAULT 0,
      opened_at INTEGER NOT NULL,
      completed_at INTEGER
    ) WITHOUT ROWID`,
  `CREATE TABLE due_tally (slot INTEGER PRIMARY KEY, cards INTEGER NOT NULL)`,
  `CREATE TRIGGER card_added AFTER INSERT ON card WHEN NEW.interval_days > 0
      BEGIN
      INSERT OR IGNORE INTO due_tally SELECT NEW.due_at / 900000, 0 WHERE NEW.interval_days > 0;
      UPDATE due_tally SET cards = cards + 1
        WHERE slot = NEW.due_at / 900000 AND NEW.interval_days > 0;
      DELETE FROM due_tally WHERE slot = NEW.due_at / 900000 AND cards = 0; END`,
  `CREATE TRIGGER card_changed AFTER UPDATE ON card
      BEGIN
      INSERT OR IGNORE INTO due_tally SELECT OLD.due_at / 900000, 0 WHERE OLD.interval_days > 0;
      UPDATE due_tally SET cards = cards - 1
        WHERE slot = OLD.due_at / 900000 AND OLD.interval_days > 0;
      DELETE FROM due_tally WHERE slot = OLD.due_at / 900000 AND cards = 0;
      INSERT OR IGNORE INTO due_tally SELECT NEW.due_at / 900000, 0 WHERE NEW.interval_days > 0;
      UPDATE due_tally SET cards = cards + 1
        WHERE slot = NEW.due_at / 900000 AND NEW.interval_days > 0;
      DELETE FROM due_tally WHERE slot = NEW.due_at / 900000 AND cards = 0; END`,
  `CREATE TRIGGER card_removed AFTER DELETE ON card BEGIN
      INSERT OR IGNORE INTO due_tally SELECT OLD.due_at / 900000, 0 WHERE OLD.interval_days > 0;
      UPDATE due_tally SET cards = cards - 1
        WHERE slot = OLD.due_at / 900000 AND OLD.interval_days > 0;
      DELETE FROM due_tally WHERE slot = OLD.due_at / 900000 AND cards = 0; END`,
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
];
