import { distance, lengthOf, resample, simplify } from './geometry.js';

/**
 * @import { Point, Stroke } from './geometry.js'
 *
 * @typedef {'order' | 'backwards' | 'place' | 'shape'} Fault
 * @typedef {{ accepted: true, reason: null } | { accepted: false, reason: Fault | 'tap' }} Verdict
 */

// Lengths are shares of the canvas. docs/writing.md gives the reason for each rule.
/** The hair over 15% keeps an end at exactly that distance from being lost to rounding. */
const END_REACH = 0.15 + 1e-9;
/** Half of the shortest stroke of any character. */
const LONGEST_TAP = 0.018;
const TREMBLE = 0.006;
const SAMPLES = 16;
/** A later stroke fits clearly better when its misfit is under this share of the expected one's. */
const CLEARLY_BETTER = 0.85;
/** A model that strays this far from a straight line has a corner, which a drawing must hint at. */
const CORNER = { model: 0.12, drawn: 0.03 };

/** @param {number} modelLength */
const longestAllowed = (modelLength) => 1.5 * modelLength + 0.1;
/** @param {number} modelLength */
const widestShapeGap = (modelLength) => 0.03 + 0.14 * modelLength;

/** @param {Stroke} points @returns {Point} */
const centreOf = (points) => [
  points.reduce((sum, [x]) => sum + x, 0) / points.length,
  points.reduce((sum, [, y]) => sum + y, 0) / points.length,
];

/** The mean distance between the samples of two strokes. @param {Stroke} a @param {Stroke} b */
const gap = (a, b) => a.reduce((sum, point, at) => sum + distance(point, b[at]), 0) / a.length;

/** The gap that is left once one stroke is laid over the other. @param {Stroke} a @param {Stroke} b */
function shapeGap(a, b) {
  const [[ax, ay], [bx, by]] = [centreOf(a), centreOf(b)];
  return gap(
    a.map(([x, y]) => [x - ax + bx, y - ay + by]),
    b,
  );
}

/** @param {Stroke} a @param {Stroke} b */
const misfit = (a, b) => gap(a, b) + shapeGap(a, b);

/** @param {Stroke} a @param {Stroke} b */
const endsMeet = (a, b) =>
  distance(a[0], b[0]) <= END_REACH && distance(a[SAMPLES - 1], b[SAMPLES - 1]) <= END_REACH;

/** @param {Stroke} stroke @param {number} tolerance */
const isStraight = (stroke, tolerance) => simplify(stroke, tolerance).length === 2;

/** @param {Stroke} line @param {Stroke} model @param {Stroke[]} laterModels @returns {Fault | null} */
function findFault(line, model, laterModels) {
  const [drawn, expected, ...later] = [line, model, ...laterModels].map((stroke) =>
    resample(stroke, SAMPLES),
  );
  const reversed = [...drawn].reverse();
  const isBackwards =
    endsMeet(reversed, expected) && shapeGap(reversed, expected) < shapeGap(drawn, expected);
  const toBeat = CLEARLY_BETTER * misfit(isBackwards ? reversed : drawn, expected);
  const isInPlace = endsMeet(drawn, expected);

  // A stroke that is far from all of them is off its place, whichever is the nearest.
  const fitsBetter = (/** @type {Stroke} */ other) =>
    (isInPlace || endsMeet(drawn, other)) && misfit(drawn, other) < toBeat;
  if (later.some(fitsBetter)) return 'order';
  if (isBackwards) return 'backwards';
  if (!isInPlace) return 'place';

  const length = lengthOf(model);
  const isMisshapen =
    lengthOf(line) > longestAllowed(length) ||
    shapeGap(drawn, expected) > widestShapeGap(length) ||
    shapeGap(reversed, expected) < shapeGap(drawn, expected) ||
    (isStraight(line, CORNER.drawn) && !isStraight(model, CORNER.model));
  return isMisshapen ? 'shape' : null;
}

/**
 * Holds what was drawn against the stroke whose turn it is.
 * @param {Stroke} points
 * @param {Stroke[]} strokes The whole character.
 * @param {number} index
 * @returns {Verdict}
 */
export function gradeStroke(points, strokes, index) {
  if (points.every((point) => distance(point, points[0]) < LONGEST_TAP)) {
    return { accepted: false, reason: 'tap' };
  }
  const reason = findFault(simplify(points, TREMBLE), strokes[index], strokes.slice(index + 1));
  return reason ? { accepted: false, reason } : { accepted: true, reason };
}
