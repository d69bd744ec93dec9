import sumBy from 'lodash/sumBy.js';
import { cardOfMatches } from '../import/matches.js';
import { hasLongerHistory } from './cards.js';

/**
 * @import { AnkiCard } from './cards.js'
 * @import { Match } from '../import/matches.js'
 *
 * An item to add, with the cards that bring its past.
 * @typedef {import('../review/card.js').NewCard & { decks: string[], cards: Map<import('../review/ways.js').Way, AnkiCard> }} AnkiItem
 */

/** Where several notes are one word, each way takes the longest history. @param {Match[]} matches Of one item. @returns {AnkiItem} */
export function ankiItemOf(matches) {
  /** @type {AnkiItem['cards']} */
  const cards = new Map();
  for (const [way, card] of matches.flatMap(({ note }) => note?.ways ?? [])) {
    const rival = cards.get(way);
    if (!rival || hasLongerHistory(card, rival)) cards.set(way, card);
  }
  const decks = new Set(matches.flatMap(({ note }) => note?.cards[0].deck ?? []));
  return { ...cardOfMatches(matches), cards, decks: [...decks] };
}

/** How many of the notes' reviews come along, and how many are of cards that have no place here. @param {Match[][]} chosen */
export function countReviews(chosen) {
  const all = sumBy(chosen.flat(), ({ note }) => sumBy(note?.cards, 'reviews'));
  const kept = sumBy(chosen, (matches) =>
    sumBy([...ankiItemOf(matches).cards.values()], 'reviews'),
  );
  return { kept, leftOut: all - kept };
}
