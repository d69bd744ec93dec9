// Narrows the dictionary to the entries that the probes may match. This never decides the order.
/** @import { Probe } from './probes.js' */
import { bestKey, gramsIn, wordListKey } from './indexKeys.js';
import { decodePostings, isCommon, rankOf } from './postings.js';
import { BAND } from './probes.js';
import { bestPlaceOf } from './rank.js';
import { ranksOfWord } from './wordList.js';

/**
 * An entry, the probes that may match it, and the place that it cannot beat.
 * @typedef {{ freqRank: number, probes: Probe[], bestPlace: number }} Candidate
 */

/** Each further list costs more to decode than the few entries that it would rule out. */
const LISTS_INTERSECTED = 4;

/** The keys of the index under which a probe's entries may be listed. @param {Probe} probe */
export function keysOf({ band, text, word, keys }) {
  if (word) return [wordListKey(word)];
  return keys ?? (band < BAND.prefix ? gramsIn(text) : [bestKey(text), ...gramsIn(text)]);
}

/** @param {number[]} a @param {number[]} b Both ascending. */
function intersect(a, b) {
  let at = 0;
  return a.filter((number) => {
    while (at < b.length && b[at] < number) at++;
    return b[at] === number;
  });
}

/** @param {Probe} probe @param {string[]} keys @param {Map<string, string>} lists @returns {number[]} */
function postingsOf(probe, keys, lists) {
  // The word lists do not say which words are common, so each is taken to be.
  if (probe.word) return ranksOfWord(lists, probe.word);
  const best = keys[0] === bestKey(probe.text) && lists.get(keys[0]);
  if (best) return decodePostings(best);
  const shortest = keys
    .flatMap((key) => lists.get(key) ?? [])
    .sort((a, b) => a.length - b.length)
    .slice(0, LISTS_INTERSECTED);
  return shortest.length ? shortest.map(decodePostings).reduce(intersect) : [];
}

/**
 * @param {Probe[]} probes
 * @param {string[][]} keys Of each probe.
 * @param {Map<string, string>} lists What the index has under those keys.
 * @returns {Candidate[]} The most promising first.
 */
export function findCandidates(probes, keys, lists) {
  /** @type {Map<number, Candidate>} */
  const candidates = new Map();
  probes.forEach((probe, at) => {
    for (const posting of postingsOf(probe, keys[at], lists)) {
      const freqRank = rankOf(posting);
      const candidate = candidates.get(freqRank) ?? { freqRank, probes: [], bestPlace: Infinity };
      const bestPlace = bestPlaceOf(probe, freqRank, isCommon(posting));
      candidate.probes.push(probe);
      candidate.bestPlace = Math.min(candidate.bestPlace, bestPlace);
      candidates.set(freqRank, candidate);
    }
  });
  return [...candidates.values()].sort((a, b) => a.bestPlace - b.bestPlace);
}
