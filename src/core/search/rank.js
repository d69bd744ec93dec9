// The order of the matches. docs/rules.md gives the reasons for it.
/** @import { Probe } from './probes.js' */
/** @import { Searchable } from './terms.js' */
import minBy from 'lodash/minBy.js';
import { RANK_LIMIT } from './postings.js';
import { BAND } from './probes.js';
import { hasClass, LINE, lineAt, STANDING } from './terms.js';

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

/**
 * The tier of a common word and of an uncommon one, by band. A common word's conjugation goes
 * before an uncommon exact match: きて is 来る before it is 来手.
 */
const TIERS = [
  [0, 2],
  [1, 3],
  [4, 5],
  [6, 7],
  [8, 9],
  [10, 11],
];

/** The likelier reading of the query or a lesser one, each on a main term or a minor one. */
const GROUPS_IN_A_TIER = 4;
const PLACES_IN_A_GROUP = (BASIC_WORDS + RANK_LIMIT) * Math.max(...RARER_BY_LINE) * FAR_RARER;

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
 * A match's place as one number, the lowest first: by tier, then by group, then by rarity.
 * @param {Pick<Probe, 'band' | 'lesser' | 'distance' | 'rivalsExact'>} probe
 * @param {Pick<Searchable, 'freqRank' | 'standing'>} entry
 * @param {number} line Of the term that matched.
 */
export function placeOf({ band, lesser, distance, rivalsExact }, { freqRank, standing }, line) {
  const isWhole = band < BAND.prefix;
  // Nobody asked for a slang or dated word that only has the query in it.
  const isMain = line < LINE.minor && (isWhole || standing !== STANDING.cautioned);
  const isCommon = standing === STANDING.common;
  const isRival = rivalsExact && isCommon && isMain;

  const tier = isRival ? 0 : TIERS[band][isCommon ? 0 : 1];
  const group = (lesser ? 2 : 0) + (isMain ? 0 : 1);
  const rarer = isWhole && isMain ? RARER_BY_LINE[Math.min(line + distance, LINE.minor)] : 1;
  const rarity = (BASIC_WORDS + freqRank) * rarer * (isRival ? FAR_RARER : 1);
  return (tier * GROUPS_IN_A_TIER + group) * PLACES_IN_A_GROUP + rarity;
}

/** The best place that an entry could have, before it is read. @param {Probe} probe @param {number} freqRank @param {boolean} common */
export const bestPlaceOf = (probe, freqRank, common) =>
  placeOf(probe, { freqRank, standing: common ? STANDING.common : STANDING.uncommon }, LINE.lead);

/** @param {Probe} probe @param {Searchable} entry */
const fits = ({ classes, accepts }, entry) =>
  (!classes || classes.some((code) => hasClass(entry, code))) && (!accepts || accepts(entry));

/**
 * The entry's best match, if it has one.
 * @template {Searchable} T
 * @param {T} entry
 * @param {Probe[]} probes
 */
export function matchEntry(entry, probes) {
  const { terms } = entry;
  /** @type {Match<T> | undefined} */
  let best;
  for (const probe of probes) {
    const position = probe.pattern ? terms.search(probe.pattern) : terms.indexOf(probe.text);
    if (position < 0 || !fits(probe, entry)) continue;
    const line = lineAt(terms, position);
    const place = placeOf(probe, entry, line);
    if (!best || place < best.place) best = { entry, probe, position, line, place };
  }
  return best;
}

/** @param {Match} a @param {Match} b */
export const byPlace = (a, b) => a.place - b.place || a.entry.freqRank - b.entry.freqRank;

/** The first place after those of the common words that a query is. */
export const AFTER_FIRST_TIER = GROUPS_IN_A_TIER * PLACES_IN_A_GROUP;

/** @param {Match[]} matches @param {(match: Match) => boolean} test */
const bestOf = (matches, test) => minBy(matches.filter(test), 'place');

/**
 * The best 50 matches, in one sort: by whether a match heads its way of reading the query, and then
 * by its place. A way is headed by its best common word, so the many verbs for "take" leave room
 * for 竹. Where no common word is exact, a beginner's heads all: "obasan" is おばさん before おばあさん.
 * @template {Searchable} T
 * @param {Match<T>[]} matches
 */
export function rank(matches) {
  const exact = bestOf(matches, ({ probe }) => probe.band === BAND.exact);
  const isBeginners = exact?.entry.standing === STANDING.beginner && exact.line === LINE.lead;
  const [asWritten, asRomaji] = [false, true].map((romaji) =>
    bestOf(matches, ({ probe, place }) => probe.romaji === romaji && place < AFTER_FIRST_TIER),
  );
  /** @param {Match} match */
  function precedence(match) {
    if (isBeginners && match === exact) return 0;
    return match === asWritten || match === asRomaji ? 1 : 2;
  }
  return [...matches]
    .sort((a, b) => precedence(a) - precedence(b) || byPlace(a, b))
    .slice(0, MAX_RESULTS);
}
