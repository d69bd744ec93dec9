// Telling a sentence in the search box from a word that is half typed, and from nonsense.
/** @import { TextWord } from '../split/splitWords.js' */
/** @import { SearchResult } from './result.js' */
import { isHiragana } from '../text/kana.js';
import { readRomaji } from './romaji.js';

const PARTICLE_OR_COUNT =
  /\p{Script=Han}(?:[はがにでともへのか]|から|まで|です.*)$|.を|^\d+[^ -~]/u;
const ENDS_IN_PARTICLE = /..(?:[はがにでともへの]|から|まで|です.?)$/;
const ROMAJI_PARTICLE = / (?:wa|ha|ga|w?o|ni|de|to|mo|h?e|no|ka|kara|made|desu)(?: |$)/;

const LAST_PARTICLE = /(?:..[はをへ]| (?:wa|ga|w?o|ni|de|to|mo|e|no))$/;

/**
 * Whether the nouns that are the whole query are so by chance: "kyou wa" is not 共和.
 * @param {string} folded
 * @param {SearchResult[]} whole
 */
const isWordAndParticle = (folded, whole) =>
  LAST_PARTICLE.test(folded) &&
  whole.every(
    ({ pos, level, common, romaji }) =>
      pos[0] === 'n' && !level && (romaji || (!common && isHiragana(folded))),
  );

/**
 * Whether a query that finds some entries is still likelier to be several words: 水を, "eki de".
 * @param {string} folded
 * @param {SearchResult[]} found
 */
export function looksLikeSentence(folded, found) {
  const whole = found.filter((result) => result.whole);
  if (whole.length) return isWordAndParticle(folded, whole);
  return (
    PARTICLE_OR_COUNT.test(folded) ||
    ROMAJI_PARTICLE.test(folded) ||
    (ENDS_IN_PARTICLE.test(folded) && found.length > 0 && !found.some(({ common }) => common))
  );
}

/** @type {Record<string, string>} */
const PARTICLES = { wa: 'は', e: 'へ', o: 'を', dewa: 'では', niwa: 'には' };

/** Each word with its likeliest kana, or nothing unless all are romaji. @param {string} folded */
export function romajiWords(folded) {
  const words = folded.split(/[ ,.!?]+/).map((letters, at) => ({
    letters,
    kana:
      (at > 0 && PARTICLES[letters]) ||
      (/^\d+$/.test(letters) ? letters : readRomaji(letters).whole[0]?.kana),
  }));
  return words.every(({ kana }) => kana) ? words : [];
}

/** Any run of kana can be cut into words of one syllable. A real sentence has longer ones. */
const LEAST_IN_LONGER_WORDS = 0.5;

/** @param {string} text @param {TextWord[]} words */
export function isWellSplit(text, words) {
  const texts = words.map(({ start, end }) => text.slice(start, end));
  if (texts.some((word) => /[^ぁ-ゖー]/.test(word))) return true;
  const inLongerWords = texts.filter((word) => word.length > 1).join('').length;
  return (
    inLongerWords > 0 &&
    inLongerWords >= LEAST_IN_LONGER_WORDS * text.replace(/[^ぁ-ー]/g, '').length
  );
}
