import { itemId } from '../../core/item.js';
import { keptFor } from '../keptFor.js';
import { isAmong } from './cards.js';

/**
 * @import { Lesson } from '../../core/lessons/lesson.js'
 * @import { Database } from '../database.js'
 *
 * @typedef {object} DeckNotes What is known of the deck as it is now.
 * @property {number} size
 * @property {WeakMap<Lesson, number>} counts How many of each lesson's items have a card.
 */

/** Looking an item up takes about as long as reading this many cards in a row. */
const LOOK_UP_COST = 3;

/** @returns {DeckNotes} */
export const blankNotes = (size = Infinity) => ({ size, counts: new WeakMap() });

const notesKept = keptFor(() => ({ stamp: '', notes: blankNotes() }));

/**
 * The notes made since cards last came or went, since a level has thousands of items to count. A
 * card that comes is the last one, and one that goes lowers the size, so these two tell.
 * @param {Database} db
 */
export async function recallNotes(db) {
  const rows = await db.query(
    'SELECT (SELECT count(*) FROM card) AS size, created_at, key FROM card ORDER BY id DESC LIMIT 1',
  );
  const [kept, stamp] = [notesKept(db), JSON.stringify(rows)];
  if (kept.stamp !== stamp) Object.assign(kept, { stamp, notes: blankNotes(rows[0]?.size ?? 0) });
  return kept.notes;
}

/** Counts the lessons that the notes lack. @param {Database} db @param {Lesson[]} lessons @param {DeckNotes} notes */
export async function countInDeck(db, lessons, notes) {
  const { size, counts } = notes;
  const uncounted = lessons.filter((lesson) => !counts.has(lesson));
  if (!uncounted.length) return;
  const items = uncounted.flatMap((lesson) => lesson.items);
  const counting = db.query(
    `SELECT group_concat(kind || ':' || key, '\t') AS ids FROM card
      WHERE ${size < LOOK_UP_COST * items.length ? "kind <> 'own'" : isAmong(items)}`,
  );
  // A card that came a moment ago is counted too, and then the notes must not be recalled again.
  const [[{ ids }]] = await Promise.all([
    counting,
    notes === notesKept(db).notes && recallNotes(db),
  ]);
  const deck = new Set(ids?.split('\t'));
  for (const lesson of uncounted) {
    counts.set(lesson, lesson.items.filter((item) => deck.has(itemId(item))).length);
  }
}
