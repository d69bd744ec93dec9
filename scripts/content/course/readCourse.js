/** @import { Level } from '../../../src/core/levels.js' */
/** @import { CourseWord } from './readWordLesson.js' */
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { LEVELS } from '../../../src/core/levels.js';
import { readKanjiCourse } from '../kanji/readKanjiCourse.js';
import { readPhraseLesson } from './readPhraseLesson.js';
import { faultAt, onceOnly, readTable } from './readTable.js';
import { readEntryNumber, readWordLesson } from './readWordLesson.js';

/** @typedef {ReturnType<typeof readCourse>} Course */

/** Like every path of the build, relative to the project's root. */
export const CONTENT_DIR = 'content';

const LESSON_FILE = /^\d+-([a-z0-9-]+)\.tsv$/;

/**
 * A folder's lessons, in teaching order.
 * @template Lesson
 * @param {string} dir
 * @param {string} folder
 * @param {(path: string) => Lesson} read
 */
export function readLessons(dir, folder, read) {
  const names = existsSync(join(dir, folder)) ? readdirSync(join(dir, folder)) : [];
  return names
    .filter((name) => name.endsWith('.tsv') && !name.startsWith('.'))
    .sort(new Intl.Collator('en', { numeric: true }).compare)
    .map((name) => {
      const place = join(dir, folder, name);
      const slug = name.match(LESSON_FILE)?.[1];
      if (!slug) throw faultAt(place, 'a lesson file is named like 01-greetings.tsv.');
      // Learners have progress under ids such as n3-12, for lessons that held other words.
      if (/^\d+$/.test(slug)) throw faultAt(place, 'a slug of digits alone is a retired id.');
      return { id: `${folder}-${slug}`, place, ...read(place) };
    });
}

/** @param {string} dir @param {{ id: string }[]} lessons @returns {string[]} Lesson ids, in order. */
function readJftTrack(dir, lessons) {
  const once = onceOnly();
  return readTable(join(dir, 'jft.tsv'), ['lesson']).rows.map(({ lesson, place }) => {
    if (!lessons.some(({ id }) => id === lesson)) throw faultAt(place, `no lesson is ${lesson}.`);
    once(lesson, place);
    return lesson;
  });
}

/** @param {string} dir @param {CourseWord[]} words @returns {Map<number, string>} OpenMoji codes. */
function readPictures(dir, words) {
  const once = onceOnly();
  const writings = new Map(words.map(({ id, writing }) => [id, writing]));
  const { rows } = readTable(join(dir, 'pictures.tsv'), ['id', 'writing', 'code']);
  return new Map(
    rows.map(({ writing, code, place, ...row }) => {
      const id = readEntryNumber(row.id, place);
      if (writings.get(id) !== writing)
        throw faultAt(place, `the course has no ${writing} (${id}).`);
      once(id, place);
      return [id, code];
    }),
  );
}

/**
 * Reads our own course. content/README.md describes its files.
 * @param {string} dir
 */
export function readCourse(dir) {
  const wordLessons = LEVELS.flatMap((level) =>
    readLessons(dir, level.toLowerCase(), readWordLesson).map((lesson) => ({ ...lesson, level })),
  );
  const phraseLessons = readLessons(dir, 'phrases', readPhraseLesson);
  const lessons = [...wordLessons, ...phraseLessons];
  /** @type {(CourseWord & { level: Level })[]} */
  const words = wordLessons.flatMap(({ words, level }) =>
    words.map((word) => ({ ...word, level })),
  );
  const phrases = phraseLessons.flatMap((lesson) => lesson.phrases);
  for (const rows of [lessons, words, phrases]) {
    const once = onceOnly();
    for (const { id, place } of rows) once(id, place);
  }
  const kanji = readKanjiCourse(dir, wordLessons);
  return {
    wordLessons,
    phraseLessons,
    words,
    phrases,
    kanji,
    jftLessonIds: readJftTrack(dir, [...lessons, ...kanji.lessons]),
    pictures: readPictures(dir, words),
  };
}
