import { percentDone } from '../../core/lessons/lessonProgress.js';
import { blankNotes, countInDeck } from '../../data/learner/lessonsInDeck.js';
import { getFinishedLessons, getHalfDoneLessons } from '../../data/learner/progress.js';

/**
 * @import { Database } from '../../data/database.js'
 * @import { Lesson } from '../../core/lessons/lesson.js'
 *
 * @typedef {Awaited<ReturnType<typeof readCourseProgress>>} CourseProgress
 * @typedef {Omit<Lesson, 'items'> & { size: number, percent: number, isStarted: boolean }} LessonStatus
 */

/** @param {Database} learner */
export async function readCourseProgress(learner) {
  const [finished, halfDone] = await Promise.all([
    getFinishedLessons(learner),
    getHalfDoneLessons(learner, Date.now()),
  ]);
  return { finished, halfDone };
}

/**
 * @param {Database} learner @param {Lesson[]} lessons @param {CourseProgress} progress
 * @param {import('../../data/learner/lessonsInDeck.js').DeckNotes} notes
 * @returns {Promise<LessonStatus[]>}
 */
export async function withStatus(learner, lessons, { finished, halfDone }, notes = blankNotes()) {
  const unfinished = lessons.filter(({ id }) => !finished.has(id));
  await countInDeck(learner, unfinished, notes);
  const pagesRead = new Map(halfDone.map(({ lessonId, furthest }) => [lessonId, furthest]));
  return lessons.map((lesson) => {
    const { items, ...heading } = lesson;
    const size = items.length;
    if (finished.has(lesson.id)) return { ...heading, size, percent: 100, isStarted: true };
    const furthest = pagesRead.get(lesson.id) ?? 0;
    const percent = percentDone({ size, furthest, inDeck: notes.counts.get(lesson) ?? 0 });
    return { ...heading, size, percent, isStarted: furthest > 0 };
  });
}
