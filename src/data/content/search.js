/** @import { Candidate } from '../../core/search/candidates.js' */
/** @import { EntryRow } from './dictionaryTables.js' */
/** @import { Probe } from '../../core/search/probes.js' */
/** @import { Match } from '../../core/search/rank.js' */
/** @import { SearchResult } from '../../core/search/result.js' */
/** @import { Database } from '../database.js' */
import { cautionOf, isEverydayWord } from '../../core/dictionary/entry.js';
import { findCandidates, lookupFor, needlesFor } from '../../core/search/candidates.js';
import { postingOf } from '../../core/search/postings.js';
import { BAND, probesFor } from '../../core/search/probes.js';
import { queryState } from '../../core/search/query.js';
import {
  bestMatches,
  leadWithBeginnersWord,
  matchEntry,
  MAX_RESULTS,
  showBothSides,
} from '../../core/search/rank.js';
import { senseShown, toResult } from '../../core/search/result.js';
import { readLists, readRows } from './dictionaryTables.js';
import { unpackGlance } from './packedEntry.js';

/** A few more than are shown, since some candidates turn out not to match. */
const READ_FIRST = MAX_RESULTS + 5;

/**
 * Nobody asked for a slang, dated or rare word that only has the query in it, so it ends its band.
 * @param {Match<EntryRow>[]} matches
 */
export function toResults(matches) {
  /** @type {SearchResult[]} */
  const results = [];
  /** @type {SearchResult[]} */
  const odd = [];
  const best = leadWithBeginnersWord(bestMatches(matches), (row) => unpackGlance(row, 0).level);
  showBothSides(best).forEach((match, at, all) => {
    const glance = unpackGlance(match.entry, senseShown(match));
    const { band } = match.probe;
    const isOdd = band >= BAND.prefix && cautionOf(glance) && !isEverydayWord(glance);
    (isOdd ? odd : results).push(toResult(glance, match));
    if (odd.length && all[at + 1]?.probe.band !== band) results.push(...odd.splice(0));
  });
  return results;
}

/**
 * Looks up English, Japanese or romaji. docs/search.md has the rules and how the index works.
 * @param {Database} db
 * @param {string} text
 * @returns {Promise<SearchResult[]>} The best 50 at most.
 */
export const searchDictionary = async (db, text) =>
  queryState(text) === 'ready' ? searchByProbes(db, probesFor(text)) : [];

/**
 * @param {Database} db
 * @param {Probe[]} probes In order of band.
 */
export async function searchByProbes(db, probes) {
  const lookups = probes.map(lookupFor);
  /** @type {string[]} */
  const keys = [];
  lookups.forEach((lookup) => keys.push(...lookup.keys));
  const lists = await readLists(db, keys);
  const byPosting = findCandidates(lookups, lists);
  const candidates = [...byPosting.values()].sort((a, b) => a.bestPlace - b.bestPlace);

  /** Many candidates do not match at all, and SQLite drops those. @param {Candidate[]} some */
  async function match(some) {
    const postings = some.map(({ posting }) => posting);
    const rows = await readRows(db, postings, needlesFor(some));
    return rows
      .map((row) => matchEntry(row, byPosting.get(postingOf(row))?.probes ?? []))
      .filter((found) => found !== undefined);
  }
  const likeliest = await match(candidates.slice(0, READ_FIRST));
  if (candidates.length <= READ_FIRST) return toResults(likeliest);

  // Of the rest, only those that could still displace a result are read.
  const lastPlace = bestMatches(likeliest)[MAX_RESULTS - 1]?.place ?? Infinity;
  const rest = candidates.slice(READ_FIRST).filter(({ bestPlace }) => bestPlace <= lastPlace);
  return toResults(rest.length ? likeliest.concat(await match(rest)) : likeliest);
}
