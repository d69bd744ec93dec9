/** @import { Stroke } from '../writing/geometry.js' */
import { resample } from '../writing/geometry.js';

const POINTS = 5;
const VALUES = 2 * POINTS;
/** What a stroke without a partner costs, and so the most that a poor partner can. */
const ALONE = 0.3;
/** How much of a stroke's shift is forgiven, beside a change of its shape. Parts wander as wholes. */
const SHIFT_FORGIVEN = 0.6;

/** Each stroke as evenly spaced points, x and y in turn. @param {Stroke[]} figure */
export const pathsOf = (figure) => figure.map((stroke) => resample(stroke, POINTS).flat());

/** Whichever way either was drawn. @param {number[]} a @param {number[]} b */
function gapBetween(a, b) {
  let forwards = 0;
  let backwards = 0;
  let shiftX = 0;
  let shiftY = 0;
  for (let at = 0, back = VALUES - 2; back >= 0; at += 2, back -= 2) {
    const x = a[at];
    const y = a[at + 1];
    let dx = x - b[at];
    let dy = y - b[at + 1];
    forwards += dx * dx + dy * dy;
    shiftX += dx;
    shiftY += dy;
    dx = x - b[back];
    dy = y - b[back + 1];
    backwards += dx * dx + dy * dy;
  }
  const shift = (shiftX * shiftX + shiftY * shiftY) / POINTS;
  return Math.sqrt(
    ((forwards < backwards ? forwards : backwards) - SHIFT_FORGIVEN * shift) / POINTS,
  );
}

/**
 * Pairs off the strokes of two figures, the most alike first, and gives the mean gap of a stroke.
 * @param {number[][]} drawn @param {number[][]} model Both from `pathsOf`.
 */
export function strokeGap(drawn, model) {
  const pairs = [];
  for (let one = 0; one < drawn.length; one += 1) {
    for (let other = 0; other < model.length; other += 1) {
      const gap = gapBetween(drawn[one], model[other]);
      if (gap < ALONE) pairs.push({ gap, one, other });
    }
  }
  pairs.sort((a, b) => a.gap - b.gap);
  const [isDrawnTaken, isModelTaken] = [drawn, model].map(({ length }) => new Uint8Array(length));
  let saved = 0;
  for (const { gap, one, other } of pairs) {
    if (isDrawnTaken[one] || isModelTaken[other]) continue;
    isDrawnTaken[one] = isModelTaken[other] = 1;
    saved += ALONE - gap;
  }
  return ALONE - (2 * saved) / (drawn.length + model.length);
}
