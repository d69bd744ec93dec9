import { SOURCE } from '../src/core/review/card.js';
import { addCards, getCard, removeCards } from '../src/data/learner/cards.js';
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
  await addCards(db, [{ ...own, note: AWKWARD_TEXT }], SOURCE.import, start);
  for (const [index, word] of [...words, ...words.slice(0, 3)].entries()) {
    await saveReview(db, await getCard(db, word), 1 + (index % 4), now - (9 - index) * 4 * HOUR_MS);
  }
  // Its place in that day's limit stays used, which no log shows.
  await removeCards(db, [(await getCard(db, words[5])).id]);
  const attemptId = await beginAttempt(db, { track: 'N5', count: 1, isTimed: true }, start);
  await finishAttempt(db, attemptId, [{ question: QUESTION, chosen: null }], start);
  await db.batch([
    ["UPDATE card SET suspended = 1, known_at = ? WHERE key = '2'", [start]],
    ["INSERT INTO writing_attempt VALUES (1, '日', 3, 4, ?)", [start]],
    ["INSERT INTO article VALUES ('feed', '1', '題', '本文', NULL, ?1, NULL, ?1, 1)", [start]],
    ["INSERT INTO reading_progress VALUES ('a-reading', ?)", [start]],
  ]);
}
