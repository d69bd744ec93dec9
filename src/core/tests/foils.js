import { stemsOf } from '../text/englishWords.js';
import { FOIL_COUNT } from './question.js';

/** @import { Face } from '../item.js' */

/** A gloss without what does not change its sense. @param {string} gloss */
export const bareGloss = (gloss) =>
  gloss
    .toLowerCase()
    .replace(/ ?\([^()]*\)/g, '')
    .replace(/^(?:to be|to|an?|the) |[.!?]+$/g, '')
    .trim();

/**
 * Whether one could be taken for the other, as far as their faces show.
 * @param {Face} a @param {Face} b
 */
export function overlap(a, b) {
  if (a.headword === b.headword || a.meaning === b.meaning) return true;
  if (a.reading !== '' && a.reading === b.reading) return true;
  const stems = stemsOf(a.meaning);
  return stemsOf(b.meaning).some((stem) => stems.includes(stem));
}

/**
 * The first candidates that overlap neither the answer nor each other.
 * @template {Face} Foil
 * @param {Face} answer @param {Foil[]} candidates
 * @returns {Foil[] | null} Null where there are too few.
 */
export function firstFoils(answer, candidates) {
  /** @type {Foil[]} */
  const foils = [];
  for (const candidate of candidates) {
    if (![answer, ...foils].some((taken) => overlap(taken, candidate))) foils.push(candidate);
    if (foils.length === FOIL_COUNT) return foils;
  }
  return null;
}
