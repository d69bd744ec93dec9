/** @import { Probe } from './probes.js' */
import { hasJapanese } from '../text/japanese.js';
import { isHiragana } from '../text/kana.js';
import { bestKey, bucketOfSound, gramsIn, hashOf } from './indexKeys.js';
import { decodePostings, postingsInBucket } from './postings.js';
import { BAND } from './probes.js';
import { placeOf } from './rank.js';
import { LINE } from './terms.js';
import { shortenVowels } from './vowelLength.js';
import { postingsOfWord, wordKey } from './wordList.js';

/** Each further list costs more to read than the few entries that it would rule out. */
const LISTS_INTERSECTED = 4;
/** So many entries cost less to read than one more list. */
const FEW = 4;

/**
 * Where the index has a probe's entries: among others in one list, from which `pick` takes them,
 * or else under its grams.
 * @typedef {{ probe: Probe, keys: string[], pick: ((list: string) => number[]) | null }} Lookup
 *
 * An entry, the probes that may match it, and the place that it cannot beat.
 * @typedef {{ posting: number, probes: Probe[], bestPlace: number }} Candidate
 */

/** @param {Probe} probe @returns {Lookup} */
export function lookupFor(probe) {
  const { band, text, form, slip, romaji, pattern } = probe;
  const term = text.slice(1, -1);
  // The word lists have only Japanese, and so lack the OK of OKする.
  if (slip || (form && !pattern && hasJapanese(term))) {
    return { probe, keys: [wordKey(term)], pick: (list) => postingsOfWord(list, hashOf(term)) };
  }
  if (romaji && band < BAND.prefix) {
    // One bucket serves all the ways to write the long vowels of "kōkō".
    const short = shortenVowels(term);
    if (pattern || (short !== term && isHiragana(term))) {
      const { key, fingerprint } = bucketOfSound(short);
      return { probe, keys: [key], pick: (list) => postingsInBucket(list, fingerprint) };
    }
  }
  const keys = gramsIn(text);
  if (band >= BAND.prefix) keys.push(bestKey(text));
  return { probe, keys, pick: null };
}

/** @param {number[]} a @param {number[]} b Both ascending. */
function intersect(a, b) {
  let at = 0;
  return a.filter((number) => {
    while (at < b.length && b[at] < number) at++;
    return b[at] === number;
  });
}

/** @typedef {{ key: string, list: string, postings: number[] | null }} List */

/** @param {List} found */
const decoded = (found) => (found.postings ??= decodePostings(found.list));

/**
 * @param {Map<string, string>} lists
 * @returns {(lookup: Lookup) => number[]} Entries among which are all that the probe matches best.
 */
function postingsFrom(lists) {
  /** @type {List[]} */
  const shortestFirst = [];
  lists.forEach((list, key) => shortestFirst.push({ key, list, postings: null }));
  shortestFirst.sort((a, b) => a.list.length - b.list.length);
  return ({ probe, keys, pick }) => {
    if (pick) return pick(lists.get(keys[0]) ?? '');
    const finished = lists.get(bestKey(probe.text));
    if (finished) return decodePostings(finished);
    if (!keys.some((key) => lists.has(key))) return [];
    // Any gram in the text narrows it, also one that was read for another probe.
    const fitting = shortestFirst.filter(({ key }) => probe.text.includes(key));
    let postings = decoded(fitting[0]);
    for (let at = 1; at < fitting.length && at < LISTS_INTERSECTED; at++) {
      if (postings.length > FEW) postings = intersect(postings, decoded(fitting[at]));
    }
    return postings;
  };
}

/**
 * Narrows the dictionary to entries among which are all of the best results.
 * @param {Lookup[]} lookups In order of band.
 * @param {Map<string, string>} lists What the index has under their keys.
 */
export function findCandidates(lookups, lists) {
  /** @type {Map<number, Candidate>} */
  const byPosting = new Map();
  const postingsFor = postingsFrom(lists);
  let lastBand = Infinity;
  for (const lookup of lookups) {
    const { probe } = lookup;
    if (probe.band > lastBand) break;
    // A frequent gram fills the results, so no later band can show.
    if (lists.has(bestKey(probe.text))) lastBand = probe.band;
    // Most candidates have this probe alone, and share the one array.
    const probes = [probe];
    for (const posting of postingsFor(lookup)) {
      const bestPlace = placeOf(probe, posting, LINE.lead);
      const known = byPosting.get(posting);
      if (known) {
        known.probes = [...known.probes, probe];
        known.bestPlace = Math.min(known.bestPlace, bestPlace);
      } else {
        byPosting.set(posting, { posting, probes, bestPlace });
      }
    }
  }
  return byPosting;
}

/** More would take longer to look for than they save. */
const MOST_NEEDLES = 3;

/**
 * A few texts of which a candidate that matches has at least one. None, if a few would not do.
 * @param {Candidate[]} candidates
 */
export function needlesFor(candidates) {
  /** @type {Probe[]} */
  const probes = [];
  new Set(candidates.map((candidate) => candidate.probes)).forEach((some) => probes.push(...some));
  if (probes.some(({ pattern }) => pattern)) return [];
  const texts = [...new Set(probes.map(({ text }) => text))];
  // Whatever has " eat" has "eat".
  const needles = texts.filter(
    (text) => !texts.some((part) => part !== text && text.includes(part)),
  );
  return needles.length <= MOST_NEEDLES ? needles : [];
}
