/** @import { Segment } from '../dictionary/entry.js' */
/** @import { Range } from './ranges.js' */
import { JAPANESE } from '../text/japanese.js';
import { KANJI, plainText } from '../text/markup.js';
import { overlaps, placed, sliceSegments } from './ranges.js';
import { sentencesOf } from './sentences.js';

/**
 * What a tap can open: a word, or with no candidates a run that the dictionary lacks.
 * @typedef {import('../split/splitWords.js').TextWord} TapTarget
 */

const JAPANESE_RUN = new RegExp(`[${JAPANESE}]+`, 'gu');
const MARKUP_FURIGANA = new RegExp(`^[${KANJI}]+ [ぁ-ゖァ-ヺー]+$`, 'u');
/** The signs of the markup, and what stands for each in a card's sentence. @type {Record<string, string>} */
const LOOKALIKES = { '[': '［', ']': '］', '{': '｛', '}': '｝', ' ': '\u00A0' };

/**
 * @param {string} text @param {TapTarget[]} words In order.
 * @returns {TapTarget[]} The words, and the Japanese between them.
 */
export function lookupsOf(text, words) {
  const unknown = [...words, { start: text.length }].flatMap(({ start: gapEnd }, place) => {
    const gapStart = words[place - 1]?.end ?? 0;
    return [...text.slice(gapStart, gapEnd).matchAll(JAPANESE_RUN)].map(({ 0: run, index }) => {
      const start = gapStart + index;
      return { start, end: start + run.length, candidates: [], reading: null };
    });
  });
  return [...words, ...unknown].sort((a, b) => a.start - b.start);
}

/** Spaces, which the markup hides, keep one segment's kanji from another's furigana. @param {Segment[]} segments */
const toMarkup = (segments) =>
  segments
    .map(({ text, reading }) =>
      MARKUP_FURIGANA.test(`${text} ${reading}`)
        ? `${text}[${reading}]`
        : text.replace(/[[\]{} ]/g, (sign) => LOOKALIKES[sign]),
    )
    .join(' ');

/**
 * The sentence around a word, as a card keeps it: in the course's markup, with the word marked.
 * @param {Segment[]} segments @param {Range} word
 */
export function sentenceAround(segments, word) {
  const around = sentencesOf(plainText(segments)).filter((sentence) => overlaps(sentence, word));
  const ruby = placed(segments).find((place) => place.segment.reading && overlaps(place, word));
  const cuts = [around[0].start, Math.min(word.start, ruby?.start ?? Infinity), word.end];
  const [before, marked, after] = cuts.map((start, index) =>
    toMarkup(
      sliceSegments(segments, { start, end: cuts[index + 1] ?? around[around.length - 1].end }),
    ),
  );
  return `${before}{${marked}}${after}`.trim();
}

/** What fits on a line of the sheet's heading. */
const CONTEXT_LENGTH = 11;

/**
 * A word with a little of the text on each side, since its sheet often covers it.
 * @param {string} text @param {Range} word
 */
export function inContext(text, { start, end }) {
  const room = Math.max(0, Math.floor((CONTEXT_LENGTH - (end - start)) / 2));
  const earlier = [...text.slice(0, start)];
  return {
    before: earlier.slice(Math.max(0, earlier.length - room)).join(''),
    written: text.slice(start, end),
    after: [...text.slice(end)].slice(0, room).join(''),
  };
}
