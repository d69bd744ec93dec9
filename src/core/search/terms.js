/**
 * An entry's terms are all that it can be found by, folded, in one string. Each term stands between
 * two tabs and each line holds terms of one prominence, so a match is one `indexOf`. Folding leaves
 * neither character in a query.
 */
export const EDGE = '\t';
export const LINE_BREAK = '\n';

/**
 * The lines. The first three hold main terms: the headword and the first gloss, the second gloss,
 * and the rest of the first sense. `minor` holds other spellings. From `senses` on there is a line
 * for each sense.
 */
export const LINE = { lead: 0, second: 1, main: 2, minor: 3, senses: 4 };

/**
 * `beginner` is a word of N5 or N4 that JMdict does not mark as common. `cautioned` is an uncommon
 * word that is slang, vulgar, dated or rare.
 */
export const STANDING = { common: 0, uncommon: 1, beginner: 2, cautioned: 3 };

/**
 * What ranking reads of an entry.
 * @typedef {object} Searchable
 * @property {number} freqRank
 * @property {number} standing
 * @property {string} classes Its word classes that conjugate, separated by spaces.
 * @property {string} terms
 */

/**
 * Puts each term on the first of its lines.
 * @param {[line: number, term: string][]} placed
 */
export function joinTerms(placed) {
  /** @type {string[]} */
  const lines = [];
  const seen = new Set(['']);
  for (const [line, term] of [...placed].sort((a, b) => a[0] - b[0])) {
    if (!seen.has(term)) lines[line] = (lines[line] ?? EDGE) + term + EDGE;
    seen.add(term);
  }
  return lines.join(LINE_BREAK);
}

/** @param {string} terms */
export const splitTerms = (terms) => terms.split(/[\t\n]+/).slice(1, -1);

/** One of `splitTerms`, found without cutting up the others. @param {string} terms @param {number} index */
export function nthTerm(terms, index) {
  let edge = terms.indexOf(EDGE);
  for (let passed = 0; passed < index; passed++) {
    edge = terms.indexOf(EDGE, edge + 1);
    if (terms[edge + 1] === LINE_BREAK) edge = terms.indexOf(EDGE, edge + 1);
  }
  return terms.slice(edge + 1, terms.indexOf(EDGE, edge + 1));
}

/** @param {Pick<Searchable, 'classes'>} entry @param {string} code */
export const hasClass = ({ classes }, code) => classes.split(' ').includes(code);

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
