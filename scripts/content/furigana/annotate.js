/** @import { Segment } from '../../../src/core/dictionary/entry.js' */
/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { Token, Tokenize } from './tokenizer.js' */
import { applyContextRules } from './contextRules.js';
import { correctWithJmdict } from './correctWithJmdict.js';
import { fitReading, needsReading } from './fitReading.js';
import { buildLexicon } from './lexicon.js';
import { readCounts } from './readCounts.js';

/** @param {Token[]} tokens @returns {Segment[] | null} */
function toSegments(tokens) {
  /** @type {Segment[]} */
  const segments = [];
  for (const { text, reading } of tokens) {
    const fitted = needsReading(text) ? reading && fitReading(text, reading) : [{ text }];
    if (!fitted) return null;
    for (const segment of fitted) {
      const last = segments.at(-1);
      if (last && !last.reading && !segment.reading) last.text += segment.text;
      else segments.push(segment);
    }
  }
  return segments;
}

/**
 * Gives example sentences their furigana.
 * @param {BuildEntry[]} entries
 * @param {Tokenize} tokenize
 * @returns {(text: string) => Segment[] | null} Null where any reading is in doubt.
 */
export function sentenceAnnotator(entries, tokenize) {
  const lexicon = buildLexicon(entries);
  const links = Map.groupBy(
    entries.flatMap(({ id, sentences }) =>
      sentences.map(({ text, form }) => ({ text, form, entryId: id })),
    ),
    ({ text }) => text,
  );
  return (text) => {
    const tokens = correctWithJmdict(readCounts(tokenize(text)), lexicon, links.get(text) ?? []);
    return toSegments(applyContextRules(tokens));
  };
}
