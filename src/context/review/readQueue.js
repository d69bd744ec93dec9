import { getSubjects } from '../../data/content/subjects.js';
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
  if (owed?.state === 'new' && counts.newWaiting) counts.newAvailable ||= 1;
  const card = await getNextCard(learner, counts, owed?.id ?? frontId);
  if (!card) return { counts, current: null };
  const [subject = null] = await getSubjects(content, [card]);
  return { counts, current: { card, subject } };
}
