/** @import { Example, Segment } from '../dictionary/entry.js' */
/** @import { Level } from '../levels.js' */
import mapValues from 'lodash/mapValues.js';
import { toHiragana } from '../text/kana.js';
import { kanaText, parseMarkup, plainText } from '../text/markup.js';

/**
 * As much of a point as a link to it shows. Its Japanese, here and below, is in the course's markup.
 * @typedef {{ id: string, level: Level, pattern: string, meaning: string }} PointSummary
 *
 * @typedef {object} GapSentence
 * @property {Example} example Its marked part is the gap.
 * @property {string} cue The dictionary form of a word in the gap, or empty.
 * @property {string[]} fair The right answers, in kana, without the variants that `answersOf` makes.
 * @property {string[]} near Other patterns that would also do, in kana.
 * @property {string[]} wrong The wrong options of a round.
 *
 * @typedef {object} PointDetails
 * @property {string[]} attaches
 * @property {string} explanation
 * @property {(PointSummary & { difference: string })[]} confused
 * @property {GapSentence[]} sentences
 *
 * @typedef {PointSummary & PointDetails} Point
 */

/** What may stand just before a sign's text. */
export const SIGN_FORMS = /** @type {const} */ ([
  'te',
  'ta',
  'dictionary',
  'plain',
  'masu-stem',
  'nai-stem',
  'ba',
  'volitional',
  'noun',
  'adjective-stem',
  'any',
]);

/**
 * What shows for sure that a text holds a point: `text` right after a word in this form.
 * @typedef {{ form: (typeof SIGN_FORMS)[number], text: string }} Sign
 */

/** The part of a sentence that a card hides. @param {Segment[][]} words */
export const gapOf = (words) => words.flat().filter(({ marked }) => marked);

/** What stands on either side of the gap. @param {Segment[]} segments */
export function around(segments) {
  const marks = segments.map(({ marked }) => Boolean(marked));
  return {
    before: segments.slice(0, marks.indexOf(true)),
    after: segments.slice(marks.lastIndexOf(true) + 1),
  };
}

/** The same, in hiragana. @param {Segment[]} segments */
export const kanaAround = (segments) =>
  mapValues(around(segments), (side) => toHiragana(kanaText(side)));

/** @param {string} markup */
export const segmentsOf = (markup) => parseMarkup(markup).flat();

/** The pattern without its furigana. @param {Pick<PointSummary, 'pattern'>} point */
export const patternText = ({ pattern }) => plainText(segmentsOf(pattern));

/** @param {string} id @returns {import('../item.js').Item} */
export const grammarItem = (id) => ({ kind: 'grammar', key: id });

/** @param {Point} point @returns {import('../subject.js').Subject} */
export const grammarSubject = (point) => ({
  kind: 'grammar',
  key: point.id,
  headword: patternText(point),
  reading: kanaText(segmentsOf(point.pattern)),
  meaning: point.meaning,
  point,
});
