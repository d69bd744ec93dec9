import minBy from 'lodash/minBy.js';
import { centreOf, distance, resample } from './geometry.js';

/**
 * @import { Point, Stroke } from './geometry.js'
 *
 * A character that another could be mistaken for, with as many strokes.
 * @typedef {{ character: string, strokes: Stroke[] }} LookAlike
 */

const SAMPLES = 16;
/** Another character fits clearly better when its misfit is under this share of the wanted one's. */
const CLEARLY_BETTER = 0.75;

/**
 * A character's points, centred and at one size, so that only its form is left.
 * @param {Stroke[]} strokes @returns {Point[]}
 */
export function formOf(strokes) {
  const points = strokes.flatMap((stroke) => resample(stroke, SAMPLES));
  const [cx, cy] = centreOf(points);
  const size = Math.sqrt(
    points.reduce((sum, point) => sum + distance(point, [cx, cy]) ** 2, 0) / points.length,
  );
  return points.map(([x, y]) => [(x - cx) / size, (y - cy) / size]);
}

/** The root mean square, so that one wrong stroke shows among many right ones. @param {Point[]} a @param {Point[]} b */
export const formGap = (a, b) =>
  Math.sqrt(a.reduce((sum, point, at) => sum + distance(point, b[at]) ** 2, 0) / a.length);

/**
 * The character that a finished drawing clearly is, if that is not the wanted one.
 * @param {Stroke[]} drawing @param {Stroke[]} wanted @param {LookAlike[]} lookAlikes
 */
export function mistakenFor(drawing, wanted, lookAlikes) {
  const form = formOf(drawing);
  const gapTo = (/** @type {{ strokes: Stroke[] }} */ { strokes }) =>
    formGap(form, formOf(strokes));
  const nearest = minBy(lookAlikes, gapTo);
  return nearest && gapTo(nearest) < CLEARLY_BETTER * gapTo({ strokes: wanted })
    ? nearest.character
    : null;
}
