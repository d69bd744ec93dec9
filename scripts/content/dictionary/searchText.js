/** @import { SourceEntry } from './entryTerms.js' */
/** @import { Searchable } from '../../../src/core/search/terms.js' */
import { cautionOf, isEverydayWord, studySenses } from '../../../src/core/dictionary/entry.js';
import { hasJapanese, kanjiIn } from '../../../src/core/text/japanese.js';
import { placedTermsOf } from './entryTerms.js';
import { WORD_CLASSES } from '../../../src/core/search/conjugations.js';
import { fold } from '../../../src/core/search/fold.js';
import { joinTerms, splitTerms, STANDING } from '../../../src/core/search/terms.js';

/** Shared by the many rare words, to spare the build's memory. @type {string[]} */
const NONE = [];

/** @param {SourceEntry} entry */
function standingOf(entry) {
  if (entry.common) return STANDING.common;
  if (entry.level === 'N5' || entry.level === 'N4') return STANDING.beginner;
  return !entry.level && cautionOf(studySenses(entry)[0]) ? STANDING.cautioned : STANDING.uncommon;
}

/**
 * What the content build stores of an entry for the search to read.
 * @param {SourceEntry} entry
 * @returns {Pick<Searchable, 'standing' | 'classes' | 'terms'> & Record<'words' | 'english' | 'kanji', string[]>}
 *   The last three are what it is listed under in the word, English and kanji lists.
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
  const hasSeveralKanji = /\p{Script=Han}.*\p{Script=Han}/u.test(entry.headword);
  return {
    standing: standingOf(entry),
    classes: classes.join(' '),
    terms,
    words,
    english,
    kanji: isEveryday && hasSeveralKanji ? kanjiIn(entry.headword) : NONE,
  };
}
