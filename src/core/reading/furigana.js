/** @import { Segment } from '../dictionary/entry.js' */
/** @import { Range } from './ranges.js' */
import { fitReading } from '../text/fitReading.js';
import { toKatakana } from '../text/kana.js';
import { hasKanji, plainText } from '../text/markup.js';
import { overlaps, placed, sliceSegments } from './ranges.js';

/** @param {Segment[]} segments */
export const hasFurigana = (segments) => segments.some(({ reading }) => reading);

/**
 * Puts each word's reading over its kanji. A word with no sure reading gets none.
 * @param {string} text
 * @param {(Range & { reading: string | null })[]} words In order.
 * @returns {Segment[]}
 */
export function addFurigana(text, words) {
  const segments = [];
  let done = 0;
  for (const { start, end, reading } of words) {
    const written = text.slice(start, end);
    const fitted = reading && hasKanji(written) && fitReading(written, reading);
    if (!fitted) continue;
    segments.push({ text: text.slice(done, start) }, ...fitted);
    done = end;
  }
  return [...segments, { text: text.slice(done) }].filter((segment) => segment.text);
}

/**
 * The furigana that the reader draws. A book's author gives a few, and the dictionary adds the rest.
 * Any other text that comes with furigana has left out only those that are in doubt.
 * @param {Segment[]} given @param {Parameters<typeof addFurigana>[1]} words
 * @returns {Segment[]}
 */
export function completeFurigana(given, words) {
  if (given.some(({ reading, byAuthor }) => reading && !byAuthor)) return given;
  const authors = placed(given).filter(({ segment }) => segment.reading);
  const added = placed(addFurigana(plainText(given), words)).map(({ segment, ...place }) =>
    authors.some((ruby) => overlaps(ruby, place)) ? { text: segment.text } : segment,
  );
  return placed(given).flatMap(({ segment, ...place }) =>
    segment.reading ? segment : sliceSegments(added, place),
  );
}

/**
 * Takes away the furigana that stand wholly over these words. An author's stay: 本気《マジ》 says
 * what no dictionary does.
 * @param {Segment[]} segments @param {Range[]} words In order.
 * @returns {Segment[]}
 */
export const hideFurigana = (segments, words) =>
  placed(segments).map(({ segment, ...place }) => {
    const covered = words
      .filter((word) => overlaps(word, place))
      .reduce((upTo, { start, end }) => (start <= upTo ? end : upTo), place.start);
    return covered >= place.end && !segment.byAuthor ? { text: segment.text } : segment;
  });

/**
 * What to hand the voice. Kana lose the pitch that tells 橋 from 端, so kanji stay wherever the
 * dictionary would read them in the same way unaided.
 * @param {Segment[]} segments
 * @param {Segment[]} unaided The same text, with the dictionary's own furigana.
 */
export function spokenText(segments, unaided) {
  const usual = new Set(placed(unaided).map(({ segment, start }) => `${start} ${segment.reading}`));
  return placed(segments)
    .map(({ segment: { text, reading }, start }) => {
      if (!reading || usual.has(`${start} ${reading}`)) return text;
      // In hiragana a voice may take these for particles.
      return /[はへ]/.test(reading) ? toKatakana(reading) : reading;
    })
    .join('');
}
