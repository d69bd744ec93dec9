/** @import { Probe } from './probes.js' */
/** @import { Searchable } from './terms.js' */
import { BAND } from './probes.js';
import { LINE, lineAt } from './terms.js';

export const MAX_RESULTS = 50;

/**
 * A word counts as this many times rarer when what matched is not the first thing that it means.
 * By line: 本 is "book" first of all, and 予約 only in passing.
 */
const RARER_BY_LINE = [1, 3, 6];

/**
 * Where an entry stands in the results, and why.
 * @template {Searchable} [T=Searchable]
 * @typedef {object} Match
 * @property {T} entry
 * @property {Probe} probe
 * @property {number} position In the entry's terms.
 * @property {number} group Band, then common before uncommon, then main before lesser.
 * @property {number} rarity
 */

/**
 * The order within a band, each question counting for more than those after it together.
 * @param {boolean | number} common
 * @param {boolean} lesserReading Of the query: "kinen" as きんえん.
 * @param {boolean} lesserTerm Of the entry: a minor spelling or a later sense.
 */
export const groupInBand = (common, lesserReading, lesserTerm) =>
  (common ? 0 : 4) + (lesserReading ? 2 : 0) + (lesserTerm ? 1 : 0);
const GROUPS_IN_A_BAND = 8;

/** @param {Probe} probe @param {boolean | number} common @param {number} line */
function groupOf({ band, lesser }, common, line) {
  const group = groupInBand(common, lesser, line >= LINE.minor);
  // A common word's conjugation goes before a rare exact match: きて is 来る before it is 来手.
  if (band === BAND.exact && !common) return group + GROUPS_IN_A_BAND / 2;
  if (band === BAND.conjugated && common) return group + GROUPS_IN_A_BAND / 2;
  return group + band * GROUPS_IN_A_BAND;
}

/** @param {Match} a @param {Match} b */
const compare = (a, b) =>
  a.group - b.group || a.rarity - b.rarity || a.entry.freqRank - b.entry.freqRank;

/**
 * @template {Searchable} T
 * @param {T} entry
 * @param {Probe[]} probes In order of band.
 */
function bestMatch(entry, probes) {
  const { terms, classes, common, freqRank } = entry;
  /** @type {Match<T> | undefined} */
  let best;
  for (const probe of probes) {
    if (best && probe.band > best.probe.band) break;
    const position = probe.pattern ? terms.search(probe.pattern) : terms.indexOf(probe.text);
    if (position < 0) continue;
    if (probe.classes && !probe.classes.some((code) => classes.includes(` ${code} `))) continue;
    const line = lineAt(terms, position);
    const group = groupOf(probe, common, line);
    const rarity = freqRank * (probe.band < BAND.prefix ? (RARER_BY_LINE[line] ?? 1) : 1);
    const match = { entry, probe, position, group, rarity };
    if (!best || compare(match, best) < 0) best = match;
  }
  return best;
}

/**
 * The best of the entries that match. The index only spares this function most of the dictionary.
 * @template {Searchable} T
 * @param {Iterable<T>} entries
 * @param {Probe[]} probes
 */
export function rankEntries(entries, probes) {
  const matches = [];
  for (const entry of entries) {
    const match = bestMatch(entry, probes);
    if (match) matches.push(match);
  }
  return matches.sort(compare).slice(0, MAX_RESULTS);
}
