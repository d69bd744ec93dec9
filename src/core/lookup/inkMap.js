/** @import { Stroke } from '../writing/geometry.js' */
import { DAB, dabsOf } from './figure.js';

const CELLS = 5;
/** Level, falling, upright and rising. */
const SLOPES = 4;
export const MAP_SIZE = CELLS * CELLS * SLOPES;

const DAB_LENGTH = 0.04;
/** How far a dab counts, in cells. */
const BLUR = 0.55;
/** The length of every map as a vector. Its values then fit in a byte. */
const MAP_LENGTH = 255;

/** How much a place counts in each row or column. @param {number} place */
const sharesAt = (place) =>
  Array.from({ length: CELLS }, (_, cell) =>
    Math.exp(-(((place * CELLS - cell - 0.5) / BLUR) ** 2) / 2),
  );

/**
 * A blurred picture of how much ink of each slope lies where. It is quick to compare, and the same
 * however the ink was divided into strokes.
 * @param {Stroke[]} figure
 */
export function inkMapOf(figure) {
  const ink = new Float64Array(MAP_SIZE);
  const dabs = dabsOf(figure, DAB_LENGTH);
  for (let dab = 0; dab < dabs.length; dab += DAB) {
    const [columns, rows] = [sharesAt(dabs[dab]), sharesAt(dabs[dab + 1])];
    const slope = SLOPES * (Math.atan2(dabs[dab + 3], dabs[dab + 2]) / (2 * Math.PI) + 1);
    const [lower, upper, share] = [
      Math.floor(slope) % SLOPES,
      Math.ceil(slope) % SLOPES,
      slope % 1,
    ];
    for (let cell = 0; cell < CELLS * CELLS; cell += 1) {
      const amount = dabs[dab + 4] * columns[cell % CELLS] * rows[(cell / CELLS) | 0];
      ink[cell * SLOPES + lower] += amount * (1 - share);
      ink[cell * SLOPES + upper] += amount * share;
    }
  }
  // By the root, a dot in an empty corner counts for more than a fifth line among four.
  const total = ink.reduce((sum, amount) => sum + amount, 0) || 1;
  return Uint8Array.from(ink, (amount) => Math.round(MAP_LENGTH * Math.sqrt(amount / total)));
}

/**
 * From 0 for the same ink to 1 for none in common, or Infinity as soon as it is past the limit.
 * @param {Uint8Array} map @param {Uint8Array} maps One after another. @param {number} index @param {number} limit
 */
export function mapGap(map, maps, index, limit) {
  const most = 2 * (limit * MAP_LENGTH) ** 2;
  let sum = 0;
  let other = index * MAP_SIZE;
  // A cell at a time: without a compiler, the loop's own steps are half of the work.
  for (let at = 0; at < map.length; at += 4, other += 4) {
    const level = map[at] - maps[other];
    const falling = map[at + 1] - maps[other + 1];
    const upright = map[at + 2] - maps[other + 2];
    const rising = map[at + 3] - maps[other + 3];
    sum += level * level + falling * falling + upright * upright + rising * rising;
    if (sum > most) return Infinity;
  }
  return Math.sqrt(sum / 2) / MAP_LENGTH;
}
