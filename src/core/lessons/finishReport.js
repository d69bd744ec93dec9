import clamp from 'lodash/clamp.js';
import { countOfItems } from './lesson.js';

/**
 * What "Finish" did: how many cards it added, and when they will come.
 * @param {import('./lesson.js').Lesson['type']} type
 * @param {object} deck
 * @param {number} deck.added
 * @param {number} deck.newCards All that wait to be begun, of which the added ones are the last.
 * @param {number} deck.newAvailable
 * @param {number} deck.newPerDay
 */
export function finishReport(type, { added, newCards, newAvailable, newPerDay }) {
  if (added === 0) return 'Lesson finished. It added no new cards.';
  const opening = `${countOfItems(added, type)} added to your flashcards`;
  if (newPerDay === 0) return `${opening}. New cards are paused: your daily limit is 0.`;
  const today = clamp(newAvailable - (newCards - added), 0, added);
  if (today === added) return `${opening}, ready today.`;
  const days = Math.ceil((newCards - newAvailable) / newPerDay);
  const when = days === 1 ? 'tomorrow' : `within ${days} days`;
  return today === 0
    ? `${opening}, to come ${when}.`
    : `${opening}: ${today} today, the rest ${when}.`;
}
