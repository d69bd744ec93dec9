import fc from 'fast-check';
import moment from 'moment';
import { local, travelTo } from '../../../testing/localTime.js';
import { calendarEntry } from './calendarEntry.js';
import { joinTime, nextReminderAt } from './reminderTime.js';

const HOUR_MS = 3_600_000;

test.each([
  ['later today', '19:00', '2027-03-01 18:59', '2027-03-01 19:00'],
  ['tomorrow, once it has come', '19:00', '2027-03-01 19:00', '2027-03-02 19:00'],
  ['at midnight', '00:00', '2027-12-31 23:59', '2028-01-01 00:00'],
  ['by the clock after it goes forward', '19:00', '2027-03-27 20:00', '2027-03-28 19:00'],
  ['not on the day that skips its time', '02:30', '2027-03-27 20:00', '2027-03-29 02:30'],
])('the next reminder is %s', (_, time, now, next) => {
  travelTo('Europe/Berlin');
  expect(nextReminderAt(time, local(now))).toBe(local(next));
});

test.each(['America/Santiago', 'Australia/Lord_Howe', 'Asia/Tokyo'])(
  'in %s it is always ahead, soon, and at the chosen time',
  (zone) => {
    travelTo(zone);
    const times = fc.record({ hour: fc.nat(23), minute: fc.nat(59) }).map(joinTime);
    const instants = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
    fc.assert(
      fc.property(times, instants, (time, now) => {
        const at = nextReminderAt(time, now);
        return at > now && at < now + 48 * HOUR_MS && moment(at).format('HH:mm') === time;
      }),
      { seed: 37, numRuns: 300 },
    );
  },
);

test('the calendar entry repeats daily by the local clock, in lines that iCalendar allows', () => {
  travelTo('Asia/Tokyo');
  const { bytes } = calendarEntry('07:30', local('2027-03-01 08:00'));
  const lines = Buffer.from(bytes).toString().split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'DTSTART:20270302T073000',
      'DTSTAMP:20270228T230000Z',
      'RRULE:FREQ=DAILY',
      'BEGIN:VALARM',
    ]),
  );
  expect(lines.filter((line) => line.length > 75 || /[,;\n]/.test(line))).toEqual([]);
});
