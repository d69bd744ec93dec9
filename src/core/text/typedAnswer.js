/** @import { Segment } from '../dictionary/entry.js' */
import escapeRegExp from 'lodash/escapeRegExp.js';
import { fold } from '../search/fold.js';
import { readRomaji } from '../search/romaji.js';
import { KANJI } from './markup.js';

/**
 * What a typed answer is held against.
 * @typedef {object} TypedKey
 * @property {string[]} answers In kana.
 * @property {Segment[]} furigana Tells how the kanji that are typed may be read.
 */

const KANJI_RUN = new RegExp(`[${KANJI}]+`, 'gu');
const SIGNS = /[。、,.!?「」…〜~]/g;

/** Folded, and without punctuation. @param {string} text */
export const bare = (text) => fold(text).replace(SIGNS, '');

/** Romaji cannot tell the particle は from わ, nor づ from ず. @param {string} kana */
export const asHeard = (kana) =>
  kana.replace(/[はへをづぢ]/g, (letter) => 'わえおずじ'['はへをづぢ'.indexOf(letter)]);

/**
 * Whether some kana are what was typed. Its `isIn` tells whether they hold what was typed.
 * @typedef {((kana: string) => boolean) & { isIn: (kana: string) => boolean }} IsTyped
 */

/**
 * Makes a test of whether some kana are what was typed: as kana, with kanji, or in romaji.
 * @param {string} typed @param {Segment[]} furigana
 * @returns {IsTyped}
 */
export function typedAs(typed, furigana) {
  const text = bare(typed);
  if (/[a-z]/.test(text)) {
    const heard = readRomaji(text).whole.map(({ kana }) => escapeRegExp(asHeard(kana)));
    return matching(heard.join('|') || '(?!)', (kana) => asHeard(bare(kana)));
  }
  const source = escapeRegExp(text.replace(/ /g, '')).replace(KANJI_RUN, (run) => {
    const readings = furigana.flatMap(({ text, reading }) => (text === run && reading) || []);
    return `(?:${[run, ...readings.map(bare)].join('|')})`;
  });
  return matching(source, bare);
}

/** @param {string} source Of a pattern. @param {(kana: string) => string} prepare @returns {IsTyped} */
function matching(source, prepare) {
  const testOf = (/** @type {RegExp} */ pattern) => (/** @type {string} */ kana) =>
    pattern.test(prepare(kana));
  return Object.assign(testOf(new RegExp(`^(?:${source})$`)), { isIn: testOf(new RegExp(source)) });
}
