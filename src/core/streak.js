import { dayOf, daysBetween } from './days.js';

/**
 * @typedef {object} Streak
 * @property {number} streak
 * @property {string | null} lastStudyDate The local date where the learner was at the time.
 * @property {number | null} lastStudyAt
 */

/**
 * A flight east skips hours: Monday night in New York is already Tuesday in Tokyo. So a day counts
 * as missed only if it was missed by both the old calendar and the present one.
 * @param {Streak} record @param {string} today
 */
function missedADay({ lastStudyDate, lastStudyAt }, today) {
  const lastDays = [lastStudyDate, lastStudyAt === null ? null : dayOf(lastStudyAt)];
  return lastDays.every((day) => day === null || daysBetween(day, today) > 1);
}

/**
 * The streak after a review or a finished lesson.
 * @param {Streak} record @param {number} now
 * @returns {Streak}
 */
export function extendStreak(record, now) {
  const { streak, lastStudyDate } = record;
  const today = dayOf(now);
  const lastStudyAt = Math.max(record.lastStudyAt ?? now, now);
  if (lastStudyDate !== null && today <= lastStudyDate) {
    return { streak: Math.max(streak, 1), lastStudyDate, lastStudyAt };
  }
  return { streak: missedADay(record, today) ? 1 : streak + 1, lastStudyDate: today, lastStudyAt };
}

/** @param {Streak} record @param {string} today */
export const currentStreak = (record, today) => (missedADay(record, today) ? 0 : record.streak);
