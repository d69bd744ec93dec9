// The one list that the Dictionary shows. The words keep their order, and every other row is given
// the number of words that stand above it.
/** @import { IndexedPoint, PointResult } from '../grammar/findPoints.js' */
/** @import { Name } from '../names/nameList.js' */
/** @import { Answer } from './answer.js' */
/** @import { IndexedPhrase, PhraseResult } from './phrases.js' */
import findLastIndex from 'lodash/findLastIndex.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import takeWhile from 'lodash/takeWhile.js';
import { isEverydayWord } from '../dictionary/entry.js';
import { findPoints } from '../grammar/findPoints.js';
import { looksLikePattern } from '../grammar/notation.js';
import { findPhrases, keyWordsOf } from './phrases.js';
import { MAX_RESULTS } from './rank.js';

/**
 * @typedef {{ phrases: IndexedPhrase[], points: IndexedPoint[] }} CourseIndex
 * @typedef {Answer['results'][number] | PhraseResult | PointResult | { names: Name[] }} AnswerRow
 * @typedef {{ row: AnswerRow, wordsAbove: number }} Placed
 */

/** How many words stand above the other rows, when the query is a word. */
const WORDS_FIRST = 8;
/** And at most how many above a point that the query is. */
const WORDS_BEFORE_EXACT_POINT = 5;

/** Everyday words that are the query stay on top, unless it is written as a pattern. @param {string} query @param {Answer} answer @param {PointResult[]} points */
function wordsAbovePoints(query, { results }, points) {
  if (looksLikePattern(query)) return 0;
  if (!points[0]?.isExact) return WORDS_FIRST;
  const itself = takeWhile(results, ({ whole, common, asTyped }) => whole && common && !asTyped);
  return Math.min(itself.length, WORDS_BEFORE_EXACT_POINT);
}

/** Phrases follow a sentence's words, and lead for English of several words that is no entry. @param {string} query @param {Answer} answer */
function wordsAbovePhrases(query, { results, byWord }) {
  const sentenceLength = findLastIndex(results, (result) => 'asTyped' in result) + 1;
  if (sentenceLength > 0) return sentenceLength;
  if (!/[a-z] +[a-z]/i.test(query)) return WORDS_FIRST;
  // One word in common makes no phrase the answer: "I love you" is not "I'd love to".
  if (byWord) return keyWordsOf(query).length > 1 ? 0 : 1;
  return results[0]?.whole ? WORDS_FIRST : 0;
}

/**
 * A name stands where its sentence has it, or else below the everyday words that the query is and
 * those that lead the list.
 * @param {Answer} answer
 * @returns {Placed[]}
 */
function placedNames({ results, names }) {
  const lastEveryday = findLastIndex(
    results,
    (result, at) => isEverydayWord(result) && (result.whole || at < WORDS_FIRST),
  );
  /** 東京 is an entry, which says all that its name would. @param {Name} name */
  const isEntry = ({ text, uses: [{ kind, readings }, ...others] }) =>
    kind === 'place' &&
    !others.length &&
    readings.length === 1 &&
    results.some((result) => result.headword === text && isEverydayWord(result));
  const byPlace = groupBy(
    names.filter((name) => !isEntry(name)),
    ({ wordsBefore = lastEveryday + 1 }) => wordsBefore,
  );
  return Object.entries(byPlace).map(([at, here]) => ({
    row: { names: here },
    wordsAbove: Number(at),
  }));
}

/** @param {string} query @param {Answer} answer @param {PhraseResult[]} phrases @param {PointResult[]} points */
export function layOut(query, answer, phrases, points) {
  const abovePoints = wordsAbovePoints(query, answer, points);
  const abovePhrases = wordsAbovePhrases(query, answer);
  /** Rows with the same number keep this order. @type {Placed[]} */
  const placed = [
    ...points.map((row) => ({ row, wordsAbove: abovePoints })),
    // A phrase leads if it is the sentence that was typed.
    ...phrases.map((row) => ({ row, wordsAbove: row.isWhole && answer.byWord ? 0 : abovePhrases })),
    ...placedNames(answer),
    ...answer.results.map((row, at) => ({ row, wordsAbove: at })),
  ];
  return sortBy(placed, 'wordsAbove')
    .map(({ row }) => row)
    .slice(0, MAX_RESULTS + points.length);
}

/**
 * An answer's words and names, with the course's phrases and grammar among them.
 * @param {string} query @param {Answer} answer @param {CourseIndex} [index]
 */
export const rowsOf = (query, answer, index = { phrases: [], points: [] }) =>
  layOut(query, answer, findPhrases(index.phrases, query), findPoints(index.points, query));
