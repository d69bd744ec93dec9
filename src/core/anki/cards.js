// What Anki's cards and reviews become here.
import clamp from 'lodash/clamp.js';
import { startOfDay } from '../days.js';
import { LONGEST_INTERVAL } from '../review/schedule.js';
import { newSchedule } from '../review/scheduler.js';
import { EASE } from '../review/sm2.js';
import { FIRST_WAY } from '../review/ways.js';

/**
 * @typedef {object} AnkiCard
 * @property {number} id
 * @property {string} deck
 * @property {string} question Its template's front, with fields in double braces.
 * @property {number} reviews How many are logged.
 * @property {boolean} isSuspended
 * @property {import('../review/schedule.js').Schedule} schedule
 */

const TYPE = { new: 0, learning: 1, review: 2 };
const SUSPENDED = -1;
/** A `due` above this is in seconds, and one below it in days. */
const LEAST_TIME = 1e9;
const LATEST_MS = Date.UTC(2200, 0);
const NOON_MS = 12 * 3_600_000;

/** A damaged file may hold anything, and whatever is stored must be fit to back up. @param {unknown} value @param {number} min @param {number} max */
export const wholeIn = (value, min, max) => clamp(Math.round(Number(value) || 0), min, max);

/** @param {unknown} time */
export const instantOf = (time) => wholeIn(time, 0, LATEST_MS);

/** Anki gives one of under a day in seconds, below zero. @param {unknown} interval */
export const daysOf = (interval) => wholeIn(interval, 0, LONGEST_INTERVAL);

/**
 * @param {Record<string, any>} row Of `cards`, with its `data` parsed, and the times of its first and last reviews.
 * @param {string} firstDay The collection's, from which `due` counts days.
 * @param {number} now
 * @returns {Pick<AnkiCard, 'schedule' | 'isSuspended'>}
 */
export function scheduleOf(row, firstDay, now) {
  const isSuspended = row.queue === SUSPENDED;
  if (row.type === TYPE.new) return { isSuspended, schedule: newSchedule(now) };

  // A filtered deck borrows the card, and keeps its real date aside.
  const due = row.odid && row.odue ? row.odue : row.due;
  const isInSitting = due > LEAST_TIME;
  const isReview = row.type === TYPE.review;
  const { s, d, lrt } = row.data;
  const hasMemory = s > 0 && d > 0;
  const gradedAt = lrt ? 1000 * lrt : row.lastAt;
  const youngState = isInSitting ? 'relearning' : 'learning';
  return {
    isSuspended,
    schedule: {
      state: isReview ? 'review' : youngState,
      intervalDays: isReview ? Math.max(1, daysOf(row.ivl)) : Number(!isInSitting),
      reps: wholeIn(row.reps, 0, 1e6),
      lapses: wholeIn(row.lapses, 0, 1e6),
      dueAt: instantOf(
        isInSitting ? 1000 * due : startOfDay(firstDay, wholeIn(due, -1e5, 1e5)) + NOON_MS,
      ),
      introducedAt: instantOf(row.firstAt ?? now),
      gradedAt: gradedAt ? instantOf(gradedAt) : null,
      ease: row.factor ? wholeIn(row.factor / 10, EASE.min, EASE.max) : EASE.start,
      stability: hasMemory ? clamp(s, 0.001, LONGEST_INTERVAL) : null,
      difficulty: hasMemory ? clamp(d, 1, 10) : null,
    },
  };
}

/**
 * The card that shows the Japanese becomes the item's first, and a reverse card its recall card.
 * @param {AnkiCard[]} cards Of one note. @param {import('../import/columns.js').Column[]} columns
 * @returns {[import('../review/ways.js').Way, AnkiCard][]}
 */
export function waysOf(cards, columns) {
  /** @param {AnkiCard} card @param {string} role */
  const shows = ({ question }, role) =>
    columns.some(
      (column) =>
        column.role === role &&
        ['{{', ':'].some((opening) => question.includes(`${opening}${column.heading}}}`)),
    );
  const first = cards.find((card) => shows(card, 'word')) ?? cards[0];
  const reverse = cards.find(
    (card) => card !== first && shows(card, 'meaning') && !shows(card, 'word'),
  );
  return reverse
    ? [
        [FIRST_WAY, first],
        ['recall', reverse],
      ]
    : [[FIRST_WAY, first]];
}

/** @typedef {{ reviews: number, schedule: { state: string } }} Studied */

/** The one with more reviews, or else the one that has been begun. @param {Studied} card @param {Studied} other */
export const hasLongerHistory = (card, other) =>
  card.reviews === other.reviews
    ? card.schedule.state !== 'new' && other.schedule.state === 'new'
    : card.reviews > other.reviews;
