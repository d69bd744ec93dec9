// Phrases are few, so they are searched in memory.
/** @import { Phrase } from '../subject.js' */
import { STOP_WORDS } from '../text/englishWords.js';
import { hasJapanese } from '../text/japanese.js';
import { kanaText, plainText } from '../text/markup.js';
import { romanizeSentence } from '../text/romanizeSentence.js';
import { singularsOf } from './englishForms.js';
import { fold } from './fold.js';
import { queryState } from './query.js';
import { readRomaji } from './romaji.js';
import { shortenVowels } from './vowelLength.js';

/**
 * @typedef {{ id: string, text: string, reading: string, romaji: string, meaning: string }} PhraseFace
 * @typedef {PhraseFace & { isWhole: boolean }} PhraseResult `isWhole`: the query is about all of it.
 * @typedef {{ result: PhraseFace, written: string, sound: string, english: string[] }} IndexedPhrase
 */

const MOST_PHRASES = 3;

/** A query with this share of a phrase is that phrase, short of a か or a ね. */
const WHOLE_SHARE = 0.8;

/** A shorter piece of kana is in too many phrases by chance. */
const LEAST_KANA = 4;

/** A request is put with or without these, and means the same. */
const OPTIONAL_WORDS = new Set('can could would may my your this that there have ve'.split(' '));

/**
 * Contractions as they are typed in a hurry, with no apostrophe: "im", "dont". Those that are also
 * words, as in "my id", count only at the start and before another word.
 */
const CONTRACTED = new RegExp(
  [
    '\\b(?:i(?=(?:m|ve)\\b)',
    '(?:it|that|what|where|who|how|when|there|here|he|she)(?=s\\b)',
    '(?:you|they)(?=(?:re|ve|ll|d)\\b)',
    '(?:we|could|would|should)(?=ve\\b)',
    '(?:ca|wo|do|does|did|is|are|was|were|has|have|had|could|would|should)n(?=t\\b))',
    '^(?:i(?=(?:d|ll) (?!card))|we(?=(?:d|re|ll) ))',
  ].join('|'),
  'g',
);

/** The words that carry the meaning, in the singular. @param {string} text */
export const keyWordsOf = (text) =>
  (
    fold(text)
      .replace(CONTRACTED, "$&'")
      .replace(/(?:can|won)?n?'t\b|\bcannot\b/g, ' not')
      .match(/[a-z0-9]+/g) ?? []
  ).filter((word) => !STOP_WORDS.has(word) && !OPTIONAL_WORDS.has(word));

/** @param {string} text */
const withoutSigns = (text) => fold(text).replace(/[ ,.!?。、「」〜~…]/g, '');

/** Particles and long vowels are spelt in several ways, which all come out the same. @param {string} kana */
const soundOf = (kana) =>
  shortenVowels(
    kana.replace(/[はへをづぢ]/g, (letter) => 'わえおずじ'['はへをづぢ'.indexOf(letter)]),
  );

/** @param {Phrase[]} phrases @returns {IndexedPhrase[]} */
export const indexPhrases = (phrases) =>
  phrases.map(({ id, example: { segments, translation, words } }) => {
    const [text, reading] = [plainText(segments), kanaText(segments)];
    return {
      result: { id, text, reading, romaji: romanizeSentence(words), meaning: translation },
      written: withoutSigns(text),
      sound: soundOf(withoutSigns(reading)),
      english: keyWordsOf(translation),
    };
  });

/** How much of the text the piece is, or 0 if it is not in it. @param {string} piece @param {string} text */
const shareOf = (piece, text) => (piece && text.includes(piece) ? piece.length / text.length : 0);

/**
 * The phrases that hold the query, those that it says most of first.
 * @param {IndexedPhrase[]} index
 * @param {string} query
 * @returns {PhraseResult[]}
 */
export function findPhrases(index, query) {
  if (queryState(query) !== 'ready') return [];
  const folded = fold(query).replace(/[,.!?]/g, '');
  const isJapanese = hasJapanese(folded);
  const written = /[^ぁ-ー]/.test(withoutSigns(folded)) && isJapanese ? withoutSigns(folded) : '';
  const spoken = isJapanese
    ? [withoutSigns(folded)]
    : readRomaji(folded).whole.map(({ kana }) => kana);
  const sounds = spoken.map((kana) => ({
    sound: soundOf(kana),
    isLong: kana.length >= LEAST_KANA,
  }));
  const wanted = isJapanese
    ? []
    : keyWordsOf(folded).map((word) => [word, `${word}s`, ...singularsOf(word)]);

  /** @param {string[]} english */
  const inEnglish = (english) =>
    wanted.every((forms) => forms.some((form) => english.includes(form)))
      ? wanted.length / english.length
      : 0;
  return index
    .map((phrase) => ({
      phrase,
      share: Math.max(
        shareOf(written, phrase.written),
        ...sounds.map(({ sound, isLong }) =>
          isLong || sound === phrase.sound ? shareOf(sound, phrase.sound) : 0,
        ),
        inEnglish(phrase.english) || 0,
      ),
    }))
    .filter(({ share }) => share > 0)
    .sort((a, b) => b.share - a.share)
    .slice(0, MOST_PHRASES)
    .map(({ phrase, share }) => ({ ...phrase.result, isWhole: share >= WHOLE_SHARE }));
}
