/** @import { Level } from '../levels.js' */
/** @import { Probe } from './probes.js' */
/** @import { Searchable } from './terms.js' */
import { isCommon, postingOf, RANK_LIMIT, rankOf } from './postings.js';
import { BAND } from './probes.js';
import { LINE, lineAt } from './terms.js';

export const MAX_RESULTS = 50;

/**
 * When a whole gloss matches, the word counts as this many times rarer, by the gloss's line. So
 * "watch" gives 腕時計, which means that first of all, before 見る, which means it in passing. Each
 * step of a probe's distance counts as one line further down.
 */
const RARER_BY_LINE = [1, 2.5, 5, 10];

/** How much rarer than a plain conjugation or a long vowel an exact match must be to follow it. */
const FAR_RARER = 2.5;

/** The commonest words are all about as basic, so ranks are compared as if this many came first. */
const BASIC_WORDS = 1000;

/** Common or not, the likelier reading of the query or not, a main term or not. */
const GROUPS_IN_A_BAND = 2 * 2 * 2;
const PLACES_IN_A_GROUP = (BASIC_WORDS + RANK_LIMIT) * Math.max(...RARER_BY_LINE) * FAR_RARER;

/** Where a word that is both English and romaji shows its other side, at the latest. */
const OTHER_SIDE_BY = 3;

/**
 * @template {Searchable} [T=Searchable]
 * @typedef {object} Match
 * @property {T} entry
 * @property {Probe} probe
 * @property {number} position In the entry's terms.
 * @property {number} line
 * @property {number} place
 */

/**
 * The order of the results as one number, the lowest first: band, then common before uncommon,
 * then a main match before a lesser one, then frequency.
 * @param {Pick<Probe, 'band' | 'lesser' | 'distance' | 'rivalsExact'>} probe
 * @param {number} posting
 * @param {number} line Of the term that matched.
 */
export function placeOf({ band, lesser, distance, rivalsExact }, posting, line) {
  const common = isCommon(posting);
  const isMain = line < LINE.minor;
  const isRival = rivalsExact && common && isMain;
  let half = isRival ? 0 : 2 * band + (common ? 0 : 1);
  // A common word's conjugation goes before a rare exact match: きて is 来る before it is 来手.
  if (band === BAND.exact && !common) half += 1;
  if (band === BAND.conjugated && common && !isRival) half -= 1;
  const group = (half * GROUPS_IN_A_BAND) / 2 + (lesser ? 2 : 0) + (isMain ? 0 : 1);
  const rarer =
    band < BAND.prefix && isMain ? RARER_BY_LINE[Math.min(line + distance, LINE.minor)] : 1;
  const rarity = (BASIC_WORDS + rankOf(posting)) * rarer * (isRival ? FAR_RARER : 1);
  return group * PLACES_IN_A_GROUP + rarity;
}

/**
 * The entry's best match, if it has one. The index only spares this function most entries.
 * @template {Searchable} T
 * @param {T} entry
 * @param {Probe[]} probes In order of band.
 */
export function matchEntry(entry, probes) {
  const { terms, classes } = entry;
  /** @type {Match<T> | undefined} */
  let best;
  for (const probe of probes) {
    if (best && probe.band > Math.max(best.probe.band, BAND.near)) break;
    const position = probe.pattern ? terms.search(probe.pattern) : terms.indexOf(probe.text);
    if (position < 0 || (probe.slip && probe.rivalsExact && !entry.common)) continue;
    if (probe.classes && !classes.split(' ').some((code) => probe.classes?.includes(code)))
      continue;
    const line = lineAt(terms, position);
    const place = placeOf(probe, postingOf(entry), line);
    if (!best || place < best.place) best = { entry, probe, position, line, place };
  }
  return best;
}

/**
 * @template {Searchable} T
 * @param {Match<T>[]} matches
 */
export const bestMatches = (matches) =>
  matches
    .sort((a, b) => a.place - b.place || a.entry.freqRank - b.entry.freqRank)
    .slice(0, MAX_RESULTS);

/** @template T @param {T[]} items @param {number} from @param {number} to */
function movedUp(items, from, to) {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

/**
 * Moves up the best common word of the side that lost, so that the many verbs for "take" leave
 * room for 竹.
 * @template {Searchable} T
 * @param {Match<T>[]} best
 */
export function showBothSides(best) {
  const at = best.findIndex(
    ({ probe, entry }) =>
      probe.band === BAND.exact && entry.common && probe.romaji !== best[0].probe.romaji,
  );
  return at < OTHER_SIDE_BY ? best : movedUp(best, at, OTHER_SIDE_BY - 1);
}

/**
 * JMdict does not mark every beginner's word as common. Such a word still leads when it is the best
 * exact match: "obasan" is おばさん before おばあさん.
 * @template {Searchable} T
 * @param {Match<T>[]} best
 * @param {(entry: T) => Level | null} levelOf
 */
export function leadWithBeginnersWord(best, levelOf) {
  const at = best.findIndex(({ probe }) => probe.band === BAND.exact);
  if (at <= 0 || best[at].entry.common || best[at].line !== LINE.lead) return best;
  const level = levelOf(best[at].entry);
  return level === 'N5' || level === 'N4' ? movedUp(best, at, 0) : best;
}
