import { kanaText, parseMarkup } from '../text/markup.js';

/**
 * @import { Face, Item } from '../item.js'
 * @import { Schedule } from './schedule.js'
 *
 * What the learner keeps with an item.
 * @typedef {object} CardExtras
 * @property {string | null} spelling The learner's own, which then goes with the card's `reading`.
 * @property {string | null} sense The meaning that it teaches, if not the word's main one.
 * @property {string | null} sentence Where the learner met it, in the course's markup.
 * @property {string | null} translation Of that sentence.
 * @property {string | null} note
 *
 * @typedef {Item & Face & Partial<CardExtras>} NewCard What it takes to put an item in the deck.
 * @typedef {Item & Face & CardExtras & { deckId: number }} DeckItem
 *
 * One way of asking an item, with its own schedule.
 * @typedef {DeckItem & Schedule & { id: number, way: import('./ways.js').Way, suspended: 0 | 1 }} Card
 */

/** What can bring an item into the deck. New cards are begun from the lowest number up. */
export const PRIORITY_OF = { learner: 0, import: 1, lesson: 2, known: 2 };

/** @typedef {keyof typeof PRIORITY_OF} Origin */

/** @param {string} sentence A card's own. @param {string | null} translation @returns {import('../dictionary/entry.js').Example} */
export function ownExample(sentence, translation) {
  const segments = parseMarkup(sentence).flat();
  return {
    segments,
    translation: translation ?? '',
    words: [],
    spoken: kanaText(segments),
    tatoebaId: null,
  };
}
