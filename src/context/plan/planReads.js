import mean from 'lodash/mean.js';
import sumBy from 'lodash/sumBy.js';
import { itemId } from '../../core/item.js';
import { minutesADay, outlookOf } from '../../core/plan/examPlan.js';
import { findInDeck } from '../../data/learner/items.js';
import { getPlan } from '../../data/learner/plans.js';
import { countNewCards } from '../../data/learner/queue.js';
import { readForecast } from '../deck/deckReads.js';
import { readPath } from '../lessons/nextLesson.js';

/**
 * @import { Dates, WorkLeft } from '../../core/plan/examPlan.js'
 * @import { Databases } from '../store/store.js'
 *
 * Who is asking, and when.
 * @typedef {Pick<import('../../core/settings.js').Preferences, 'targetLevel' | 'readsKana'>
 *   & { today: string, ways: import('../../core/review/ways.js').Way[] }} Student
 */

/** A forecast holds only each card's next review, so its later weeks look emptier than they will be. */
const DAYS_OF_LOAD = 7;

/**
 * @param {Databases} databases @param {import('../lessons/nextLesson.js').Path} path @param {Student['ways']} ways
 * @returns {Promise<WorkLeft>}
 */
export async function readWorkLeft({ learner }, { lessons, progress }, ways) {
  const open = lessons.filter(({ id }) => !progress.get(id)?.isFinished);
  const [inDeck, waiting] = await Promise.all([
    findInDeck(
      learner,
      open.flatMap(({ items }) => items),
    ),
    countNewCards(learner),
  ]);
  // Kana have no cards, but take their share of the days all the same.
  const sizes = open.map(({ items }) => sumBy(items, (item) => Number(!inDeck.has(itemId(item)))));
  return {
    lessons: sizes.filter(Boolean).length,
    cards: waiting + sumBy(sizes),
    hasFurtherWays: ways.length > 1,
  };
}

/** What any date and pace can be judged from, and the plan that there is. @param {Databases} databases @param {Student} student */
export async function readPlanning(databases, { targetLevel, readsKana, today, ways }) {
  const path = await readPath(databases, targetLevel, readsKana);
  const [plan, work, forecast] = await Promise.all([
    getPlan(databases.learner, targetLevel, today),
    readWorkLeft(databases, path, ways),
    readForecast(databases, { day: today, ways }),
  ]);
  return { plan, work, dailyReviews: mean(forecast.slice(0, DAYS_OF_LOAD)) };
}

/**
 * What a date and a limit would mean.
 * @param {Awaited<ReturnType<typeof readPlanning>>} planning @param {Dates} dates
 * @param {{ today: string, newPerDay: number }} now
 */
export function offerOf({ work, dailyReviews }, dates, now) {
  const outlook = outlookOf(dates, work, now);
  return { ...outlook, minutes: minutesADay(work, { ...outlook, ...now, dailyReviews }) };
}
