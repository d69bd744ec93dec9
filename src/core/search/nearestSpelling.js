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

/** The lists that may hold what was meant. Two slips must leave the first letter. @param {string} word */
export function vocabularyKeysFor(word) {
  if (!/^[a-z]+$/.test(word) || word.length < SHORTEST || word.length > LONGEST) return [];
  const keys = [];
  for (let more = -slipsAllowed(word); more <= slipsAllowed(word); more++) {
    const letters = Math.abs(more) > 1 ? [word[0]] : LETTERS;
    keys.push(...letters.map((letter) => vocabularyKey(letter, word.length + more)));
  }
  return keys;
}

/**
 * Whether so many letters added, dropped, changed or swapped make one word the other.
 * @param {string} a @param {string} b @param {number} slips
 * @param {number} inA @param {number} inB How many letters of each are dealt with.
 * @returns {boolean}
 */
function isWithin(a, b, slips, inA = 0, inB = 0) {
  if (Math.abs(a.length - inA - (b.length - inB)) > slips) return false;
  for (; inA < a.length && a[inA] === b[inB]; inA++) inB++;
  if (inA >= a.length && inB >= b.length) return true;
  if (!slips) return false;
  const isSwap = a[inA] === b[inB + 1] && a[inA + 1] === b[inB];
  return (
    isWithin(a, b, slips - 1, inA + 1, inB) ||
    isWithin(a, b, slips - 1, inA, inB + 1) ||
    isWithin(a, b, slips - 1, inA + 1, inB + 1) ||
    (isSwap && isWithin(a, b, slips - 1, inA + 2, inB + 2))
  );
}

/**
 * The word with the fewest slips. Among several it is one that starts alike, and then the commonest.
 * @param {string} word
 * @param {Map<string, string>} lists
 * @returns {string} The word itself if it is spelt well, or if nothing is near it.
 */
export function nearestSpelling(word, lists) {
  // One slip at the start leaves the rest as it is, so most lists need not be split.
  const rest = word.slice(2);
  const listed = vocabularyKeysFor(word)
    .map((key) => lists.get(key) ?? '')
    .filter((list) => list[0] === word[0] || list.includes(rest))
    .join(' ')
    .split(' ');
  /** @param {string} entry */
  const unlikeliness = (entry) => Number(entry.slice(-1)) + (entry[0] === word[0] ? 0 : 10);
  for (let slips = 0; slips <= slipsAllowed(word); slips++) {
    const [nearest] = listed
      .filter(
        (entry) =>
          (entry[0] === word[0] || (slips === 1 && entry.includes(rest))) &&
          isWithin(entry.slice(0, -1), word, slips),
      )
      .sort((a, b) => unlikeliness(a) - unlikeliness(b));
    if (nearest) return nearest.slice(0, -1);
  }
  return word;
}

/** "untill" and "until". @param {string} a @param {string} b */
export function differInDoubling(a, b) {
  const [first, second] = [a, b].map((word) => word.replace(/(.)\1/g, '$1'));
  return a !== b && first === second;
}
