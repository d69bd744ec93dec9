/** @import { Token } from './furigana/tokenizer.js' */
/** @import { BuildEntry } from './mergeEntries.js' */
import _ from 'lodash';
import { LEVELS } from '../../src/core/levels.js';
import { toHiragana } from './furigana/kana.js';
import { hasKanji } from './furigana/notation.js';

/** @param {BuildEntry} entry */
const unfamiliarity = ({ level, common }) =>
  level ? LEVELS.indexOf(level) : LEVELS.length + Number(!common);

/**
 * Sets each entry's `tatoebaCount`. A token counts for one entry only: the most familiar one that
 * is written so, and among those one whose reading starts like the token's.
 * @param {BuildEntry[]} entries
 * @param {Iterable<Token[]>} sentences
 */
export function countUses(entries, sentences) {
  const forms = _.sortBy(entries, unfamiliarity).flatMap((entry) => {
    const written = new Set([entry.headword, ...entry.spellings.map(({ text }) => text)]);
    return [...written].map((text) => ({ text, entry }));
  });
  const byForm = Map.groupBy(forms, ({ text }) => text);

  for (const tokens of sentences) {
    for (const { basic_form, reading = '' } of tokens) {
      const candidates = byForm.get(basic_form);
      if (!candidates) continue;
      const sound = toHiragana(reading).slice(0, hasKanji(basic_form) ? 1 : 0);
      const heard = candidates.find(({ entry }) => toHiragana(entry.reading).startsWith(sound));
      (heard ?? candidates[0]).entry.tatoebaCount += 1;
    }
  }
}
