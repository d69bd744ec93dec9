// The lists that tell whether a guess is a Japanese word. Most guesses are wrong, and a fingerprint
// tells so with one `indexOf`. Words that start alike share a list, so a text needs few of them.
import { hashOf } from './indexKeys.js';
import { decodePostings, encodePostings } from './postings.js';

/** How many characters of a word choose its list. */
export const KEY_LENGTH = 2;
const LISTS = 2 ** 13;

const FIRST_CHARACTER = '!'.charCodeAt(0);
const PRINTABLE = 94;
const FINGERPRINT_LENGTH = 2;

/** @param {string} word Folded. */
export const wordKey = (word) => `W${(hashOf(word.slice(0, KEY_LENGTH)) >>> 8) % LISTS}`;

/** @param {number} hash */
const fingerprintOf = (hash) =>
  String.fromCharCode(
    FIRST_CHARACTER + (hash % PRINTABLE),
    FIRST_CHARACTER + ((hash >>> 8) % PRINTABLE),
  );

/**
 * The fingerprints, a space, and the postings in the same order.
 * @param {{ word: string, posting: number }[]} words By ascending posting.
 */
export const encodeWordList = (words) =>
  `${words.map(({ word }) => fingerprintOf(hashOf(word))).join('')} ${encodePostings(words.map(({ posting }) => posting))}`;

/** @type {number[]} */
const NONE = [];

/**
 * The entries that may have the word, the most useful first.
 * @param {string} list
 * @param {number} hash Of the word.
 */
export function postingsOfWord(list, hash) {
  const fingerprint = fingerprintOf(hash);
  let at = list.indexOf(fingerprint);
  if (at < 0) return NONE;
  const end = list.indexOf(' ');
  const places = [];
  for (; at >= 0 && at < end; at = list.indexOf(fingerprint, at + 1)) {
    if (at % FINGERPRINT_LENGTH === 0) places.push(at / FINGERPRINT_LENGTH);
  }
  if (!places.length) return NONE;
  const postings = decodePostings(list.slice(end + 1), places[places.length - 1] + 1);
  return places.map((place) => postings[place]);
}
