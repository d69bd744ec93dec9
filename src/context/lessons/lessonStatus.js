import { itemId } from '../../core/item.js';
import { percentDone } from '../../core/lessons/lessonProgress.js';
import { findCourseItemsInDeck } from '../../data/learner/cards.js';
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
 * @returns {Promise<LessonStatus[]>}
 */
export async function withStatus(learner, lessons, { finished, halfDone }) {
  const deck = await findCourseItemsInDeck(
    learner,
    lessons.flatMap(({ id, items }) => (finished.has(id) ? [] : items)),
  );
  const pagesRead = new Map(halfDone.map(({ lessonId, furthest }) => [lessonId, furthest]));
  return lessons.map(({ items, ...lesson }) => {
    const size = items.length;
    if (finished.has(lesson.id)) return { ...lesson, size, percent: 100, isStarted: true };
    const furthest = pagesRead.get(lesson.id) ?? 0;
    const inDeck = items.filter((item) => deck.has(itemId(item))).length;
    return {
      ...lesson,
      size,
      percent: percentDone({ size, furthest, inDeck }),
      isStarted: furthest > 0,
    };
  });
}
