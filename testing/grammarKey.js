// What the lessons say, so that tests need not repeat sentences that may be rewritten.
import { readGrammar } from '../scripts/content/grammar/readGrammar.js';
import { gapOf } from '../src/core/grammar/point.js';
import { kanaText, plainText } from '../src/core/text/markup.js';

const { points } = readGrammar('content');

/** A point's sentences, in the order in which its card asks them. */
export const sentencesOf = (id) =>
  points
    .find((point) => point.id === id)
    .sentences.map(({ words, translation, near }) => ({
      translation,
      written: plainText(gapOf(words)),
      kana: kanaText(gapOf(words)),
      near,
    }));
