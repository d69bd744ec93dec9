import { dayOf, daysBetween } from '../days.js';

/**
 * When a card comes next, in a few words.
 * @param {Pick<import('../review/card.js').Card, 'suspended' | 'state' | 'dueAt'>} card
 * @param {number} now
 * @returns {{ text: string, isDue: boolean }}
 */
export function cardStatus({ suspended, state, dueAt }, now) {
  if (suspended) return { text: 'Suspended', isDue: false };
  if (state === 'new') return { text: 'New', isDue: false };
  const days = daysBetween(dayOf(now), dayOf(dueAt));
  if (days <= 0) return { text: 'Due today', isDue: true };
  return { text: days === 1 ? 'Tomorrow' : `In ${days} days`, isDue: false };
}
