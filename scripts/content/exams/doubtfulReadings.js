/** @import { Segment } from '../../../src/core/dictionary/entry.js' */
/** @import { QuestionSet } from '../../../src/core/exams/paper.js' */
/** @import { LoadedContent } from '../loadContent.js' */
import _ from 'lodash';
import { addFurigana } from '../../../src/core/reading/furigana.js';
import { placed } from '../../../src/core/reading/ranges.js';
import { hasKanji, kanaText, plainText } from '../../../src/core/text/markup.js';
import { readTextsOf } from './checkFurigana.js';

const CONTEXT = 4;

/** Each furigana, with its kanji and the kana after them, which mostly settle the reading. @param {Segment[]} segments */
function rubiesIn(segments) {
  const whole = plainText(segments);
  return placed(segments).flatMap(({ segment: { text, reading }, start, end }) => {
    const next = /^[ぁ-ゖ]/.exec(whole.slice(end))?.[0] ?? '';
    return reading && hasKanji(text) ? { text, reading, start, end, key: text + next } : [];
  });
}

/**
 * The furigana that a reader should look at: those on which the app's splitter differs, and those
 * that the course's own sentences read otherwise too.
 * @param {QuestionSet[]} sets
 * @param {Pick<LoadedContent, 'course' | 'grammar'>} content
 * @param {import('../split/splitterOf.js').Split} split
 */
export function doubtfulReadings(sets, { course, grammar }, split) {
  const sentences = [...course.words, ..._.flatMap(grammar.points, 'sentences')];
  const written = _.groupBy(
    sentences.flatMap(({ words }) => rubiesIn(words.flat())),
    'key',
  );
  const doubts = sets.flatMap(readTextsOf).flatMap((segments) => {
    const whole = plainText(segments);
    const second = addFurigana(whole, split(whole));
    if (!hasKanji(whole)) return [];
    const seconded = placed(second);
    return rubiesIn(segments).flatMap(({ text, reading, start, end, key }) => {
      const over = seconded.filter((other) => other.start < end && other.end > start);
      const isSeconded = kanaText(_.map(over, 'segment')).includes(reading);
      if (isSeconded && !written[key]?.some((other) => other.reading !== reading)) return [];
      const [before, after] = [
        whole.slice(0, start).slice(-CONTEXT),
        whole.slice(end, end + CONTEXT),
      ];
      return { word: `${text}[${reading}]`, place: `${before}*${after}`.replace(/\s/g, '') };
    });
  });
  return Object.entries(_.groupBy(doubts, 'word'))
    .sort()
    .map(([word, same]) => `${word}: ${_.uniq(_.map(same, 'place')).join('  ')}`);
}
