// Words with some of their kanji written in kana, as in a text for beginners: 日よう日, たべ物.
/** @import { Searchable } from './terms.js' */
import escapeRegExp from 'lodash/escapeRegExp.js';
import { splitTerms } from './terms.js';

const ANY_KANJI = /\p{Script=Han}/gu;
const SOUND_OF_A_KANJI = '[ぁ-ゖ]{1,4}';

/** The key of the everyday words that have this kanji and another. @param {string} kanji */
export const kanjiKey = (kanji) => `K${kanji}`;

/**
 * Whether the text is the entry's headword with kana for some kanji, and fits its reading.
 * @param {Pick<Searchable, 'terms'>} entry
 * @param {string} text Folded.
 */
export function isPartlyInKana({ terms }, text) {
  const [headword, reading] = splitTerms(terms);
  /** @param {string} word @param {string} forKanji */
  const patternOf = (word, forKanji) =>
    new RegExp(`^${escapeRegExp(word).replace(ANY_KANJI, forKanji)}$`, 'u');
  return (
    patternOf(text, SOUND_OF_A_KANJI).test(reading) &&
    patternOf(headword, `(?:$&|${SOUND_OF_A_KANJI})`).test(text)
  );
}
