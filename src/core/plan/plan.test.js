import fc from 'fast-check';
import { shiftDay, startOfDay } from '../days.js';
import { withTarget } from '../settings.js';
import { nextJlptDays } from './examDays.js';
import { outlookOf } from './examPlan.js';
import { sittingOfDay, sittingsLeft } from './papers.js';
import { chooseSkill, chooseText } from './skills.js';
import { nextStep, stepsOf } from './today.js';

const TODAY = '2027-03-01';
const SEEDED = { seed: 29, numRuns: 500 };

test('the pace that is asked for always fits, and days are always kept for papers', () => {
  const given = [fc.integer({ min: 2, max: 730 }), fc.nat(12_000), fc.boolean()];
  const property = fc.property(...given, (days, cards, hasFurtherWays) => {
    const dates = { madeDay: TODAY, examDay: shiftDay(TODAY, days) };
    const at = (newPerDay) =>
      outlookOf(dates, { cards, hasFurtherWays }, { today: TODAY, newPerDay });
    expect(at(at(0).pace).share).toBe(1);
    expect(at(0).papersFrom > TODAY && at(0).papersFrom < dates.examDay).toBe(true);
  });
  fc.assert(property, SEEDED);
});

test('whatever the day holds, the next step can be taken', () => {
  const few = fc.nat(3);
  const day = fc.record({
    ...{ grades: fc.nat(400), reviewed: fc.nat(300), begun: fc.nat(20), waiting: fc.nat(40) },
    lessonsDone: few,
    lesson: fc.option(fc.record({ type: fc.constantFrom('kana', 'vocab') })),
    section: fc.option(fc.record({ minutes: fc.constant(40), isDone: fc.boolean() })),
    skill: fc.option(fc.record({ isDone: fc.boolean() })),
    minutes: fc.option(fc.integer({ min: 5, max: 120 })),
    catchUpSize: fc.option(fc.integer({ min: 40, max: 200 }), { freq: 2 }),
  });
  const property = fc.property(
    day,
    fc.oneof(few, fc.nat(400)),
    fc.nat(20),
    (facts, due, newPerDay) => {
      const newAvailable = Math.min(facts.waiting, Math.max(0, newPerDay - facts.begun));
      const next = nextStep(stepsOf(facts, { due, newAvailable, newPerDay, newWaiting: true }));
      if (['review', 'new'].includes(next?.name)) {
        expect(next.size).toBeGreaterThan(0);
        expect(next.size).toBeLessThanOrEqual(due + newAvailable);
      }
      if (next?.name === 'lesson' && facts.lesson.type !== 'kana') {
        expect(facts.waiting).toBeLessThan(newPerDay);
      }
    },
  );
  fc.assert(property, SEEDED);
});

test('after missed days, a plan takes part of the reviews and no lesson, and then the day is done', () => {
  const day = {
    reviewed: 0,
    begun: 0,
    waiting: 0,
    lessonsDone: 0,
    minutes: 30,
    catchUpSize: null,
    lesson: { type: 'vocab' },
    section: null,
    skill: { isDone: false },
  };
  const counts = { newAvailable: 0, newPerDay: 10 };
  const [review, ...rest] = stepsOf({ ...day, grades: 0 }, { ...counts, due: 600 });
  expect(review.size).toBeLessThan(250);
  expect(rest).toEqual([{ name: 'lesson', state: 'held' }]);
  expect(nextStep(stepsOf({ ...day, grades: 230 }, { ...counts, due: 400 }))).toBeUndefined();
});

test.each([
  ['2027-03-01', ['2027-07-04', '2027-12-05']],
  ['2027-07-04', ['2027-12-05', '2028-07-02']],
  ['2024-11-30', ['2024-12-01', '2025-07-06']],
])('on %s, the next sittings of the JLPT are %s', (today, days) =>
  expect(nextJlptDays(today)).toEqual(days),
);

describe('papers', () => {
  const sat = [
    { examId: 7, paper: 2, isPaperDone: 0, section: 'vocabulary', finishedAt: startOfDay(TODAY) },
  ];
  const on = (today, daysLeft) => sittingOfDay('N5', sat, { today, daysLeft, lessonDays: 0 });

  test('one that was begun is finished first', () =>
    expect(sittingsLeft('N5', sat).map(({ paper }) => paper)).toEqual([2, 2, 1, 1, 1, 3, 3, 3]));

  test('a sitting is followed by a day without one, unless time is short', () => {
    expect(on(TODAY, 21).isDone).toBe(true);
    expect(on('2027-03-02', 20)).toBeNull();
    expect(on('2027-03-02', 9)).toMatchObject({ id: 'reading', paper: 2, isDone: false });
  });

  test('JFT Basic is sat whole', () =>
    expect(sittingsLeft('JFT', []).map(({ minutes }) => minutes)).toEqual([60, 60, 60]));
});

test('the weakest skill comes most often, and the others still come', () => {
  const skills = [{ name: 'practice' }, { name: 'read' }, { name: 'listen' }];
  const lately = { practice: 0, read: 0, listen: 0 };
  for (let day = 0; day < 5; day += 1) lately[chooseSkill(skills, lately).name] += 1;
  expect(lately).toEqual({ practice: 3, read: 1, listen: 1 });
});

test.each([
  ['N5', 3, undefined],
  ['N5', 40, 'N5'],
  ['N4', 3, 'N5'],
  ['N1', 90, 'N4'],
])('at %s lesson %i, the text to read is of %s', (track, number, level) =>
  expect(chooseText([{ level: 'N5' }, { level: 'N4' }], { track, number })?.level).toBe(level),
);

test.each([
  [{ targetLevel: 'N5', readsKana: true, showRomaji: true }, 'N2', false],
  [{ targetLevel: 'N2', readsKana: true, showRomaji: false }, 'N5', true],
  [{ targetLevel: 'N5', readsKana: false, showRomaji: true }, 'N2', true],
  [{ targetLevel: 'N3', readsKana: true, showRomaji: true }, 'N2', true],
  [{ targetLevel: 'N5', readsKana: true, showRomaji: false }, 'N4', false],
])('from %j to %s, romaji is %s', (settings, target, showRomaji) =>
  expect(withTarget(settings, target).showRomaji).toBe(showRomaji),
);
