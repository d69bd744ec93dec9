import { dump, faceNumbered } from '../../../testing/learnerFile.js';
import { local, travelTo } from '../../../testing/localTime.js';
import { startApp, startWithCards } from '../../../testing/phoneApp.js';
import { AGAIN, GOOD } from '../../core/review/schedule.js';
import { getLesson } from '../../data/content/lessons.js';
import { getCard } from '../../data/learner/cards.js';
import { getAccuracy } from '../../data/learner/reviews.js';
import { addToDeck, removeFromDeck, resetProgress } from '../deck/deckActions.js';
import { gradeCard, leaveReview, openReview, undoGrade } from './reviewActions.js';
import { changeSettings } from '../settings/settingsActions.js';

async function gradeAll(app, grade = GOOD) {
  let count = 0;
  for (; app.card; count += 1) await app.grade(grade);
  return count;
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test('a lesson’s words come as new cards, in order, up to the daily limit', async () => {
    const app = await startWithCards('2027-03-01 09:00', os);
    const { items } = await getLesson(app.databases.content, 'n5-greetings');
    expect(app.counts).toMatchObject({ due: 0, newAvailable: 10, newWaiting: true });

    const offered = [];
    while (app.card) {
      offered.push(app.card.key);
      await app.grade(GOOD);
    }
    expect(offered).toEqual(items.slice(0, 10).map(({ key }) => key));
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

  test('a sitting across midnight keeps its card and its day, and counts both days', async () => {
    const app = await startWithCards('2027-03-01 23:55');
    await app.dispatch(openReview());
    await app.grade(AGAIN);
    await app.grade(GOOD);
    const shown = app.card.id;
    await app.comeBackAt('2027-03-02 00:06');
    expect(app.card.id).toBe(shown);
    expect([await gradeAll(app), app.streak, app.state.review.tally.reviews]).toEqual([9, 2, 11]);
    const days = await getAccuracy(app.databases.learner, '2027-03-02');
    expect(days.slice(-3).map(({ reviews, correct }) => [reviews, correct])).toEqual([
      [0, 0],
      [2, 1],
      [9, 9],
    ]);
    await app.dispatch(leaveReview());
    expect(app.counts).toMatchObject({ due: 1, newAvailable: 2 });
  });
});

describe('the daily limit', () => {
  test.each([
    ['a restart', () => startApp()],
    ['a clock set back', (app) => app.comeBackAt('2027-02-27 09:00').then(() => app)],
    [
      'removing a card',
      (app) =>
        app.dispatch(removeFromDeck([app.state.review.lastGrade.before.deckId])).then(() => app),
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

test('adding a word again resets and doubles nothing', async () => {
  const app = await startWithCards('2027-03-01 09:00');
  const { card } = app;
  await app.grade(GOOD);
  expect(await app.dispatch(addToDeck([card]))).toEqual({ added: 0 });
  expect((await getCard(app.databases.learner, card)).reps).toBe(1);
});

test('a word that the learner adds comes before those of a lesson', async () => {
  const app = await startWithCards('2027-03-01 09:00');
  await app.comeBackAt('2027-03-01 09:05');
  await app.dispatch(addToDeck([faceNumbered(7)]));
  expect(app.card.key).toBe('7');
});

test('an undone card returns even if the limit has been lowered since', async () => {
  const app = await startWithCards('2027-03-01 09:00');
  await app.grade(GOOD);
  await app.grade(GOOD);
  const { id } = app.card;
  await app.grade(GOOD);
  await app.dispatch(changeSettings({ newPerDay: 1 }));
  await app.dispatch(undoGrade());
  await app.comeBackAt('2027-03-01 09:01');
  expect([app.card.id, app.counts.newAvailable]).toEqual([id, 1]);
  expect(await gradeAll(app)).toBe(1);
});

test.each([
  ['after', '2027-03-03 00:00'],
  ['before', '2027-03-02 23:59'],
])('a grade undone %s midnight and made again after it keeps the streak', async (_, undoneAt) => {
  const app = await startWithCards('2027-03-01 09:00');
  await app.comeBackAt('2027-03-02 23:58');
  await app.grade(GOOD);
  await app.comeBackAt(undoneAt);
  await app.dispatch(undoGrade());
  await app.comeBackAt('2027-03-03 00:01');
  await app.grade(GOOD);
  expect(app.streak).toBe(3);
});

test('after five days away, due cards come first and lie face down', async () => {
  const app = await startWithCards('2027-03-01 09:00');
  await app.dispatch(openReview());
  const first = app.card.id;
  await app.grade(GOOD);
  const { turn } = app.state.review;
  await app.comeBackAt('2027-03-06 09:00');
  expect(app.card.id).toBe(first);
  expect(app.state.review.turn).toBeGreaterThan(turn);
});

describe.each(['android', 'ios'])('a wrong clock on %s', (os) => {
  test('that was a month ahead costs no streak and hides no card', async () => {
    const app = await startWithCards('2027-03-01 09:00', os);
    await app.comeBackAt('2027-04-02 09:00');
    await app.grade(AGAIN);
    await app.grade(GOOD);
    const { review_log: logs } = await dump(app.databases.learner);
    await app.comeBackAt('2027-03-02 09:05');
    expect((await dump(app.databases.learner)).review_log).toEqual(logs);
    expect(app.streak).toBe(2);
    expect(app.counts).toMatchObject({
      newAvailable: 8,
      nextRelearnAt: local('2027-03-02 09:15'),
      nextDueAt: local('2027-03-03 09:05'),
    });
    await app.comeBackAt('2027-03-03 09:00');
    await app.grade(GOOD);
    expect(app.streak).toBe(3);
    await app.comeBackAt('2027-04-01 09:00');
    expect(app.counts.newAvailable).toBe(10);
  });

  test('that is set back to a day between two of study changes nothing', async () => {
    const app = await startWithCards('2027-03-04 09:00', os);
    await app.grade(GOOD);
    await app.comeBackAt('2027-03-06 09:00');
    await app.grade(GOOD);
    const before = [await dump(app.databases.learner), app.state.settings];
    for (const time of ['2027-03-05 09:00', '2027-03-06 10:00']) await app.comeBackAt(time);
    expect([await dump(app.databases.learner), app.state.settings]).toEqual(before);
  });

  test('that is set back, and then put right, changes nothing', async () => {
    const app = await startWithCards('2027-03-01 09:00', os);
    for (const day of [1, 2, 3, 4]) {
      await app.comeBackAt(`2027-03-0${day} 09:00`);
      await app.finishNextLesson();
      await gradeAll(app);
    }
    const before = [await dump(app.databases.learner), app.state.settings];
    for (const time of ['2027-03-02 12:00', '2026-03-04 12:00', '2027-03-04 12:00']) {
      await app.comeBackAt(time);
      expect([app.streak, app.counts.due]).toEqual([4, 0]);
    }
    expect([await dump(app.databases.learner), app.state.settings]).toEqual(before);
  });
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
