// What the index is keyed by. Its writer and its reader both go by this file.
import { EDGE } from './terms.js';

/** A gram is a piece of a term. A kana or a kanji says more than a letter, and counts as two. */
const LONGEST_GRAM = 12;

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
  if (!gram || gram[0] === EDGE) return true;
  return next !== EDGE && (next !== ' ' || gram[0] === ' ');
}

/**
 * Whether the index lists this start of a term in its own right, even when a gram inside it is
 * rare. After a kanji it does not: the next one is rare enough, and would need a row each.
 * @param {string} gram
 */
export const isListedStart = (gram) => /^\t\P{Script=Han}*.?\t?$/su.test(gram);

/**
 * The grams that the index may list the text's entries under. A long text is looked up by its
 * first part alone.
 * @param {string} text
 */
export function gramsIn(text) {
  const needsInnerGrams = !isListedStart(text);
  /** @type {string[]} */
  const grams = [];
  /** The grams that end at the character just read. */
  let growing = [''];
  let size = 0;
  for (const character of text) {
    const longer = needsInnerGrams ? [''] : [];
    for (const gram of growing) {
      if (!mayExtend(gram, character)) continue;
      grams.push(gram + character);
      longer.push(gram + character);
    }
    growing = longer;
    size += sizeOf(character);
    if (size >= LONGEST_GRAM) break;
  }
  return grams;
}

/** The key of a frequent gram's best entries. Folding leaves no capital in a gram. */
export const bestKey = (/** @type {string} */ gram) => `B${gram}`;

/**
 * A row that many things share, since a row for each would double the index, and the number that
 * tells one of them from most others.
 * @typedef {{ key: string, fingerprint: number }} Bucket
 */

const BUCKETS = 2 ** 13;
const FINGERPRINTS = 2 ** 8;
const IDS_IN_A_BUCKET = 500;

/** FNV-1a. @param {string} text @param {number} [hash] Of what comes before the text. */
export function hashOf(text, hash = 0x811c9dc5) {
  for (let at = 0; at < text.length; at++) {
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193) >>> 0;
  }
  return hash;
}

/**
 * Where the words with long vowels are listed that sound like this once those are made short.
 * @param {string} shortened
 * @returns {Bucket}
 */
export function bucketOfSound(shortened) {
  const hash = hashOf(shortened);
  return {
    key: `H${Math.floor(hash / FINGERPRINTS) % BUCKETS}`,
    fingerprint: hash % FINGERPRINTS,
  };
}

/**
 * Where a JMdict number is listed. No two share a fingerprint.
 * @param {number} id
 * @returns {Bucket}
 */
export const bucketOfId = (id) => ({
  key: `I${Math.floor(id / IDS_IN_A_BUCKET)}`,
  fingerprint: id % IDS_IN_A_BUCKET,
});
