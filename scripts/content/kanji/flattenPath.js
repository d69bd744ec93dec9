/** @import { Point, Stroke } from '../../../src/core/writing/geometry.js' */
import _ from 'lodash';
import { svgPathProperties } from 'svg-path-properties';
import { simplify } from '../../../src/core/writing/geometry.js';

const STEPS_IN_A_CURVE = 16;
/** A share of the canvas: half a point on a phone, too little to show as a corner. */
const TOLERANCE = 0.0018;

/** @param {number} t @param {number[]} controls Of a cubic Bézier curve, along one axis. */
const cubicAt = (t, [a, b, c, d]) =>
  (1 - t) ** 3 * a + 3 * (1 - t) ** 2 * t * b + 3 * (1 - t) * t ** 2 * c + t ** 3 * d;

/**
 * The library's own points are evenly spaced, which is not needed, and take 20 s for all of KanjiVG.
 * @param {ReturnType<InstanceType<typeof svgPathProperties>['getParts']>[number]} part
 * @returns {Point[]}
 */
function pointsOf({ start, end, details }) {
  if (details[0] !== 'C') return [start, end].map(({ x, y }) => [x, y]);
  const [, x1, y1, x2, y2] = details;
  return _.times(STEPS_IN_A_CURVE + 1, (step) => [
    cubicAt(step / STEPS_IN_A_CURVE, [start.x, x1, x2, end.x]),
    cubicAt(step / STEPS_IN_A_CURVE, [start.y, y1, y2, end.y]),
  ]);
}

/**
 * A stroke as a line through few points, which the app can both draw and measure.
 * @param {string} path SVG path data, of lines and cubic curves.
 * @param {number} box The width of its square.
 * @returns {Stroke}
 */
export function flattenPath(path, box) {
  const points = new svgPathProperties(path).getParts().flatMap(pointsOf);
  return simplify(
    points.map(([x, y]) => [x / box, y / box]),
    TOLERANCE,
  );
}
