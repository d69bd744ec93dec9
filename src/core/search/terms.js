/** @import { Entry, Reading, Spelling } from '../entry.js' */
import { studySenses } from '../entry.js';
import { romanize } from '../romanize.js';
import { WORD_CLASSES } from './conjugations.js';
import { englishTerms, fold } from './fold.js';
import { readRomaji } from './romaji.js';

/**
 * An entry's terms are all that it can be found by, folded, in one string. Each term stands between
 * two tabs and each line holds terms of one prominence, so a match is one `indexOf`. Folding leaves
 * neither character in a query.
 */
export const EDGE = '\t';
const LINE_BREAK = '\n';

/** The lines. From `senses` on, there is one for each of the entry's senses. */
export const LINE = { lead: 0, second: 1, main: 2, minor: 3, senses: 4 };

/**
 * What ranking reads of an entry.
 * @typedef {object} Searchable
 * @property {number} freqRank
 * @property {boolean} common
 * @property {string} classes Its word classes that conjugate, separated by spaces.
 * @property {string} terms
 */

/** @typedef {(Spelling | Reading) & { priorities?: string[] }} Form */

/** @param {Pick<Entry, 'common' | 'level'>} entry */
const isEverydayWord = ({ common, level }) => common || level !== null;

/** Splits at commas and semicolons outside parentheses. @param {string | null} meaning */
const splitMeaning = (meaning) => meaning?.split(/[,;](?![^(]*\))/) ?? [];

/**
 * The kana that the shown romaji spells, where that is not the reading: こんにちわ, きおつける.
 * @param {string} reading
 * @param {Omit<Entry, 'freqRank'>} entry
 */
function asSaid(reading, entry) {
  const spelled = readRomaji(fold(romanize(reading, entry))).whole.map(({ kana }) => kana);
  return spelled.includes(fold(reading)) ? [] : spelled.slice(0, 1);
}

/**
 * @param {Omit<Entry, 'freqRank'>} entry
 * @returns {string[][]} Its terms line by line, each on the first line that it has a claim to.
 */
function linesOf(entry) {
  const { headword, reading, spellings, readings, senses } = entry;
  const isEveryday = isEverydayWord(entry);
  const [firstSense] = studySenses(entry);
  /** @type {string[][]} */
  const lines = Array.from({ length: LINE.senses + senses.length }, () => []);

  /** @param {string} gloss */
  function termsOfGloss(gloss) {
    const { short, full } = englishTerms(fold(gloss));
    // The notes of rare words are mostly long explanations, which would match anything.
    return { short, full: isEveryday ? full : short, hasNote: short !== full };
  }

  lines[LINE.lead].push(fold(headword), fold(reading));
  // りんご is still 林檎 before it is anything else.
  if (headword === reading && spellings[0]) lines[LINE.second].push(fold(spellings[0].text));
  for (const form of /** @type {Form[]} */ ([...spellings, ...readings])) {
    const isUsualReading = 'onlyFor' in form && form.priorities?.length;
    lines[isUsualReading ? LINE.main : LINE.minor].push(fold(form.text));
  }
  lines[LINE.minor].push(...asSaid(reading, entry));

  const mainMeanings = [
    splitMeaning(entry.courseMeaning),
    firstSense.glosses,
    splitMeaning(entry.listMeaning),
  ];
  for (const glosses of mainMeanings) {
    glosses.map(termsOfGloss).forEach(({ short, full, hasNote }, position) => {
      // "to take (a photo)" is less plainly "take" than "to take" is.
      const line = position + Number(hasNote);
      lines[Math.min(line, LINE.main)].push(short);
      lines[LINE.minor].push(full);
      // Japanese often has a verb where English has an adjective: 疲れる is "to get tired".
      if (isEveryday) lines[LINE.minor].push(short.replace(/^(?:be|get|become) (?=\w{4,}$)/, ''));
    });
  }
  senses.forEach((sense, index) => {
    if (sense === firstSense) return;
    for (const { short, full } of sense.glosses.map(termsOfGloss)) {
      lines[LINE.senses + index].push(short, full);
    }
  });

  const seen = new Set(['']);
  return lines.map((terms) => terms.filter((term) => !seen.has(term) && seen.add(term)));
}

/**
 * @param {Omit<Entry, 'freqRank'>} entry
 * @returns {Pick<Searchable, 'classes' | 'terms'>}
 */
export function searchTextOf(entry) {
  const codes = entry.senses.flatMap(({ pos }) => pos);
  // Any noun takes です, but a learner meets it after everyday ones.
  const classes = WORD_CLASSES.filter(
    (code) => codes.includes(code) && (code !== 'n' || isEverydayWord(entry)),
  );
  const terms = linesOf(entry)
    .map((line) => (line.length ? EDGE + line.join(EDGE) + EDGE : ''))
    .join(LINE_BREAK)
    .replace(/\n+$/, '');
  return { classes: classes.join(' '), terms };
}

/** @param {string} terms */
export const splitTerms = (terms) => terms.split(/[\t\n]+/).slice(1, -1);

/** @param {string} terms @param {number} position */
export function lineAt(terms, position) {
  let line = 0;
  let end = terms.indexOf(LINE_BREAK);
  for (; end >= 0 && end < position; line++) end = terms.indexOf(LINE_BREAK, end + 1);
  return line;
}

/** The term that starts at a position, or runs through it. @param {string} terms @param {number} position */
export function termAt(terms, position) {
  const start = terms.lastIndexOf(EDGE, position) + 1;
  return terms.slice(start, terms.indexOf(EDGE, start));
}
