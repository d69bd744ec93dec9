/** @import { Probe } from '../../src/core/search/probes.js' */
/** @import { Database } from '../../src/data/database.js' */
import _ from 'lodash';
import { queryOf } from '../../src/core/search/query.js';
import { matchEntry, rank } from '../../src/core/search/rank.js';
import { toResult } from '../../src/core/search/result.js';
import { literalProbes } from '../../src/core/search/ways.js';
import { ENTRY_ROWS } from '../../src/data/content/dictionaryTables.js';
import { unpackEntry } from '../../src/data/content/packedEntry.js';

/** @param {Probe[]} probes */
const anyOf = (probes) =>
  new RegExp(probes.map(({ pattern, text }) => pattern?.source ?? _.escapeRegExp(text)).join('|'));

/**
 * A search that reads every entry and no index list, to hold the real one against.
 * @param {Database} db
 */
export async function plainScan(db) {
  const rows = await db.query(ENTRY_ROWS);
  // Cut from one text, the terms lie side by side in memory, and a scan is several times quicker.
  const allTerms = _.map(rows, 'terms').join('\f').split('\f');
  return (/** @type {string} */ text) => {
    const query = queryOf(text);
    const probes = query ? literalProbes(query) : [];
    // One pass over an entry tells whether any probe is in it, which is quicker than one for each.
    const anyProbe = anyOf(probes);
    const matches = rows
      .filter((_row, at) => anyProbe.test(allTerms[at]))
      .flatMap((row) => matchEntry(row, probes) ?? []);
    return rank(matches).map((match) => toResult(unpackEntry(match.entry), match));
  };
}
