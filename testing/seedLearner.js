import { getCard } from '../src/data/learner/cards.js';
import { addItems, removeItems } from '../src/data/learner/items.js';
import { saveFinishedLesson, saveLessonPosition } from '../src/data/learner/progress.js';
import { saveReview } from '../src/data/learner/reviews.js';
import { beginAttempt, finishAttempt } from '../src/data/learner/testAttempts.js';
import { faceNumbered } from './learnerFile.js';

const HOUR_MS = 3_600_000;

/** Text that would break a file, a statement or a page that did not treat it as text. */
export const AWKWARD_TEXT = `𠮟る'); DROP TABLE card; --\n"\\ <b>?1</b>\u2028`;

const QUESTION = {
  type: 'meaning',
  item: { kind: 'word', key: '1' },
  ask: 'What does it mean?',
  prompt: { word: '語1' },
  options: ['word 1', 'word 2', 'word 3', 'word 4'],
  optionsIn: 'english',
  answer: 0,
};

/** Puts rows in every learner table, over the two days before `now`. */
export async function seedLearner(db, now) {
  const start = now - 48 * HOUR_MS;
  const words = [1, 2, 3, 4, 5, 6].map(faceNumbered);
  const own = { kind: 'own', key: '007', headword: '007', reading: '', meaning: 'a spy' };
  await saveFinishedLesson(db, { lessonId: 'n5-greetings', target: 'N5', now: start }, words);
  await saveLessonPosition(db, { lessonId: 'a-retired-lesson', target: 'JFT', now: start }, 3);
  await addItems(db, [{ ...own, note: AWKWARD_TEXT }], 'import', start);
  for (const [index, word] of [...words, ...words.slice(0, 3)].entries()) {
    await saveReview(db, await getCard(db, word), 1 + (index % 4), now - (9 - index) * 4 * HOUR_MS);
  }
  // Its place in that day's limit stays used, which no log shows.
  await removeItems(db, [(await getCard(db, words[5])).deckId]);
  const attemptId = await beginAttempt(db, { track: 'N5', count: 1, isTimed: true }, start);
  await finishAttempt(db, attemptId, [{ question: QUESTION, chosen: null }], start);
  await db.batch([
    ['UPDATE card SET suspended = 1, known_at = ?, marking = 1 WHERE item_id = 2', [start]],
    ['UPDATE card SET stability = 12.75, difficulty = 5.0 WHERE item_id = 1'],
    ["UPDATE item SET spelling = 'ご1', translation = 'A word.' WHERE id = 1"],
    ["INSERT INTO list VALUES (1, 'Week 1', ?)", [start]],
    ['INSERT INTO list_item VALUES (1, 1, 0)'],
    ["INSERT INTO recent_lookup VALUES ('word', '1', ?)", [start]],
    ["INSERT INTO document VALUES (1, '本', '作者', 'epub', ?)", [start]],
    ["INSERT INTO document_section VALUES (1, 0, '一', 2, '本文')"],
    ["INSERT INTO reading_place VALUES ('document', '1', 0, 1, ?)", [start]],
    ["INSERT INTO exam VALUES (1, 'N5', 1, ?, NULL)", [start]],
    ["INSERT INTO exam_section VALUES (1, 'vocabulary', 1, 9000, ?, NULL, 0)", [start]],
    ["INSERT INTO exam_answer VALUES (1, 'reading-1', 'vocabulary', 'reading', 'ご', 1, 1, 0)"],
    ["INSERT INTO plan VALUES ('N5', '2027-07-04', 20, ?)", [start]],
    ["INSERT INTO placement VALUES (1, 'word', 'N5', 'n5-numbers', 60, ?)", [start]],
    ["INSERT INTO day_step VALUES ('2027-03-02', 'lesson', 1)"],
    ["INSERT INTO writing_attempt VALUES (1, '日', 3, 4, ?)", [start]],
    ["INSERT INTO article VALUES ('feed', '1', '題', '本文', NULL, ?1, NULL, ?1, 1)", [start]],
    ["INSERT INTO reading_progress VALUES ('a-reading', ?)", [start]],
  ]);
}
