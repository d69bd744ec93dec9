/** @import { Candidate } from '../../core/search/candidates.js' */
/** @import { Probe } from '../../core/search/probes.js' */
/** @import { SearchResult } from '../../core/search/result.js' */
/** @import { Database } from '../database.js' */
import uniqBy from 'lodash/uniqBy.js';
import { findCandidates, keysOf } from '../../core/search/candidates.js';
import { queryOf } from '../../core/search/query.js';
import {
  AFTER_FIRST_TIER,
  byPlace,
  matchEntry,
  MAX_RESULTS,
  rank,
} from '../../core/search/rank.js';
import { leadResult, showsOnlyLead, toResult } from '../../core/search/result.js';
import { literalProbes } from '../../core/search/ways.js';
import { readLists, readRows, scanRows } from './dictionaryTables.js';
import { unpackEntry, unpackLead } from './packedEntry.js';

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
 * The most useful entries that fit a pattern whose pieces are all too frequent for the index. SQLite's
 * star also runs from one term into the next, so some of its rows do not match.
 * @param {Database} db @param {Probe} probe
 */
async function scan(db, probe) {
  const matches = [];
  for (let after = 0, count = MAX_RESULTS; matches.length < MAX_RESULTS; count *= 2) {
    const rows = await scanRows(db, `${probe.glob}`, after, count);
    matches.push(...rows.flatMap((row) => matchEntry(row, [probe]) ?? []));
    if (rows.length < count) break;
    after = rows[rows.length - 1].freqRank;
  }
  return matches;
}

/**
 * The best 50 matches of the probes, as a scan of the whole dictionary would give them.
 * @param {Database} db
 * @param {Probe[]} probes
 * @param {string[]} otherKeys Of further lists to read from the index in the same statement.
 * @returns {Promise<{ results: SearchResult[], lists: Map<string, string> }>}
 */
export async function lookUpWithLists(db, probes, otherKeys) {
  const keys = probes.map(keysOf);
  const lists = await readLists(db, keys.flat().concat(otherKeys));
  const candidates = findCandidates(probes, keys, lists);

  const likeliest = await match(db, candidates.slice(0, READ_FIRST));
  // Of the rest, only those that could still displace a result are read.
  const lastPlace = Math.max(
    likeliest.sort(byPlace)[MAX_RESULTS - 1]?.place ?? Infinity,
    AFTER_FIRST_TIER,
  );
  const rest = await match(
    db,
    candidates.slice(READ_FIRST).filter(({ bestPlace }) => bestPlace <= lastPlace),
  );
  let matches = [...likeliest, ...rest];
  const unlisted = probes.find(({ glob }, at) => glob && !keys[at].some((key) => lists.has(key)));
  if (unlisted) {
    matches = uniqBy([...matches, ...(await scan(db, unlisted))].sort(byPlace), 'entry.id');
  }
  const results = rank(matches).map((found) =>
    showsOnlyLead(found)
      ? leadResult(unpackLead(found.entry), found)
      : toResult(unpackEntry(found.entry), found),
  );
  return { results, lists };
}

/** @param {Database} db @param {Probe[]} probes */
export const lookUp = async (db, probes) => (await lookUpWithLists(db, probes, [])).results;

/**
 * Looks a text up as a word in English, Japanese or romaji, and guesses nothing.
 * @param {Database} db
 * @param {string} text
 */
export async function searchDictionary(db, text) {
  const query = queryOf(text);
  return query ? lookUp(db, literalProbes(query)) : [];
}
