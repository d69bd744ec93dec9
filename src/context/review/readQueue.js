import { getSubjects } from '../../data/content/subjects.js';
import { getCard } from '../../data/learner/cards.js';
import { countQueue, getNextCard } from '../../data/learner/queue.js';

/**
 * @param {import('../store/store.js').Databases} databases
 * @param {object} options
 * @param {number} options.newPerDay
 * @param {string} [options.day] Whose cards to offer, if not today's.
 * @param {number} [options.frontId] Stays in front, so that a card never changes while it is read.
 * @param {import('../../core/review/card.js').Card} [options.owed] Offered even past the limit.
 * @returns {Promise<import('./reviewSlice.js').Queue>}
 */
export async function readQueue({ content, learner }, { newPerDay, day, frontId, owed }) {
  const counts = await countQueue(learner, Date.now(), newPerDay, day);
  // It may have been removed, suspended or marked as known since.
  const stored = owed && (await getCard(learner, owed));
  const isOwed = stored && !stored.suspended && stored.state === owed.state;
  if (isOwed && stored.state === 'new') counts.newAvailable ||= 1;
  const card = await getNextCard(learner, counts, isOwed ? stored.id : frontId);
  if (!card) return { counts, current: null };
  const [subject = null] = await getSubjects(content, [card]);
  return { counts, current: { card, subject } };
}
