import { whenKnownReturn } from '../deck/known.js';
import { countOf } from '../text/wording.js';

/**
 * What an import did, and when its cards will come.
 * @param {'new' | 'known'} as
 * @param {{ added: number, marked: number }} counts `marked` cards were in the deck, and new.
 * @param {number} newPerDay
 */
export function importReport(as, { added, marked }, newPerDay) {
  const count = added + marked;
  if (count === 0)
    return {
      title: 'Nothing was added',
      text: 'You have begun or suspended all of these cards already.',
    };
  const cards = countOf(count, 'card');
  if (as === 'known') {
    return {
      title: `${cards} marked as known`,
      text: `${count === 1 ? 'It comes' : 'They come'} back for a check, ${whenKnownReturn(count)}.`,
    };
  }
  return {
    title: `${cards} added`,
    text: newPerDay
      ? `Review offers ${countOf(newPerDay, 'new card')} a day, and imported ones come before those of lessons.`
      : 'New cards are paused: your daily limit is 0.',
  };
}

/** @param {{ added: number, updated: number }} counts @param {boolean} turnedRecallOn */
export const ankiReport = ({ added, updated }, turnedRecallOn) => ({
  title: added ? `${countOf(added, 'card')} added` : 'No card was added',
  text: [
    updated > 0 && `${countOf(updated, 'card')} of your deck took the longer history from Anki.`,
    'Each deck is now a list.',
    turnedRecallOn && 'Recall has been switched on in Settings, for your reverse cards.',
  ]
    .filter(Boolean)
    .join(' '),
});
