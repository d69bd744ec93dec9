import moment from 'moment';

// Days are local calendar dates: one can last 23 or 25 hours, so nothing here counts in 24s.
const DAY_FORMAT = 'YYYY-MM-DD';

/**
 * The local date of an instant, as text that sorts by date.
 * @param {number} time
 */
export const dayOf = (time) => moment(time).format(DAY_FORMAT);

/** Moment would try one pattern after another on the text. @param {string} day */
const atUtc = (day) => moment.utc(Date.parse(day));

/** @param {string} day @param {number} days */
export const shiftDay = (day, days) => atUtc(day).add(days, 'days').format(DAY_FORMAT);

/** @param {string} from @param {string} to */
export const daysBetween = (from, to) => atUtc(to).diff(atUtc(from), 'days');

/** @param {unknown} text */
export const isDay = (text) =>
  typeof text === 'string' && moment.utc(text, DAY_FORMAT, true).isValid();

/**
 * The same time of day, some dates later.
 * @param {number} time @param {number} days
 */
export const addDays = (time, days) => moment(time).add(days, 'days').valueOf();

/** Minutes ahead of UTC, in the device's zone. @param {number} time */
export const utcOffsetAt = (time) => moment(time).utcOffset() || 0;

/** The date in a place that is so many minutes ahead of UTC. @param {number} time @param {number} offset */
export const dayAtOffset = (time, offset) =>
  moment.utc(time).add(offset, 'minutes').format(DAY_FORMAT);

/** @param {string} day @param {number} later The start of a day so many dates on. */
export function startOfDay(day, later = 0) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date + later).getTime();
}

/** @param {number} time */
export const startOfTomorrow = (time) => startOfDay(dayOf(time), 1);

/** From 0 for Monday. @param {string} day */
export const weekdayOf = (day) => atUtc(day).isoWeekday() - 1;

/** The first day of a day's month, or of one so many months on. @param {string} day */
export const startOfMonth = (day, later = 0) =>
  atUtc(day).startOf('month').add(later, 'months').format(DAY_FORMAT);
