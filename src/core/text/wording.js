import moment from 'moment';
import { startOfDay } from '../days.js';

/** @param {number} count @param {string} one @param {string} several */
export const countOf = (count, one, several = `${one}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : several}`;

/** @param {string} day */
export const shortDate = (day) => moment(startOfDay(day)).format('D MMM');

/** @param {string} day */
export const longDate = (day) => moment(startOfDay(day)).format('dddd, D MMMM');

/**
 * Rounded, but never to all or nothing: 199 of 200 is 99%.
 * @param {number} part @param {number} whole
 */
export function percentOf(part, whole) {
  const percent = Math.round((100 * part) / whole);
  return part > 0 && part < whole ? Math.min(Math.max(percent, 1), 99) : percent;
}

/** @param {string} day */
export const fullDate = (day) => moment(startOfDay(day)).format('D MMM YYYY');

/** @param {string} day */
export const monthName = (day) => moment(startOfDay(day)).format('MMMM YYYY');
