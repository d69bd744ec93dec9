/** @import { SourceEntry } from './entryTerms.js' */
/** @import { Searchable } from './terms.js' */
import { isEverydayWord } from '../dictionary/entry.js';
import { hasJapanese, kanjiIn } from '../text/japanese.js';
import { placedTermsOf } from './entryTerms.js';
import { WORD_CLASSES } from './conjugations.js';
import { fold } from './fold.js';
import { joinTerms, splitTerms } from './terms.js';

/** Shared by the many rare words, to spare the build's memory. @type {string[]} */
const NONE = [];

/**
 * What the content build stores of an entry for the search to read.
 * @param {SourceEntry} entry
 * @returns {Pick<Searchable, 'classes' | 'terms'> & Record<'words' | 'english' | 'kanji', string[]>}
 *   The last three are what it is listed under in the word, vocabulary and kanji lists.
 */
export function searchTextOf(entry) {
  const codes = entry.senses.flatMap(({ pos }) => pos);
  // Any noun takes です, but a learner meets it after everyday ones.
  const classes = WORD_CLASSES.filter(
    (code) => codes.includes(code) && (code !== 'n' || isEverydayWord(entry)),
  );
  const terms = joinTerms(placedTermsOf(entry));
  // A rare noun is not met in a text as its reading.
  const written = [entry.headword, ...entry.spellings.map(({ text }) => text)].map(fold);
  const words = splitTerms(terms)
    .filter(hasJapanese)
    .filter((term) => classes.length || isEverydayWord(entry) || written.includes(term));
  const isEveryday = isEverydayWord(entry);
  const english = isEveryday ? (terms.match(/\b[a-z]{4,}\b/g) ?? NONE) : NONE;
  const kanji = isEveryday ? kanjiIn(entry.headword) : NONE;
  return {
    classes: classes.join(' '),
    terms,
    words,
    english,
    kanji: kanji.length > 1 ? kanji : NONE,
  };
}
