/** @import { Probe } from '../../src/core/search/probes.js' */
/** @import { Database } from '../../src/data/database.js' */
import { postingOf } from '../../src/core/search/postings.js';
import { probesFor } from '../../src/core/search/probes.js';
import { matchEntry } from '../../src/core/search/rank.js';
import { readRows } from '../../src/data/content/dictionaryTables.js';
import { toResults } from '../../src/data/content/search.js';
import { allEntries } from './openDictionary.js';

/** @param {string} text */
const escapeForRegExp = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** @param {Probe[]} probes */
const anyOf = (probes) =>
  new RegExp(probes.map(({ pattern, text }) => pattern?.source ?? escapeForRegExp(text)).join('|'));

/**
 * A search that reads every entry and no index list, to hold the real one against.
 * @param {Database} db
 */
export async function plainScan(db) {
  const rows = await readRows(db, (await allEntries(db)).map(postingOf));
  return (/** @type {string} */ text) => {
    const probes = probesFor(text);
    // One pass over an entry tells whether any probe is in it, which is quicker than one for each.
    const anyProbe = anyOf(probes);
    const matches = rows
      .filter(({ terms }) => anyProbe.test(terms))
      .flatMap((row) => matchEntry(row, probes) ?? []);
    return toResults(matches);
  };
}
