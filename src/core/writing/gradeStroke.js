import minBy from 'lodash/minBy.js';
import without from 'lodash/without.js';
import {
  centreOf,
  distance,
  isTap,
  lengthOf,
  moved,
  resample,
  simplify,
  wayBetween,
} from './geometry.js';
import { mistakenFor } from './lookAlikes.js';

/**
 * @import { Point, Stroke } from './geometry.js'
 *
 * @typedef {{ strokes: Stroke[], lookAlikes: import('./lookAlikes.js').LookAlike[] }} Model A character to write.
 * @typedef {'order' | 'repeat' | 'backwards' | 'place' | 'shape'} Fault
 * @typedef {{ accepted: true, reason: null }
 *   | { accepted: false, reason: Fault | 'tap' }
 *   | { accepted: false, reason: 'other', other: string }} Verdict
 */

// Lengths are shares of the canvas. docs/rules.md gives the reason for each rule.
/** The hair over 15% keeps an end at exactly that distance from being lost to rounding. */
export const END_REACH = 0.15 + 1e-9;
const TREMBLE = 0.006;
const SAMPLES = 16;
/**
 * Another stroke fits clearly better when its misfit is under `share` of the expected one's. Before
 * the first stroke nothing tells where the character will stand, so shape counts for more than place.
 */
const RIVALRY = { first: { share: 0.7, shapeWeight: 3 }, later: { share: 0.85, shapeWeight: 1 } };
/** An earlier stroke at `reach` counts half as much as one close by, and the guide itself counts `guide`. */
const DRIFT = { reach: 0.15, guide: 0.15 };
/** A model that strays this far from a straight line has a corner, which a drawing must hint at. */
const CORNER = { model: 0.12, drawn: 0.03 };

/** @param {number} modelLength */
const longestAllowed = (modelLength) => 1.5 * modelLength + 0.1;
/** @param {number} modelLength */
const widestShapeGap = (modelLength) => 0.03 + 0.14 * modelLength;

/** The mean distance between the samples of two strokes. @param {Stroke} a @param {Stroke} b */
const gap = (a, b) => a.reduce((sum, point, at) => sum + distance(point, b[at]), 0) / a.length;

/** The gap that is left once one stroke is laid over the other. @param {Stroke} a @param {Stroke} b */
const shapeGap = (a, b) => gap(moved(a, wayBetween(centreOf(a), centreOf(b))), b);

/** @param {Stroke} a @param {Stroke} b */
const endsMeet = (a, b) =>
  distance(a[0], b[0]) <= END_REACH && distance(a[SAMPLES - 1], b[SAMPLES - 1]) <= END_REACH;

/** @param {Stroke} stroke @param {number} tolerance */
const isStraight = (stroke, tolerance) => simplify(stroke, tolerance).length === 2;

/**
 * How far from the model the learner is writing around a place, as their earlier strokes show.
 * @param {Point} place @param {Stroke[]} before @param {Stroke[]} models Both sampled.
 * @returns {Point}
 */
function driftAround(place, before, models) {
  let [dx, dy, total] = [0, 0, DRIFT.guide];
  for (const [at, stroke] of before.entries()) {
    const centre = centreOf(models[at]);
    const [x, y] = wayBetween(centre, centreOf(stroke));
    const weight = 1 / (1 + (distance(centre, place) / DRIFT.reach) ** 2);
    [dx, dy, total] = [dx + weight * x, dy + weight * y, total + weight];
  }
  return [dx / total, dy / total];
}

/** @param {Stroke} stroke */
const sampled = (stroke) => resample(stroke, SAMPLES);

/** @param {Stroke} line @param {Stroke[]} strokes @param {Stroke[]} before @returns {Fault | null} */
function findFault(line, strokes, before) {
  const index = before.length;
  const [drawn, ...models] = [line, ...strokes].map(sampled);
  const expected = models[index];
  const reversed = [...drawn].reverse();
  const isBackwards =
    endsMeet(reversed, expected) && shapeGap(reversed, expected) < shapeGap(drawn, expected);
  const isInPlace = endsMeet(drawn, expected);

  const { share, shapeWeight } = index ? RIVALRY.later : RIVALRY.first;
  const drift = driftAround(centreOf(expected), before.map(sampled), models);
  /** @param {Stroke} stroke @param {Stroke} model */
  const misfit = (stroke, model) =>
    gap(stroke, moved(model, drift)) + shapeWeight * shapeGap(stroke, model);
  const toBeat = share * misfit(isBackwards ? reversed : drawn, expected);
  // A stroke that is far from all of them is off its place, whichever is the nearest.
  const rivals = models.filter(
    (other) => (isInPlace || endsMeet(drawn, other)) && misfit(drawn, other) < toBeat,
  );
  const rival = minBy(without(rivals, expected), (other) => misfit(drawn, other));
  if (rival) return models.indexOf(rival) > index ? 'order' : 'repeat';
  if (isBackwards) return 'backwards';
  if (!isInPlace) return 'place';

  const length = lengthOf(strokes[index]);
  const isMisshapen =
    lengthOf(line) > longestAllowed(length) ||
    shapeGap(drawn, expected) > widestShapeGap(length) ||
    shapeGap(reversed, expected) < shapeGap(drawn, expected) ||
    (isStraight(line, CORNER.drawn) && !isStraight(strokes[index], CORNER.model));
  return isMisshapen ? 'shape' : null;
}

/**
 * Holds what was drawn against the stroke whose turn it is. The last one is also held, with all
 * before it, against the character's look-alikes.
 * @param {Stroke} points
 * @param {Model} model
 * @param {Stroke[]} before The strokes accepted so far, as they were drawn.
 * @returns {Verdict}
 */
export function gradeStroke(points, { strokes, lookAlikes }, before) {
  if (isTap(points)) return { accepted: false, reason: 'tap' };
  const [line, ...earlier] = [points, ...before].map((stroke) => simplify(stroke, TREMBLE));
  const reason = findFault(line, strokes, earlier);
  if (reason) return { accepted: false, reason };
  const isLast = before.length === strokes.length - 1;
  const other = isLast && mistakenFor([...earlier, line], strokes, lookAlikes);
  return other ? { accepted: false, reason: 'other', other } : { accepted: true, reason: null };
}
