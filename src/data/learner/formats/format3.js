// Released in 0.3.0, and so frozen. docs/architecture.md says how to change a format.
const ITEMS_AND_CARDS = [
  'ALTER TABLE card RENAME TO card_2',
  `CREATE TABLE item (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    headword TEXT NOT NULL,
    reading TEXT NOT NULL,
    meaning TEXT NOT NULL,
    spelling TEXT,
    sense TEXT,
    sentence TEXT,
    translation TEXT,
    note TEXT,
    origin TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    UNIQUE (kind, key)
  )`,
  `CREATE TABLE card (
    id INTEGER PRIMARY KEY,
    item_id INTEGER NOT NULL,
    way TEXT NOT NULL,
    priority INTEGER NOT NULL,
    suspended INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL,
    interval_days INTEGER NOT NULL,
    reps INTEGER NOT NULL,
    lapses INTEGER NOT NULL,
    due_at INTEGER NOT NULL,
    introduced_at INTEGER,
    graded_at INTEGER,
    ease INTEGER,
    stability REAL,
    difficulty REAL,
    known_at INTEGER,
    marking INTEGER,
    UNIQUE (item_id, way)
  )`,
  // Format 2 showed that "I know this" had made a card by giving it the same time twice.
  `INSERT INTO item (id, kind, key, headword, reading, meaning, sense, sentence, note, created_at, origin)
    SELECT id, kind, key, headword, reading, meaning, sense, sentence, note, created_at,
      CASE WHEN source = 1 THEN 'import' WHEN known_at = created_at THEN 'known'
        WHEN source = 0 THEN 'learner' ELSE 'lesson' END
    FROM card_2`,
  `INSERT INTO card (id, item_id, way, priority, suspended, state, interval_days, reps, lapses, due_at,
      introduced_at, ease, known_at, marking, graded_at)
    SELECT id, id, 'recognise', source, suspended, state, interval_days, reps, lapses, due_at,
      introduced_at, ease, known_at, known_at,
      (SELECT reviewed_at FROM review_log WHERE card_id = card_2.id AND reps > 0 ORDER BY id DESC LIMIT 1)
    FROM card_2`,
  'DROP TABLE card_2',
  'DROP TABLE due_tally',
  'CREATE INDEX item_by_reading ON item (reading)',
  "CREATE INDEX card_new ON card (priority, due_at) WHERE state = 'new' AND suspended = 0",
  "CREATE INDEX card_missed ON card (due_at) WHERE state = 'relearning' AND suspended = 0",
  'CREATE INDEX card_by_due_day ON card (due_at) WHERE interval_days > 0 AND suspended = 0',
  'CREATE INDEX card_by_last_grade ON card (graded_at)',
  'CREATE INDEX card_by_lapses ON card (lapses)',
  "CREATE INDEX card_by_standing ON card (2 * suspended + (state = 'new'), due_at)",

  'ALTER TABLE review_log ADD COLUMN prev_state TEXT',
  "ALTER TABLE review_log ADD COLUMN scheduler TEXT NOT NULL DEFAULT 'sm2'",
  'ALTER TABLE review_log ADD COLUMN took_ms INTEGER',
];

const REVISION = [
  `CREATE TABLE revision (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    owed INTEGER NOT NULL,
    missed_at INTEGER NOT NULL,
    right_at INTEGER,
    PRIMARY KEY (kind, key)
  ) WITHOUT ROWID`,
  // Lapses and mistakes, less the run of right answers, unless a lapse came after that run.
  `INSERT INTO revision
    SELECT kind, key, sum(owed), 0, max(right_at) FROM (
      SELECT kind, key, lapses AS owed, NULL AS right_at FROM card JOIN item ON item.id = item_id
      UNION ALL
      SELECT kind, key, mistakes - run, CASE WHEN run > 0 THEN answered_at END FROM (
        SELECT *, right_in_a_row * (NOT EXISTS (
          SELECT 1 FROM item CROSS JOIN review_log ON card_id = item.id
            WHERE item.kind = answer_tally.kind AND item.key = answer_tally.key
              AND grade = 1 AND +reviewed_at > answered_at)) AS run
        FROM answer_tally WHERE kind <> 'kana'))
    GROUP BY kind, key HAVING sum(owed) > 0`,
  'CREATE INDEX revision_by_owed ON revision (owed)',
  'DROP INDEX answer_tally_weak',
];

const LISTS = [
  `CREATE TABLE list (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  `CREATE TABLE list_item (
    list_id INTEGER NOT NULL,
    item_id INTEGER NOT NULL,
    position INTEGER NOT NULL,
    PRIMARY KEY (list_id, item_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX list_item_by_item ON list_item (item_id)',
  `CREATE TABLE recent_lookup (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    at INTEGER NOT NULL,
    PRIMARY KEY (kind, key)
  ) WITHOUT ROWID`,
];

const DOCUMENTS = [
  // A restore could bring in any level, which then crashed the shelf.
  "UPDATE article SET level = NULL WHERE level NOT IN ('N5', 'N4', 'N3', 'N2', 'N1')",
  `CREATE TABLE document (
    id INTEGER PRIMARY KEY,
    title TEXT NOT NULL,
    author TEXT,
    format TEXT NOT NULL,
    added_at INTEGER NOT NULL
  )`,
  `CREATE TABLE document_section (
    document_id INTEGER NOT NULL,
    position INTEGER NOT NULL,
    title TEXT,
    characters INTEGER NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (document_id, position)
  )`,
  `CREATE TABLE reading_place (
    source TEXT NOT NULL,
    id TEXT NOT NULL,
    section INTEGER NOT NULL,
    position INTEGER NOT NULL,
    opened_at INTEGER NOT NULL,
    PRIMARY KEY (source, id)
  ) WITHOUT ROWID`,
];

const EXAMS = [
  'ALTER TABLE test_attempt ADD COLUMN left_out TEXT',
  `UPDATE test_attempt SET left_out = '["Listening"]' WHERE track = 'JFT' AND finished_at IS NOT NULL
    AND NOT EXISTS (SELECT 1 FROM test_answer WHERE attempt_id = test_attempt.id AND type = 'listening')`,
  `CREATE TABLE exam (
    id INTEGER PRIMARY KEY,
    track TEXT NOT NULL,
    paper INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    finished_at INTEGER
  )`,
  `CREATE TABLE exam_section (
    exam_id INTEGER NOT NULL,
    section TEXT NOT NULL,
    position INTEGER NOT NULL DEFAULT 0,
    used_ms INTEGER NOT NULL DEFAULT 0,
    started_at INTEGER,
    finished_at INTEGER,
    is_left_out INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (exam_id, section)
  ) WITHOUT ROWID`,
  `CREATE TABLE exam_answer (
    exam_id INTEGER NOT NULL,
    question_id TEXT NOT NULL,
    section TEXT NOT NULL,
    type TEXT NOT NULL,
    chosen TEXT,
    correct INTEGER NOT NULL DEFAULT 0,
    flagged INTEGER NOT NULL DEFAULT 0,
    plays INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (exam_id, question_id)
  ) WITHOUT ROWID`,
];

const PLAN = [
  `CREATE TABLE plan (
    track TEXT PRIMARY KEY,
    exam_day TEXT NOT NULL,
    minutes_a_day INTEGER,
    made_at INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE placement (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    track TEXT NOT NULL,
    lesson_id TEXT,
    known_items INTEGER NOT NULL,
    taken_at INTEGER NOT NULL
  )`,
  `CREATE TABLE day_step (
    day TEXT NOT NULL,
    step TEXT NOT NULL,
    times INTEGER NOT NULL,
    PRIMARY KEY (day, step)
  ) WITHOUT ROWID`,
];

export const FORMAT_3 = [ITEMS_AND_CARDS, REVISION, LISTS, DOCUMENTS, EXAMS, PLAN].flat();
