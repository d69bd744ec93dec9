import fc from 'fast-check';
import moment from 'moment';
import { travelTo } from '../../testing/localTime.js';
import { dayOf, daysBetween, shiftDay, startOfDay } from './days.js';

// Santiago and Beirut have no midnight on the day that summer time begins.
test.each(['Asia/Tokyo', 'America/Santiago', 'Asia/Beirut', 'Pacific/Kiritimati'])(
  'in %s a day starts at the first instant of its date',
  (zone) => {
    travelTo(zone);
    const property = fc.property(fc.integer({ min: -400, max: 400 }), (later) => {
      const day = shiftDay('2027-03-01', later);
      const start = startOfDay('2027-03-01', later);
      expect([dayOf(start - 1), dayOf(start)]).toEqual([shiftDay(day, -1), day]);
      expect(start).toBe(moment(day).valueOf());
      expect(daysBetween('2027-03-01', day)).toBe(later);
    });
    const withNoMidnight = [[27], [188]];
    fc.assert(property, { seed: 8, examples: withNoMidnight });
  },
);
