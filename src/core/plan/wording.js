import { trackName } from '../lessons/tracks.js';
import { countOf } from '../text/wording.js';

/** @param {import('../lessons/tracks.js').Track} track @param {number} daysLeft */
export function countdown(track, daysLeft) {
  const when = ['today', 'tomorrow'][daysLeft] ?? `in ${countOf(daysLeft, 'day')}`;
  return `${trackName(track)} exam ${when}`;
}

/** Rounded down, so that it never says that all fits. @param {number} share */
export const shareThatFits = (share) =>
  share < 0.05 ? 'very little' : `about ${5 * Math.floor(20 * share)}%`;

/** One line on how a plan stands. @param {import('./examPlan.js').Plan & ReturnType<typeof import('./examPlan.js').outlookOf>} plan */
export function planStatus({ daysLeft, lessonDays, share, pace, isPaceAllowed, minutes }) {
  if (daysLeft === 0) return 'Good luck. There is nothing new to learn today.';
  if (lessonDays === 0) return 'These last days are for practice papers.';
  if (share === 1) return `On track, at about ${minutes} minutes a day.`;
  return isPaceAllowed
    ? `To finish the lessons you need ${pace} new cards a day.`
    : 'Not every lesson will fit, so the most useful come first.';
}
