/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { Token } from './tokenizer.js' */
import { isUsualForm } from '../../../src/core/dictionary/entry.js';
import { reads } from '../headword.js';
import { isCommonForm } from '../mergeEntries.js';
import { toHiragana } from '../../../src/core/text/kana.js';

/**
 * One way in which JMdict reads a spelling.
 * @typedef {object} Option
 * @property {string} reading In hiragana.
 * @property {number} entryId
 * @property {boolean} common
 * @property {boolean} usual Not marked as rare, outdated or irregular.
 *
 * @typedef {Map<string, Option[]>} Lexicon
 */

/** @param {BuildEntry[]} entries @returns {Lexicon} */
export function buildLexicon(entries) {
  /** @type {Lexicon} */
  const lexicon = new Map();
  for (const entry of entries) {
    for (const spelling of entry.spellings) {
      const options = entry.readings
        .filter((reading) => reads(reading, spelling.text) && !reading.tags.includes('sk'))
        .map((reading) => ({
          reading: toHiragana(reading.text),
          entryId: entry.id,
          common: isCommonForm(reading) && isCommonForm(spelling),
          usual: isUsualForm(reading),
        }));
      lexicon.set(spelling.text, [...(lexicon.get(spelling.text) ?? []), ...options]);
    }
  }
  return lexicon;
}

/**
 * JMdict's readings of a word, inflected as it stands: 行っ from 行く gives いっ and ゆっ.
 * @param {Lexicon} lexicon
 * @param {Pick<Token, 'text' | 'base'>} word
 * @returns {Option[]}
 */
export function optionsFor(lexicon, { text, base }) {
  if (text === base) return lexicon.get(base) ?? [];
  let stem = 0;
  while (stem < base.length && base[stem] === text[stem]) stem += 1;
  const [dropped, added] = [base.slice(stem), text.slice(stem)].map(toHiragana);
  const inflected = (lexicon.get(base) ?? [])
    .filter(({ reading }) => reading.endsWith(dropped))
    .map((option) => ({
      ...option,
      reading: option.reading.slice(0, option.reading.length - dropped.length) + added,
    }));
  // The tokenizer often takes a noun such as 受け取り for a form of its verb.
  return [...inflected, ...(lexicon.get(text) ?? [])];
}
