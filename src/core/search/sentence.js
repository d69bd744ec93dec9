// Telling a sentence in the search box from a word that is half typed, and from nonsense.
/** @import { Segment } from '../dictionary/entry.js' */
/** @import { TextWord } from '../split/splitWords.js' */
/** @import { SearchResult } from './result.js' */
import { isHiragana } from '../text/kana.js';
import { fold } from './fold.js';
import { readRomaji } from './romaji.js';
import { shortenVowels } from './vowelLength.js';

const PARTICLE_OR_COUNT =
  /\p{Script=Han}(?:[はがにでともへのか]|から|まで|です.*)$|.を|^\d+[^ -~]/u;
const ENDS_IN_PARTICLE = /..(?:[はがにでともへの]|から|まで|です.?)$/;
const ROMAJI_PARTICLE = / (?:wa|ha|ga|w?o|ni|de|to|mo|h?e|no|ka|kara|made|desu)(?: |$)/;

const LAST_PARTICLE = /(?:..[はをへ]| (?:wa|ga|w?o|ni|de|to|mo|e|no|kara|made))$/;

/** A longer text is likelier to be the set phrase that it spells. */
const TWO_WORDS = /^\S+ \S+$/;
const WORD_AND_COPULA = /^\S+ desu(?: ka)?$/;

/**
 * Whether the entry is the whole query only by chance: "kyou wa" is not 共和, nor "sore wa" the rare
 * それは, "very", nor "nan desu ka" a form of 難.
 * @param {string} folded
 * @param {SearchResult} result
 */
function isWholeByChance(folded, { pos, level, common, romaji, form }) {
  if (form && WORD_AND_COPULA.test(folded)) return !/^(?:v|adj-i)/.test(pos[0]);
  if (level || !LAST_PARTICLE.test(folded)) return false;
  if (pos[0] === 'n') return romaji || (!common && isHiragana(folded));
  return romaji && !common && TWO_WORDS.test(folded);
}

/**
 * Whether a query that finds some entries is still likelier to be several words: 水を, "eki de".
 * @param {string} folded
 * @param {SearchResult[]} found
 */
export function looksLikeSentence(folded, found) {
  const whole = found.filter((result) => result.whole);
  if (whole.length) return whole.every((result) => isWholeByChance(folded, result));
  return (
    PARTICLE_OR_COUNT.test(folded) ||
    ROMAJI_PARTICLE.test(folded) ||
    (ENDS_IN_PARTICLE.test(folded) && found.length > 0 && !found.some(({ common }) => common))
  );
}

/** @type {Record<string, string>} */
const PARTICLES = { wa: 'は', e: 'へ', o: 'を', dewa: 'では', niwa: 'には' };

/** The "ji" of "nan ji", and the "go" of "nihon go". */
const isSuffix = (letters = '') => letters.length === 2 && !ROMAJI_PARTICLE.test(` ${letters}`);

/** Each word with its likeliest kana, or nothing unless all are romaji. @param {string} folded */
export function romajiWords(folded) {
  const words = folded.split(/[ ,.!?]+/).map((letters, at, all) => ({
    letters,
    hasSuffix: isSuffix(all[at + 1]),
    followsNi: all[at - 1] === 'ni',
    kana:
      (at > 0 && PARTICLES[letters]) ||
      (/^\d+$/.test(letters) ? letters : readRomaji(letters).whole[0]?.kana),
  }));
  return words.every(({ kana }) => kana) ? words : [];
}

/**
 * A word of romaji as the dictionary writes it, which knows the long vowels of "tokyo" and the
 * katakana of "basu". Kanji also keep words apart: "nan desu" is not なんです. What may belong with
 * a neighbour stays in kana, for the splitter to decide: "aite imasu" has no 相手, nor "ni yoru to" 夜.
 * @param {ReturnType<typeof romajiWords>[number]} word
 * @param {SearchResult[]} found For its letters.
 * @returns {Segment}
 */
export function segmentOf({ kana, hasSuffix, followsNi }, found) {
  // "sushi" finds 寿司 as English first.
  const sound = shortenVowels(kana);
  const words = found.filter(
    ({ whole, romaji, reading }) => whole && (romaji || shortenVowels(fold(reading)) === sound),
  );
  const [best] = words;
  const mayJoin =
    hasSuffix ||
    words.some(({ form, pos, level }) => level && (form || pos.includes('prt'))) ||
    (followsNi && words.some(({ pos }) => /^v[15]/.test(pos[0])));
  const isSure = best && !best.form && !best.matchedAs && (best.reading !== kana || !mayJoin);
  return isSure ? { text: best.headword, reading: best.reading } : { text: kana, reading: kana };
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
