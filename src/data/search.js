/** @import { Candidate } from '../core/search/candidates.js' */
/** @import { EntryRow } from './dictionaryTables.js' */
/** @import { Match } from '../core/search/rank.js' */
/** @import { SearchResult } from '../core/search/result.js' */
/** @import { Database } from './database.js' */
import { findCandidates, lookupFor } from '../core/search/candidates.js';
import { probesFor } from '../core/search/probes.js';
import { queryState } from '../core/search/query.js';
import { bestMatches, matchEntry, MAX_RESULTS, showBothSides } from '../core/search/rank.js';
import { toResult } from '../core/search/result.js';
import { readLists, readRows } from './dictionaryTables.js';
import { unpackEntry } from './packedEntry.js';

/** A few more than are shown, since some candidates turn out not to match. */
const READ_FIRST = MAX_RESULTS + 5;

/** @param {Match<EntryRow>[]} matches */
export const toResults = (matches) =>
  showBothSides(bestMatches(matches)).map((match) => toResult(unpackEntry(match.entry), match));

/**
 * Looks up English, Japanese or romaji. docs/search.md has the rules and how the index works.
 * @param {Database} db
 * @param {string} text
 * @returns {Promise<SearchResult[]>} The best 50 at most.
 */
export async function searchDictionary(db, text) {
  if (queryState(text) !== 'ready') return [];
  const lookups = probesFor(text).map(lookupFor);
  const lists = await readLists(
    db,
    lookups.flatMap(({ keys }) => keys),
  );
  const candidates = findCandidates(lookups, lists);

  /** @param {Candidate[]} some */
  async function match(some) {
    const rows = await readRows(
      db,
      some.map(({ posting }) => posting),
    );
    return rows.flatMap((row, index) => matchEntry(row, some[index].probes) ?? []);
  }
  // The likeliest are read first. Of the others, only those that could still displace one are read.
  const likeliest = await match(candidates.slice(0, READ_FIRST));
  const lastPlace = bestMatches(likeliest)[MAX_RESULTS - 1]?.place ?? Infinity;
  const others = await match(
    candidates.slice(READ_FIRST).filter(({ bestPlace }) => bestPlace <= lastPlace),
  );
  return toResults([...likeliest, ...others]);
}
