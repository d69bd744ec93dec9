import fc from 'fast-check';
import _ from 'lodash';
import { lastKnownDay, spreadKnown } from './known.js';

test('known cards come back between a week and a year from now, evenly, whatever the load', () => {
  const loads = fc.array(fc.nat(300), { maxLength: 366 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000 }), loads, (count, load) => {
      const days = spreadKnown(count, load);
      const perDay = Object.values(_.countBy(days));
      expect(days).toHaveLength(count);
      expect(_.min(days)).toBeGreaterThanOrEqual(7);
      expect(_.max(days)).toBeLessThanOrEqual(Math.min(lastKnownDay(count), 365));
      expect(_.max(perDay) - _.min(perDay)).toBeLessThanOrEqual(1);
      expect(perDay.length).toBeGreaterThanOrEqual(Math.min(count, 84));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('3,000 cards add at most 20 reviews to a day', () => {
  expect(_.max(Object.values(_.countBy(spreadKnown(3000, []))))).toBe(20);
});

test('a lesson’s words reach into each of the three months', () => {
  expect(new Set(spreadKnown(12, []).map((day) => Math.ceil(day / 30)))).toEqual(
    new Set([1, 2, 3]),
  );
});
