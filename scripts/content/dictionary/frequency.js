/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { WordCounts } from '../sources/readWordCounts.js' */
import _ from 'lodash';
import { LEVELS } from '../../../src/core/levels.js';

/**
 * Orders the entries, the most useful first. Ties keep their order.
 * @param {BuildEntry[]} entries
 * @param {WordCounts} wordCounts
 */
export function sortByUsefulness(entries, wordCounts) {
  return _.sortBy(entries, (entry) => {
    const level = entry.level ? LEVELS.length - LEVELS.indexOf(entry.level) : 0;
    const count = (wordCounts.get(entry.headword)?.count ?? 0) + 500 * entry.tatoebaCount;
    return -(Math.log10(1 + count) + level * 0.5 + Number(entry.common));
  });
}
