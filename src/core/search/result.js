/** @import { Entry } from '../dictionary/entry.js' */
/** @import { Level } from '../levels.js' */
/** @import { Match } from './rank.js' */
import { mainMeaning, summarizeSense } from '../dictionary/entry.js';
import { hasJapanese } from '../text/japanese.js';
import { englishTerms, fold } from './fold.js';
import { BAND } from './probes.js';
import { LINE, termAt } from './terms.js';

/**
 * One row of the results.
 * @typedef {object} SearchResult
 * @property {number} id
 * @property {string} headword
 * @property {string} reading
 * @property {string} meaning The main meaning, or the later sense that matched.
 * @property {number | null} sense The index of that later sense.
 * @property {string[]} pos Of the first sense, which `romanize` needs to tell a particle.
 * @property {Level | null} level
 * @property {boolean} common
 * @property {string | null} form The conjugation that was typed, such as "polite past".
 * @property {boolean} romaji Whether Latin letters were read as Japanese.
 * @property {boolean} whole Whether the query is all of a term, and not just a part of one.
 * @property {string | null} matchedAs The other spelling or reading that matched.
 */

/**
 * As much of an entry as a row needs: the tags of the sense that it shows, and on demand that
 * sense's summary and all the spellings, readings and senses.
 * @typedef {Pick<Entry, 'id' | 'headword' | 'reading' | 'level' | 'common' | 'courseMeaning'>
 *   & { tags: string[], pos: string[], summary: () => string, forms: () => string[], senses: () => Entry['senses'] }} Glance
 */

/** Which sense the row shows. @param {Match} match */
export const senseShown = ({ line }) => (line < LINE.senses ? 'main' : line - LINE.senses);

/** @param {Glance} glance @param {Match} match */
function otherFormMatched(glance, { entry, position, line }) {
  if (line === LINE.lead || line >= LINE.senses) return null;
  const term = termAt(entry.terms, position);
  if (!hasJapanese(term)) return null;
  // Most forms are their own term, which saves folding them.
  const forms = glance.forms();
  return forms.includes(term) ? term : (forms.find((form) => fold(form) === term) ?? null);
}

/** @param {string} gloss */
const bare = (gloss) => englishTerms(fold(gloss)).short;

/**
 * The sense that matched, where the course teaches quite another: "terrible" finds すごい by its first
 * sense, and a row that said "amazing" would not show why.
 * @param {Glance} glance @param {Match} match
 */
function senseNotTaught({ courseMeaning, senses }, { entry, position, probe }) {
  if (!courseMeaning || probe.romaji || probe.band >= BAND.prefix) return null;
  const term = termAt(entry.terms, position);
  if (hasJapanese(term)) return null;
  const taught = fold(courseMeaning);
  // Without its last letter, "study" is also in "studies".
  if (taught.includes(term.replace(/(?<=...)[ey]$/, ''))) return null;
  const all = senses();
  const index = all.findIndex(({ glosses }) => glosses.some((gloss) => bare(gloss) === term));
  const isTaught = index < 0 || all[index].glosses.some((gloss) => taught.includes(bare(gloss)));
  return isTaught ? null : { ...all[index], index };
}

/**
 * @param {Glance} glance
 * @param {Match} match
 * @returns {SearchResult}
 */
export function toResult(glance, match) {
  const { id, headword, reading, pos, level, common, courseMeaning } = glance;
  const shown = senseShown(match);
  const other = shown === 'main' ? senseNotTaught(glance, match) : null;
  const sense = shown === 'main' ? (other?.index ?? null) : shown;
  const meaning =
    (sense === null && courseMeaning) || (other ? summarizeSense(other) : glance.summary());
  const matchedAs = otherFormMatched(glance, match);
  return {
    id,
    headword,
    reading,
    meaning,
    sense,
    pos,
    level,
    common,
    form: match.probe.form,
    romaji: match.probe.romaji,
    whole: match.probe.band < BAND.prefix,
    matchedAs,
  };
}

/**
 * The row of a word that was found in some other way than by a probe.
 * @param {Entry} entry
 * @param {string | null} form
 * @returns {SearchResult}
 */
export function entryResult(entry, form) {
  const { id, headword, reading, level, common, senses } = entry;
  const meaning = mainMeaning(entry);
  const how = { form, romaji: false, whole: true, matchedAs: null };
  return { id, headword, reading, meaning, sense: null, pos: senses[0].pos, level, common, ...how };
}
