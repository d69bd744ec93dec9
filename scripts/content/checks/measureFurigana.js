/** @import { Segment } from '../../../src/core/dictionary/entry.js' */
import { needsReading } from '../../../src/core/text/fitReading.js';
import { toHiragana } from '../../../src/core/text/kana.js';

/**
 * Compares our readings with a reference's, whole sentence by whole sentence. Sentences that are
 * all kana would flatter both figures, so they are left out.
 * @param {Segment[][]} sentences
 * @param {Map<string, string>} reference Readings, by the text of their sentence.
 */
export function measureFurigana(sentences, reference) {
  const tally = { compared: 0, annotated: 0, agreeing: 0 };
  for (const segments of sentences) {
    const sentence = segments.map(({ text }) => text).join('');
    const expected = reference.get(sentence);
    if (!expected || !needsReading(sentence)) continue;
    tally.compared += 1;
    if (!segments.some(({ reading }) => reading)) continue;
    tally.annotated += 1;
    const ours = segments.map(({ text, reading }) => reading ?? text).join('');
    if (toHiragana(ours) === toHiragana(expected)) tally.agreeing += 1;
  }
  return tally;
}
