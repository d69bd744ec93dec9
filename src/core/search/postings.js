// A posting is an entry's freqRank and whether it is common, as one number. A list of them is stored as printable ASCII, because the
// phone's SQLite bridge cannot carry blobs.

/** More than there will ever be entries. */
export const RANK_LIMIT = 400_000;

/** Common words come first, as they do in a band. @param {{ freqRank: number, common: boolean }} entry */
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

/** @param {string} text */
export function decodePostings(text) {
  const numbers = [];
  let number = 0;
  let weight = 1;
  for (let at = 0; at < text.length; at++) {
    const digit = text.charCodeAt(at) - FIRST_CHARACTER;
    number += (digit % BASE) * weight;
    weight = digit < BASE ? 1 : weight * BASE;
    if (digit < BASE) numbers.push(number);
  }
  return numbers;
}
