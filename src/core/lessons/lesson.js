import { countOf } from '../text/wording.js';

/**
 * @typedef {object} Lesson
 * @property {string} id Never used again for other items.
 * @property {keyof typeof LESSON_TYPES} type
 * @property {import('./tracks.js').Track} track
 * @property {number} number From 1 within its track.
 * @property {string} title
 * @property {string[]} preview A few of its headwords.
 * @property {import('../item.js').Item[]} items
 */

/** What each type of lesson holds, and what one and several of those are called. */
export const LESSON_TYPES = /** @type {const} */ ({
  vocab: { kind: 'word', one: 'word', several: 'words' },
  phrases: { kind: 'phrase', one: 'phrase', several: 'phrases' },
  kanji: { kind: 'kanji', one: 'kanji', several: 'kanji' },
  kana: { kind: 'kana', one: 'kana', several: 'kana' },
});

/** Such as "14 words". @param {number} count @param {Lesson['type']} type */
export const countOfItems = (count, type) =>
  countOf(count, LESSON_TYPES[type].one, LESSON_TYPES[type].several);
