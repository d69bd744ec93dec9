/** @import { Segment } from '../../../src/core/dictionary/entry.js' */
import _ from 'lodash';
import { needsReading } from '../../../src/core/text/fitReading.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { hasKanji, KANJI, plainText } from '../../../src/core/text/markup.js';

const KANJI_RUN = new RegExp(`[${KANJI}]+`, 'gu');
const UNREAD = new RegExp(
  `[${KANJI}0-9０-９A-Za-zＡ-Ｚａ-ｚ][${KANJI}0-9０-９A-Za-zＡ-Ｚａ-ｚ,，.．]*`,
  'u',
);

/** What has no furigana may be read in any way. @param {Segment} segment */
const patternOf = ({ text, reading }) =>
  toHiragana(reading ?? text.replace(/ヶ/g, '箇'))
    .split(UNREAD)
    .map(_.escapeRegExp)
    .join('.+');

/**
 * Counts the sentences with no wrong reading, and the runs of kanji that have a reading. Sentences
 * that are all kana would flatter the first figure, so they are left out.
 * @param {Segment[][]} sentences
 * @param {Map<string, string>} reference Readings, by the text of their sentence.
 */
export function measureFurigana(sentences, reference) {
  const tally = { compared: 0, right: 0, words: 0, read: 0 };
  for (const segments of sentences) {
    const sentence = plainText(segments);
    const expected = reference.get(sentence);
    if (!expected || !needsReading(sentence)) continue;
    tally.compared += 1;
    if (new RegExp(`^${segments.map(patternOf).join('')}$`).test(toHiragana(expected))) {
      tally.right += 1;
    }
    for (const { text, reading } of segments) {
      tally.words += reading ? Number(hasKanji(text)) : (text.match(KANJI_RUN)?.length ?? 0);
      if (reading && hasKanji(text)) tally.read += 1;
    }
  }
  return tally;
}
