/** @import { Segment } from '../../../src/core/dictionary/entry.js' */
/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { Token, Tokenize } from './tokenizer.js' */
import { correctWithJmdict } from './correctWithJmdict.js';
import { fitReading, needsReading } from '../../../src/core/text/fitReading.js';
import { dropDisputed } from './dropDisputed.js';
import { buildLexicon } from './lexicon.js';
import { readCounts } from './readCounts.js';

/** @param {Token[]} tokens @returns {Segment[]} */
export function toSegments(tokens) {
  /** @type {Segment[]} */
  const segments = [];
  for (const { text, reading } of tokens) {
    const fitted = (needsReading(text) && reading && fitReading(text, reading)) || [{ text }];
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
 * @param {import('../split/splitterOf.js').Split} split
 * @returns {(text: string) => Segment[]} A word whose reading is in doubt has none.
 */
export function sentenceAnnotator(entries, tokenize, split) {
  const lexicon = buildLexicon(entries);
  const links = Map.groupBy(
    entries.flatMap(({ id, sentences }) =>
      sentences.map(({ text, form }) => ({ text, form, entryId: id })),
    ),
    ({ text }) => text,
  );
  return (text) => {
    const tokens = correctWithJmdict(readCounts(tokenize(text)), lexicon, links.get(text) ?? []);
    const words = split(text);
    const guessed = words.map((word) => ({ ...word, reading: word.reading ?? word.guess ?? null }));
    // Even a guess can dispute a reading, but only a sure one can confirm it.
    return toSegments([guessed, words].reduce(dropDisputed, tokens));
  };
}
