/** @import { Course } from '../../course/readCourse.js' */
/** @import { JmdictEntry } from '../../sources/readJmdict.js' */
import _ from 'lodash';
import { plainText } from '../../../../src/core/text/markup.js';
import { readingJudge } from './allowedReadings.js';
import { sentenceFaults } from './checkSentence.js';
import { wordFaults } from './checkWord.js';

const LESSON_SIZE = { fewest: 10, most: 20 };
const LONGEST_TITLE = 28;
/** A sentence that is another's but for its word teaches little. A beginner can stand a few. */
const MOST_WORDS_IN_A_FRAME = 6;

/** @param {Course} course */
function lessonFaults({ wordLessons, phraseLessons }) {
  const lessons = [
    ...wordLessons.map((lesson) => ({ ...lesson, size: lesson.words.length })),
    ...phraseLessons.map((lesson) => ({ ...lesson, level: 'JFT', size: lesson.phrases.length })),
  ];
  const firstOfTheirTitle = _.uniqBy(lessons, ({ level, title }) => `${level} ${title}`);
  return lessons.flatMap((lesson) =>
    [
      !_.inRange(lesson.size, LESSON_SIZE.fewest, LESSON_SIZE.most + 1) &&
        `it has ${lesson.size} rows`,
      lesson.title.length > LONGEST_TITLE && `its title has over ${LONGEST_TITLE} characters`,
      !firstOfTheirTitle.includes(lesson) && `it repeats the title "${lesson.title}"`,
    ].flatMap((fault) => (fault ? `${lesson.place}: ${fault}` : [])),
  );
}

/** @param {Course} course */
function repetitions({ words, phrases }) {
  /** @template {{ place: string }} Row @param {Row[]} rows @param {(row: Row) => string} textOf @param {number} most */
  const repeated = (rows, textOf, most) =>
    [...Map.groupBy(rows, textOf)]
      .filter(([, same]) => same.length > most)
      .map(([text, same]) => `${text} stands at ${_.map(same, 'place').join(', ')}`);
  /** @param {Pick<Course['words'][number], 'words'>} row */
  const sentenceOf = (row) => plainText(row.words.flat());
  return [
    ...repeated(words, sentenceOf, 1),
    ...repeated(phrases, sentenceOf, 1),
    ...repeated(words, ({ sentence }) => sentence.replace(/\{.*\}/, '…'), MOST_WORDS_IN_A_FRAME),
  ];
}

/**
 * Where the course disagrees with JMdict or breaks its own rules.
 * @param {Course} course
 * @param {JmdictEntry[]} jmdictEntries
 * @returns {string[]}
 */
export function checkCourse(course, jmdictEntries) {
  const entries = new Map(jmdictEntries.map((entry) => [entry.id, entry]));
  const isAllowed = readingJudge(jmdictEntries);
  /** @param {string} place @param {string[]} faults */
  const at = (place, faults) => faults.map((fault) => `${place}: ${fault}`);
  return [
    ...course.words.flatMap((word) => at(word.place, wordFaults(word, entries.get(word.id)))),
    ...[...course.words, ...course.phrases].flatMap(({ place, words }) =>
      at(place, sentenceFaults(words, isAllowed)),
    ),
    ...repetitions(course),
    ...lessonFaults(course),
    ...course.phraseLessons
      .filter(({ id }) => !course.jftLessonIds.includes(id))
      .map(({ id }) => `jft.tsv lacks ${id}, which no other track lists`),
  ];
}
