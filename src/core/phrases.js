import moment from 'moment';
import { dayOf, daysBetween } from './days.js';
import { isDeckEmpty } from './queue.js';

/** @param {number} count @param {string} noun */
export const countOf = (count, noun) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

/** @param {string} day */
export const shortDate = (day) => moment(day).format('D MMM');

/** @param {string} day */
export const longDate = (day) => moment(day).format('dddd, D MMMM');

/**
 * What a learner with nothing to review needs to know: when there will be something.
 * @param {import('./queue.js').QueueCounts} counts
 */
export function whatComesNext(counts) {
  if (isDeckEmpty(counts)) return 'Finish a lesson, or add words from the dictionary.';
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
  return sentences.join(' ');
}

/**
 * Tells two cards with one front apart (辛い: からい, つらい) by naming the word that it is not.
 * @param {Pick<import('./entry.js').Word, 'reading' | 'lookalikes'>} word
 */
export function lookalikeHint({ reading, lookalikes }) {
  const others = lookalikes.map((other) => {
    const gloss = `“${other.meaning.split('; ')[0]}”`;
    return other.reading === reading ? gloss : `${other.reading} ${gloss}`;
  });
  return others.length ? `Not ${others.join(' or ')}` : null;
}
