/** @import { Course } from '../../course/readCourse.js' */
/** @import { JmdictEntry } from '../../sources/readJmdict.js' */
/** @import { Characters } from '../../sources/readSources.js' */
/** @import { WrittenKanji } from '../readKanjiCourse.js' */
import _ from 'lodash';
import { kanjiLessonFaults } from './checkLessons.js';
import { partDoubts, partFaults, tableFaults } from './checkParts.js';
import { readingChecker } from './checkReadings.js';

const MOST_MEANINGS = 3;
/** An aid may bend its keyword's ending: "carry" as "carries". */
const LETTERS_OF_AN_ENDING = 1;

/** @param {WrittenKanji} page */
function lacksKeyword({ meanings: [keyword], aid }) {
  const stem = (/** @type {string} */ word) =>
    word.length > 3 ? word.slice(0, -LETTERS_OF_AN_ENDING) : word;
  const text = aid.toLowerCase();
  return !_.words(keyword.toLowerCase()).every((word) => text.includes(stem(word)));
}

/**
 * Holds the written kanji against the sources. A fault is wrong for certain, and a doubt wants a reader.
 * @param {Course} course @param {JmdictEntry[]} entries @param {Characters} characters
 */
export async function checkKanji(course, entries, characters) {
  const { pages, parts } = course.kanji;
  const checkReadings = readingChecker(course, entries, characters.kanji);
  const found = [...pages.values()].map((page) => {
    const readings = checkReadings(page);
    const faults = [
      page.meanings.length > MOST_MEANINGS && `it has over ${MOST_MEANINGS} meanings`,
      ...readings.faults,
      ...partFaults(page, parts),
    ];
    const doubts = [
      lacksKeyword(page) && `the aid lacks the keyword "${page.meanings[0]}"`,
      ...readings.doubts,
      ...partDoubts(page, parts, characters.drawings),
    ];
    return _.mapValues({ faults, doubts }, (notes) =>
      _.compact(notes).map((note) => `${page.place}: ${page.character}: ${note}`),
    );
  });
  return {
    faults: [
      ...(await tableFaults(parts)),
      ..._.flatMap(found, 'faults'),
      ...kanjiLessonFaults(course, characters),
    ],
    doubts: _.flatMap(found, 'doubts'),
  };
}
