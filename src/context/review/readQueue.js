import { exampleOf } from '../../core/review/cardContent.js';
import { schedulerOf } from '../../core/review/scheduler.js';
import { kanjiIn } from '../../core/text/japanese.js';
import { plainText } from '../../core/text/markup.js';
import { getSubjects } from '../../data/content/subjects.js';
import { getCardById, getPastReviews } from '../../data/learner/cards.js';
import { countQueue, getNextCard } from '../../data/learner/queue.js';
import { findStudiedKeys } from '../../data/learner/studiedWords.js';
import { hasHomophone } from './recallReads.js';

/**
 * @import { Card } from '../../core/review/card.js'
 * @import { Preferences } from '../../core/settings.js'
 * @import { Databases } from '../store/store.js'
 */

/**
 * All that a card needs, so that nothing on it arrives late and gives the answer away.
 * @param {Databases} databases @param {Card} stored @param {Preferences} settings
 * @returns {Promise<import('./reviewSlice.js').ShownCard>}
 */
async function readShown({ content, learner }, stored, settings) {
  const card = schedulerOf(settings).needsHistory(stored)
    ? { ...stored, history: await getPastReviews(learner, stored) }
    : stored;
  const [subject = null] = await getSubjects(content, [card]);
  const text = (subject ?? card).headword + plainText(exampleOf({ card, subject })?.segments ?? []);
  const isHeard = card.way === 'listen' && subject?.kind === 'word';
  return {
    card,
    subject,
    studiedKanji: await findStudiedKeys(learner, 'kanji', kanjiIn(text)),
    isHomophone: isHeard && (await hasHomophone(content, subject.word)),
  };
}

/**
 * @param {Databases} databases @param {Preferences} settings
 * @param {object} sitting
 * @param {import('../../core/review/ways.js').Way[]} [sitting.ways]
 * @param {string} [sitting.day] Whose cards to offer, if not today's.
 * @param {number} [sitting.frontId] Stays in front, so that a card never changes while it is read.
 * @param {Card} [sitting.owed] Offered even past the limit.
 * @returns {Promise<import('./reviewSlice.js').Queue>}
 */
export async function readQueue(databases, settings, { ways, day, frontId, owed } = {}) {
  const { learner } = databases;
  const counts = await countQueue(learner, Date.now(), settings.newPerDay, { day, ways });
  // It may have been removed, suspended or marked as known since.
  const stored = owed && counts.ways.includes(owed.way) && (await getCardById(learner, owed));
  const isOwed = stored && !stored.suspended && stored.state === owed.state;
  if (isOwed && stored.state === 'new') counts.newAvailable ||= 1;
  const card = await getNextCard(learner, counts, isOwed ? stored.id : frontId);
  return { counts, current: card && (await readShown(databases, card, settings)) };
}
