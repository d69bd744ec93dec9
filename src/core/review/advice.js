import { dayOf, daysBetween } from '../days.js';
import { countOf } from '../text/wording.js';
import { isDeckEmpty } from './queue.js';

/**
 * What a learner with nothing to review needs to know: when there will be something.
 * @param {import('./queue.js').QueueCounts} counts
 * @param {import('../lessons/lesson.js').Lesson['type']} [nextLesson]
 */
export function whatComesNext(counts, nextLesson) {
  if (isDeckEmpty(counts)) {
    return nextLesson === 'kana'
      ? 'Cards come with words, after the kana.'
      : 'Finish a lesson, or add words from the dictionary.';
  }
  const { now, nextRelearnAt, nextDueAt, newWaiting, newPerDay } = counts;
  const sentences = [];
  if (nextRelearnAt !== null) {
    const minutes = Math.ceil((nextRelearnAt - now) / 60_000);
    sentences.push(`A card you missed returns in ${countOf(minutes, 'minute')}.`);
  } else if (nextDueAt !== null) {
    const days = daysBetween(dayOf(now), dayOf(nextDueAt));
    sentences.push(`Your next review is ${days === 1 ? 'tomorrow' : `in ${days} days`}.`);
  }
  if (newWaiting) {
    sentences.push(
      newPerDay === 0
        ? 'New cards are paused: your daily limit is 0.'
        : 'You have reached today’s limit of new cards. More come tomorrow.',
    );
  }
  return (
    sentences.join(' ') || 'All your cards are suspended. Resume them in your deck, from Review.'
  );
}
