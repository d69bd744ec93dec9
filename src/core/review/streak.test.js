import fc from 'fast-check';
import { local, travelTo } from '../../../testing/localTime.js';
import { shiftDay } from '../days.js';
import { currentStreak, extendStreak } from './streak.js';

const NONE = {
  streak: 0,
  lastStudyDate: null,
  lastStudyAt: null,
  lastStudyOffset: null,
  otherRun: null,
};
const shownOn = (record, day) => currentStreak(record, local(`${day} 12:00`));
const studied = (times, from = NONE) =>
  times.reduce((record, time) => extendStreak(record, local(time)), from);

test.each([
  [
    'late, early, late',
    'Asia/Tokyo',
    ['2027-03-01 23:00', '2027-03-02 07:00', '2027-03-03 23:00'],
    3,
  ],
  ['twice in a day', 'Asia/Tokyo', ['2027-03-01 08:00', '2027-03-01 22:00'], 1],
  ['across midnight', 'Asia/Tokyo', ['2027-03-01 23:59', '2027-03-02 00:01'], 2],
  [
    'after a missed day',
    'Asia/Tokyo',
    ['2027-03-01 12:00', '2027-03-02 23:59', '2027-03-04 00:01'],
    1,
  ],
  [
    'over a 23-hour day',
    'Europe/Berlin',
    ['2027-03-27 23:50', '2027-03-28 00:10', '2027-03-29 00:05'],
    3,
  ],
  [
    'over a 25-hour day',
    'Europe/Berlin',
    ['2027-10-30 00:05', '2027-10-31 23:55', '2027-11-01 23:55'],
    3,
  ],
])('study %s', (_, zone, times, streak) => {
  travelTo(zone);
  expect(studied(times).streak).toBe(streak);
});

test('the streak shows until a whole day is missed', () => {
  const record = studied(['2027-03-01 12:00', '2027-03-02 12:00']);
  expect(['2027-03-02', '2027-03-03', '2027-03-04'].map((day) => shownOn(record, day))).toEqual([
    2, 2, 0,
  ]);
});

test('a clock set backwards changes nothing', () => {
  const record = studied(['2027-03-01 12:00', '2027-03-02 12:00']);
  expect(studied(['2027-03-01 15:00'], record)).toEqual(record);
  expect(studied(['2027-02-20 12:00'], record).streak).toBe(2);
  expect(studied(['2027-02-20 12:00', '2027-03-03 12:00'], record).streak).toBe(3);
  expect(shownOn(record, '2027-02-20')).toBe(2);
});

test('a flight that leaves New York on Monday night and lands in Tokyo on Wednesday keeps it', () => {
  travelTo('America/New_York');
  const record = studied(['2027-02-28 20:00', '2027-03-01 08:00', '2027-03-01 21:00']);
  travelTo('Asia/Tokyo');
  expect(shownOn(record, '2027-03-03')).toBe(2);
  expect(studied(['2027-03-03 09:00'], record).streak).toBe(3);
  expect(shownOn(record, '2027-03-04')).toBe(0);
});

test('the flight back does not count a date twice', () => {
  travelTo('Asia/Tokyo');
  const record = studied(['2027-03-02 08:00']);
  travelTo('America/New_York');
  expect(studied(['2027-03-01 22:00', '2027-03-02 09:00', '2027-03-03 09:00'], record).streak).toBe(
    2,
  );
});

test('it is the length of the last run of dates, at whatever hours', () => {
  travelTo('Europe/Berlin');
  const visits = fc.array(fc.record({ gap: fc.constantFrom(0, 1, 1, 1, 2, 9), hour: fc.nat(23) }), {
    maxLength: 40,
    size: 'max',
  });
  const property = fc.property(visits, (list) => {
    let day = '2027-03-10';
    let run = 1;
    let record = studied([`${day} 12:00`]);
    for (const { gap, hour } of list) {
      day = shiftDay(day, gap);
      run = gap > 1 ? 1 : run + gap;
      record = studied([`${day} ${hour}:30`], record);
    }
    return record.streak === run;
  });
  fc.assert(property, { seed: 16 });
});

test('study on Monday morning in New York lasts to Wednesday morning in Tokyo', () => {
  travelTo('America/New_York');
  const record = studied(['2027-02-28 09:00', '2027-03-01 09:00']);
  travelTo('Asia/Tokyo');
  expect(currentStreak(record, local('2027-03-03 06:00'))).toBe(2);
  expect(studied(['2027-03-03 06:00'], record).streak).toBe(3);
  expect(currentStreak(record, local('2027-03-03 15:00'))).toBe(0);
});

test('daylight saving is no flight, and forgives no missed day', () => {
  travelTo('Europe/Berlin');
  expect(studied(['2027-03-27 12:00', '2027-03-29 00:30']).streak).toBe(1);
});

describe('after study under a date a month ahead', () => {
  const hundred = () => ({ ...studied(['2027-03-01 12:00']), streak: 100 });

  test.each([
    ['the same day', ['2027-04-02 12:00'], '2027-03-02', 101],
    ['the next day', ['2027-04-02 12:00'], '2027-03-03', 102],
    [
      'after three days',
      ['2027-04-02 12:00', '2027-04-03 12:00', '2027-04-04 12:00'],
      '2027-03-05',
      104,
    ],
    ['after a day that was really missed', ['2027-04-02 12:00'], '2027-03-04', 1],
  ])('the clock is corrected %s', (_, wrongTimes, day, streak) => {
    const record = studied([...wrongTimes, `${day} 13:00`], hundred());
    expect(record.streak).toBe(streak);
    expect(studied([`${shiftDay(day, 1)} 13:00`], record).streak).toBe(streak + 1);
  });
});
