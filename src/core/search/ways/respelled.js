import editDistance from 'damerau-levenshtein';
import minBy from 'lodash/minBy.js';
import { LIKELIHOOD } from '../answer.js';

const MENDABLE = /^[a-z]{4,20}$/;
const TWO_SLIPS_FROM = 7;
/** The respelled text must be in one gloss, and few are longer. */
const MOST_WORDS = 4;

/**
 * The word that is the fewest slips away. Of several it takes one that starts alike, and then the
 * commonest. A slip in the first letter must be the only one.
 * @param {string} word
 * @param {string} vocabulary Words between spaces, the commonest first.
 * @returns {string} The word itself if it is spelt well, or if nothing is near it.
 */
function nearestSpelling(word, vocabulary) {
  if (!MENDABLE.test(word) || vocabulary.includes(` ${word} `)) return word;
  const mostSlips = word.length < TWO_SLIPS_FROM ? 1 : 2;
  // Measuring every word would take 20 ms without a JIT, so a pattern first picks those that could
  // be near: they start alike and have few letters that the word lacks, or differ at the start alone.
  const withLikeStart = `${word[0]}[${word}]*(?:[^ ${word}][${word}]*){0,${mostSlips}}`;
  const couldBeNear = new RegExp(` (?:${withLikeStart}|[a-z]{1,3}${word.slice(2)})(?= )`, 'g');
  const near = (vocabulary.match(couldBeNear) ?? [])
    .map((other) => other.trim())
    .filter((other) => Math.abs(other.length - word.length) <= mostSlips)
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
