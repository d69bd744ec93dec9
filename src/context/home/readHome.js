import { readNextLesson } from '../lessons/nextLesson.js';
import { readWeakCards } from '../tests/roundReads.js';

/**
 * @typedef {Pick<import('../../core/settings.js').Preferences, 'targetLevel' | 'readsKana'>} Plan
 */

/**
 * What Home shows besides the queue. `lesson` is null once every lesson is finished.
 * @param {import('../store/store.js').Databases} databases @param {Plan & { today: string }} asked
 */
export async function readHome(databases, { targetLevel, readsKana, today }) {
  const [lesson, weakCards] = await Promise.all([
    readNextLesson(databases, targetLevel, readsKana),
    readWeakCards(databases, today),
  ]);
  return { lesson, hasWeakCards: weakCards.length > 0 };
}
