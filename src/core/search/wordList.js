// The lists that tell whether a guess is a Japanese word. Most guesses are wrong, and a fingerprint
// tells so with one `indexOf`. Words that start alike share a list, so a text needs few of them.
import { hashOf } from './indexKeys.js';
import { encodePostings, postingsAt } from './postings.js';

/** How many characters of a word choose its list. */
export const KEY_LENGTH = 2;
const LISTS = 2 ** 13;

const FIRST_CHARACTER = '!'.charCodeAt(0);
const PRINTABLE = 94;
const FINGERPRINT_LENGTH = 2;

/** Each key is made once, since a text asks for thousands. @type {string[]} */
const KEYS = new Array(LISTS);

/** @param {number} hash Of a word's first characters. */
export function keyOfHash(hash) {
  const number = (hash >>> 8) % LISTS;
  return (KEYS[number] ??= `W${number}`);
}

/** @param {string} word Folded. */
export const wordKey = (word) => keyOfHash(hashOf(word.slice(0, KEY_LENGTH)));

/** A word is only listed where this is. @param {number} hash */
export const fingerprintOf = (hash) =>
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

/** @param {string} list */
export const fingerprintsIn = (list) => list.slice(0, list.indexOf(' '));

/** @type {number[]} */
const NONE = [];

/**
 * The entries that may have the word, the most useful first.
 * @param {string} list
 * @param {number} hash Of the word.
 */
export function postingsOfWord(list, hash) {
  const fingerprint = fingerprintOf(hash);
  const all = fingerprintsIn(list);
  const places = [];
  for (let at = all.indexOf(fingerprint); at >= 0; at = all.indexOf(fingerprint, at + 1)) {
    if (at % FINGERPRINT_LENGTH === 0) places.push(at / FINGERPRINT_LENGTH);
  }
  return places.length ? postingsAt(list.slice(all.length + 1), places) : NONE;
}
