// The lists that tell whether a guess is a Japanese word. Most guesses are wrong, and a fingerprint
// tells so with one `indexOf`. Words that start alike share a list, so a text needs few of them.
import { hashOf } from './indexKeys.js';

/** How many characters of a word choose its list. */
export const KEY_LENGTH = 2;
const LISTS = 2 ** 13;

const FIRST_CHARACTER = '!'.charCodeAt(0);
const PRINTABLE = 94;
const FINGERPRINT_LENGTH = 2;
/** Every posting takes as many characters, so that one can be read without those before it. */
const POSTING_LENGTH = 3;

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

/** @param {number} posting */
const encodePosting = (posting) =>
  String.fromCharCode(
    ...[PRINTABLE ** 2, PRINTABLE, 1].map(
      (weight) => FIRST_CHARACTER + (Math.floor(posting / weight) % PRINTABLE),
    ),
  );

/** @param {string} list @param {number} start */
function postingAt(list, start) {
  let posting = 0;
  for (let at = start; at < start + POSTING_LENGTH; at++) {
    posting = posting * PRINTABLE + list.charCodeAt(at) - FIRST_CHARACTER;
  }
  return posting;
}

/**
 * The fingerprints, and then the postings in the same order.
 * @param {{ word: string, posting: number }[]} words By ascending posting.
 */
export const encodeWordList = (words) =>
  [
    ...words.map(({ word }) => fingerprintOf(hashOf(word))),
    ...words.map(({ posting }) => encodePosting(posting)),
  ].join('');

/** @param {string} list */
export const fingerprintsIn = (list) =>
  list.slice(0, (list.length / (FINGERPRINT_LENGTH + POSTING_LENGTH)) * FINGERPRINT_LENGTH);

/**
 * The entries that may have the word, the most useful first.
 * @param {string} list
 * @param {number} hash Of the word.
 */
export function postingsOfWord(list, hash) {
  const fingerprint = fingerprintOf(hash);
  const all = fingerprintsIn(list);
  const postings = [];
  for (let at = all.indexOf(fingerprint); at >= 0; at = all.indexOf(fingerprint, at + 1)) {
    if (at % FINGERPRINT_LENGTH) continue;
    postings.push(postingAt(list, all.length + (at / FINGERPRINT_LENGTH) * POSTING_LENGTH));
  }
  return postings;
}
