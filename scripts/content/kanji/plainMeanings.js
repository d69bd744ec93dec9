import _ from 'lodash';
import { stemsOf } from '../../../src/core/text/englishWords.js';
import { isMild } from '../examples/isMild.js';

const MOST_MEANINGS = 3;
/** A longer one describes some ancient thing, and is no meaning to learn. */
const LONGEST_MEANING = 40;
/** Words alone. Numbers, abbreviations and question marks are signs of a cataloguer's note. */
const PLAIN_ENGLISH = /^[\p{Script=Latin}' -]+$/u;
/** What is said about the character, and is not its meaning. */
const REMARK =
  /\b(radical|kokuji|zodiac|calendar|sign of|variant|form of|used (in|for|as)|name \w+|\w+ name|kanji|characters?|phonetic\w*|meaning)\b/i;

/** Without what stands in parentheses, unless that is all. @param {string} gloss */
export const withoutRemarks = (gloss) => gloss.replace(/\s*\([^)]*\)/g, '').trim() || gloss;

/**
 * The few meanings of KANJIDIC2 that are fit to show. Those that the kanji's words bear out come first.
 * @param {string[]} meanings
 * @param {string[]} glosses Of the words that are written with it.
 */
export function plainMeanings(meanings, glosses) {
  const inWords = new Set(glosses.flatMap(stemsOf));
  const plain = meanings
    .filter((meaning) => isMild({ text: '', translation: meaning }))
    .map(withoutRemarks)
    .filter(({ length }) => length <= LONGEST_MEANING)
    .filter((meaning) => PLAIN_ENGLISH.test(meaning) && !REMARK.test(meaning));
  const isBorneOut = (/** @type {string} */ meaning) =>
    stemsOf(meaning).some((stem) => inWords.has(stem));
  return _.partition(_.uniq(plain), isBorneOut).flat().slice(0, MOST_MEANINGS);
}
