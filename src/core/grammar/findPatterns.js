/** @import { Range } from '../reading/ranges.js' */
/** @import { TextWord } from '../split/splitWords.js' */
/** @import { Sign } from './point.js' */
import maxBy from 'lodash/maxBy.js';
import { FORM_POINTS } from '../conjugation/forms.js';
import { overlaps } from '../reading/ranges.js';
import { toHiragana } from '../text/kana.js';
import { plainEndings } from './plainEndings.js';
import { formPointOf, stagesOf } from './wordStages.js';

/**
 * Where a text shows a point. The range begins with the word that the pattern attaches to.
 * @typedef {Range & { id: string, length: number }} PatternUse `length` is that of the sign.
 * @typedef {Map<string, { id: string, form: Sign['form'] }[]>} SignIndex By the sign's text.
 */

const LONGEST_SIGN = 16;
/** No pattern reaches further from a word, and a paragraph may be long. */
const WORDS_AROUND = 6;

/** @param {{ id: string, signs: Sign[] }[]} points @returns {SignIndex} */
export function indexSigns(points) {
  /** @type {SignIndex} */
  const index = new Map();
  for (const { id, signs } of points) {
    for (const { form, text } of signs) {
      index.set(toHiragana(text), [...(index.get(toHiragana(text)) ?? []), { id, form }]);
    }
  }
  return index;
}

/**
 * Every sign in a text. Each must follow a word in its form, and end with a word or one of its stages.
 * @param {string} given @param {TextWord[]} words In order. @param {SignIndex} index
 * @returns {PatternUse[]}
 */
export function findPatterns(given, words, index) {
  const text = toHiragana(given);
  const staged = words.map(({ start, end, candidates }) => {
    const stages = stagesOf(text.slice(start, end), candidates[0]);
    return { start, end, stages };
  });
  /** The text up to the end of each word, with that word at each of its stages. */
  const endings = staged.flatMap(({ start, end, stages }) =>
    stages.flatMap((stage) => {
      const upTo = text.slice(0, start) + stage.text;
      return [upTo, ...plainEndings(upTo)].map((spelling) => ({ spelling, end }));
    }),
  );

  /** @param {number} start Of the word before. @param {number} at @param {Sign['form'][]} forms */
  const signsAt = (start, at, forms) =>
    endings
      .filter(({ spelling, end }) => end >= at && spelling.length <= at + LONGEST_SIGN)
      .filter(({ spelling }) => spelling.startsWith(text.slice(0, at)))
      .flatMap(({ spelling, end }) =>
        (index.get(spelling.slice(at)) ?? [])
          .filter(({ form }) => forms.includes(form))
          .map(({ id }) => ({ id, start, end, length: spelling.length - at })),
      );
  return staged.flatMap(({ start, end, stages }) => [
    ...signsAt(start, start, ['any']),
    ...stages
      .filter((stage) => text.startsWith(stage.text, start))
      .flatMap(({ text: { length }, forms }) =>
        signsAt(start, start + length, start + length < end ? [...forms, 'any'] : forms),
      ),
  ]);
}

/**
 * The point that a word stands in, by the longest sign around it. Where two points have an equal
 * claim, neither is named. With no sign around it, the word's own form is the point.
 * @param {string} text @param {TextWord[]} words @param {number} place The word's. @param {SignIndex} index
 */
export function patternAround(text, words, place, index) {
  const near = words.slice(Math.max(0, place - WORDS_AROUND), place + WORDS_AROUND + 1);
  const { start, end, candidates } = words[place];
  const around = findPatterns(text, near, index).filter(
    (use) => overlaps(use, { start, end }) && !FORM_POINTS.includes(use.id),
  );
  const longest = maxBy(around, 'length');
  if (!longest) return formPointOf(toHiragana(text.slice(start, end)), candidates[0]);
  const isSure = around.every(({ id, length }) => id === longest.id || length < longest.length);
  return isSure ? longest.id : null;
}
