/** @import { Segment } from '../../../src/core/dictionary/entry.js' */
/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { Token, Tokenize } from './tokenizer.js' */
import { correctWithJmdict } from './correctWithJmdict.js';
import { fitReading, needsReading } from '../../../src/core/text/fitReading.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { dropDisputed } from './dropDisputed.js';
import { buildLexicon } from './lexicon.js';
import { readCounts } from './readCounts.js';
import { textOf } from './tokenizer.js';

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
 * The splitter has learnt from our own sentences how to read 方, 何 and their like.
 * @param {Token[]} tokens @param {ReturnType<import('../split/splitterOf.js').Split>} words @param {Set<string>} misread
 */
function leaveToSplitter(tokens, words, misread) {
  const text = textOf(tokens);
  let end = 0;
  return tokens.map((token) => {
    const start = (end += token.text.length) - token.text.length;
    if (token.settled || !misread.has(token.text)) return token;
    const word = words.find((one) => one.start === start && one.end >= end);
    if (!word) return token;
    const ending = toHiragana(text.slice(end, word.end));
    if (!word.reading) return { ...token, reading: null };
    if (!word.reading.endsWith(ending)) return token;
    return { ...token, reading: word.reading.slice(0, word.reading.length - ending.length) };
  });
}

/**
 * Gives example sentences their furigana.
 * @param {BuildEntry[]} entries
 * @param {Tokenize} tokenize
 * @param {import('../split/splitterOf.js').Split} split
 * @param {Set<string>} [misread] The spellings that the tokenizer often misreads.
 * @returns {(text: string) => Segment[]} A word whose reading is in doubt has none.
 */
export function sentenceAnnotator(entries, tokenize, split, misread = new Set()) {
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
    return toSegments(dropDisputed(leaveToSplitter(tokens, words, misread), words));
  };
}
