/** @import { JmdictEntry } from '../sources/readJmdict.js' */
import _ from 'lodash';
import { isMild } from '../examples/isMild.js';
import { reads } from '../headword.js';

/** @typedef {Pick<JmdictEntry, 'spellings' | 'readings' | 'senses'>} Word */

const UNFIT_TAGS = ['vulg', 'derog', 'X', 'sens', 'sl', 'arch', 'obs'];

/** Whether a word may stand as an example, as far as its tags and glosses show. @param {Word} entry */
export const isFitWord = ({ spellings, senses }) =>
  !senses[0].tags.some((tag) => UNFIT_TAGS.includes(tag)) &&
  isMild({ text: spellings[0]?.text ?? '', translation: senses[0].glosses.join('; ') });

/**
 * Makes a function that finds the entry of a spelling with its reading: of several, the commonest.
 * @template {Word} Entry
 * @param {Entry[]} entries
 * @returns {(word: { writing: string, reading: string }) => Entry | undefined}
 */
export function wordFinder(entries) {
  const spelt = entries.flatMap((entry) =>
    entry.spellings.map(({ text, priorities }, at) => ({ text, entry, at, priorities })),
  );
  const bySpelling = Map.groupBy(spelt, ({ text }) => text);
  return ({ writing, reading }) =>
    _.orderBy(bySpelling.get(writing), ['priorities.length', 'at'], ['desc', 'asc']).find(
      ({ entry }) => entry.readings.some((some) => some.text === reading && reads(some, writing)),
    )?.entry;
}
