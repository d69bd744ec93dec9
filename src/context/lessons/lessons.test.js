import { dump } from '../../../testing/learnerFile.js';
import { setClock, startApp, startWithCards } from '../../../testing/phoneApp.js';
import { GOOD } from '../../core/review/schedule.js';
import { addToDeck, removeFromDeck } from '../deck/deckActions.js';
import { changeSettings } from '../settings/settingsActions.js';
import { finishLesson, moveInLesson } from './lessonActions.js';
import { readLesson, readTrack } from './lessonReads.js';

let app;
beforeEach(async () => (app = await startWithCards('2027-03-01 09:00')));

async function finish(id) {
  const { lesson, subjects } = await readLesson(app.databases, id);
  return (await app.dispatch(finishLesson(lesson, subjects))).report;
}
const percentOf = async (id) =>
  (await readTrack(app.databases, 'N5')).lessons.find((lesson) => lesson.id === id).percent;

test('finishing a lesson again resets, doubles and brings back nothing', async () => {
  await app.grade(GOOD);
  await app.dispatch(removeFromDeck([app.card.deckId]));
  const { card: before } = await dump(app.databases.learner);
  expect(await finish('n5-greetings')).toBe('Lesson finished. It added no new cards.');
  expect((await dump(app.databases.learner)).card).toEqual(before);
});

test.each([
  [10, '17 words added to your flashcards, to come within 3 days.'],
  [20, '17 words added to your flashcards: 6 today, the rest tomorrow.'],
  [50, '17 words added to your flashcards, ready today.'],
  [0, '17 words added to your flashcards. New cards are paused: your daily limit is 0.'],
])('at %i a day, Finish says: %s', async (newPerDay, report) => {
  await app.dispatch(changeSettings({ newPerDay }));
  expect(await finish('n5-numbers')).toBe(report);
});

test('a lesson resumes where it was left, after a restart', async () => {
  await app.dispatch(moveInLesson('n5-numbers', 5));
  await app.dispatch(moveInLesson('n5-numbers', 4));
  app = await startApp();
  expect(await app.nextLesson()).toMatchObject({ id: 'n5-numbers', percent: 29 });
  expect((await readLesson(app.databases, 'n5-numbers')).resumeAt).toBe(4);
});

test('Home keeps to a half-done lesson until the target changes', async () => {
  await app.dispatch(moveInLesson('n5-numbers', 5));
  await finish('n5-food');
  expect((await app.nextLesson()).id).toBe('n5-numbers');
  await app.dispatch(changeSettings({ targetLevel: 'N2' }));
  expect(await app.nextLesson()).toMatchObject({ track: 'N2', number: 1 });
});

const aimAt = (targetLevel) => app.dispatch(changeSettings({ targetLevel }));
const idsOf = async (track) => (await readTrack(app.databases, track)).lessons.map(({ id }) => id);

test('a lesson of another level is offered only until one of the target’s is read', async () => {
  const [n2, n1] = [await idsOf('N2'), await idsOf('N1')];
  await aimAt('N2');
  setClock('2027-03-01 10:00');
  await app.dispatch(moveInLesson(n1[0], 1));
  expect((await app.nextLesson()).id).toBe(n1[0]);
  setClock('2027-03-01 11:00');
  await finish(n2[0]);
  expect((await app.nextLesson()).id).toBe(n2[1]);
});

test('a half-read lesson is offered again when the target comes back to its level', async () => {
  await app.dispatch(moveInLesson('n5-numbers', 5));
  await aimAt('N2');
  setClock('2027-03-01 10:00');
  await app.dispatch(moveInLesson((await app.nextLesson()).id, 1));
  await aimAt('N5');
  expect(await app.nextLesson()).toMatchObject({ id: 'n5-numbers', isStarted: true });
});

test('words already in the deck count towards their lesson, which Home then passes over', async () => {
  const { id } = await app.nextLesson();
  const { subjects } = await readLesson(app.databases, id);
  await app.dispatch(addToDeck(subjects.slice(1)));
  expect(await percentOf(id)).toBe(Math.floor(100 - 100 / subjects.length));
  await app.dispatch(addToDeck(subjects));
  expect(await percentOf(id)).toBe(100);
  expect((await app.nextLesson()).id).not.toBe(id);
});

test('a row under a retired id is kept, and passed over', async () => {
  await app.dispatch(moveInLesson('n3-12', 5));
  expect((await app.nextLesson()).track).toBe('N5');
  expect((await dump(app.databases.learner)).lesson_progress[0].lesson_id).toBe('n3-12');
});
