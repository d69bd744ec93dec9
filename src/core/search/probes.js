/** @import { Searchable } from './terms.js' */
import { EDGE } from './terms.js';

/** How closely a term matches, the closest first. Those before `prefix` match a whole term. */
export const BAND = { exact: 0, conjugated: 1, near: 2, prefix: 3, wordStart: 4, substring: 5 };

/**
 * One thing to look for in an entry's terms.
 * @typedef {object} Probe
 *
 * What matches:
 * @property {string} text A piece of the terms.
 * @property {RegExp | null} pattern Is looked for in place of `text`.
 * @property {readonly string[] | null} classes The entry must have one of these word classes.
 * @property {((entry: Searchable) => boolean) | null} accepts A further test of the entry.
 *
 * Where the index has the entries that may match. By default that is under the grams of `text`.
 * @property {string | null} word Look this up in the word lists.
 * @property {string[] | null} keys Take the entries that are under all of these.
 * @property {string | null} glob If the index has none of them, scan for terms that fit this.
 *
 * How a match ranks:
 * @property {number} band
 * @property {boolean} lesser Reads the query in a less likely way.
 * @property {number} distance Gives way to rarer words of its band, the more the higher this is.
 * @property {boolean} rivalsExact Puts a common word before an exact match that is far rarer.
 *
 * What its row says:
 * @property {boolean} romaji Reads Latin letters as Japanese.
 * @property {string | null} form The conjugation that it undoes.
 */

/** @param {number} band @param {string} text @param {Partial<Probe>} [details] @returns {Probe} */
export const probe = (band, text, details) => ({
  pattern: null,
  classes: null,
  accepts: null,
  word: null,
  keys: null,
  glob: null,
  lesser: false,
  distance: 0,
  rivalsExact: false,
  romaji: false,
  form: null,
  ...details,
  band,
  text,
});

/** @param {number} band @param {string} term @param {Partial<Probe>} [details] */
export const wholeTerm = (band, term, details) => probe(band, EDGE + term + EDGE, details);

/** The text as the start of a term, and as any part of one. @param {string} text */
export const partsOfTerms = (text) => [
  probe(BAND.prefix, EDGE + text),
  // A phrase does not start in mid-word: "ice cream" is not in "rice cream".
  ...(text.includes(' ') ? [] : [probe(BAND.substring, text)]),
];
