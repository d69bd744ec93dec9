import { gradeStroke } from './gradeStroke.js';

/**
 * @import { Stroke } from './geometry.js'
 *
 * One go at a character.
 * @typedef {object} Attempt
 * @property {number} index The stroke whose turn it is, and so how many are done.
 * @property {number} failures On that stroke.
 * @property {number} correctStrokes Those that were right the first time.
 * @property {import('./gradeStroke.js').Fault | null} fault Of the last try.
 */

const FAILURES_BEFORE_HELP = 3;

/** @type {Attempt} */
export const NEW_ATTEMPT = { index: 0, failures: 0, correctStrokes: 0, fault: null };

/**
 * A tap, or anything drawn on a finished character, gives the same attempt back.
 * @param {Attempt} attempt @param {Stroke} points @param {Stroke[]} strokes
 * @returns {Attempt}
 */
export function tryStroke(attempt, points, strokes) {
  const { index, failures, correctStrokes } = attempt;
  if (index === strokes.length) return attempt;
  const { reason } = gradeStroke(points, strokes, index);
  if (reason === 'tap') return attempt;
  if (reason) return { ...attempt, failures: failures + 1, fault: reason };
  return { ...NEW_ATTEMPT, index: index + 1, correctStrokes: correctStrokes + Number(!failures) };
}

/** Whether the guide animates the stroke. @param {Attempt} attempt */
export const needsHelp = ({ failures }) => failures >= FAILURES_BEFORE_HELP;
