-- A learner file of format 2, as release 0.2.0 writes it. Never edit: every release must open it.
PRAGMA user_version = 2;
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
  );
INSERT INTO "card" VALUES(1,'word','1','語1','ご','word 1',1803812400000,'review',230,1,2,1,1804028400000,1803855600000,2,0,NULL,NULL,NULL,NULL);
INSERT INTO "card" VALUES(2,'word','2','語2','ご','word 2',1803812400000,'review',250,4,2,0,1804302000000,1803870000000,2,1,1803812400000,NULL,NULL,NULL);
INSERT INTO "card" VALUES(3,'word','3','語3','ご','word 3',1803812400000,'relearning',230,0,2,1,1803971400000,1803884400000,2,0,NULL,NULL,NULL,NULL);
INSERT INTO "card" VALUES(4,'word','4','語4','ご','word 4',1803812400000,'learning',265,2,1,0,1804071600000,1803898800000,2,0,NULL,NULL,NULL,NULL);
INSERT INTO "card" VALUES(5,'word','5','語5','ご','word 5',1803812400000,'relearning',230,0,1,1,1803913800000,1803913200000,2,0,NULL,NULL,NULL,NULL);
INSERT INTO "card" VALUES(7,'own','007','007','','a spy',1803812400000,'new',250,0,0,0,1803812400000,NULL,1,0,NULL,NULL,NULL,'𠮟る''); DROP TABLE card; --
"\ <b>?1</b> ');
CREATE TABLE day_tally (
      day TEXT PRIMARY KEY,
      reviews INTEGER NOT NULL DEFAULT 0,
      correct INTEGER NOT NULL DEFAULT 0,
      introduced INTEGER NOT NULL DEFAULT 0
    ) WITHOUT ROWID;
INSERT INTO "day_tally" VALUES('2027-03-01',5,3,6);
INSERT INTO "day_tally" VALUES('2027-03-02',3,2,0);
CREATE TABLE due_tally (slot INTEGER PRIMARY KEY, cards INTEGER NOT NULL);
INSERT INTO "due_tally" VALUES(2004476,1);
INSERT INTO "due_tally" VALUES(2004524,1);
CREATE TABLE lesson_progress (
      lesson_id TEXT PRIMARY KEY,
      position INTEGER NOT NULL DEFAULT 0,
      furthest INTEGER NOT NULL DEFAULT 0,
      opened_at INTEGER NOT NULL,
      completed_at INTEGER
    , target TEXT) WITHOUT ROWID;
INSERT INTO "lesson_progress" VALUES('a-retired-lesson',3,3,1803812400000,NULL,'JFT');
INSERT INTO "lesson_progress" VALUES('n5-greetings',0,0,1803812400000,1803812400000,'N5');
CREATE TABLE reading_progress (
    reading_id TEXT PRIMARY KEY,
    read_at INTEGER NOT NULL
  ) WITHOUT ROWID;
INSERT INTO "reading_progress" VALUES('a-reading',1803812400000);
CREATE TABLE review_log (
      id INTEGER PRIMARY KEY,
      card_id INTEGER NOT NULL,
      grade INTEGER NOT NULL,
      reviewed_at INTEGER NOT NULL,
      day TEXT NOT NULL,
      prev_interval INTEGER NOT NULL,
      new_interval INTEGER NOT NULL
    );
INSERT INTO "review_log" VALUES(1,1,1,1803855600000,'2027-03-01',0,0);
INSERT INTO "review_log" VALUES(2,2,2,1803870000000,'2027-03-01',0,1);
INSERT INTO "review_log" VALUES(3,3,3,1803884400000,'2027-03-01',0,1);
INSERT INTO "review_log" VALUES(4,4,4,1803898800000,'2027-03-01',0,2);
INSERT INTO "review_log" VALUES(5,5,1,1803913200000,'2027-03-01',0,0);
INSERT INTO "review_log" VALUES(7,1,3,1803942000000,'2027-03-02',0,1);
INSERT INTO "review_log" VALUES(8,2,4,1803956400000,'2027-03-02',1,4);
INSERT INTO "review_log" VALUES(9,3,1,1803970800000,'2027-03-02',1,0);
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
  );
INSERT INTO "test_attempt" VALUES(1,'N5',1,1,1803812400000,1803812400000,0,0);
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
CREATE INDEX card_new ON card (source, due_at) WHERE state = 'new' AND suspended = 0;
CREATE INDEX card_missed ON card (due_at) WHERE state = 'relearning' AND suspended = 0;
CREATE INDEX card_by_due_day ON card (due_at) WHERE interval_days > 0 AND suspended = 0;
CREATE INDEX card_by_lapses ON card (lapses);
CREATE INDEX card_by_reading ON card (reading);
CREATE INDEX card_by_standing ON card (2 * suspended + (state = 'new'), due_at);
CREATE TRIGGER card_added AFTER INSERT ON card
    WHEN NEW.interval_days > 0 AND NEW.suspended = 0 BEGIN
    INSERT OR IGNORE INTO due_tally VALUES (NEW.due_at / 900000, 0);
    UPDATE due_tally SET cards = cards + 1 WHERE slot = NEW.due_at / 900000;
  END;
CREATE TRIGGER card_left_slot AFTER UPDATE OF due_at, interval_days, suspended ON card
    WHEN OLD.interval_days > 0 AND OLD.suspended = 0 BEGIN
    UPDATE due_tally SET cards = cards - 1 WHERE slot = OLD.due_at / 900000;
    DELETE FROM due_tally WHERE slot = OLD.due_at / 900000 AND cards = 0;
  END;
CREATE TRIGGER card_took_slot AFTER UPDATE OF due_at, interval_days, suspended ON card
    WHEN NEW.interval_days > 0 AND NEW.suspended = 0 BEGIN
    INSERT OR IGNORE INTO due_tally VALUES (NEW.due_at / 900000, 0);
    UPDATE due_tally SET cards = cards + 1 WHERE slot = NEW.due_at / 900000;
  END;
CREATE TRIGGER card_removed AFTER DELETE ON card
    WHEN OLD.interval_days > 0 AND OLD.suspended = 0 BEGIN
    UPDATE due_tally SET cards = cards - 1 WHERE slot = OLD.due_at / 900000;
    DELETE FROM due_tally WHERE slot = OLD.due_at / 900000 AND cards = 0;
  END;
CREATE INDEX review_log_by_time ON review_log (reviewed_at);
CREATE INDEX writing_attempt_by_target ON writing_attempt (target, at);
CREATE INDEX test_attempt_by_track ON test_attempt (track, finished_at);
CREATE INDEX answer_tally_weak ON answer_tally (mistakes) WHERE mistakes > right_in_a_row;
COMMIT;
