import { LEVELS } from '../levels.js';

/** The lists of lessons. JFT borrows lessons from the levels, and is no level itself. */
export const TRACKS = /** @type {const} */ ([...LEVELS, 'JFT']);

/** @typedef {(typeof TRACKS)[number]} Track */

/** @param {Track} track */
export const trackName = (track) => (track === 'JFT' ? 'JFT Basic' : track);

/**
 * Where to look for the next lesson: the target, the harder levels, then back down the easier ones.
 * @param {Track} target
 * @returns {Track[]}
 */
export function tracksFrom(target) {
  if (target === 'JFT') return ['JFT', ...LEVELS];
  const index = LEVELS.indexOf(target);
  return [...LEVELS.slice(index), ...LEVELS.slice(0, index).reverse(), 'JFT'];
}

/**
 * The target, after any easier levels from the easiest of those given.
 * @param {Track} target @param {import('../levels.js').Level[]} starts
 * @returns {Track[]}
 */
export function tracksUpTo(target, starts) {
  if (target === 'JFT') return ['JFT'];
  const places = [target, ...starts].map((level) => LEVELS.indexOf(level));
  return LEVELS.slice(Math.min(...places), places[0] + 1);
}
