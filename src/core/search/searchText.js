/** @import { SourceEntry } from './entryTerms.js' */
/** @import { Searchable } from './terms.js' */
import { placedTermsOf, isEverydayWord } from './entryTerms.js';
import { WORD_CLASSES } from './conjugations.js';
import { fold, hasJapanese } from './fold.js';
import { joinTerms, splitTerms } from './terms.js';

/**
 * What the content build stores of an entry for the search to read.
 * @param {SourceEntry} entry
 * @returns {Pick<Searchable, 'classes' | 'terms'> & { words: string[] }} `words` are the terms
 *   that the word lists hold.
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
  return { classes: classes.join(' '), terms, words };
}
