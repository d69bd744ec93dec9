/** @import { Searchable } from './terms.js' */

// A posting is an entry as one number. A list of them is stored as printable ASCII, because the
// phone's SQLite bridge cannot carry blobs.

/** More than there will ever be entries. */
export const RANK_LIMIT = 400_000;
const POSTING_LIMIT = 2 * RANK_LIMIT;

/** Common words come first, as they do in a band. @param {Pick<Searchable, 'freqRank' | 'common'>} entry */
export const postingOf = ({ freqRank, common }) => freqRank + (common ? 0 : RANK_LIMIT);

/** @param {number} posting */
export const rankOf = (posting) => posting % RANK_LIMIT;

/** @param {number} posting */
export const isCommon = (posting) => posting < RANK_LIMIT;

const FIRST_CHARACTER = '!'.charCodeAt(0);
/** Half of the 94 characters are digits that end a number, and half are digits with more to come. */
const BASE = 47;

/** @param {number[]} numbers Ascending, so that the short gaps between them can be stored. */
export function encodePostings(numbers) {
  let text = '';
  let previous = 0;
  for (const number of numbers) {
    let gap = number - previous;
    previous = number;
    for (; gap >= BASE; gap = Math.floor(gap / BASE)) {
      text += String.fromCharCode(FIRST_CHARACTER + BASE + (gap % BASE));
    }
    text += String.fromCharCode(FIRST_CHARACTER + gap);
  }
  return text;
}

/** @param {string} text @param {number} limit It stops at the first number that reaches this. */
export function decodePostings(text, limit = Infinity) {
  const numbers = [];
  let number = 0;
  let weight = 1;
  for (let at = 0; at < text.length; at++) {
    const digit = text.charCodeAt(at) - FIRST_CHARACTER;
    number += (digit % BASE) * weight;
    weight = digit < BASE ? 1 : weight * BASE;
    if (digit >= BASE) continue;
    if (number >= limit) break;
    numbers.push(number);
  }
  return numbers;
}

/** A bucket's list holds each posting under a fingerprint. @param {number} fingerprint @param {number} posting */
export const underFingerprint = (fingerprint, posting) => fingerprint * POSTING_LIMIT + posting;

/** @param {string} list @param {number} fingerprint */
export const postingsInBucket = (list, fingerprint) =>
  decodePostings(list, underFingerprint(fingerprint + 1, 0))
    .filter((number) => number >= underFingerprint(fingerprint, 0))
    .map((number) => number % POSTING_LIMIT);
