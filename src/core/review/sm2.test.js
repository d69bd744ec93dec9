import fc from 'fast-check';
import { local, travelTo } from '../../../testing/localTime.js';
import { AGAIN, EASY, GOOD, HARD } from './schedule.js';
import { applyGrade, newSchedule } from './scheduler.js';

const NOW = Date.UTC(2027, 0, 5, 12);
const cardWith = (fields) => ({ ...newSchedule(0), state: 'review', ...fields });
const nextInterval = (card, grade) => applyGrade(card, grade, NOW).intervalDays;
const after = (grades) =>
  grades.reduce((card, grade) => applyGrade(card, grade, NOW), newSchedule(0));

test('Good alone runs 1, 3, 8, 20, 50, 125, 313, 365', () => {
  const intervals = [1, 2, 3, 4, 5, 6, 7, 8].map(
    (reps) => after(Array(reps).fill(GOOD)).intervalDays,
  );
  expect(intervals).toEqual([1, 3, 8, 20, 50, 125, 313, 365]);
});

test.each([
  ['Hard on a new card', 0, 250, HARD, 1],
  ['Easy on a new card rounds up', 0, 250, EASY, 2],
  ['Hard is a fifth longer', 10, 250, HARD, 12],
  ['Good rounds an exact half up', 25, 230, GOOD, 58],
  ['Easy uses the ease before the grade', 10, 200, EASY, 26],
  ['Easy is capped last', 300, 130, EASY, 365],
])('%s', (_, intervalDays, ease, grade, expected) => {
  expect(nextInterval(cardWith({ intervalDays, ease }), grade)).toBe(expected);
});

test.each([
  [AGAIN, 230],
  [HARD, 235],
  [GOOD, 250],
  [EASY, 265],
])('grade %i leaves the ease at %i', (grade, ease) => {
  expect(after([grade]).ease).toBe(ease);
});

test('Again brings a card back in ten minutes, and counts a lapse', () => {
  expect(applyGrade(cardWith({ ease: 130, intervalDays: 50 }), AGAIN, NOW)).toMatchObject({
    state: 'relearning',
    ease: 130,
    intervalDays: 0,
    lapses: 1,
    dueAt: NOW + 600_000,
  });
});

test('a lapsed card starts again from one day', () => {
  expect(after([GOOD, GOOD, GOOD, AGAIN, GOOD])).toMatchObject({
    intervalDays: 1,
    state: 'review',
  });
});

test.each([
  [[GOOD], 'learning'],
  [[EASY], 'learning'],
  [[GOOD, HARD], 'learning'],
  [[GOOD, GOOD], 'review'],
])('a new card graded %j is %s', (grades, state) => {
  expect(after(grades).state).toBe(state);
});

test('only the first grade introduces a card', () => {
  expect(applyGrade(after([GOOD]), GOOD, NOW + 1).introducedAt).toBe(NOW);
});

test.each([
  ['forward', '2027-03-27 21:00', '2027-03-28 21:00', 23],
  ['back', '2027-10-30 21:00', '2027-10-31 21:00', 25],
])('a day is a calendar day when Berlin’s clocks go %s', (_, graded, due, hours) => {
  travelTo('Europe/Berlin');
  const { dueAt } = applyGrade(newSchedule(0), GOOD, local(graded));
  expect([dueAt, (dueAt - local(graded)) / 3_600_000]).toEqual([local(due), hours]);
});

describe('after any grades', () => {
  const holds = (check) =>
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: AGAIN, max: EASY }), { maxLength: 60, size: 'max' }),
        (grades) => check(after(grades)),
      ),
      { seed: 11, numRuns: 400 },
    );

  test('the ease is within 1.3 and 3.0', () => holds(({ ease }) => ease >= 130 && ease <= 300));

  test('the interval is whole, and within 365 days', () =>
    holds(({ intervalDays: days }) => Number.isInteger(days) && days >= 0 && days <= 365));

  test('Hard ≤ Good ≤ Easy, and each is at least a day', () =>
    holds((card) => {
      const [hard, good, easy] = [HARD, GOOD, EASY].map((grade) => nextInterval(card, grade));
      return 1 <= hard && hard <= good && good <= easy;
    }));
});

test('Hard, day after day, still makes a short interval grow', () => {
  let card = newSchedule(0);
  const intervals = Array.from(
    { length: 5 },
    () => (card = applyGrade(card, HARD, 0)).intervalDays,
  );
  expect(intervals).toEqual([1, 2, 3, 4, 5]);
});
