/** @import { SourceEntry } from './entryTerms.js' */
/** @import { Searchable } from './terms.js' */
import { placedTermsOf, isEverydayWord } from './entryTerms.js';
import { WORD_CLASSES } from './conjugations.js';
import { joinTerms } from './terms.js';

/**
 * What the content build stores of an entry for the search to read.
 * @param {SourceEntry} entry
 * @returns {Pick<Searchable, 'classes' | 'terms'>}
 */
export function searchTextOf(entry) {
  const codes = entry.senses.flatMap(({ pos }) => pos);
  // Any noun takes です, but a learner meets it after everyday ones.
  const classes = WORD_CLASSES.filter(
    (code) => codes.includes(code) && (code !== 'n' || isEverydayWord(entry)),
  );
  return { classes: classes.join(' '), terms: joinTerms(placedTermsOf(entry)) };
}
