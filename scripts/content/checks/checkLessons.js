/** @import { Lesson } from '../../../src/data/lessons.js' */
import _ from 'lodash';
import { LESSON_SIZE } from '../lessons/cutLessons.js';

/**
 * Lessons of the wrong size or with another's title, and listed words not taught exactly once.
 * @param {Lesson[]} lessons
 * @param {number[]} listedIds
 * @returns {string[]}
 */
export function checkLessons(lessons, listedIds) {
  const timesTaught = _.countBy(lessons.flatMap(({ entryIds }) => entryIds));
  const firstOfTheirTitle = _.uniqBy(lessons, ({ level, title }) => `${level} ${title}`);
  return [
    ...lessons
      .filter(
        ({ entryIds }) => !_.inRange(entryIds.length, LESSON_SIZE.fewest, LESSON_SIZE.most + 1),
      )
      .map(({ id, entryIds }) => `lesson ${id} has ${entryIds.length} words`),
    ..._.difference(lessons, firstOfTheirTitle).map(
      ({ id, title }) => `lesson ${id} repeats the title "${title}"`,
    ),
    ...listedIds
      .filter((id) => timesTaught[id] !== 1)
      .map((id) => `word ${id} is in ${timesTaught[id] ?? 0} lessons`),
  ];
}
