// The English of the everyday words, listed by length and first letter, for mending a typo.

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const SHORTEST = 4;
const LONGEST = 20;
const TWO_SLIPS_FROM = 7;

/** @param {string} letter @param {number} length */
export const vocabularyKey = (letter, length) => `V${length}${letter}`;

/** Each word is followed by one digit, which is higher the rarer it is. @param {{ word: string, freqRank: number }[]} words */
export const encodeVocabulary = (words) =>
  words
    .map(({ word, freqRank }) => word + Math.floor(Math.log2(freqRank) / 2))
    .sort()
    .join(' ');

/** @param {string} word */
const slipsAllowed = (word) => (word.length < TWO_SLIPS_FROM ? 1 : 2);

/** The lists that may hold what was meant. @param {string} word */
export function vocabularyKeysFor(word) {
  if (!/^[a-z]+$/.test(word) || word.length < SHORTEST || word.length > LONGEST) return [];
  const slips = slipsAllowed(word);
  return Array.from({ length: 2 * slips + 1 }, (_, at) => word.length - slips + at).flatMap(
    (length) => LETTERS.map((letter) => vocabularyKey(letter, length)),
  );
}

/**
 * Whether so many letters added, dropped, changed or swapped make one word the other.
 * @param {string} a @param {string} b @param {number} slips
 * @returns {boolean}
 */
function isWithin(a, b, slips) {
  if (a === b) return true;
  if (!slips || Math.abs(a.length - b.length) > slips) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  /** @param {number} inA @param {number} inB */
  const skipping = (inA, inB) => isWithin(a.slice(at + inA), b.slice(at + inB), slips - 1);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at];
  return skipping(1, 0) || skipping(0, 1) || skipping(1, 1) || (isSwap && skipping(2, 2));
}

/**
 * The word with the fewest slips. Among several it is one that starts alike, and then the commonest.
 * @param {string} word
 * @param {Map<string, string>} lists
 * @returns {string} The word itself if it is spelt well, or if nothing is near it.
 */
export function nearestSpelling(word, lists) {
  const listed = vocabularyKeysFor(word).flatMap((key) => lists.get(key)?.split(' ') ?? []);
  /** @param {string} entry */
  const unlikeliness = (entry) => Number(entry.slice(-1)) + (entry[0] === word[0] ? 0 : 10);
  for (let slips = 0; slips <= slipsAllowed(word); slips++) {
    const [nearest] = listed
      .filter(
        (entry) => (slips < 2 || entry[0] === word[0]) && isWithin(entry.slice(0, -1), word, slips),
      )
      .sort((a, b) => unlikeliness(a) - unlikeliness(b));
    if (nearest) return nearest.slice(0, -1);
  }
  return word;
}
