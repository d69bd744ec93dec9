/** @import { Level } from '../../../src/core/levels.js' */
/** @import { Course } from '../course/readCourse.js' */
import { kanjiIn } from '../../../src/core/text/japanese.js';

/**
 * @template Word
 * @param {Word[]} words @param {(word: Word) => string} writingOf
 * @returns {Map<string, Word[]>} The words that hold each kanji, in their order.
 */
export function wordsByKanji(words, writingOf) {
  const found = new Map();
  for (const word of words) {
    for (const character of kanjiIn(writingOf(word))) {
      if (!found.has(character)) found.set(character, []);
      found.get(character).push(word);
    }
  }
  return found;
}

/**
 * The level of each kanji that is taught, which is that of its lesson.
 * @param {{ course: Course }} content
 * @returns {Map<string, Level>}
 */
export const kanjiLevels = ({ course }) =>
  new Map(
    course.kanji.lessons.flatMap(({ kanji, level }) =>
      kanji.map((character) => [character, level]),
    ),
  );
