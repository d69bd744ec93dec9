import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import { dayOf } from '../../core/days.js';
import {
  isMarkable,
  knownSchedule,
  lastKnownDay,
  LEARNT_DAYS,
  spreadKnown,
} from '../../core/deck/known.js';
import { itemId } from '../../core/item.js';
import { SOURCE } from '../../core/review/card.js';
import {
  insertCards,
  IS_KNOWN,
  isAmong,
  reschedule,
  selectCards,
  STANDING,
  writeIn,
} from './cards.js';
import { getForecast } from './forecast.js';

/**
 * @import { Database } from '../database.js'
 * @import { Item } from '../../core/item.js'
 * @import { NewCard, Source } from '../../core/review/card.js'
 */

/** Made by "I know this" and not by an import, with no note, and of no lesson finished since. */
const IS_ONLY_MARKED = `known_at = created_at AND source <> ${SOURCE.import} AND note IS NULL`;

/**
 * Has the items' cards outlast `undoKnown`, as if they had been there before they were marked.
 * @param {Item[]} items @returns {import('../database.js').Statement}
 */
export const keepIfUnmarked = (items) => [
  `UPDATE card SET known_at = created_at + 1 WHERE known_at = created_at AND ${isAmong(items)}`,
];

/**
 * How far the learner is with some items. `unseen` ones have no card, or a new one, and those of
 * them that are not suspended are `markable` as known.
 * @param {Database} db @param {Item[]} items
 * @returns {Promise<{ size: number, unseen: number, markable: number, known: number, learnt: number }>}
 */
export async function tallyItems(db, items) {
  const [{ begun, unmarkable, known, learnt }] = await db.query(
    `SELECT total(state <> 'new') AS begun, total(${STANDING} <> 1) AS unmarkable,
      total(${IS_KNOWN}) AS known, total(interval_days >= ${LEARNT_DAYS}) AS learnt
      FROM card WHERE ${isAmong(items)}`,
  );
  const size = items.length;
  return { size, unseen: size - begun, markable: size - unmarkable, known, learnt };
}

/**
 * Takes cards past the new queue, adding those that the deck lacks. One that has been begun keeps
 * the schedule that it has earned, and a suspended one stays as it is.
 * @param {Database} db @param {NewCard[]} cards @param {Source} source @param {number} now
 * @returns {Promise<{ added: NewCard[], marked: NewCard[] }>} `marked` ones had a new card already.
 */
export async function saveKnown(db, cards, source, now) {
  const rows = await selectCards(db, 'id, kind, key, state, suspended', cards);
  const stored = new Map(rows.map((row) => [itemId(row), row]));
  const markable = cards.filter((card) => isMarkable(stored.get(itemId(card))));
  const load = await getForecast(db, dayOf(now), lastKnownDay(markable.length) + 1);
  const scheduleIn = memoize((/** @type {number} */ days) => knownSchedule(days, now));
  const dealt = spreadKnown(markable.length, load).map((days, index) => ({
    card: markable[index],
    id: stored.get(itemId(markable[index]))?.id,
    known: scheduleIn(days),
  }));
  const added = dealt.filter(({ id }) => id === undefined);
  const marked = dealt.filter(({ id }) => id !== undefined);
  await db.batch([
    ...insertCards(
      added.map(({ card, known }) => ({ ...card, known })),
      source,
      now,
    ),
    ...Object.values(groupBy(marked, 'known.dueAt')).flatMap((ofDay) =>
      reschedule(
        ofDay.map(({ id }) => id),
        ofDay[0].known,
        now,
      ),
    ),
  ]);
  return { added: added.map(({ card }) => card), marked: marked.map(({ card }) => card) };
}

/**
 * Undoes `saveKnown` for the items that have not been graded since. A card that is in the deck for
 * no other reason goes. Any other is new again, in its old place in the queue.
 * @param {Database} db @param {Item[]} items
 * @param {Item[]} [discarded] Their cards go in any case, if they have never been graded.
 */
export async function undoKnown(db, items, discarded = []) {
  /** @param {Item[]} some @param {string} condition @returns {Promise<number[]>} */
  const idsOf = async (some, condition) =>
    (await selectCards(db, `id, ${condition} AS fits`, some)).flatMap(({ id, fits }) =>
      fits ? id : [],
    );
  const neverGraded = 'NOT EXISTS (SELECT 1 FROM review_log WHERE card_id = card.id)';
  const ids = await idsOf(items, IS_KNOWN);
  await db.batch([
    ...writeIn('DELETE FROM card WHERE id', await idsOf(discarded, neverGraded)),
    ...writeIn(`DELETE FROM card WHERE ${IS_ONLY_MARKED} AND id`, ids),
    ...writeIn(
      `UPDATE card SET state = 'new', interval_days = 0, due_at = created_at, introduced_at = NULL,
        known_at = NULL WHERE id`,
      ids,
    ),
  ]);
}
