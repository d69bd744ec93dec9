/** @import { JmdictEntry } from '../sources/readJmdict.js' */
import _ from 'lodash';
import { isMild } from '../examples/isMild.js';
import { reads } from '../headword.js';

/** @typedef {Pick<JmdictEntry, 'spellings' | 'readings' | 'senses'>} Word */

const HARSH = ['vulg', 'derog', 'X', 'sens'];
const DATED_OR_SLANG = ['sl', 'arch', 'obs'];

/** Whether a word may stand as an example, as far as the tags and glosses of all its senses show. @param {Word} entry */
export const isFitWord = ({ spellings, senses }) =>
  !senses[0].tags.some((tag) => DATED_OR_SLANG.includes(tag)) &&
  senses.every(
    ({ tags, glosses }) =>
      !tags.some((tag) => HARSH.includes(tag)) &&
      isMild({ text: spellings[0]?.text ?? '', translation: glosses.join('; ') }),
  );

/**
 * Makes a test of whether JMdict gives a meaning to a vulgar or hurtful word and to no common,
 * harmless one. "Cripple" is such a meaning, and "wolf" is not.
 * @param {(Word & { common: boolean })[]} entries @returns {(meaning: string) => boolean}
 */
export function harshMeaningTest(entries) {
  const keyOf = (/** @type {string} */ gloss) => gloss.toLowerCase().replace(/^to | \(.*/g, '');
  const isHarsh = (/** @type {Word['senses'][number]} */ { tags }) =>
    tags.some((tag) => HARSH.includes(tag));
  const keysOf = (/** @type {Word['senses']} */ senses) =>
    new Set(_.flatMap(senses, 'glosses').map(keyOf));
  const harsh = keysOf(entries.flatMap(({ senses }) => senses.filter(isHarsh)));
  const harmless = keysOf(
    entries.flatMap(({ common, senses }) => (common ? _.reject(senses, isHarsh) : [])),
  );
  return (meaning) => harsh.has(keyOf(meaning)) && !harmless.has(keyOf(meaning));
}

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
