/** @import { Candidate } from '../../core/search/candidates.js' */
/** @import { Probe } from '../../core/search/probes.js' */
/** @import { SearchResult } from '../../core/search/result.js' */
/** @import { Database } from '../database.js' */
import { findCandidates, keysOf } from '../../core/search/candidates.js';
import { queryOf } from '../../core/search/query.js';
import { byPlace, matchEntry, MAX_RESULTS, rank } from '../../core/search/rank.js';
import { showsOnlyLead, toResult } from '../../core/search/result.js';
import { literalProbes } from '../../core/search/ways.js';
import { readLists, readRows } from './dictionaryTables.js';
import { unpackEntry } from './packedEntry.js';

/** A few more than are shown, since some candidates turn out not to match. */
const READ_FIRST = MAX_RESULTS + 5;

/** @param {Database} db @param {Candidate[]} candidates */
async function match(db, candidates) {
  const probesOf = new Map(candidates.map(({ freqRank, probes }) => [freqRank, probes]));
  const rows = await readRows(db, [...probesOf.keys()]);
  return rows
    .map((row) => matchEntry(row, probesOf.get(row.freqRank) ?? []))
    .filter((found) => found !== undefined);
}

/**
 * The best 50 matches of the probes, as a scan of the whole dictionary would give them.
 * @param {Database} db
 * @param {Probe[]} probes
 * @returns {Promise<SearchResult[]>}
 */
export async function lookUp(db, probes) {
  const keys = probes.map(keysOf);
  const candidates = findCandidates(probes, keys, await readLists(db, keys.flat()));

  const likeliest = await match(db, candidates.slice(0, READ_FIRST));
  // Of the rest, only those that could still displace a result are read.
  const lastPlace = likeliest.sort(byPlace)[MAX_RESULTS - 1]?.place ?? Infinity;
  const rest = await match(
    db,
    candidates.slice(READ_FIRST).filter(({ bestPlace }) => bestPlace <= lastPlace),
  );
  return rank([...likeliest, ...rest]).map((found) =>
    toResult(unpackEntry(found.entry, { leadOnly: showsOnlyLead(found) }), found),
  );
}

/**
 * Looks a text up as a word in English, Japanese or romaji, and guesses nothing.
 * @param {Database} db
 * @param {string} text
 */
export async function searchDictionary(db, text) {
  const query = queryOf(text);
  return query ? lookUp(db, literalProbes(query)) : [];
}
