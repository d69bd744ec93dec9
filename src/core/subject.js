import { mainMeaning } from './dictionary/entry.js';
import { wordItem } from './item.js';
import { kanaText, plainText } from './text/markup.js';

/**
 * @import { Entry, Example, Word } from './dictionary/entry.js'
 * @import { Point } from './grammar/point.js'
 * @import { Face, Item } from './item.js'
 * @import { TaughtKana } from './kana/kana.js'
 * @import { Kanji } from './kanji/kanji.js'
 *
 * @typedef {object} Phrase
 * @property {string} id
 * @property {Example} example Its text, with its meaning as the translation.
 * @property {string} when When it is said.
 *
 * An item with all that its lesson page and its card show.
 * @typedef {Item & Face & ({ kind: 'word', word: Word } | { kind: 'phrase', phrase: Phrase } | { kind: 'kanji', kanji: Kanji } | { kind: 'kana', kana: TaughtKana } | { kind: 'grammar', point: Point })} Subject
 */

/** @param {Pick<Entry, 'id' | 'headword' | 'reading' | 'senses' | 'courseMeaning'>} entry @returns {Item & Face} */
export const wordFace = (entry) => ({
  ...wordItem(entry.id),
  headword: entry.headword,
  reading: entry.reading,
  meaning: mainMeaning(entry),
});

/** @param {Word} word @returns {Subject} */
export const wordSubject = (word) => ({ ...wordFace(word), kind: 'word', word });

/** @param {Phrase} phrase @returns {Subject} */
export const phraseSubject = (phrase) => ({
  kind: 'phrase',
  key: phrase.id,
  headword: plainText(phrase.example.segments),
  reading: kanaText(phrase.example.segments),
  meaning: phrase.example.translation,
  phrase,
});
