/**
 * @typedef {[x: number, y: number]} Point On a canvas that runs from 0 to 1.
 * @typedef {Point[]} Stroke In the order that the pen passes them.
 */

/** Half of the shortest stroke of any character. */
const LONGEST_TAP = 0.018;

/** @param {Point} a @param {Point} b */
export const distance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** @param {Stroke} stroke */
export const lengthOf = (stroke) =>
  stroke.reduce((sum, point, at) => (at ? sum + distance(stroke[at - 1], point) : 0), 0);

/** @param {Point} a @param {Point} b @param {number} share @returns {Point} */
const between = (a, b, share) => [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];

/**
 * So many points, evenly spaced from end to end, so that the pen's speed counts for nothing.
 * @param {Stroke} stroke @param {number} count @returns {Stroke}
 */
export function resample(stroke, count) {
  const step = lengthOf(stroke) / (count - 1);
  const points = [stroke[0]];
  let passed = 0;
  for (let at = 1; at < stroke.length; at += 1) {
    const length = distance(stroke[at - 1], stroke[at]);
    while (points.length < count - 1 && points.length * step < passed + length) {
      points.push(between(stroke[at - 1], stroke[at], (points.length * step - passed) / length));
    }
    passed += length;
  }
  while (points.length < count) points.push(stroke[stroke.length - 1]);
  return points;
}

/** From a point to the nearest place on a line between two others. @param {Point} point @param {Point} a @param {Point} b */
function distanceToLine(point, a, b) {
  const along = (point[0] - a[0]) * (b[0] - a[0]) + (point[1] - a[1]) * (b[1] - a[1]);
  const share = Math.min(Math.max(along / distance(a, b) ** 2 || 0, 0), 1);
  return distance(point, between(a, b, share));
}

/**
 * Drops the points that the line passes within `tolerance` of anyway (Douglas and Peucker).
 * @param {Stroke} stroke @param {number} tolerance @returns {Stroke}
 */
export function simplify(stroke, tolerance) {
  const [first, last] = [stroke[0], stroke[stroke.length - 1]];
  let [corner, furthest] = [0, tolerance];
  for (let at = 1; at < stroke.length - 1; at += 1) {
    const away = distanceToLine(stroke[at], first, last);
    if (away > furthest) [corner, furthest] = [at, away];
  }
  if (!corner) return [first, last];
  return [
    ...simplify(stroke.slice(0, corner + 1), tolerance),
    ...simplify(stroke.slice(corner), tolerance).slice(1),
  ];
}

/** @param {Point[]} points @returns {Point} */
export const centreOf = (points) => [
  points.reduce((sum, [x]) => sum + x, 0) / points.length,
  points.reduce((sum, [, y]) => sum + y, 0) / points.length,
];

/** The way from one point to another. @param {Point} from @param {Point} to @returns {Point} */
export const wayBetween = (from, to) => [to[0] - from[0], to[1] - from[1]];

/** @param {Stroke} stroke @param {Point} way @returns {Stroke} */
export const moved = (stroke, [dx, dy]) => stroke.map(([x, y]) => [x + dx, y + dy]);

/** How far it gets from its start. @param {Stroke} stroke */
export const reachOf = (stroke) =>
  stroke.reduce((most, point) => Math.max(most, distance(point, stroke[0])), 0);

/** @param {Stroke} stroke */
export const isTap = (stroke) => reachOf(stroke) < LONGEST_TAP;
