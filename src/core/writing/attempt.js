import { gradeStroke } from './gradeStroke.js';

/**
 * @import { Stroke } from './geometry.js'
 * @import { Model } from './gradeStroke.js'
 *
 * One go at a character.
 * @typedef {object} Attempt
 * @property {Stroke[]} drawn The strokes that are done, as the learner drew them.
 * @property {number} failures On the stroke whose turn it is.
 * @property {number} correctStrokes Those that were right the first time.
 * @property {import('./gradeStroke.js').Fault | null} fault Of the last try.
 * @property {string | null} other The character that the finished drawing is, if not the wanted one.
 */

const FAILURES_BEFORE_HELP = 3;

/** @type {Attempt} */
export const NEW_ATTEMPT = { drawn: [], failures: 0, correctStrokes: 0, fault: null, other: null };

/**
 * A tap, or anything drawn on a finished character, gives the same attempt back.
 * @param {Attempt} attempt @param {Stroke} points @param {Model} model
 * @returns {Attempt}
 */
export function tryStroke(attempt, points, model) {
  const { failures, correctStrokes } = attempt;
  if (attempt.drawn.length === model.strokes.length) return attempt;
  const verdict = gradeStroke(points, model, attempt.drawn);
  const drawn = [...attempt.drawn, points];
  switch (verdict.reason) {
    case null:
      return { ...NEW_ATTEMPT, drawn, correctStrokes: correctStrokes + Number(!failures) };
    case 'tap':
      return attempt;
    // Any of the strokes may be to blame, so the attempt ends here.
    case 'other':
      return { ...NEW_ATTEMPT, drawn, other: verdict.other };
    default:
      return { ...attempt, failures: failures + 1, fault: verdict.reason };
  }
}

/** Whether the character is finished, and is the right one. @param {Attempt} attempt @param {Model} model */
export const isWritten = ({ drawn, other }, { strokes }) =>
  drawn.length === strokes.length && !other;

/** Whether the guide animates the stroke. @param {Attempt} attempt */
export const needsHelp = ({ failures }) => failures >= FAILURES_BEFORE_HELP;
