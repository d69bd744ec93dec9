import { KANJI } from './markup.js';

/** Kanji and kana of either kind and width, as the body of a character class. */
export const JAPANESE = `${KANJI}ぁ-ゖァ-ヺーｦ-ﾟ`;

const ANY_JAPANESE = new RegExp(`[${JAPANESE}]`, 'u');

/** @param {string} text */
export const hasJapanese = (text) => ANY_JAPANESE.test(text);

/** The kanji of a text, each once. 々 only repeats one. @param {string} text */
export const kanjiIn = (text) => [...new Set(text.match(/(?![々〻])\p{Script=Han}/gu))];
