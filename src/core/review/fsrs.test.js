import fc from 'fast-check';
import _ from 'lodash';
import { addDays, dayOf } from '../days.js';
import { knownSchedule } from '../deck/known.js';
import { catchUpPlan } from './backlog.js';
import { fsrsAt, reviewsInAYear } from './fsrs.js';
import { AGAIN, EASY, GOOD, HARD } from './schedule.js';
import { applyGrade, newSchedule } from './scheduler.js';
import { SM2 } from './sm2.js';

const START = Date.UTC(2027, 0, 5, 12);
const FSRS = fsrsAt(90);
const stateOf = (card) => _.pick(card, 'stability', 'difficulty');

/** Each step is a grade, and the days that pass before it. */
function live(steps, schedulerAt) {
  let [card, now] = [newSchedule(START), START];
  const history = steps.map(([grade, days], at) => {
    now = addDays(now, days);
    const past = { grade, day: dayOf(now), prevInterval: card.intervalDays };
    card = applyGrade(card, grade, now, schedulerAt(at));
    return past;
  });
  return { card, history, now };
}
const lives = fc.array(fc.tuple(fc.integer({ min: AGAIN, max: EASY }), fc.nat(60)), {
  minLength: 1,
});
const holds = (check) => fc.assert(fc.property(lives, check), { seed: 40, numRuns: 200 });

test('a card’s own logs give the state that FSRS would have reached', () =>
  holds((steps) => {
    const { card, history, now } = live(steps, () => SM2);
    const late = applyGrade({ ...card, history }, GOOD, now, FSRS);
    expect(stateOf(late)).toEqual(stateOf(live([...steps, [GOOD, 0]], () => FSRS).card));
  }));

test('a spell on SM-2 leaves the state as current as FSRS would', () =>
  holds((steps) => {
    const mixed = live(steps, (at) => (at % 2 ? SM2 : FSRS));
    expect(stateOf(mixed.card)).toEqual(stateOf(live(steps, () => FSRS).card));
  }));

test('Again < Hard < Good < Easy, in whole days', () =>
  holds((steps) => {
    const { card, now } = live(steps, () => FSRS);
    const days = [AGAIN, HARD, GOOD, EASY].map(
      (grade) => applyGrade(card, grade, now, FSRS).intervalDays,
    );
    expect(days).toEqual(_.sortBy(_.uniq(days.map(Math.round))));
  }));

const YEAR_LONG = {
  ...newSchedule(0),
  state: 'review',
  intervalDays: 365,
  reps: 9,
  dueAt: START,
  gradedAt: addDays(START, -365),
};

test.each([
  ['no log', []],
  ['only its last review', [{ grade: GOOD, day: '2026-01-05', prevInterval: 150 }]],
  ['a log that begins with a relapse', [{ grade: GOOD, day: '2026-01-05', prevInterval: 0 }]],
])('a year-long card with %s goes on growing', (_name, history) => {
  expect(applyGrade({ ...YEAR_LONG, history }, GOOD, START, FSRS).intervalDays).toBeGreaterThan(
    500,
  );
});

test('a card that was marked as known grows from its interval', () => {
  const card = knownSchedule(30, START);
  expect(applyGrade(card, GOOD, card.dueAt, FSRS).intervalDays).toBeGreaterThan(60);
});

test('a late review earns more, and a clock set back breaks nothing', () => {
  const [early, onTime, late] = [-400, 0, 200].map(
    (days) => applyGrade(YEAR_LONG, GOOD, addDays(START, days), FSRS).intervalDays,
  );
  expect([early < onTime, onTime < late]).toEqual([true, true]);
});

test('SM-2 keeps an interval that is past its cap, and lets it grow no further', () => {
  expect(applyGrade({ ...YEAR_LONG, intervalDays: 800 }, GOOD, START).intervalDays).toBe(800);
});

test('remembering more gives shorter intervals, and costs more reviews', () => {
  const percents = [80, 85, 90, 95, 97];
  const days = percents.map(
    (percent) => applyGrade(YEAR_LONG, GOOD, START, fsrsAt(percent)).intervalDays,
  );
  expect(days).toEqual(_.sortBy(_.uniq(days)).reverse());
  const costs = _.range(80, 98).map(reviewsInAYear);
  expect(costs).toEqual(_.sortBy(costs));
});

test.each([
  [800, 0, { size: 60, days: 13 }],
  [800, 30, { size: 90, days: 12 }],
  [150, 5, { size: 50, days: 3 }],
  [9000, 0, { size: 100, days: 89 }],
])('with %i due and %i more each day, the plan is %j', (due, daily, plan) => {
  expect(catchUpPlan(due, Array(27).fill(daily))).toEqual(plan);
});
