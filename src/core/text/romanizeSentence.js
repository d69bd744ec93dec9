import { kanaText, plainText } from './markup.js';
import { romanize } from './romanize.js';

/** @import { Segment } from '../dictionary/entry.js' */

/** @type {Record<string, string>} */
const SIGNS = {
  '。': '. ',
  '、': ', ',
  '？': '? ',
  '！': '! ',
  '「': ' “',
  '」': '” ',
  '…': '… ',
  '〜': '…',
};
const SIGN = new RegExp(`([${Object.keys(SIGNS).join('')}])`);

/** What is not said as it is spelled, when it stands alone. @type {Record<string, string>} */
const AS_SAID = { は: 'wa', へ: 'e', こんにちは: 'konnichiwa', こんばんは: 'konbanwa' };

/** @param {Segment[]} word */
function romanizeWord(word) {
  const written = plainText(word).split(SIGN);
  return kanaText(word)
    .split(SIGN)
    .map((kana, at) => SIGNS[kana] ?? AS_SAID[written[at]] ?? romanize(kana, NO_PARTICLES))
    .join('');
}

const NO_PARTICLES = { headword: '', senses: [{ pos: [] }] };

/**
 * A sentence's romaji line, with spaces between its words.
 * @param {Segment[][]} words Each particle is a word of its own.
 */
export const romanizeSentence = (words) =>
  words
    .map(romanizeWord)
    .join(' ')
    .replace(/ +/g, ' ')
    .replace(/ (?=”)/g, '')
    .trim();
