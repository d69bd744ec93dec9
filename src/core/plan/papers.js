import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import { dayOf, shiftDay } from '../days.js';
import { BLUEPRINTS, minutesOf, PAPERS } from '../exams/blueprints.js';

/**
 * @import { Track } from '../lessons/tracks.js'
 *
 * A section of an exam that was begun. It has no time while it is still to be sat.
 * @typedef {{ examId: number, paper: number, isPaperDone: 0 | 1, section: string | null, finishedAt: number | null }} SatSection
 */

/** What is sat in one go. A paper with one clock cannot be parted. @param {Track} track */
function sittingsOf(track) {
  const { sections, hasOneClock } = BLUEPRINTS[track];
  const last = sections[sections.length - 1];
  return hasOneClock
    ? [{ id: last.id, name: 'All sections', minutes: minutesOf(track) }]
    : sections;
}

/** @param {Track} track */
export const longestSitting = (track) => maxBy(sittingsOf(track), 'minutes')?.minutes ?? 0;

/**
 * The sittings that are left of a track's papers, a paper that was begun first.
 * @param {Track} track @param {SatSection[]} sat
 */
export function sittingsLeft(track, sat) {
  const left = PAPERS.flatMap((paper) => {
    const own = sat.filter((row) => row.paper === paper);
    if (own.some(({ isPaperDone }) => isPaperDone)) return [];
    return sittingsOf(track)
      .filter(({ id }) => !own.some((row) => row.section === id && row.finishedAt !== null))
      .map(({ id, name, minutes }) => ({ id, name, minutes, paper, examId: own.at(0)?.examId }));
  });
  return sortBy(left, ({ examId }) => examId === undefined);
}

/**
 * One sitting a day in the weeks for papers, with a day between two while there is time for that.
 * @param {Track} track @param {SatSection[]} sat
 * @param {{ today: string, lessonDays: number, daysLeft: number }} when
 */
export function sittingOfDay(track, sat, { today, lessonDays, daysLeft }) {
  if (lessonDays > 0 || daysLeft === 0) return null;
  /** @param {string} day */
  const satOn = (day) =>
    sittingsOf(track).flatMap((sitting) =>
      sat
        .filter((row) => row.section === sitting.id && row.finishedAt !== null)
        .filter((row) => dayOf(Number(row.finishedAt)) === day)
        .map(({ paper, examId }) => ({ ...sitting, paper, examId })),
    );
  const [done] = satOn(today);
  if (done) return { ...done, isDone: true };
  const left = sittingsLeft(track, sat);
  const mayRest = satOn(shiftDay(today, -1)).length > 0 && daysLeft > 2 * left.length + 2;
  return left.length && !mayRest ? { ...left[0], isDone: false } : null;
}
