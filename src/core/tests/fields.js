// A field of meaning is the kanji and English roots of a word and of the words like it. "Wailing" and
// "sobbing" share no gloss, but words for both are written with 泣.
import { stemsOf } from '../text/englishWords.js';
import { kanjiIn } from '../text/japanese.js';
import { bareGloss } from './foils.js';

/** @typedef {Pick<import('../item.js').Face, 'headword' | 'meaning'>} Worded */

/** @param {string} meaning */
export const glossesIn = (meaning) => meaning.split(/[;,]/).map(bareGloss).filter(Boolean);

/** A word's own part of its field. @param {Worded} word */
export const marksOf = ({ headword, meaning }) => [
  ...kanjiIn(headword),
  ...glossesIn(meaning).flatMap(stemsOf),
];

/** @param {Worded[]} words A word and those like it. */
export const fieldOf = (words) => new Set(words.flatMap(marksOf));

/** @param {Iterable<string>} marks @param {Set<string>} field */
export const touches = (marks, field) => [...marks].some((mark) => field.has(mark));
