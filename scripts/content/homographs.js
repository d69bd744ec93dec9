/** @import { BuildEntry } from './mergeEntries.js' */
import _ from 'lodash';
import { mainMeaning } from '../../src/core/entry.js';
import { toHiragana } from '../../src/core/kana.js';
import { isEverydayWord } from '../../src/core/search/claims.js';
import { isUsualForm, reads } from './headword.js';

const MOST_LOOKALIKES = 2;

/**
 * The spellings that can be read in more than one way, within an entry or across entries.
 * A voice that is handed 辛い picks からい or つらい for itself.
 * @param {Pick<BuildEntry, 'spellings' | 'readings'>[]} entries
 */
export function findAmbiguousSpellings(entries) {
  /** @type {Map<string, string>} */
  const firstReadings = new Map();
  /** @type {Set<string>} */
  const ambiguous = new Set();
  for (const { spellings, readings } of entries) {
    for (const { text } of spellings) {
      for (const reading of readings) {
        if (reading.tags.includes('sk') || !reads(reading, text)) continue;
        const sound = toHiragana(reading.text);
        if (!firstReadings.has(text)) firstReadings.set(text, sound);
        else if (firstReadings.get(text) !== sound) ambiguous.add(text);
      }
    }
  }
  return ambiguous;
}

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
