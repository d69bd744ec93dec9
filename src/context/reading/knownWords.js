import { wordItem } from '../../core/item.js';
import { notInDeck } from '../../data/learner/items.js';
import { findStudied } from '../../data/learner/studiedWords.js';
import { readSkippedKeys } from '../placement/skipped.js';

/**
 * Which of these words the learner knows. Everything in the reader asks here. A word that placement
 * skipped is known until it gets a card, and then goes by that card.
 * @param {import('../store/store.js').Databases} databases @param {number[]} entryIds
 * @returns {Promise<Set<number>>}
 */
export async function findKnownWords(databases, entryIds) {
  const [studied, skipped] = await Promise.all([
    findStudied(databases.learner, entryIds),
    readSkippedKeys(databases, 'word'),
  ]);
  const passedOver = entryIds.map(wordItem).filter(({ key }) => skipped.has(key));
  const withoutCard = await notInDeck(databases.learner, passedOver);
  return new Set([...studied, ...withoutCard.map(({ key }) => Number(key))]);
}

/** What a read that calls `findKnownWords` depends on. @type {import('../store/api.js').Topic[]} */
export const KNOWN_WORDS_TOPICS = ['cards', 'plan'];
