/** @import { BuildEntry } from './mergeEntries.js' */
import _ from 'lodash';
import { isEverydayWord, isUsualForm, mainMeaning } from '../../src/core/dictionary/entry.js';

const MOST_LOOKALIKES = 2;

/**
 * For each entry, the listed or common words that its headword can stand for, most useful first.
 * That includes a word whose own headword is kana: 辛い can be read as つらい.
 * @param {BuildEntry[]} entries
 * @param {Map<number, number>} freqRanks
 * @returns {(entry: BuildEntry) => { reading: string, meaning: string }[]}
 */
export function lookalikeFinder(entries, freqRanks) {
  const familiar = entries.filter(isEverydayWord);
  const writings = _.sortBy(familiar, ({ id }) => freqRanks.get(id)).flatMap((entry) =>
    _.uniq([entry.headword, entry.spellings.find(isUsualForm)?.text]).map((text) => ({
      text,
      entry,
    })),
  );
  const byWriting = Map.groupBy(writings, ({ text }) => text);
  return ({ id, headword }) =>
    _.map(byWriting.get(headword), 'entry')
      .filter((other) => other.id !== id)
      .slice(0, MOST_LOOKALIKES)
      .map((other) => ({ reading: other.reading, meaning: mainMeaning(other) }));
}
