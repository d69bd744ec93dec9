import { dayOf, shiftDay, startOfDay } from '../../core/days.js';
import { BACKLOG } from '../../core/review/backlog.js';
import { RELEARN_MS } from '../../core/review/schedule.js';
import { FIRST_WAY } from '../../core/review/ways.js';
import { SET_BACK_DAYS } from '../../core/review/wrongClock.js';
import { SELECT_CARDS, STANDING } from './cards.js';
import { FIRST_CARD_IS_SETTLED, FURTHER_PRIORITY, isAskedBy } from './furtherCards.js';

/**
 * @import { Database } from '../database.js'
 * @import { QueueCounts } from '../../core/review/queue.js'
 * @import { Card } from '../../core/review/card.js'
 * @typedef {Pick<QueueCounts, 'day' | 'ways'>} StudyDay
 */

// Each of these matches an index. The CASTs are for Android 7, which binds parameters as text.
const IS_NEW = "state = 'new' AND suspended = 0";
const IS_MISSED = "state = 'relearning' AND suspended = 0";
export const HAS_INTERVAL = 'interval_days > 0 AND suspended = 0';
const NOW = 'CAST(?1 AS INTEGER)';

/** A missed card can wait no more than its ten minutes, whatever the clock has done since. */
const IS_WAITING = `due_at BETWEEN ${NOW} + 1 AND ${NOW} + ${RELEARN_MS}`;

/** An item is asked in one way a day: once one of its cards is graded, the others wait. @param {StudyDay} studyDay */
export function mayComeOn({ day, ways }) {
  const isGradedToday = `graded_at >= ${startOfDay(day)}`;
  return `${isAskedBy(ways)} AND (ifnull(${isGradedToday}, 0)
    OR item_id NOT IN (SELECT item_id FROM card WHERE ${isGradedToday}))`;
}

/** Whether a begun card of the same item is due. @param {StudyDay} studyDay @param {string} also A further test of it. */
export const hasDueSibling = ({ day, ways }, also = '1') =>
  `EXISTS (SELECT 1 FROM card AS sibling WHERE sibling.item_id = card.item_id AND ${isAskedBy(ways)}
    AND state <> 'new' AND due_at < ${startOfDay(day, 1)} AND ${also})`;

/**
 * A card with an interval is due for the whole of its day; a ten-minute card from its exact time.
 * @param {StudyDay} studyDay
 */
function conditionsFor(studyDay) {
  const mayCome = mayComeOn(studyDay);
  return {
    isBack: `${IS_MISSED} AND NOT ${IS_WAITING} AND ${mayCome}`,
    isWaiting: `${IS_MISSED} AND ${IS_WAITING} AND ${mayCome}`,
    isDue: `${HAS_INTERVAL} AND due_at < ${startOfDay(studyDay.day, 1)} AND ${mayCome}`,
    isNew: `${IS_NEW} AND ${mayCome} AND (way = '${FIRST_WAY}'
      OR ${FIRST_CARD_IS_SETTLED} AND NOT ${hasDueSibling(studyDay)})`,
  };
}

/**
 * Items are counted, since only one card of each will come. Cards begun on the next few dates count
 * against the limit too, so a clock set back does not refill it.
 * @param {Database} db @param {number} now @param {number} newPerDay
 * @param {Partial<StudyDay>} studyDay A sitting keeps its own day past midnight.
 * @returns {Promise<QueueCounts>}
 */
export async function countQueue(
  db,
  now,
  newPerDay,
  { day = dayOf(now), ways = [FIRST_WAY] } = {},
) {
  const { isBack, isWaiting, isDue, isNew } = conditionsFor({ day, ways });
  const dayEnd = startOfDay(day, 1);
  const [{ due, unseen, introduced, nextRelearnAt, nextDueAt, suspended }] = await db.query(
    `SELECT
      (SELECT count(DISTINCT item_id) FROM (SELECT item_id FROM card WHERE ${isDue}
        UNION ALL SELECT item_id FROM card WHERE ${isBack})) AS due,
      (SELECT count(DISTINCT item_id) FROM (SELECT item_id FROM card WHERE ${isNew} LIMIT ?2)) AS unseen,
      (SELECT coalesce(sum(introduced), 0) FROM day_tally WHERE day BETWEEN ?3 AND ?4) AS introduced,
      (SELECT min(due_at) FROM card WHERE ${isWaiting}) AS nextRelearnAt,
      (SELECT max(min(due_at), ${dayEnd}) FROM card WHERE ${HAS_INTERVAL} AND ${isAskedBy(ways)}) AS nextDueAt,
      EXISTS (SELECT 1 FROM card WHERE ${STANDING} >= 2) AS suspended`,
    [now, (newPerDay + 1) * ways.length, day, shiftDay(day, SET_BACK_DAYS)],
  );
  const newAvailable = Math.min(unseen, Math.max(0, newPerDay - introduced));
  return {
    ...{ now, day, ways, due, newAvailable, newPerDay, nextRelearnAt, nextDueAt },
    newWaiting: unseen > newAvailable,
    hasSuspended: suspended === 1,
  };
}

/** Unlike `countQueue`, this reads them all. @param {Database} db @returns {Promise<number>} */
export async function countNewCards(db) {
  const sql = `SELECT count(*) AS cards FROM card WHERE ${IS_NEW} AND priority < ${FURTHER_PRIORITY}`;
  return (await db.query(sql))[0].cards;
}

/**
 * Ten-minute cards come first, then the longest overdue, then new cards: the learner's own choices
 * before those of lessons, each in the order that they came.
 * @param {Database} db @param {QueueCounts} counts
 * @param {number} frontId A card that stays in front for as long as it is offered at all.
 * @returns {Promise<Card | null>}
 */
export async function getNextCard(db, counts, frontId = 0) {
  const { now, due, newAvailable } = counts;
  const { isBack, isDue, isNew } = conditionsFor(counts);
  // A week late is much for a card of three days, and nothing for one of a year.
  const urgency = due >= BACKLOG ? `(due_at - ${NOW}) / interval_days` : 'due_at';
  const isWithinLimit = `${isNew} AND ${Number(newAvailable > 0)}`;
  // Further ways get every other place, so that neither they nor the lessons hold the other up.
  const isFurthersTurn = `priority = ${FURTHER_PRIORITY} AND ${newAvailable % 2}`;
  const [card] = await db.query(
    `${SELECT_CARDS} WHERE card.id = coalesce(
      (SELECT id FROM card WHERE id = ?2 AND (${isBack} OR ${isDue} OR ${isWithinLimit})),
      (SELECT id FROM card WHERE ${isBack} ORDER BY due_at, id LIMIT 1),
      (SELECT id FROM card WHERE ${isDue} ORDER BY ${urgency}, id LIMIT 1),
      (SELECT id FROM card WHERE ${isNew} AND ${isFurthersTurn} ORDER BY due_at, id LIMIT 1),
      (SELECT id FROM card WHERE ${isWithinLimit} ORDER BY priority, due_at, id LIMIT 1))`,
    [now, frontId],
  );
  return card ?? null;
}

/**
 * One card for each item that has been reviewed today, or still will be.
 * @param {Database} db @param {QueueCounts} counts @param {number} most
 * @returns {Promise<Card[]>}
 */
export function getTodaysCards(db, counts, most) {
  const { isBack, isDue, isNew } = conditionsFor(counts);
  return db.query(
    `${SELECT_CARDS} WHERE card.id IN (
      SELECT id FROM card WHERE graded_at >= ${startOfDay(counts.day)}
      UNION SELECT id FROM card WHERE ${isBack}
      UNION SELECT id FROM card WHERE ${isDue}
      UNION SELECT * FROM (SELECT id FROM card WHERE ${isNew} ORDER BY priority, due_at, id LIMIT ?2))
      GROUP BY item_id ORDER BY item_id LIMIT ?3`,
    [counts.now, counts.newAvailable, most],
  );
}
