import { dump } from '../../testing/learnerFile.js';
import { local, travelTo } from '../../testing/localTime.js';
import { startApp, startWithCards } from '../../testing/phoneApp.js';
import { AGAIN, GOOD } from '../core/scheduler.js';
import {
  addToDeck,
  finishLesson,
  moveInLesson,
  removeFromDeck,
  resetProgress,
} from './deckActions.js';
import { readAccuracy, readLesson, readLevel, readNextLesson, readWord } from './reads.js';
import { gradeCard, undoGrade } from './reviewActions.js';
import { changeSettings } from './settingsActions.js';

async function gradeAll(app, grade = GOOD) {
  let count = 0;
  for (; app.card; count += 1) await app.grade(grade);
  return count;
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test('a lesson’s words come as new cards, in order, up to the daily limit', async () => {
    const app = await startWithCards('2027-03-01 09:00', os);
    const { lessons } = await readLevel(app.databases, 'N5');
    expect(lessons[0].percent).toBe(100);
    expect(app.counts).toMatchObject({ due: 0, newAvailable: 10, newWaiting: true });

    const offered = [];
    while (app.card) {
      offered.push(app.card.entryId);
      await app.grade(GOOD);
    }
    expect(offered).toEqual(lessons[0].entryIds.slice(0, 10));
    expect(app.counts.nextDueAt).toBe(local('2027-03-02 09:00'));
  });

  test('a missed card comes back after exactly ten minutes', async () => {
    const app = await startWithCards('2027-03-01 09:00', os);
    const missed = app.card.id;
    await app.grade(AGAIN);
    await gradeAll(app);
    await app.comeBackAt(local('2027-03-01 09:10') - 1);
    expect([app.card, app.counts.nextRelearnAt]).toEqual([undefined, local('2027-03-01 09:10')]);
    await app.comeBackAt('2027-03-01 09:10');
    expect(app.card.id).toBe(missed);
  });
});

describe('days', () => {
  test('graded at 21:00, a one-day card is offered at 08:00 next morning', async () => {
    travelTo('Asia/Tokyo');
    const app = await startWithCards('2027-03-01 21:00');
    await gradeAll(app);
    await app.comeBackAt('2027-03-01 23:59');
    expect(app.counts.due).toBe(0);
    await app.comeBackAt('2027-03-02 08:00');
    expect(app.counts.due).toBe(10);
  });

  test.each([
    [
      'late, early and late in Tokyo',
      'Asia/Tokyo',
      ['2027-03-01 23:00', '2027-03-02 07:00', '2027-03-03 23:00'],
    ],
    [
      'as Berlin’s clocks go forward',
      'Europe/Berlin',
      ['2027-03-27 23:30', '2027-03-28 00:10', '2027-03-29 00:10'],
    ],
    [
      'as Berlin’s clocks go back',
      'Europe/Berlin',
      ['2027-10-30 00:10', '2027-10-31 23:50', '2027-11-01 23:50'],
    ],
  ])('three days %s lose no streak and no card', async (_, zone, [first, ...later]) => {
    travelTo(zone);
    const app = await startWithCards(first);
    const graded = [await gradeAll(app)];
    for (const time of later) {
      await app.comeBackAt(time);
      graded.push(await gradeAll(app));
    }
    expect(graded).toEqual([10, 14, 4]);
    expect(app.streak).toBe(3);
  });

  test('a flight from New York to Tokyo loses no streak and no card', async () => {
    travelTo('America/New_York');
    const app = await startWithCards('2027-03-01 21:00');
    await gradeAll(app);
    travelTo('Asia/Tokyo');
    await app.comeBackAt('2027-03-03 06:00');
    expect([app.streak, await gradeAll(app), app.streak]).toEqual([1, 14, 2]);
  });

  test('a sitting across midnight keeps its card in front, and counts both days', async () => {
    const app = await startWithCards('2027-03-01 23:55');
    await app.grade(AGAIN);
    await app.grade(GOOD);
    const shown = app.card.id;
    await app.comeBackAt('2027-03-02 00:06');
    expect(app.card.id).toBe(shown);
    expect([await gradeAll(app), app.streak, app.state.review.tally.reviews]).toEqual([12, 2, 14]);
    const days = await readAccuracy(app.databases, '2027-03-02');
    expect(days.slice(-3).map(({ reviews, correct }) => [reviews, correct])).toEqual([
      [0, 0],
      [2, 1],
      [12, 12],
    ]);
  });
});

describe('the daily limit', () => {
  test.each([
    ['a restart', () => startApp()],
    ['a clock set back', (app) => app.comeBackAt('2027-02-27 09:00').then(() => app)],
    [
      'removing a card',
      (app) =>
        app
          .dispatch(removeFromDeck(app.state.review.lastGrade.review.before.entryId))
          .then(() => app),
    ],
  ])('is not refilled by %s', async (_, act) => {
    const app = await startWithCards('2027-03-01 09:00');
    await gradeAll(app);
    expect((await act(app)).counts).toMatchObject({ newAvailable: 0, newWaiting: true });
  });

  test('applies at once when it is changed', async () => {
    const app = await startWithCards('2027-03-01 09:00');
    await app.grade(GOOD);
    await app.dispatch(changeSettings({ newPerDay: 1 }));
    expect(app.card).toBeUndefined();
    await app.dispatch(changeSettings({ newPerDay: 3 }));
    expect(await gradeAll(app)).toBe(2);
  });
});

test('undo restores the card, the log, the limit and the streak', async () => {
  const app = await startWithCards('2027-03-01 09:00');
  await app.comeBackAt('2027-03-02 09:00');
  const snapshot = async () => [
    await dump(app.databases.learner),
    app.state.settings,
    app.counts,
    app.card,
  ];
  const before = await snapshot();
  await app.grade(GOOD);
  expect([app.streak, app.counts.newAvailable]).toEqual([2, 9]);
  await Promise.all([app.dispatch(undoGrade()), app.dispatch(undoGrade())]);
  expect(await snapshot()).toEqual(before);
  expect((await startApp()).streak).toBe(1);
});

test('a double tap grades once', async () => {
  const app = await startWithCards('2027-03-01 09:00');
  const shown = { turn: app.state.review.turn, cardId: app.card.id };
  await Promise.all([app.dispatch(gradeCard(GOOD, shown)), app.dispatch(gradeCard(GOOD, shown))]);
  expect((await dump(app.databases.learner)).review_log).toHaveLength(1);
});

test('finishing a lesson again, or adding a word again, resets and doubles nothing', async () => {
  const app = await startWithCards('2027-03-01 09:00');
  await gradeAll(app);
  const { card: before } = await dump(app.databases.learner);
  const { lesson, words } = await readLesson(
    app.databases,
    (await readLevel(app.databases, 'N5')).lessons[0].id,
  );
  await app.dispatch(finishLesson(lesson.id, words));
  await app.dispatch(addToDeck(words[0]));
  expect((await dump(app.databases.learner)).card).toEqual(before);
  expect((await readWord(app.databases, words[0].id)).card.reps).toBe(1);
});

test('a lesson resumes where it was left, after a restart', async () => {
  const first = await startWithCards('2027-03-01 09:00');
  await first.comeBackAt('2027-03-01 09:05');
  const { id, entryIds } = (await readLevel(first.databases, 'N5')).lessons[4];
  await first.dispatch(moveInLesson(id, 5));
  await first.dispatch(moveInLesson(id, 4));
  const { databases } = await startApp();
  expect(await readNextLesson(databases, 'N5')).toMatchObject({
    id,
    percent: Math.floor(500 / entryIds.length),
  });
  expect((await readLesson(databases, id)).resumeAt).toBe(4);
});

test('a reset clears every learner table, and keeps the settings and the streak', async () => {
  const app = await startWithCards('2027-03-01 09:00');
  await app.dispatch(changeSettings({ theme: 'dark' }));
  await app.grade(GOOD);
  await app.dispatch(resetProgress());
  expect(Object.values(await dump(app.databases.learner)).flat()).toEqual([]);
  expect(app.state.review).toMatchObject({ current: null, lastGrade: null });
  expect((await startApp()).state.settings.values).toMatchObject({ theme: 'dark', streak: 1 });
});
