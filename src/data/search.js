/** @import { SearchResult } from '../core/search/result.js' */
/** @import { Database } from './database.js' */
import { probesFor } from '../core/search/probes.js';
import { queryState } from '../core/search/query.js';
import { rankEntries } from '../core/search/rank.js';
import { toResult } from '../core/search/result.js';
import { unpackEntry } from './packedEntry.js';

/**
 * @param {Database} db
 * @param {string} text
 * @returns {Promise<SearchResult[]>} The best 50 at most.
 */
export async function searchDictionary(db, text) {
  if (queryState(text) !== 'ready') return [];
  const probes = probesFor(text);
  const rows = await db.query(
    `SELECT id, freq_rank AS freqRank, common, classes, terms, packed FROM entry
     WHERE ${probes.map(() => 'instr(terms, ?)').join(' OR ')}`,
    probes.map((probe) => probe.text),
  );
  return rankEntries(rows, probes).map((match) => toResult(unpackEntry(match.entry), match));
}
