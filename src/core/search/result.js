/** @import { Entry } from '../entry.js' */
/** @import { Level } from '../levels.js' */
/** @import { Match } from './rank.js' */
import { mainMeaning, summarizeSense } from '../entry.js';
import { fold, hasJapanese } from './fold.js';
import { LINE, termAt } from './terms.js';

/**
 * One row of the results.
 * @typedef {object} SearchResult
 * @property {number} id
 * @property {string} headword
 * @property {string} reading
 * @property {string} meaning The main meaning, or the later sense that matched.
 * @property {Level | null} level
 * @property {boolean} common
 * @property {string | null} form The conjugation that was typed, such as "polite past".
 * @property {string | null} matchedAs The other spelling or reading that matched.
 */

/** Which sense the row shows. @param {Match} match */
export const senseShown = ({ line }) => (line < LINE.senses ? 'main' : line - LINE.senses);

/** @param {Entry} entry @param {Match} match */
function otherFormMatched({ spellings, readings }, { entry, position, line }) {
  if (line === LINE.lead || line >= LINE.senses) return null;
  const term = termAt(entry.terms, position);
  if (!hasJapanese(term)) return null;
  // Most forms are their own term, which saves folding them.
  const forms = [...spellings, ...readings].map(({ text }) => text);
  return forms.includes(term) ? term : (forms.find((form) => fold(form) === term) ?? null);
}

/**
 * @param {Entry} entry With the shown sense alone.
 * @param {Match} match
 * @returns {SearchResult}
 */
export function toResult(entry, match) {
  const { id, headword, reading, level, common, senses } = entry;
  const meaning = senseShown(match) === 'main' ? mainMeaning(entry) : summarizeSense(senses[0]);
  const matchedAs = otherFormMatched(entry, match);
  return { id, headword, reading, meaning, level, common, form: match.probe.form, matchedAs };
}
