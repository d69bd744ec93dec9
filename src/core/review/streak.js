import { dayAtOffset, dayOf, daysBetween, utcOffsetAt } from '../days.js';

/**
 * Days of study in a row.
 * @typedef {object} Run
 * @property {number} streak
 * @property {string | null} lastStudyDate The local date where the learner was at the time.
 * @property {number | null} lastStudyAt
 * @property {number | null} lastStudyOffset That place's minutes ahead of UTC.
 *
 * The run before is kept too, since what broke it may prove to have been a wrong clock.
 * @typedef {Run & { otherRun: Run | null }} Streak
 */

/** @param {Run} run @returns {Run} */
const runOf = ({ streak, lastStudyDate, lastStudyAt, lastStudyOffset }) => ({
  streak,
  lastStudyDate,
  lastStudyAt,
  lastStudyOffset,
});

/** @param {Streak} settings @returns {Streak} */
export const streakOf = (settings) => ({ ...runOf(settings), otherRun: settings.otherRun });

/**
 * A flight east skips hours: Wednesday morning in Tokyo is still Tuesday in New York. So a day counts
 * as missed only if it was missed by both the old calendar and the present one.
 * @param {Run} run @param {number} now
 */
function daysMissed({ lastStudyDate, lastStudyAt, lastStudyOffset }, now) {
  if (lastStudyDate === null) return Infinity;
  const gaps = [daysBetween(lastStudyDate, dayOf(now))];
  if (lastStudyAt !== null) {
    gaps.push(daysBetween(dayOf(lastStudyAt), dayOf(now)));
    const hasMoved = lastStudyOffset !== null && lastStudyOffset !== utcOffsetAt(lastStudyAt);
    if (hasMoved) gaps.push(daysBetween(lastStudyDate, dayAtOffset(now, lastStudyOffset)));
  }
  return Math.max(0, Math.min(...gaps) - 1);
}

/** Whether even its first day is still to come. @param {Run} run @param {number} now */
const isInTheFuture = ({ streak, lastStudyDate, lastStudyAt }, now) =>
  lastStudyDate !== null &&
  daysBetween(dayOf(now), lastStudyDate) >= streak &&
  (lastStudyAt ?? Infinity) > now;

/**
 * The run that study would add to now, if one is unbroken.
 * @param {Streak} record @param {number} now
 * @returns {Run | null}
 */
function liveRun(record, now) {
  const { otherRun } = record;
  const isUnbroken = daysMissed(record, now) === 0;
  const isAhead = isInTheFuture(record, now);
  if (otherRun && (isAhead || !isUnbroken) && !isInTheFuture(otherRun, now)) {
    // Days studied under the wrong date were real days, and fill those that seem to be missed.
    const missed = daysMissed(otherRun, now);
    if (missed === 0) return otherRun;
    if (isAhead && missed <= record.streak)
      return { ...otherRun, streak: otherRun.streak + missed };
  }
  return isUnbroken ? record : null;
}

/**
 * The streak after a review or a finished lesson.
 * @param {Streak} record @param {number} now
 * @returns {Streak}
 */
export function extendStreak(record, now) {
  const run = liveRun(record, now);
  const studied = {
    lastStudyDate: dayOf(now),
    lastStudyAt: now,
    lastStudyOffset: utcOffsetAt(now),
  };
  const left = record.lastStudyDate === null ? null : runOf(record);
  if (!run) return { streak: 1, ...studied, otherRun: left };
  // Dated anew, a run from the future can go on growing.
  if (isInTheFuture(run, now))
    return { streak: Math.max(run.streak, 1), ...studied, otherRun: left };

  const otherRun = run === record ? record.otherRun : left;
  if (studied.lastStudyDate > `${run.lastStudyDate}`) {
    return { streak: run.streak + 1, ...studied, otherRun };
  }
  const lastStudyAt = Math.max(run.lastStudyAt ?? now, now);
  return { ...runOf(run), streak: Math.max(run.streak, 1), lastStudyAt, otherRun };
}

/** @param {Streak} record @param {number} now */
export const currentStreak = (record, now) => liveRun(record, now)?.streak ?? 0;

/** Whether there is a streak, and today has yet to add to it. @param {Streak} record @param {number} now */
export const isStreakAtRisk = (record, now) =>
  (liveRun(record, now)?.lastStudyDate ?? dayOf(now)) < dayOf(now);

/** Whether study at this time has yet to be counted. @param {Streak} record @param {number} time */
export const isUncounted = (record, time) =>
  time > ((liveRun(record, time) ?? record).lastStudyAt ?? 0);
