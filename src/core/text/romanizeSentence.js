import { kanaText, plainText } from './markup.js';
import { romanize } from './romanize.js';

/** @import { Segment } from '../dictionary/entry.js' */

const SIGNS = new Map(
  Object.entries({
    '。': '. ',
    '、': ', ',
    '？': '? ',
    '！': '! ',
    '「': ' “',
    '」': '” ',
    '…': '… ',
    '〜': '…',
  }),
);
const SIGN = new RegExp(`([${[...SIGNS.keys()].join('')}])`);

/** What is not said as it is spelled, when it stands alone. */
const AS_SAID = new Map(
  Object.entries({ は: 'wa', へ: 'e', こんにちは: 'konnichiwa', こんばんは: 'konbanwa' }),
);

/** @param {Segment[]} word */
function romanizeWord(word) {
  const written = plainText(word).split(SIGN);
  return kanaText(word)
    .split(SIGN)
    .map((kana, at) => SIGNS.get(kana) ?? AS_SAID.get(written[at]) ?? romanize(kana, NO_PARTICLES))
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
