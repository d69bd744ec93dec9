/** @import { SearchResult } from '../core/search/result.js' */
/** @import { Database } from './database.js' */
import { findCandidates, lookupFor } from '../core/search/candidates.js';
import { probesFor } from '../core/search/probes.js';
import { queryState } from '../core/search/query.js';
import { rankEntries } from '../core/search/rank.js';
import { toResult } from '../core/search/result.js';
import { marksFor } from './database.js';
import { selectEntries } from './entries.js';
import { unpackEntry } from './packedEntry.js';

/**
 * Looks up English, Japanese or romaji. docs/search.md has the rules and how the index works.
 * @param {Database} db
 * @param {string} text
 * @returns {Promise<SearchResult[]>} The best 50 at most.
 */
export async function searchDictionary(db, text) {
  if (queryState(text) !== 'ready') return [];
  const lookups = probesFor(text).map(lookupFor);
  const keys = [...new Set(lookups.flatMap((lookup) => lookup.keys))];
  const rows = await db.query(
    `SELECT key, list FROM posting WHERE key IN (${marksFor(keys)})`,
    keys,
  );
  const { ranks, probes } = findCandidates(
    lookups,
    new Map(rows.map((row) => [row.key, row.list])),
  );

  const columns = 'id, freq_rank AS freqRank, common, classes, terms, packed';
  const candidates = await selectEntries(db, columns, 'freq_rank', ranks);
  return rankEntries(candidates, probes).map((match) => toResult(unpackEntry(match.entry), match));
}
