/** @import { Random } from '../../../src/core/tests/question.js' */
/** @import { Course } from '../course/readCourse.js' */
import _ from 'lodash';
import { firstFoils } from '../../../src/core/tests/foils.js';
import { shuffled } from '../../../src/core/tests/question.js';

/** Whether it is said, heard or seen. @param {{ when: string }} phrase */
export const useOf = ({ when }) => when.split(' ')[1];

/**
 * Three wrong options for each phrase: those of its lesson that are met in the same way, and then
 * those of other lessons, with a question beside a question where there are enough.
 * @param {Course['phraseLessons']} lessons
 * @param {string[][]} closePhrases Groups of ids that could stand in for one another.
 * @param {Random} random
 */
export function phraseFoils(lessons, closePhrases, random) {
  const phrases = lessons.flatMap(({ id: lesson, phrases }) =>
    phrases.map((phrase) => ({ ...phrase, lesson, headword: phrase.phrase, reading: '' })),
  );
  return phrases.flatMap((phrase) => {
    const close = closePhrases.filter((ids) => ids.includes(phrase.id)).flat();
    const candidates = _.sortBy(
      shuffled(phrases, random).filter(
        (other) => useOf(other) === useOf(phrase) && !close.includes(other.id),
      ),
      (other) => other.lesson !== phrase.lesson,
      (other) => other.phrase.endsWith('？') !== phrase.phrase.endsWith('？'),
    );
    const foils = firstFoils(phrase, candidates);
    return foils ? [{ phrase, foils }] : [];
  });
}
