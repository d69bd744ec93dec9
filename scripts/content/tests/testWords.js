/** @import { Course } from '../course/readCourse.js' */

/** By a word's first JMdict code. Whatever else there is falls into one class of small words. */
const BROAD_CLASSES = /** @type {const} */ ([
  [/^(n|vs)$/, 'noun'],
  [/^v/, 'verb'],
  [/^adj-(?!pn)/, 'adjective'],
  [/^adv/, 'adverb'],
  [/^(exp|int)$/, 'expression'],
  [/^(n-suf|n-pref|suf|pref|ctr)$/, 'affix'],
  [/^(pn|adj-pn)$/, 'pronoun'],
  [/^num$/, 'number'],
  [/^conj$/, 'conjunction'],
]);

/** @param {string[]} pos */
const broadClass = ([code]) => BROAD_CLASSES.find(([codes]) => codes.test(code))?.[1] ?? 'particle';

/**
 * The course's words, each with its lesson and the group within which options are drawn.
 * @param {Course} course
 */
export const testWords = ({ wordLessons }) =>
  wordLessons.flatMap(({ id: lesson, level, words }) =>
    words.map(({ id, writing, reading, meaning, pos }) => {
      const wordClass = broadClass(pos);
      return { id, writing, reading, meaning, level, lesson, wordClass, group: level + wordClass };
    }),
  );

/** @typedef {ReturnType<typeof testWords>[number]} TestWord */

/**
 * Particles and endings are grammar. Past N4, katakana are easy, and a loanword answers itself.
 * @param {TestWord} word
 */
export const isWorthTesting = ({ wordClass, level, writing }) =>
  wordClass !== 'particle' && (level === 'N5' || level === 'N4' || !/^[ァ-ー]+$/.test(writing));
