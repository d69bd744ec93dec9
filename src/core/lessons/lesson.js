import { KINDS, kindTaughtBy } from '../kinds.js';
import { countOf } from '../text/wording.js';

/**
 * @typedef {object} Lesson
 * @property {string} id Never used again for other items.
 * @property {import('../kinds.js').LessonType} type
 * @property {import('./tracks.js').Track} track
 * @property {number} number From 1 within its track.
 * @property {string} title
 * @property {string[]} preview A few of its headwords.
 * @property {import('../item.js').Item[]} items
 */

/** Such as "14 words". @param {number} count @param {Lesson['type']} type */
export function countOfItems(count, type) {
  const { one, several } = KINDS[kindTaughtBy(type)];
  return countOf(count, one, several);
}
