/** @import { Token, Tokenize } from './furigana/tokenizer.js' */
/** @import { BuildEntry } from './mergeEntries.js' */
/** @import { LinkedSentence } from './sources/readJmdict.js' */
import _ from 'lodash';
import { LEVELS } from '../../src/core/levels.js';
import { toHiragana } from '../../src/core/text/kana.js';
import { hasKanji } from '../../src/core/text/markup.js';

/**
 * @typedef {object} Use
 * @property {LinkedSentence} sentence
 * @property {boolean} certain Whether the token is the headword, and can be no other word.
 */

/** @param {BuildEntry} entry */
const unfamiliarity = ({ level, common }) =>
  level ? LEVELS.indexOf(level) : LEVELS.length + Number(!common);

/** Only the first kana is compared, since endings inflect. @param {Token} token */
const firstSound = ({ base, reading }) => (hasKanji(base) && reading?.[0]) || '';

/**
 * Finds where the example sentences use each entry. A token counts for one entry only: the most
 * familiar one that is written so, preferring one that sounds like it.
 * @param {BuildEntry[]} entries
 * @param {Tokenize} tokenize
 * @returns {Map<number, Use[]>} By entry number.
 */
export function findUses(entries, tokenize) {
  const forms = _.sortBy(entries, unfamiliarity).flatMap((entry) => {
    const written = new Set([entry.headword, ...entry.spellings.map(({ text }) => text)]);
    return [...written].map((text) => ({ text, entry }));
  });
  const byForm = Map.groupBy(forms, ({ text }) => text);
  const sentences = _.uniqBy(
    entries.flatMap((entry) => entry.sentences),
    'text',
  );

  /** @type {Map<number, Use[]>} */
  const uses = new Map();
  for (const sentence of sentences) {
    for (const token of tokenize(sentence.text)) {
      const written = byForm.get(token.base);
      if (!written) continue;
      const heard = written.find((form) =>
        toHiragana(form.entry.reading).startsWith(firstSound(token)),
      );
      const { entry } = heard ?? written[0];
      // Short tokens are too often pieces of a name, or of a word that was split wrongly.
      const distinctive = token.base.length >= (hasKanji(token.base) ? 2 : 4);
      const certain =
        Boolean(heard) && written.length === 1 && distinctive && token.base === entry.headword;
      if (!uses.has(entry.id)) uses.set(entry.id, []);
      uses.get(entry.id)?.push({ sentence, certain });
    }
  }
  return uses;
}
