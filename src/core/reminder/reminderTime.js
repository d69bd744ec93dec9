import moment from 'moment';
import { dayOf, shiftDay } from '../days.js';

/** Leaves time to set the reminder: a time that has passed is refused. */
const MARGIN_MS = 1000;

export const REMINDER_TEXT = {
  title: 'Time for Japanese',
  body: 'A few minutes of review keeps your words fresh.',
};

/** @param {string} time As HH:mm. */
export function splitTime(time) {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}

/** @param {number} number */
export const twoDigits = (number) => String(number).padStart(2, '0');

/** @param {{ hour: number, minute: number }} parts */
export const joinTime = ({ hour, minute }) => `${twoDigits(hour)}:${twoDigits(minute)}`;

/**
 * When the local clock next shows this time. A day that skips it is passed over: iOS repeats the hour
 * that it is given, and would stay an hour late.
 * @param {string} time @param {number} now
 */
export function nextReminderAt(time, now) {
  for (let day = dayOf(now); ; day = shiftDay(day, 1)) {
    const at = moment(`${day}T${time}`);
    if (at.valueOf() > now + MARGIN_MS && at.format('HH:mm') === time) return at.valueOf();
  }
}
