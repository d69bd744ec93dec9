/** @import { Entry } from '../entry.js' */
/** @import { Level } from '../levels.js' */
/** @import { Match } from './rank.js' */
import { mainMeaning, summarizeSense } from '../entry.js';
import { fold } from './fold.js';
import { LINE, lineAt, termAt } from './terms.js';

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

/**
 * @param {Entry} entry
 * @param {Match} match
 * @returns {SearchResult}
 */
export function toResult(entry, { entry: { terms }, probe, position }) {
  const { id, headword, reading, level, common, senses } = entry;
  const line = lineAt(terms, position);
  const term = termAt(terms, position);
  const mayBeForm = line > LINE.lead && line < LINE.senses && term > '~';
  const matchedAs =
    (mayBeForm &&
      [...entry.spellings, ...entry.readings].find(({ text }) => fold(text) === term)?.text) ||
    null;
  const laterSense = senses[line - LINE.senses];
  const meaning = laterSense ? summarizeSense(laterSense) : mainMeaning(entry);
  return { id, headword, reading, meaning, level, common, form: probe.form, matchedAs };
}
