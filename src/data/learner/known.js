import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { dayOf } from '../../core/days.js';
import { knownSchedule, lastKnownDay, LEARNT_DAYS, spreadKnown } from '../../core/deck/known.js';
import { itemId } from '../../core/item.js';
import { FIRST_WAY } from '../../core/review/ways.js';
import { writeIn } from '../database.js';
import { IS_KNOWN, IS_MARKABLE, ITEMS_WITH_CARD, scheduleValues, SET_SCHEDULE } from './cards.js';
import { getForecast } from './forecast.js';
import { selectFor, statementsFor } from './itemKeys.js';
import { deleteItems, insertItems } from './items.js';

/**
 * @import { Database } from '../database.js'
 * @import { Item } from '../../core/item.js'
 * @import { NewCard, Origin } from '../../core/review/card.js'
 *
 * How far the learner is with some items.
 * @typedef {object} ItemCounts
 * @property {number} size
 * @property {number} unseen Those that have no card, or a new one.
 * @property {number} markable Those that "I know this" would change.
 * @property {number} undoable Those that the latest "I know this" among them changed.
 * @property {number} learnt
 */

const IS_NEVER_GRADED = 'NOT EXISTS (SELECT 1 FROM review_log WHERE card_id = card.id)';

/** The number of the tap that marked a card, for as long as that can be undone. */
const MARKING = `CASE WHEN ${IS_KNOWN} THEN marking END`;

/**
 * Undo takes back one tap, so words that were marked before a whole level was stay known.
 * @template {{ marking: number | null }} Row
 * @param {Row[]} rows
 */
function ofLatestMarking(rows) {
  const latest = maxBy(rows, 'marking');
  return latest ? rows.filter(({ marking }) => marking === latest.marking) : [];
}

/** @param {Database} db @param {Item[]} items @returns {Promise<ItemCounts>} */
export async function countItems(db, items) {
  const reads = statementsFor(
    items,
    (isAmong) =>
      `SELECT ${MARKING} AS marking, count(*) AS cards, total(state <> 'new') AS begun,
        total(NOT (${IS_MARKABLE})) AS unmarkable, total(interval_days >= ${LEARNT_DAYS}) AS learnt
        FROM ${ITEMS_WITH_CARD} WHERE ${isAmong} GROUP BY 1`,
  );
  const groups = (await Promise.all(reads.map(([sql, params]) => db.query(sql, params)))).flat();
  const size = items.length;
  return {
    size,
    unseen: size - sumBy(groups, 'begun'),
    markable: size - sumBy(groups, 'unmarkable'),
    undoable: sumBy(ofLatestMarking(groups), 'cards'),
    learnt: sumBy(groups, 'learnt'),
  };
}

/**
 * Takes items past the new queue, adding those that the deck lacks.
 * @param {Database} db @param {NewCard[]} items @param {Origin} origin @param {number} now
 * @returns {Promise<{ added: NewCard[], marked: NewCard[] }>} `marked` ones had a new card already.
 */
export async function saveKnown(db, items, origin, now) {
  const select = `SELECT kind, key, ${IS_MARKABLE} AS isMarkable FROM ${ITEMS_WITH_CARD}`;
  const stored = new Map((await selectFor(db, select, items)).map((row) => [itemId(row), row]));
  const changed = items.filter((item) => stored.get(itemId(item))?.isMarkable ?? true);
  const [marked, added] = partition(changed, (item) => stored.has(itemId(item)));

  const [{ marking }] = await db.query('SELECT coalesce(max(marking), 0) + 1 AS marking FROM card');
  const load = await getForecast(db, dayOf(now), lastKnownDay(changed.length) + 1);
  const dealt = spreadKnown(changed.length, load).map((days, at) => ({ ...changed[at], days }));
  const schedules = Object.values(groupBy(dealt, 'days')).flatMap((ofDay) =>
    statementsFor(
      ofDay,
      (isAmong) =>
        `UPDATE card SET ${SET_SCHEDULE}, known_at = ?, marking = ?
          WHERE way = '${FIRST_WAY}' AND item_id IN (SELECT id FROM item WHERE ${isAmong})`,
      [...scheduleValues(knownSchedule(ofDay[0].days, now)), now, marking],
    ),
  );
  await db.batch([...insertItems(added, origin, now), ...schedules]);
  return { added, marked };
}

/**
 * Undoes the latest `saveKnown` among the items, for those that have not been graded since. An item
 * that is in the deck for no other reason goes. Any other is new again, in its old place in the queue.
 * @param {Database} db @param {Item[]} items
 * @param {Item[]} [discarded] These go in any case, if they have never been graded.
 */
export async function undoKnown(db, items, discarded = []) {
  const select = `SELECT card.id AS id, item_id AS deckId, ${MARKING} AS marking,
    ${IS_NEVER_GRADED} AS isFresh, origin = 'known' AND note IS NULL AS isOnlyMarked
    FROM ${ITEMS_WITH_CARD}`;
  const undone = ofLatestMarking(await selectFor(db, select, items));
  const gone = [
    ...undone.filter(({ isOnlyMarked }) => isOnlyMarked),
    ...(await selectFor(db, select, discarded)),
  ].filter(({ isFresh }) => isFresh);
  await db.batch([
    ...deleteItems(gone.map(({ deckId }) => deckId)),
    ...writeIn(
      `UPDATE card SET state = 'new', interval_days = 0, introduced_at = NULL, known_at = NULL,
        marking = NULL, due_at = (SELECT created_at FROM item WHERE item.id = item_id) WHERE id`,
      undone.map(({ id }) => id),
    ),
  ]);
}
