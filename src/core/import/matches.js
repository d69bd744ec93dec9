import { itemId } from '../item.js';
import { mergeCards } from './cardOfRow.js';

/**
 * @import { AnkiCard } from '../anki/cards.js'
 *
 * What a row would become.
 * @typedef {object} Match
 * @property {string[]} cells Its row in the sheet, which is the same whatever the columns are taken for.
 * @property {import('./row.js').ListRow} row
 * @property {import('../review/card.js').NewCard} card
 * @property {boolean} isDoubtful Whether other words fit the row as well, or none does for sure.
 * @property {boolean} isInDeck
 * @property {{ cards: AnkiCard[], ways: [import('../review/ways.js').Way, AnkiCard][] }} [note] Of a package.
 * @property {boolean} [isLeftOut] By the learner.
 *
 * What the learner chose for a row: an entry's id, no entry, or no card.
 * @typedef {number | null | 'leftOut'} Correction
 *
 * @typedef {'doubtful' | 'matched' | 'own' | 'inDeck' | 'repeated' | 'leftOut'} Group
 */

/** @param {Match} match @param {boolean} isRepeat @returns {Group} */
function groupOf({ card, isDoubtful, isInDeck, isLeftOut }, isRepeat) {
  if (isLeftOut) return 'leftOut';
  if (isDoubtful) return 'doubtful';
  if (isRepeat) return 'repeated';
  if (isInDeck) return 'inDeck';
  return card.kind === 'own' ? 'own' : 'matched';
}

/**
 * Puts each row in exactly one group, and gives the cards that the rows make.
 * @param {Match[]} matches
 * @param {boolean} addsOwn Whether words that were not found become cards.
 */
export function sortMatches(matches, addsOwn) {
  /** @type {Record<Group, Match[]>} */
  const groups = { doubtful: [], matched: [], own: [], inDeck: [], repeated: [], leftOut: [] };
  /** @type {Map<string, Match[]>} */
  const byItem = new Map();
  for (const match of matches) {
    const id = itemId(match.card);
    groups[groupOf(match, byItem.has(id))].push(match);
    if (match.isLeftOut) continue;
    if (!byItem.has(id)) byItem.set(id, []);
    byItem.get(id)?.push(match);
  }
  const chosen = [...byItem.values()].filter(
    ([{ card, isInDeck }]) => addsOwn || isInDeck || card.kind !== 'own',
  );
  return {
    groups,
    /** The rows of each card. */
    chosen,
    newCount: chosen.filter(([{ isInDeck }]) => !isInDeck).length,
  };
}

/** @param {Match[]} matches Of one item. */
export const cardOfMatches = (matches) => mergeCards(matches.map(({ card }) => card));
