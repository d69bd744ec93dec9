import moment from 'moment';

const LONGEST_DATE = 100;
const HOUR_MS = 3_600_000;

/** Hours ahead of UTC. RFC 2822 names only America's zones, and has any other name read as UTC. */
const NAMED_ZONES = new Map([['JST', 9]]);

/** @param {string} text */
const timeOf = (text) => moment(text, [moment.ISO_8601, moment.RFC_2822], true).valueOf();

/**
 * Reads ISO 8601 and RFC 2822 as feeds really write them: with a weekday that may be wrong, a colon
 * in the offset, or the name of a zone.
 * @param {string} text
 * @returns {number} NaN for anything else.
 */
export function readFeedDate(text) {
  if (text.length > LONGEST_DATE) return NaN;
  const date = text
    .trim()
    .replace(/^[A-Za-z]+, */, '')
    .replace(/([+-]\d\d):(\d\d)$/, '$1$2');
  const time = timeOf(date);
  const [, clock, zone] = date.match(/^(.*\d) *([A-Z]{3,5})$/) ?? [];
  if (!Number.isNaN(time) || !zone) return time;
  // ISO 8601 has no space before the zone, and RFC 2822 has one.
  const asIfUtc = timeOf(`${clock}Z`) || timeOf(`${clock} Z`);
  return asIfUtc - HOUR_MS * (NAMED_ZONES.get(zone) ?? 0);
}
