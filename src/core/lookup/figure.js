/** @import { Stroke } from '../writing/geometry.js' */
import { simplify } from '../writing/geometry.js';

/** A thin character is stretched only so far, or 一 would become its own wobble. */
const THINNEST = 0.45;
/** The ink's standard deviation on each axis, which leaves most of a character between 0 and 1. */
const SPREAD = 0.25;
/** Less than this is the finger's tremble or the brush's curve. */
const DETAIL = 0.02;

/** The middle of the ink, and its standard deviations. @param {Stroke[]} strokes */
function momentsOf(strokes) {
  let [ink, x, y, xx, yy] = [0, 0, 0, 0, 0];
  for (const stroke of strokes) {
    for (let at = 0; at < stroke.length; at += 1) {
      const from = stroke[at ? at - 1 : 0];
      const dx = stroke[at][0] - from[0];
      const dy = stroke[at][1] - from[1];
      // A drawing of nothing but taps has a middle too.
      const length = Math.sqrt(dx * dx + dy * dy) || 1e-9;
      const midX = from[0] + dx / 2;
      const midY = from[1] + dy / 2;
      ink += length;
      x += length * midX;
      y += length * midY;
      xx += length * (midX * midX + (dx * dx) / 12);
      yy += length * (midY * midY + (dy * dy) / 12);
    }
  }
  const deviation = (/** @type {number} */ sum, /** @type {number} */ squares) =>
    Math.sqrt(Math.max(squares / ink - (sum / ink) ** 2, 0));
  return { x: x / ink, y: y / ink, width: deviation(x, xx), height: deviation(y, yy) };
}

/**
 * A drawing with its place, size and proportions taken out, and only its corners left.
 * @param {Stroke[]} strokes In any unit, each with at least one point.
 * @returns {Stroke[]}
 */
export function toFigure(strokes) {
  const { x, y, width, height } = momentsOf(strokes);
  const least = THINNEST * Math.max(width, height) || 1;
  const scaleX = SPREAD / Math.max(width, least);
  const scaleY = SPREAD / Math.max(height, least);
  return strokes.map((stroke) =>
    simplify(
      stroke.map((point) => [0.5 + (point[0] - x) * scaleX, 0.5 + (point[1] - y) * scaleY]),
      DETAIL,
    ),
  );
}

/** The numbers that stand for one dab of ink. */
export const DAB = 5;

/**
 * Cuts the ink into short dabs, which no longer know their stroke or which way the pen went.
 * @param {Stroke[]} figure @param {number} longest
 * @returns {number[]} For each: x, y, the cosine and sine of twice its angle, and its length.
 */
export function dabsOf(figure, longest) {
  const dabs = [];
  for (const stroke of figure) {
    for (let at = 1; at < stroke.length; at += 1) {
      const x = stroke[at - 1][0];
      const y = stroke[at - 1][1];
      const dx = stroke[at][0] - x;
      const dy = stroke[at][1] - y;
      const squared = dx * dx + dy * dy;
      const length = Math.sqrt(squared);
      const count = Math.ceil(length / longest);
      for (let dab = 0.5; dab < count; dab += 1) {
        dabs.push(
          x + (dx * dab) / count,
          y + (dy * dab) / count,
          (dx * dx - dy * dy) / squared,
          (2 * dx * dy) / squared,
          length / count,
        );
      }
    }
  }
  return dabs;
}
