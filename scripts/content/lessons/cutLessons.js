/** @import { Lesson } from '../../../src/data/lessons.js' */
/** @import { LoadedContent } from '../loadEntries.js' */
/** @import { BuildEntry } from '../mergeEntries.js' */
import _ from 'lodash';
import { LEVELS } from '../../../src/core/levels.js';
import { lessonTitler } from './lessonTitler.js';
import { usefulnessMeasure } from './usefulness.js';

export const LESSON_SIZE = { fewest: 10, most: 20 };
const AIMED_AT = (LESSON_SIZE.fewest + LESSON_SIZE.most) / 2;
const WORDS_IN_A_PREVIEW = 4;

/**
 * Splits into runs of nearly equal length, so that the last lesson is no short remainder.
 * @template T
 * @param {T[]} words
 */
function splitEvenly(words) {
  const count = Math.max(
    Math.round(words.length / AIMED_AT),
    Math.ceil(words.length / LESSON_SIZE.most),
  );
  /** @param {number} index */
  const startOf = (index) => Math.floor((index * words.length) / count);
  return _.times(count, (index) => words.slice(startOf(index), startOf(index + 1)));
}

/**
 * Every level's lessons: N5 is the course, and the others are cut from the lists.
 * @param {Pick<LoadedContent, 'course' | 'entries' | 'listed' | 'wordCounts' | 'tokenize'>} content
 * @returns {Lesson[]}
 */
export function cutLessons({ course, entries, listed, wordCounts, tokenize }) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  /** @param {{ id: number }[]} words */
  const entriesOf = (words) =>
    words.map(({ id }) => /** @type {BuildEntry} */ (entriesById.get(id)));
  /** @param {{ id: number }[]} words @param {{ headword: string }[]} shownFirst */
  const contents = (words, shownFirst = []) => ({
    preview: _.map(_.union(shownFirst, entriesOf(words)), 'headword')
      .slice(0, WORDS_IN_A_PREVIEW)
      .join('、'),
    entryIds: words.map(({ id }) => id),
  });

  const taught = new Set(course.flatMap(({ words }) => words.map(({ id }) => id)));
  const listedWords = [...listed.values()];
  const usefulness = usefulnessMeasure(listedWords, wordCounts, tokenize);

  return LEVELS.flatMap((level) => {
    if (level === 'N5') {
      return course.map(({ id, title, words }, index) => {
        return /** @type {Lesson} */ ({ id, level, number: index + 1, title, ...contents(words) });
      });
    }
    const untaught = listedWords.filter((word) => word.level === level && !taught.has(word.id));
    const titleFor = lessonTitler();
    return splitEvenly(_.orderBy(untaught, [usefulness, 'id'], ['desc', 'asc'])).map(
      (words, index) => {
        const { title, namedAfter } = titleFor(entriesOf(words));
        const number = index + 1;
        return {
          id: `${level.toLowerCase()}-${number}`,
          level,
          number,
          title,
          ...contents(words, namedAfter),
        };
      },
    );
  });
}
