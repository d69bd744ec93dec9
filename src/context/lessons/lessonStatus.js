import { itemId } from '../../core/item.js';
import { percentDone } from '../../core/lessons/lessonProgress.js';
import { findInDeck } from '../../data/learner/items.js';
import { getLessonVisits } from '../../data/learner/progress.js';

/**
 * @import { Database } from '../../data/database.js'
 * @import { Lesson } from '../../core/lessons/lesson.js'
 *
 * By the lessons' ids, the latest visit first.
 * @typedef {Map<string, import('../../data/learner/progress.js').LessonVisit>} CourseProgress
 * @typedef {Omit<Lesson, 'items'> & { size: number, percent: number, isStarted: boolean, isSkipped?: boolean }} LessonStatus
 */

/** @param {Database} learner @returns {Promise<CourseProgress>} */
export const readCourseProgress = async (learner) =>
  new Map((await getLessonVisits(learner, Date.now())).map((visit) => [visit.lessonId, visit]));

/**
 * @param {Database} learner @param {Lesson[]} lessons @param {CourseProgress} progress
 * @param {Set<string>} [skipped] By placement. One that has been begun all the same does not count.
 * @returns {Promise<LessonStatus[]>}
 */
export async function withStatus(learner, lessons, progress, skipped) {
  const unfinished = lessons.filter(({ id }) => !progress.get(id)?.isFinished);
  const deck = await findInDeck(
    learner,
    unfinished.flatMap(({ items }) => items),
  );
  return lessons.map(({ items, ...heading }) => {
    const size = items.length;
    const { isFinished = 0, furthest = 0 } = progress.get(heading.id) ?? {};
    if (isFinished) return { ...heading, size, percent: 100, isStarted: true };
    const inDeck = items.filter((item) => deck.has(itemId(item))).length;
    const percent = percentDone({ size, furthest, inDeck });
    const isSkipped = skipped?.has(heading.id) && furthest === 0 && percent < 100;
    return { ...heading, size, percent, isStarted: furthest > 0, isSkipped };
  });
}
