/** @import { Probe } from './probes.js' */
import { hasJapanese } from './fold.js';
import { bestKey, bucketOf, gramsIn, RANK_LIMIT } from './indexKeys.js';
import { decodePostings } from './postings.js';
import { BAND } from './probes.js';
import { groupInBand, MAX_RESULTS } from './rank.js';

/** Each further list costs more to read than the few entries that it would rule out. */
const LISTS_INTERSECTED = 3;

/**
 * Where the index has a probe's entries: in a bucket, or else under its grams.
 * @typedef {object} Lookup
 * @property {Probe} probe
 * @property {ReturnType<typeof bucketOf> | null} bucket
 * @property {string[]} keys
 */

/** @param {Probe} probe @returns {Lookup} */
export function lookupFor(probe) {
  const { band, text } = probe;
  if (band < BAND.prefix && hasJapanese(text)) {
    const bucket = bucketOf(text.slice(1, -1));
    return { probe, bucket, keys: [bucket.key] };
  }
  const keys = gramsIn(text);
  if (band >= BAND.prefix) keys.push(bestKey(text));
  return { probe, bucket: null, keys };
}

/** @param {number[]} a @param {number[]} b Both ascending. */
function intersect(a, b) {
  let at = 0;
  return a.filter((number) => {
    while (b[at] < number) at++;
    return b[at] === number;
  });
}

/**
 * Narrows the dictionary to a few entries, among which are all of the best results.
 * @param {Lookup[]} lookups In order of band.
 * @param {Map<string, string>} lists What the index has under their keys.
 * @returns {{ ranks: number[], probes: Probe[] }} The entries, and the probes that can match them.
 */
export function findCandidates(lookups, lists) {
  /** @type {Map<string, number[]>} */
  const decoded = new Map();
  /** @param {string} list */
  function read(list) {
    const numbers = decoded.get(list) ?? decodePostings(list);
    decoded.set(list, numbers);
    return numbers;
  }

  /** @param {Lookup} lookup */
  function possibleMatches({ bucket, keys }) {
    const found = keys.map((key) => lists.get(key)).filter((list) => list !== undefined);
    if (!found.length) return [];
    if (bucket) {
      return read(found[0])
        .filter((number) => Math.floor(number / RANK_LIMIT) === bucket.fingerprint)
        .map((number) => number % RANK_LIMIT);
    }
    const shortest = found.sort((a, b) => a.length - b.length).slice(0, LISTS_INTERSECTED);
    return shortest.map(read).reduce(intersect);
  }

  const ranks = new Set();
  const probes = [];
  /** The finished lists of one band, as numbers that sort as the results do. @type {number[]} */
  const best = [];
  for (const lookup of lookups) {
    const { probe } = lookup;
    // A finished list fills the results, so no later band can show.
    if (best.length && probe.band > probes[probes.length - 1].band) break;
    const finished = lists.get(bestKey(probe.text));
    const matches = finished ? [] : possibleMatches(lookup);
    if (finished) {
      const setback = groupInBand(true, probe.lesser, false) * RANK_LIMIT;
      best.push(...read(finished).map((number) => number + setback));
    }
    if (finished || matches.length) probes.push(probe);
    for (const rank of matches) ranks.add(rank);
  }

  const bestRanks = new Set(best.sort((a, b) => a - b).map((number) => number % RANK_LIMIT));
  for (const rank of [...bestRanks].slice(0, MAX_RESULTS)) ranks.add(rank);
  return { ranks: [...ranks], probes };
}
