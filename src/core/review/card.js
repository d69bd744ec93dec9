import { kanaText, parseMarkup } from '../text/markup.js';

/**
 * @import { Face, Item } from '../item.js'
 *
 * What a learner gives a card beyond its item.
 * @typedef {object} CardExtras
 * @property {string | null} sense The meaning that it teaches, if not the word's main one.
 * @property {string | null} sentence Where the learner met it, in the course's markup.
 * @property {string | null} note
 *
 * @typedef {Item & Face & Partial<CardExtras>} NewCard
 * @typedef {Item & Face & CardExtras & import('./scheduler.js').Schedule & { id: number, suspended: 0 | 1 }} Card
 */

/** Where a card came from. New cards are begun in this order. The numbers are stored. */
export const SOURCE = /** @type {const} */ ({ learner: 0, import: 1, lesson: 2 });

/** @typedef {(typeof SOURCE)[keyof typeof SOURCE]} Source */

/** @param {string} sentence A card's own. @returns {import('../dictionary/entry.js').Example} */
export function ownExample(sentence) {
  const segments = parseMarkup(sentence).flat();
  return { segments, translation: '', words: [], spoken: kanaText(segments), tatoebaId: null };
}
