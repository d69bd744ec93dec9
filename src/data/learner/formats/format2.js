// Released in 0.2.0, and so frozen. docs/architecture.md says how to change a format.
export const FORMAT_2 = [
  'ALTER TABLE card RENAME TO card_1',
  `CREATE TABLE card (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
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
    introduced_at INTEGER,
    source INTEGER NOT NULL,
    suspended INTEGER NOT NULL DEFAULT 0,
    known_at INTEGER,
    sense TEXT,
    sentence TEXT,
    note TEXT,
    UNIQUE (kind, key)
  )`,
  // Format 1 does not say where a card came from. As a lesson's, all keep their order.
  `INSERT INTO card (id, kind, key, headword, reading, meaning, created_at, state, ease,
      interval_days, reps, lapses, due_at, introduced_at, source)
    SELECT id, 'word', CAST(entry_id AS TEXT), headword, reading, meaning, created_at, state, ease,
      interval_days, reps, lapses, due_at, introduced_at, 2 FROM card_1`,
  'DROP TABLE card_1',
  "CREATE INDEX card_new ON card (source, due_at) WHERE state = 'new' AND suspended = 0",
  "CREATE INDEX card_missed ON card (due_at) WHERE state = 'relearning' AND suspended = 0",
  'CREATE INDEX card_by_due_day ON card (due_at) WHERE interval_days > 0 AND suspended = 0',
  'CREATE INDEX card_by_lapses ON card (lapses)',
  'CREATE INDEX card_by_reading ON card (reading)',
  "CREATE INDEX card_by_standing ON card (2 * suspended + (state = 'new'), due_at)",

  `CREATE TRIGGER card_added AFTER INSERT ON card
    WHEN NEW.interval_days > 0 AND NEW.suspended = 0 BEGIN
    INSERT OR IGNORE INTO due_tally VALUES (NEW.due_at / 900000, 0);
    UPDATE due_tally SET cards = cards + 1 WHERE slot = NEW.due_at / 900000;
  END`,
  `CREATE TRIGGER card_left_slot AFTER UPDATE OF due_at, interval_days, suspended ON card
    WHEN OLD.interval_days > 0 AND OLD.suspended = 0 BEGIN
    UPDATE due_tally SET cards = cards - 1 WHERE slot = OLD.due_at / 900000;
    DELETE FROM due_tally WHERE slot = OLD.due_at / 900000 AND cards = 0;
  END`,
  `CREATE TRIGGER card_took_slot AFTER UPDATE OF due_at, interval_days, suspended ON card
    WHEN NEW.interval_days > 0 AND NEW.suspended = 0 BEGIN
    INSERT OR IGNORE INTO due_tally VALUES (NEW.due_at / 900000, 0);
    UPDATE due_tally SET cards = cards + 1 WHERE slot = NEW.due_at / 900000;
  END`,
  `CREATE TRIGGER card_removed AFTER DELETE ON card
    WHEN OLD.interval_days > 0 AND OLD.suspended = 0 BEGIN
    UPDATE due_tally SET cards = cards - 1 WHERE slot = OLD.due_at / 900000;
    DELETE FROM due_tally WHERE slot = OLD.due_at / 900000 AND cards = 0;
  END`,

  'CREATE INDEX review_log_by_time ON review_log (reviewed_at)',
  'ALTER TABLE lesson_progress ADD COLUMN target TEXT',

  `CREATE TABLE writing_attempt (
    id INTEGER PRIMARY KEY,
    target TEXT NOT NULL,
    correct_strokes INTEGER NOT NULL,
    total_strokes INTEGER NOT NULL,
    at INTEGER NOT NULL
  )`,
  'CREATE INDEX writing_attempt_by_target ON writing_attempt (target, at)',

  `CREATE TABLE test_attempt (
    id INTEGER PRIMARY KEY,
    track TEXT NOT NULL,
    question_count INTEGER NOT NULL,
    timed INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    finished_at INTEGER,
    score INTEGER NOT NULL DEFAULT 0,
    passed INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX test_attempt_by_track ON test_attempt (track, finished_at)',
  `CREATE TABLE test_answer (
    attempt_id INTEGER NOT NULL,
    position INTEGER NOT NULL,
    kind TEXT,
    key TEXT,
    type TEXT NOT NULL,
    question TEXT NOT NULL,
    chosen TEXT,
    correct INTEGER NOT NULL,
    PRIMARY KEY (attempt_id, position)
  )`,
  `CREATE TABLE answer_tally (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    answers INTEGER NOT NULL DEFAULT 0,
    mistakes INTEGER NOT NULL DEFAULT 0,
    right_in_a_row INTEGER NOT NULL DEFAULT 0,
    answered_at INTEGER NOT NULL,
    PRIMARY KEY (kind, key)
  ) WITHOUT ROWID`,
  'CREATE INDEX answer_tally_weak ON answer_tally (mistakes) WHERE mistakes > right_in_a_row',

  `CREATE TABLE article (
    source TEXT NOT NULL,
    id TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    body_ruby TEXT,
    published_at INTEGER NOT NULL,
    level TEXT,
    fetched_at INTEGER NOT NULL,
    read INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (source, id)
  )`,
  `CREATE TABLE reading_progress (
    reading_id TEXT PRIMARY KEY,
    read_at INTEGER NOT NULL
  ) WITHOUT ROWID`,
];
