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
 *
 * @typedef {Pick<SearchResult, 'id' | 'headword' | 'reading' | 'meaning' | 'pos' | 'level' | 'common'>} Lead
 */

/** @param {Match} match */
const termOf = ({ entry, position }) => termAt(entry.terms, position);

/** The spelling or reading that matched, unless the row shows it anyway. @param {Entry} entry @param {Match} match */
function otherFormMatched({ spellings, readings }, match) {
  if (match.line === LINE.lead || match.line >= LINE.senses) return null;
  const term = termOf(match);
  if (!hasJapanese(term)) return null;
  const forms = [...spellings, ...readings].map(({ text }) => text);
  return forms.includes(term) ? term : (forms.find((form) => fold(form) === term) ?? null);
}

/** @param {string} gloss */
const bare = (gloss) => englishTerms(fold(gloss)).short;

/**
 * The index of the sense that matched, where the main meaning would not show why the entry is a
 * result. "terrible" finds すごい by its first sense, which the course teaches as "amazing".
 * @param {Entry} entry @param {Match} match
 */
function otherSenseMatched({ courseMeaning, senses }, match) {
  const { line, probe } = match;
  if (line >= LINE.senses) return line - LINE.senses;
  if (!courseMeaning || probe.romaji || probe.band >= BAND.prefix) return null;
  const term = termOf(match);
  if (hasJapanese(term)) return null;
  const taught = fold(courseMeaning);
  // Without its last letter, "study" is also in "studies".
  if (taught.includes(term.replace(/(?<=...)[ey]$/, ''))) return null;
  const index = senses.findIndex(({ glosses }) => glosses.some((gloss) => bare(gloss) === term));
  const isTaught = index < 0 || senses[index].glosses.some((gloss) => taught.includes(bare(gloss)));
  return isTaught ? null : index;
}

/** Whether the match's row can show no other sense or spelling, as most cannot. @param {Match} match */
export function showsOnlyLead(match) {
  const { line, probe } = match;
  if (line === LINE.lead && probe.band >= BAND.prefix) return true;
  if (line >= LINE.senses) return false;
  return hasJapanese(termOf(match)) ? line === LINE.lead : probe.band >= BAND.prefix;
}

/**
 * @param {Lead} lead
 * @param {Partial<Pick<SearchResult, 'sense' | 'form' | 'romaji' | 'whole' | 'matchedAs'>>} how
 * @returns {SearchResult}
 */
function resultOf({ id, headword, reading, meaning, pos, level, common }, how) {
  const { sense = null, form = null, romaji = false, whole = true, matchedAs = null } = how;
  return {
    id,
    headword,
    reading,
    meaning,
    sense,
    pos,
    level,
    common,
    form,
    romaji,
    whole,
    matchedAs,
  };
}

/** @param {Entry} entry @param {Parameters<typeof resultOf>[1]} how */
export function entryResult(entry, how) {
  const { id, headword, reading, level, common, senses } = entry;
  const sense = senses[how.sense ?? -1];
  const meaning = sense ? summarizeSense(sense) : mainMeaning(entry);
  return resultOf({ id, headword, reading, meaning, pos: senses[0].pos, level, common }, how);
}

/** @param {Match} match */
const howMatched = ({ probe: { form, romaji, band } }) => ({
  form,
  romaji,
  whole: band < BAND.prefix,
});

/** The row of a match that `showsOnlyLead`. @param {Lead} lead @param {Match} match */
export const leadResult = (lead, match) => resultOf(lead, howMatched(match));

/** The row of any match. @param {Entry} entry @param {Match} match */
export const toResult = (entry, match) =>
  entryResult(entry, {
    sense: otherSenseMatched(entry, match),
    matchedAs: otherFormMatched(entry, match),
    ...howMatched(match),
  });
