/** @import { BuildLesson } from '../course/arrangeTracks.js' */
/** @import { KanjiLesson } from './readKanjiCourse.js' */

const KANJI_IN_A_PREVIEW = 6;

/** @param {KanjiLesson} lesson @returns {BuildLesson} */
export const toBuildLesson = ({ id, title, kanji }) => ({
  id,
  type: 'kanji',
  title,
  preview: kanji.slice(0, KANJI_IN_A_PREVIEW),
  keys: kanji,
});

/**
 * Puts each kanji lesson after the word lesson that it names.
 * @param {BuildLesson[]} lessons @param {KanjiLesson[]} kanjiLessons
 * @returns {BuildLesson[]}
 */
export const addKanjiLessons = (lessons, kanjiLessons) =>
  lessons.flatMap((lesson) => [
    lesson,
    ...kanjiLessons.filter(({ after }) => after === lesson.id).map(toBuildLesson),
  ]);
