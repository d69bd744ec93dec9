import editDistance from 'damerau-levenshtein';
import minBy from 'lodash/minBy.js';
import { LIKELIHOOD } from '../answer.js';

const MENDABLE = /^[a-z]{4,20}$/;
const TWO_SLIPS_FROM = 7;
const MOST_WORDS = 8;

/**
 * The word that is the fewest slips away. Of several it takes one that starts alike, and then the
 * commonest. A slip in the first letter must be the only one.
 * @param {string} word
 * @param {string[]} vocabulary The commonest first.
 * @returns {string} The word itself if it is spelt well, or if nothing is near it.
 */
function nearestSpelling(word, vocabulary) {
  if (!MENDABLE.test(word)) return word;
  const mostSlips = word.length < TWO_SLIPS_FROM ? 1 : 2;
  const afterStart = word.slice(2);
  const near = vocabulary
    .filter((other) => Math.abs(other.length - word.length) <= mostSlips)
    .filter((other) => other[0] === word[0] || other.endsWith(afterStart))
    .map((other) => ({
      other,
      slips: editDistance(word, other).steps,
      startsAlike: other[0] === word[0],
    }))
    .filter(({ slips, startsAlike }) => slips <= (startsAlike ? mostSlips : 1));
  return minBy(near, ({ slips, startsAlike }) => slips + (startsAlike ? 0 : 0.5))?.other ?? word;
}

/** @param {string} text */
const undoubled = (text) => text.replace(/(.)\1/g, '$1');

/** English with a typo: "hosptial". @type {import('../ways.js').GuessingWay} */
export async function asRespelled({ folded, isJapanese }, doubt, dictionary) {
  const words = folded.split(' ');
  if (isJapanese || words.length > MOST_WORDS) return null;
  const vocabulary = await dictionary.englishWords();
  const respelled = words.map((word) => nearestSpelling(word, vocabulary)).join(' ');
  // "nitrobe" is a rare word half typed, but "untill" is hardly the start of "untilled".
  const isTypo = doubt === 'noMatch' || undoubled(respelled) === undoubled(folded);
  if (respelled === folded || !isTypo) return null;
  return {
    likelihood: LIKELIHOOD.respelled,
    results: await dictionary.search(respelled),
    respelled,
  };
}
