// What the index is keyed by. Its writer and its reader both go by this file.
import { EDGE } from './terms.js';

/** A gram is a piece of a term. A kana or a kanji says more than a letter, and counts as two. */
const LONGEST_GRAM = 12;

/** @param {string} character */
const sizeOf = (character) => (character > '~' ? 2 : 1);

/** @param {string} gram */
export const isLongestGram = (gram) =>
  [...gram].reduce((size, character) => size + sizeOf(character), 0) >= LONGEST_GRAM;

/**
 * A gram crosses a space only if it starts a word, and ends a term only if it is all of it. No
 * search needs others, and they would make the index half as large again.
 * @param {string} gram
 * @param {string} next
 */
export function mayExtend(gram, next) {
  if (!gram || gram[0] === EDGE) return true;
  return next !== EDGE && (next !== ' ' || gram[0] === ' ');
}

/**
 * Whether the index lists this start of a term in its own right, even when a gram inside it is
 * rare. After a kanji it does not: the next one is rare enough, and would need a row each.
 * @param {string} gram
 */
export const isListedStart = (gram) => /^\t\P{Script=Han}*.?\t?$/su.test(gram);

/**
 * The grams that the index may list the text's entries under. A long text is looked up by its
 * first part alone.
 * @param {string} text
 */
export function gramsIn(text) {
  const needsInnerGrams = !isListedStart(text);
  /** @type {string[]} */
  const grams = [];
  /** The grams that end at the character just read. */
  let growing = [''];
  let size = 0;
  for (const character of text) {
    const longer = needsInnerGrams ? [''] : [];
    for (const gram of growing) {
      if (!mayExtend(gram, character)) continue;
      grams.push(gram + character);
      longer.push(gram + character);
    }
    growing = longer;
    size += sizeOf(character);
    if (size >= LONGEST_GRAM) break;
  }
  return grams;
}

// Folding leaves no capital in a gram, so a capital sets each other kind of key apart.

/** The best 50 entries of a gram that is in too many to list. @param {string} gram */
export const bestKey = (gram) => `B${gram}`;

/** The words with long vowels that sound like this once those are made short. @param {string} kana */
export const soundKey = (kana) => `S${kana}`;

/** The everyday words that have this kanji and another. @param {string} kanji */
export const kanjiKey = (kanji) => `K${kanji}`;

/** The names with this spelling, or with this sound once long vowels are made short. @param {string} text */
export const nameKey = (text) => `N${text}`;

/** How many UTF-16 units of a word choose its list. */
export const WORD_START = 2;

/** Those units, short of any that is half a character, which SQLite could not store. @param {string} word */
export const startOf = (word) => word.slice(0, WORD_START).replace(/[\uD800-\uDBFF]$/, '');

/** The list of `wordList.js` that has the word. @param {string} word */
export const wordListKey = (word) => `W${startOf(word)}`;

/** The English words of everyday entries, the commonest first, each between spaces. */
export const ENGLISH_KEY = 'E';
