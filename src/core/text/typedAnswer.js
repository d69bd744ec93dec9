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
 * Makes a test of whether some kana are what was typed: as kana, with kanji, or in romaji.
 * @param {string} typed @param {Segment[]} furigana
 * @returns {(kana: string) => boolean}
 */
export function typedAs(typed, furigana) {
  const text = bare(typed);
  if (/[a-z]/.test(text)) {
    const heard = readRomaji(text).whole.map(({ kana }) => asHeard(kana));
    return (kana) => heard.includes(asHeard(bare(kana)));
  }
  const source = escapeRegExp(text.replace(/ /g, '')).replace(KANJI_RUN, (run) => {
    const readings = furigana.flatMap(({ text, reading }) => (text === run && reading) || []);
    return `(?:${[run, ...readings.map(bare)].join('|')})`;
  });
  const pattern = new RegExp(`^${source}$`);
  return (kana) => pattern.test(bare(kana));
}
