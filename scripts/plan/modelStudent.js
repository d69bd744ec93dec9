// How long a simulated learner takes, and what they forget. This was written before the plan was,
// and shares no figure with it. Change the plan to suit these learners, and never the other way.
/** @import { Random } from '../../src/core/tests/question.js' */
import { AGAIN, EASY, GOOD, HARD } from '../../src/core/review/schedule.js';
import { bellCurve, between } from './modelKnowledge.js';

/** @type {Record<string, number>} Seconds. */
const A_PAGE = { word: 25, phrase: 25, kanji: 45, grammar: 100, kana: 40 };
/** @type {Record<string, number>} A gap card is typed. */
const A_CARD = { word: 7, phrase: 9, kanji: 8, grammar: 16 };
const A_FORGOTTEN_CARD = 5;
const A_ROUND_AFTER_A_LESSON = 100;
const MINUTES_TO_READ_HEAR_OR_PRACTISE = { least: 3, most: 8 };

const SLOWNESS = { least: 0.85, most: 1.15 };
const DAILY_SPREAD = 0.06;
const MISSED_DAYS = 1 / 7;

const RECALL = { fresh: 0.8, justSeen: 0.92, onTime: 0.88 };

/** @param {Random} random */
export function modelStudent(random) {
  const slowness = between(SLOWNESS, random);
  return {
    /** Days are missed at random, and so sometimes several in a row. */
    missesToday: () => random() < MISSED_DAYS,
    slownessToday: () => slowness * (1 + DAILY_SPREAD * bellCurve(random)),
    /** @param {import('../../src/core/item.js').Item[]} items */
    secondsForLesson: (items) => items.length * A_PAGE[items[0].kind] + A_ROUND_AFTER_A_LESSON,
    secondsForSkill: () => 60 * between(MINUTES_TO_READ_HEAR_OR_PRACTISE, random),
    /** A late card is forgotten more often. @param {import('../../src/core/review/card.js').Card} card @param {number} daysSinceSeen */
    review({ kind, state, intervalDays }, daysSinceSeen) {
      const onInterval = RECALL.onTime ** Math.sqrt(daysSinceSeen / (intervalDays || 1));
      const recall =
        { new: RECALL.fresh, relearning: RECALL.justSeen }[String(state)] ?? onInterval;
      if (random() >= recall)
        return /** @type {const} */ ([AGAIN, A_CARD[kind] + A_FORGOTTEN_CARD]);
      const feel = random();
      return /** @type {const} */ ([feel < 0.1 ? HARD : feel < 0.9 ? GOOD : EASY, A_CARD[kind]]);
    },
  };
}
