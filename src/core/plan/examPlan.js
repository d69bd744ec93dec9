import clamp from 'lodash/clamp.js';
import { daysBetween, shiftDay } from '../days.js';
import { NEW_PER_DAY } from '../settings.js';
import { A_CARD, A_LESSON, A_SKILL, toFiveMinutes } from './minutes.js';

/**
 * All that is stored. The rest is worked out each day from what is left, so missed days mend themselves.
 * @typedef {object} Plan
 * @property {string} examDay
 * @property {string} madeDay
 * @property {number} minutes What the learner was told that a day would take.
 *
 * @typedef {object} WorkLeft
 * @property {number} lessons
 * @property {number} cards Those of the lessons, and those that wait in the deck.
 * @property {boolean} hasFurtherWays They take every other place in the day's limit.
 *
 * @typedef {Pick<Plan, 'examDay' | 'madeDay'>} Dates
 */

const PAPER_DAYS = { share: 1 / 5, least: 10, most: 21 };

/** The pace allows for one missed day in seven, and for the catching up that follows. */
const DAYS_PLANNED_ON = 0.8;
const DAYS_STUDIED = 6 / 7;

/** Lessons may run this far into the weeks for papers before the learner is told that they do not fit. */
const OVERRUN = 1 / 3;

/** How many times a card is reviewed in its first so many days, as the intervals grow. @param {number} days */
const reviewsOfACard = (days) => 1.8 * Math.log(1 + days);

/** The last days, which are kept for papers. @param {Dates} dates */
export function paperDaysOf({ examDay, madeDay }) {
  const span = daysBetween(madeDay, examDay);
  const wanted = clamp(span * PAPER_DAYS.share, PAPER_DAYS.least, PAPER_DAYS.most);
  return Math.round(Math.min(wanted, span / 2));
}

/**
 * How the work that is left fits the days that are left.
 * @param {Dates} dates @param {WorkLeft} work @param {{ today: string, newPerDay: number }} now
 */
export function outlookOf(dates, work, { today, newPerDay }) {
  const daysLeft = daysBetween(today, dates.examDay);
  const paperDays = paperDaysOf(dates);
  const lessonDays = Math.max(0, daysLeft - paperDays);
  const places = work.cards * (work.hasFurtherWays ? 2 : 1);
  const pace = Math.ceil(places / Math.max(1, lessonDays * DAYS_PLANNED_ON));
  const daysToFit = lessonDays + OVERRUN * Math.min(paperDays, daysLeft);
  const share = places === 0 ? 1 : Math.min(1, (newPerDay * DAYS_STUDIED * daysToFit) / places);
  return {
    daysLeft,
    lessonDays,
    papersFrom: shiftDay(dates.examDay, -paperDays),
    /** The new cards a day that would finish in time. */
    pace,
    isPaceAllowed: pace <= NEW_PER_DAY.max,
    /** How much of the work the learner's own limit gets through, from 0 to 1. */
    share,
  };
}

/**
 * What a day will take once the reviews have built up.
 * @param {Pick<WorkLeft, 'lessons' | 'cards'>} work
 * @param {{ newPerDay: number, lessonDays: number, dailyReviews: number }} pace `dailyReviews` are the deck's own.
 */
export function minutesADay({ lessons, cards }, { newPerDay, lessonDays, dailyReviews }) {
  const begun = Math.min(newPerDay, cards);
  const days = begun && Math.min(lessonDays, cards / begun);
  const reviews = dailyReviews + begun * reviewsOfACard(days);
  // A lesson cannot be taken by halves, so the day must have room for a whole one.
  const lessonsADay = begun && lessons && Math.max(1, (begun * lessons) / cards);
  return toFiveMinutes(reviews * A_CARD + lessonsADay * A_LESSON + A_SKILL);
}

/** The same for a learner with no date, some months into an ordinary level. @param {number} newPerDay */
export const usualMinutes = (newPerDay) =>
  minutesADay({ lessons: 240, cards: 3000 }, { newPerDay, lessonDays: 90, dailyReviews: 0 });

/** A section of a paper takes the place of all but the reviews. @param {number} minutes @param {number} sectionMinutes */
export const minutesWithSection = (minutes, sectionMinutes) =>
  toFiveMinutes(Math.max(minutes, minutes / 2 + sectionMinutes));
