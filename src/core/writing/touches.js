import maxBy from 'lodash/maxBy.js';
import { isTap, reachOf } from './geometry.js';

/**
 * @import { Point, Stroke } from './geometry.js'
 *
 * Something that is on the square: the pen, or the hand that holds it.
 * @typedef {object} Touch
 * @property {number} id
 * @property {Stroke} points
 * @property {number} since Its first point that counts when it is compared with the other touches.
 * @property {boolean} isPalm It lay there while another drew, and so it never draws.
 */

/** When another touch lands, this many of a touch's last points still speak for it. */
const RECENT_POINTS = 10;

/** The touch that is drawing: of those that are down together, the one that goes furthest. @param {Touch[]} touches */
export const penOf = (touches) =>
  maxBy(
    touches.filter(({ isPalm }) => !isPalm),
    ({ points, since }) => reachOf(points.slice(since)),
  );

/** @param {Touch[]} touches @param {number} id @param {Point} point @returns {Touch[]} */
export const touchDown = (touches, id, point) => [
  ...touches
    .filter((touch) => touch.id !== id)
    .map((touch) => ({ ...touch, since: Math.max(touch.points.length - RECENT_POINTS, 0) })),
  { id, points: [point], since: 0, isPalm: false },
];

/** @param {Touch[]} touches @param {number} id @param {Point} point @returns {Touch[]} */
export const touchMoved = (touches, id, point) =>
  touches.map((touch) =>
    touch.id === id && !touch.isPalm ? { ...touch, points: [...touch.points, point] } : touch,
  );

/**
 * The touches that are left, and the stroke, if it was the pen that lifted.
 * @param {Touch[]} touches @param {number} id
 * @returns {{ touches: Touch[], stroke: Stroke | null }}
 */
export function touchUp(touches, id) {
  const pen = penOf(touches);
  const others = touches.filter((touch) => touch.id !== id);
  if (pen?.id !== id || (others.length > 0 && isTap(pen.points))) {
    return { touches: others, stroke: null };
  }
  return { touches: others.map((touch) => ({ ...touch, isPalm: true })), stroke: pen.points };
}
