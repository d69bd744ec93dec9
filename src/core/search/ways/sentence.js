// A query as several words, in Japanese or in romaji.
/** @import { Segment } from '../../dictionary/entry.js' */
/** @import { SearchResult } from '../result.js' */
/** @import { GuessingWay } from '../ways.js' */
import { readPairs } from '../../text/kana.js';
import { LIKELIHOOD } from '../answer.js';
import { ROMAJI_PARTICLE } from '../doubt.js';
import { fold } from '../fold.js';
import { readRomaji } from '../romaji.js';
import { shortenVowels } from '../vowelLength.js';
import { wordByWord } from './wordByWord.js';

const PARTICLE = /^(?:[はがをにでともへのか]|から|まで|より|って)$/;

/** Particles that are not written as they are said. */
const KANA_OF_PARTICLE = new Map(readPairs('wa は, e へ, o を, dewa では, niwa には'));

const MOST_FOREIGN_SHARE = 1 / 3;

/** The "ji" of "nan ji", and the "go" of "nihon go". */
const isSuffix = (letters = '') => letters.length === 2 && !ROMAJI_PARTICLE.test(` ${letters}`);

/** @param {SearchResult} result */
const isEasy = ({ level }) => level === 'N5' || level === 'N4' || level === 'N3';

/** Each word with its likeliest kana, or nothing unless nearly all are romaji. @param {string} folded */
function romajiWords(folded) {
  const words = folded.split(/[ ,.!?]+/).map((letters, at, all) => ({
    letters,
    hasSuffix: isSuffix(all[at + 1]),
    followsNi: all[at - 1] === 'ni',
    kana:
      (at > 0 && KANA_OF_PARTICLE.get(letters)) ||
      (/^\d+$/.test(letters) ? letters : readRomaji(letters).whole[0]?.kana),
  }));
  // "watashi wa smith desu" has a word that stays as it is.
  const mostForeign = ROMAJI_PARTICLE.test(folded) ? words.length * MOST_FOREIGN_SHARE : 0;
  if (words.filter(({ kana }) => !kana).length > mostForeign) return [];
  return words.map((word) => ({ ...word, kana: word.kana || word.letters }));
}

/**
 * A word of romaji as the dictionary writes it, which knows the long vowels of "tokyo" and the
 * katakana of "basu". Kanji also keep words apart: "nan desu" is not なんです. What may belong with
 * a neighbour stays in kana, for the splitter to decide: "aite imasu" has no 相手, nor "ni yoru to" 夜.
 * @param {ReturnType<typeof romajiWords>[number]} word
 * @param {SearchResult[]} found For its letters.
 * @returns {Segment}
 */
function segmentOf({ kana, hasSuffix, followsNi }, found) {
  // "sushi" finds 寿司 as English first.
  const sound = shortenVowels(kana);
  const words = found.filter(
    ({ whole, romaji, reading }) => whole && (romaji || shortenVowels(fold(reading)) === sound),
  );
  const [best] = words;
  const mayJoin =
    hasSuffix ||
    // "sanji" is likelier three o'clock than 惨事.
    (words.length > 1 && !isEasy(best)) ||
    words.some(({ form, pos, level }) => level && (form || pos.includes('prt'))) ||
    (followsNi && words.some(({ pos }) => /^v[15]/.test(pos[0])));
  const isSure = best && !best.form && !best.matchedAs && (best.reading !== kana || !mayJoin);
  const [text, reading] = isSure ? [best.headword, best.reading] : [kana, kana];
  return { text, reading, opensWord: true };
}

/** 電車が遅れています, 6本. @type {GuessingWay} */
export async function asSentence({ text, isJapanese }, doubt, dictionary) {
  if (!isJapanese || doubt === 'rareParts') return null;
  const guess = await wordByWord([{ text }], dictionary);
  const { results } = guess;
  const isMarked = results.length === 2 && PARTICLE.test(results[1].asTyped ?? '');
  const likelihood = isMarked ? LIKELIHOOD.markedSentence : LIKELIHOOD.unmarkedSentence;
  return { ...guess, likelihood };
}

/** "watashi wa gakusei", turned into Japanese word by word and then split. @type {GuessingWay} */
export async function asRomajiSentence({ folded, isJapanese }, doubt, dictionary) {
  if (isJapanese || doubt === 'rareParts') return null;
  const words = romajiWords(folded);
  const segments = await Promise.all(
    words.map(async (word) =>
      segmentOf(word, word.letters.length > 2 ? await dictionary.search(word.letters) : []),
    ),
  );
  const likelihood = folded.includes(' ') ? LIKELIHOOD.markedSentence : LIKELIHOOD.unmarkedSentence;
  const romaji = words.map(({ letters }) => letters);
  return { ...(await wordByWord(segments, dictionary, romaji)), likelihood };
}
