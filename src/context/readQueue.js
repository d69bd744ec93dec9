import { wordFromFace } from '../core/cardFace.js';
import { countQueue, getNextCard } from '../data/learner/queue.js';
import { getWords } from '../data/words.js';

/**
 * @import { Card } from '../core/scheduler.js'
 * @import { QueueCounts } from '../core/queue.js'
 */

/** @param {Card} card @param {QueueCounts} counts */
const isStillOffered = (card, counts) =>
  (card.state === 'new' ? counts.newAvailable : counts.due) > 0;

/**
 * Never rejects: it follows writes, and a failure here must not pass for a failure of the write.
 * @param {import('./store.js').Databases} databases
 * @param {number} newPerDay
 * @param {Card} [shownCard] Stays in front, so that a card never changes while it is being read.
 * @returns {Promise<import('./reviewSlice.js').Queue>}
 */
export async function readQueue({ content, learner }, newPerDay, shownCard) {
  try {
    const counts = await countQueue(learner, Date.now(), newPerDay);
    const keepShown = shownCard && isStillOffered(shownCard, counts);
    const card = keepShown ? shownCard : await getNextCard(learner, counts);
    if (!card) return { counts, current: null };
    const [word = wordFromFace(card)] = await getWords(content, [card.entryId]);
    return { counts, current: { card, word } };
  } catch {
    return { counts: null, current: null };
  }
}
