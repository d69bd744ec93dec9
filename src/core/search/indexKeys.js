// What the index is keyed by. Its writer and its reader both go by this file.
import { EDGE } from './terms.js';
import { shortenVowels } from './vowelLength.js';

/** More than there will ever be entries, so one number can hold a rank and something above it. */
export const RANK_LIMIT = 2 ** 18 + 2 ** 16;

/** A gram is a piece of a term. A kana or a kanji says more than a letter, and counts as two. */
const LONGEST_GRAM = 12;

/** How much of a long query is looked up. The rest is checked on the entries themselves. */
const LONGEST_LOOKUP = 16;

/** @param {string} character */
const sizeOf = (character) => (character > '~' ? 2 : 1);

/** @param {string} gram */
export const isLongestGram = (gram) =>
  [...gram].reduce((size, character) => size + sizeOf(character), 0) >= LONGEST_GRAM;

/**
 * A gram crosses a space only if it starts a word, and ends a term only if it is all of it. No
 * search needs others, and they would make the index half as large again.
 * @param {string} gram
 * @param {string} next
 */
export function mayExtend(gram, next) {
  if (!gram) return true;
  if (next === EDGE) return gram[0] === EDGE;
  return next !== ' ' || gram[0] === EDGE || gram[0] === ' ';
}

/**
 * Every gram of the text that the index may list.
 * @param {string} text
 */
export function gramsIn(text) {
  const characters = [];
  let room = LONGEST_LOOKUP;
  for (const character of text) {
    if (room <= 0) break;
    characters.push(character);
    room -= sizeOf(character);
  }
  const grams = [];
  for (let start = 0; start < characters.length; start++) {
    let gram = '';
    for (let at = start, size = 0; at < characters.length && size < LONGEST_GRAM; at++) {
      if (!mayExtend(gram, characters[at])) break;
      gram += characters[at];
      size += sizeOf(characters[at]);
      grams.push(gram);
    }
  }
  return grams;
}

/** The key of a frequent gram's best entries. Folding leaves no capital in a gram. */
export const bestKey = (/** @type {string} */ gram) => `B${gram}`;

const BUCKETS = 2 ** 13;
const FINGERPRINTS = 2 ** 8;

/**
 * Where a whole Japanese term is listed. A row for each would double the index, so terms share rows
 * by their FNV-1a hash. Vowel length is left out of it, so that "tokyo" leads to とうきょう.
 * @param {string} term
 */
export function bucketOf(term) {
  const short = shortenVowels(term);
  let hash = 0x811c9dc5;
  for (let at = 0; at < short.length; at++) {
    hash = Math.imul(hash ^ short.charCodeAt(at), 0x01000193) >>> 0;
  }
  return {
    key: `H${Math.floor(hash / FINGERPRINTS) % BUCKETS}`,
    fingerprint: hash % FINGERPRINTS,
  };
}
