/** @import { Segment } from '../../core/dictionary/entry.js' */
/** @import { Databases } from '../store/store.js' */
import {
  addFurigana,
  completeFurigana,
  hasFurigana,
  hideFurigana,
  spokenText,
} from '../../core/reading/furigana.js';
import { lookupsOf } from '../../core/reading/lookups.js';
import { plainText } from '../../core/text/markup.js';
import { splitWithNames } from '../../data/content/splitText.js';
import { findKnownWords } from './knownWords.js';

/** @param {Databases} databases @param {Segment[]} segments */
export const readLookups = async ({ content }, segments) =>
  lookupsOf(plainText(segments), await splitWithNames(content, segments));

/**
 * A text with all its furigana; the same with only those of unknown words; and where its words are.
 * @param {Databases} databases @param {Segment[]} given
 */
export async function readFurigana(databases, given) {
  const words = await splitWithNames(databases.content, given);
  const all = completeFurigana(given, words);
  const ids = words.flatMap(({ candidates }) => candidates[0]?.id ?? []);
  const studied = await findKnownWords(databases, ids);
  const studiedWords = words.filter(({ candidates }) => studied.has(candidates[0]?.id));
  return {
    all,
    unlearnt: hideFurigana(all, studiedWords),
    words: words.map(({ start, end }) => ({ start, end })),
  };
}

/** What to hand the voice. @param {Databases} databases @param {Segment[]} segments */
export async function readSpoken({ content }, segments) {
  const text = plainText(segments);
  if (!hasFurigana(segments)) return text;
  return spokenText(segments, addFurigana(text, await splitWithNames(content, [{ text }])));
}
