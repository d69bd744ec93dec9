-- A learner file of format 3, as release 0.3.0 writes it. Never edit: every release must open it.
PRAGMA user_version = 3;
BEGIN TRANSACTION;
CREATE TABLE answer_tally (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    answers INTEGER NOT NULL DEFAULT 0,
    mistakes INTEGER NOT NULL DEFAULT 0,
    right_in_a_row INTEGER NOT NULL DEFAULT 0,
    answered_at INTEGER NOT NULL,
    PRIMARY KEY (kind, key)
  ) WITHOUT ROWID;
INSERT INTO "answer_tally" VALUES('word','1',1,1,0,1803812400000);
CREATE TABLE article (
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
  );
INSERT INTO "article" VALUES('feed','1','題','本文',NULL,1803812400000,NULL,1803812400000,1);
CREATE TABLE card (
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
  );
INSERT INTO "card" VALUES(1,1,'recognise',2,0,'review',1,2,1,1804028400000,1803855600000,1803942000000,230,12.75,5.0,NULL,NULL);
INSERT INTO "card" VALUES(2,2,'recognise',2,1,'review',4,2,0,1804302000000,1803870000000,1803956400000,250,NULL,NULL,1803812400000,1);
INSERT INTO "card" VALUES(3,3,'recognise',2,0,'relearning',0,2,1,1803971400000,1803884400000,1803970800000,230,NULL,NULL,NULL,NULL);
INSERT INTO "card" VALUES(4,4,'recognise',2,0,'learning',2,1,0,1804071600000,1803898800000,1803898800000,265,NULL,NULL,NULL,NULL);
INSERT INTO "card" VALUES(5,5,'recognise',2,0,'relearning',0,1,1,1803913800000,1803913200000,1803913200000,230,NULL,NULL,NULL,NULL);
INSERT INTO "card" VALUES(7,7,'recognise',1,0,'new',0,0,0,1803812400000,NULL,NULL,250,NULL,NULL,NULL,NULL);
CREATE TABLE day_step (
    day TEXT NOT NULL,
    step TEXT NOT NULL,
    times INTEGER NOT NULL,
    PRIMARY KEY (day, step)
  ) WITHOUT ROWID;
INSERT INTO "day_step" VALUES('2027-03-02','lesson',1);
CREATE TABLE day_tally (
      day TEXT PRIMARY KEY,
      reviews INTEGER NOT NULL DEFAULT 0,
      correct INTEGER NOT NULL DEFAULT 0,
      introduced INTEGER NOT NULL DEFAULT 0
    ) WITHOUT ROWID;
INSERT INTO "day_tally" VALUES('2027-03-01',5,3,6);
INSERT INTO "day_tally" VALUES('2027-03-02',3,2,0);
CREATE TABLE document (
    id INTEGER PRIMARY KEY,
    title TEXT NOT NULL,
    author TEXT,
    format TEXT NOT NULL,
    added_at INTEGER NOT NULL
  );
INSERT INTO "document" VALUES(1,'本','作者','epub',1803812400000);
CREATE TABLE document_section (
    document_id INTEGER NOT NULL,
    position INTEGER NOT NULL,
    title TEXT,
    characters INTEGER NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (document_id, position)
  );
INSERT INTO "document_section" VALUES(1,0,'一',2,'本文');
CREATE TABLE exam (
    id INTEGER PRIMARY KEY,
    track TEXT NOT NULL,
    paper INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    finished_at INTEGER
  );
INSERT INTO "exam" VALUES(1,'N5',1,1803812400000,NULL);
CREATE TABLE exam_answer (
    exam_id INTEGER NOT NULL,
    question_id TEXT NOT NULL,
    section TEXT NOT NULL,
    type TEXT NOT NULL,
    chosen TEXT,
    correct INTEGER NOT NULL DEFAULT 0,
    flagged INTEGER NOT NULL DEFAULT 0,
    plays INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (exam_id, question_id)
  ) WITHOUT ROWID;
INSERT INTO "exam_answer" VALUES(1,'reading-1','vocabulary','reading','ご',1,1,0);
CREATE TABLE exam_section (
    exam_id INTEGER NOT NULL,
    section TEXT NOT NULL,
    position INTEGER NOT NULL DEFAULT 0,
    used_ms INTEGER NOT NULL DEFAULT 0,
    started_at INTEGER,
    finished_at INTEGER,
    is_left_out INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (exam_id, section)
  ) WITHOUT ROWID;
INSERT INTO "exam_section" VALUES(1,'vocabulary',1,9000,1803812400000,NULL,0);
CREATE TABLE item (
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
  );
INSERT INTO "item" VALUES(1,'word','1','語1','ご','word 1','ご1',NULL,NULL,'A word.',NULL,'lesson',1803812400000);
INSERT INTO "item" VALUES(2,'word','2','語2','ご','word 2',NULL,NULL,NULL,NULL,NULL,'lesson',1803812400000);
INSERT INTO "item" VALUES(3,'word','3','語3','ご','word 3',NULL,NULL,NULL,NULL,NULL,'lesson',1803812400000);
INSERT INTO "item" VALUES(4,'word','4','語4','ご','word 4',NULL,NULL,NULL,NULL,NULL,'lesson',1803812400000);
INSERT INTO "item" VALUES(5,'word','5','語5','ご','word 5',NULL,NULL,NULL,NULL,NULL,'lesson',1803812400000);
INSERT INTO "item" VALUES(7,'own','007','007','','a spy',NULL,NULL,NULL,NULL,'𠮟る''); DROP TABLE card; --
"\ <b>?1</b> ','import',1803812400000);
CREATE TABLE lesson_progress (
      lesson_id TEXT PRIMARY KEY,
      position INTEGER NOT NULL DEFAULT 0,
      furthest INTEGER NOT NULL DEFAULT 0,
      opened_at INTEGER NOT NULL,
      completed_at INTEGER
    , target TEXT) WITHOUT ROWID;
INSERT INTO "lesson_progress" VALUES('a-retired-lesson',3,3,1803812400000,NULL,'JFT');
INSERT INTO "lesson_progress" VALUES('n5-greetings',0,0,1803812400000,1803812400000,'N5');
CREATE TABLE list (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );
INSERT INTO "list" VALUES(1,'Week 1',1803812400000);
CREATE TABLE list_item (
    list_id INTEGER NOT NULL,
    item_id INTEGER NOT NULL,
    position INTEGER NOT NULL,
    PRIMARY KEY (list_id, item_id)
  ) WITHOUT ROWID;
INSERT INTO "list_item" VALUES(1,1,0);
CREATE TABLE placement (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    track TEXT NOT NULL,
    lesson_id TEXT,
    known_items INTEGER NOT NULL,
    taken_at INTEGER NOT NULL
  );
INSERT INTO "placement" VALUES(1,'word','N5','n5-numbers',60,1803812400000);
CREATE TABLE plan (
    track TEXT PRIMARY KEY,
    exam_day TEXT NOT NULL,
    minutes_a_day INTEGER,
    made_at INTEGER NOT NULL
  ) WITHOUT ROWID;
INSERT INTO "plan" VALUES('N5','2027-07-04',20,1803812400000);
CREATE TABLE reading_place (
    source TEXT NOT NULL,
    id TEXT NOT NULL,
    section INTEGER NOT NULL,
    position INTEGER NOT NULL,
    opened_at INTEGER NOT NULL,
    PRIMARY KEY (source, id)
  ) WITHOUT ROWID;
INSERT INTO "reading_place" VALUES('document','1',0,1,1803812400000);
CREATE TABLE reading_progress (
    reading_id TEXT PRIMARY KEY,
    read_at INTEGER NOT NULL
  ) WITHOUT ROWID;
INSERT INTO "reading_progress" VALUES('a-reading',1803812400000);
CREATE TABLE recent_lookup (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    at INTEGER NOT NULL,
    PRIMARY KEY (kind, key)
  ) WITHOUT ROWID;
INSERT INTO "recent_lookup" VALUES('word','1',1803812400000);
CREATE TABLE review_log (
      id INTEGER PRIMARY KEY,
      card_id INTEGER NOT NULL,
      grade INTEGER NOT NULL,
      reviewed_at INTEGER NOT NULL,
      day TEXT NOT NULL,
      prev_interval INTEGER NOT NULL,
      new_interval INTEGER NOT NULL
    , prev_state TEXT, scheduler TEXT NOT NULL DEFAULT 'sm2', took_ms INTEGER);
INSERT INTO "review_log" VALUES(1,1,1,1803855600000,'2027-03-01',0,0,'new','sm2',NULL);
INSERT INTO "review_log" VALUES(2,2,2,1803870000000,'2027-03-01',0,1,'new','sm2',NULL);
INSERT INTO "review_log" VALUES(3,3,3,1803884400000,'2027-03-01',0,1,'new','sm2',NULL);
INSERT INTO "review_log" VALUES(4,4,4,1803898800000,'2027-03-01',0,2,'new','sm2',NULL);
INSERT INTO "review_log" VALUES(5,5,1,1803913200000,'2027-03-01',0,0,'new','sm2',NULL);
INSERT INTO "review_log" VALUES(7,1,3,1803942000000,'2027-03-02',0,1,'relearning','sm2',NULL);
INSERT INTO "review_log" VALUES(8,2,4,1803956400000,'2027-03-02',1,4,'learning','sm2',NULL);
INSERT INTO "review_log" VALUES(9,3,1,1803970800000,'2027-03-02',1,0,'learning','sm2',NULL);
CREATE TABLE revision (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    owed INTEGER NOT NULL,
    missed_at INTEGER NOT NULL,
    right_at INTEGER,
    PRIMARY KEY (kind, key)
  ) WITHOUT ROWID;
INSERT INTO "revision" VALUES('word','1',2,1803812400000,NULL);
INSERT INTO "revision" VALUES('word','3',1,1803970800000,NULL);
INSERT INTO "revision" VALUES('word','5',1,1803913200000,NULL);
CREATE TABLE test_answer (
    attempt_id INTEGER NOT NULL,
    position INTEGER NOT NULL,
    kind TEXT,
    key TEXT,
    type TEXT NOT NULL,
    question TEXT NOT NULL,
    chosen TEXT,
    correct INTEGER NOT NULL,
    PRIMARY KEY (attempt_id, position)
  );
INSERT INTO "test_answer" VALUES(1,0,'word','1','meaning','{"type":"meaning","item":{"kind":"word","key":"1"},"ask":"What does it mean?","prompt":{"word":"語1"},"options":["word 1","word 2","word 3","word 4"],"optionsIn":"english","answer":0}',NULL,0);
CREATE TABLE test_attempt (
    id INTEGER PRIMARY KEY,
    track TEXT NOT NULL,
    question_count INTEGER NOT NULL,
    timed INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    finished_at INTEGER,
    score INTEGER NOT NULL DEFAULT 0,
    passed INTEGER NOT NULL DEFAULT 0
  , left_out TEXT);
INSERT INTO "test_attempt" VALUES(1,'N5',1,1,1803812400000,1803812400000,0,0,NULL);
CREATE TABLE writing_attempt (
    id INTEGER PRIMARY KEY,
    target TEXT NOT NULL,
    correct_strokes INTEGER NOT NULL,
    total_strokes INTEGER NOT NULL,
    at INTEGER NOT NULL
  );
INSERT INTO "writing_attempt" VALUES(1,'日',3,4,1803812400000);
CREATE INDEX review_log_by_card ON review_log (card_id);
CREATE TRIGGER review_logged AFTER INSERT ON review_log BEGIN
      INSERT OR IGNORE INTO day_tally (day) VALUES (NEW.day);
      UPDATE day_tally SET reviews = reviews + 1, correct = correct + (NEW.grade > 1)
        WHERE day = NEW.day;
    END;
CREATE TRIGGER review_removed AFTER DELETE ON review_log BEGIN
      UPDATE day_tally SET reviews = reviews - 1, correct = correct - (OLD.grade > 1)
        WHERE day = OLD.day;
      DELETE FROM day_tally WHERE day = OLD.day AND reviews = 0 AND introduced = 0;
    END;
CREATE INDEX review_log_by_time ON review_log (reviewed_at);
CREATE INDEX writing_attempt_by_target ON writing_attempt (target, at);
CREATE INDEX test_attempt_by_track ON test_attempt (track, finished_at);
CREATE INDEX item_by_reading ON item (reading);
CREATE INDEX card_new ON card (priority, due_at) WHERE state = 'new' AND suspended = 0;
CREATE INDEX card_missed ON card (due_at) WHERE state = 'relearning' AND suspended = 0;
CREATE INDEX card_by_due_day ON card (due_at) WHERE interval_days > 0 AND suspended = 0;
CREATE INDEX card_by_last_grade ON card (graded_at);
CREATE INDEX card_by_lapses ON card (lapses);
CREATE INDEX card_by_standing ON card (2 * suspended + (state = 'new'), due_at);
CREATE INDEX revision_by_owed ON revision (owed);
CREATE INDEX list_item_by_item ON list_item (item_id);
COMMIT;
