// Tells whether a query's own matches answer it, or the guessing ways should be asked.
/** @import { Query } from './query.js' */
/** @import { SearchResult } from './result.js' */
import { isHiragana } from '../text/kana.js';

/**
 * `noMatch`: nothing has the query. `rareParts`: it is only a part of uncommon words.
 * `severalWords`: it has matches, but looks more like a sentence.
 * @typedef {'noMatch' | 'rareParts' | 'severalWords'} Doubt
 */

const PARTICLE_OR_COUNT =
  /\p{Script=Han}(?:[はがにでともへのか]|から|まで|です.*)$|.を|^\d+[^ -~]/u;
const NAME_AND_TITLE = /\p{Script=Han}{2}(?:[区市町県駅様]|さん)$/u;
const ENDS_IN_PARTICLE = /..(?:[はがにでともへの]|から|まで|です.?)$/;
export const ROMAJI_PARTICLE = / (?:wa|ha|ga|w?o|ni|de|to|mo|h?e|no|ka|kara|made|desu)(?: |$)/;

const LAST_PARTICLE = /(?:..[はをへ]| (?:wa|ga|w?o|ni|de|to|mo|e|no|kara|made))$/;

/** A longer text is likelier to be the set phrase that it spells. */
const TWO_WORDS = /^\S+ \S+$/;
const WORD_AND_COPULA = /^\S+ desu(?: ka)?$/;
const TWO_WORDS_AND_COPULA = /^\S+ \S+ desu(?: ka)?$/;

const ENGLISH_SENTENCE = /^(?:i|you|we|they|he|she) [a-z]/;
const KATAKANA = /^[ァ-ー・]+$/;

/**
 * Whether the entry is the whole query only by chance: "kyou wa" is not 共和, nor "sore wa" the rare
 * それは, "very", nor "nan desu ka" a form of 難. アイラブユー only spells "I love you".
 * @param {string} folded
 * @param {SearchResult} result
 */
function isWholeByChance(folded, { headword, pos, level, common, romaji, form }) {
  if (ENGLISH_SENTENCE.test(folded) && !common && KATAKANA.test(headword)) return true;
  if (form && WORD_AND_COPULA.test(folded)) return !/^(?:v|adj-i)/.test(pos[0]);
  // "hai sou desu" is no form of 這う.
  if (form && TWO_WORDS_AND_COPULA.test(folded)) return level !== 'N5' && level !== 'N4';
  if (level || !LAST_PARTICLE.test(folded)) return false;
  if (pos[0] === 'n') return romaji || (!common && isHiragana(folded));
  return romaji && !common && TWO_WORDS.test(folded);
}

/**
 * Whether a query that finds some entries is still likelier to be several words: 水を, "eki de".
 * @param {string} folded
 * @param {SearchResult[]} found
 */
function looksLikeSentence(folded, found) {
  const whole = found.filter((result) => result.whole);
  if (whole.length) return whole.every((result) => isWholeByChance(folded, result));
  return (
    PARTICLE_OR_COUNT.test(folded) ||
    ROMAJI_PARTICLE.test(folded) ||
    (NAME_AND_TITLE.test(folded) && !found.some(({ common }) => common)) ||
    (ENDS_IN_PARTICLE.test(folded) && !found.some(({ common }) => common))
  );
}

/** @param {Query} query @param {SearchResult[]} matches @returns {Doubt | null} */
export function doubtAbout({ folded }, matches) {
  if (!matches.length) return 'noMatch';
  if (looksLikeSentence(folded, matches)) return 'severalWords';
  return matches.some(({ whole, common }) => whole || common) ? null : 'rareParts';
}
