// A query as several words, in Japanese or in romaji.
/** @import { Segment } from '../../dictionary/entry.js' */
/** @import { TextWord } from '../../split/splitWords.js' */
/** @import { Answer } from '../answer.js' */
/** @import { SearchResult } from '../result.js' */
/** @import { Dictionary, GuessingWay } from '../ways.js' */
import { readPairs } from '../../text/kana.js';
import { plainText } from '../../text/markup.js';
import { LIKELIHOOD } from '../answer.js';
import { ROMAJI_PARTICLE } from '../doubt.js';
import { fold } from '../fold.js';
import { entryResult } from '../result.js';
import { readRomaji } from '../romaji.js';
import { shortenVowels } from '../vowelLength.js';

const PARTICLE = /^(?:[はがをにでともへのか]|から|まで|より|って)$/;

/** Particles that are not written as they are said. */
const KANA_OF_PARTICLE = new Map(readPairs('wa は, e へ, o を, dewa では, niwa には'));

/** The "ji" of "nan ji", and the "go" of "nihon go". */
const isSuffix = (letters = '') => letters.length === 2 && !ROMAJI_PARTICLE.test(` ${letters}`);

/** Each word with its likeliest kana, or nothing unless all are romaji. @param {string} folded */
function romajiWords(folded) {
  const words = folded.split(/[ ,.!?]+/).map((letters, at, all) => ({
    letters,
    hasSuffix: isSuffix(all[at + 1]),
    followsNi: all[at - 1] === 'ni',
    kana:
      (at > 0 && KANA_OF_PARTICLE.get(letters)) ||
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
function segmentOf({ kana, hasSuffix, followsNi }, found) {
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
function isWellSplit(text, words) {
  const texts = words.map(({ start, end }) => text.slice(start, end));
  if (texts.some((word) => /[^ぁ-ゖー]/.test(word))) return true;
  const inLongerWords = texts.filter((word) => word.length > 1).join('').length;
  return (
    inLongerWords > 0 &&
    inLongerWords >= LEAST_IN_LONGER_WORDS * text.replace(/[^ぁ-ー]/g, '').length
  );
}

/** @param {Segment[]} segments @param {Dictionary} dictionary @returns {Promise<Answer['results']>} */
async function wordsOf(segments, dictionary) {
  const text = plainText(segments);
  const words = await dictionary.split(segments);
  if (!isWellSplit(text, words)) return [];
  const entries = await dictionary.entries(words.map(({ candidates }) => candidates[0].id));
  return words
    .map(({ start, end, candidates, reading }, at) => {
      const written = text.slice(start, end);
      const asTyped = /^\p{Nd}/u.test(written) && reading ? `${written}（${reading}）` : written;
      return { ...entryResult(entries[at], { form: candidates[0].form }), asTyped };
    })
    .filter(({ asTyped }) => !/^[おご]$/.test(asTyped));
}

/** 電車が遅れています, 6本. @type {GuessingWay} */
export async function asSentence({ text, isJapanese }, doubt, dictionary) {
  if (!isJapanese || doubt === 'rareParts') return null;
  const results = await wordsOf([{ text }], dictionary);
  const isMarked = results.length === 2 && PARTICLE.test(results[1].asTyped ?? '');
  const likelihood = isMarked ? LIKELIHOOD.markedSentence : LIKELIHOOD.unmarkedSentence;
  return { likelihood, results, byWord: true };
}

/** "watashi wa gakusei", turned into Japanese word by word and then split. @type {GuessingWay} */
export async function asRomajiSentence({ folded, isJapanese }, doubt, dictionary) {
  if (isJapanese || doubt === 'rareParts') return null;
  const segments = await Promise.all(
    romajiWords(folded).map(async (word) =>
      segmentOf(word, word.letters.length > 2 ? await dictionary.search(word.letters) : []),
    ),
  );
  const likelihood = folded.includes(' ') ? LIKELIHOOD.markedSentence : LIKELIHOOD.unmarkedSentence;
  return { likelihood, results: await wordsOf(segments, dictionary), byWord: true };
}
