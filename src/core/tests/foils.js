import { FOIL_COUNT } from './question.js';

/** @import { Face } from '../item.js' */

const EMPTY_WORDS = new Set(
  'to a an the of or and be s is are i it you do please something someone'.split(' '),
);
const ENDING = /(?<=\w{3})(?:ing|ed|es|ly|ness|s|e|y)$/;
const STEM_LENGTH = 5;

/**
 * The words that carry an English meaning, cut short so that "decide" and "decided" are one.
 * @param {string} meaning
 */
export function stemsOf(meaning) {
  const words = meaning.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
  const telling = words.filter((word) => !EMPTY_WORDS.has(word));
  return (telling.length ? telling : words).map((word) =>
    word.replace(ENDING, '').slice(0, STEM_LENGTH),
  );
}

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
