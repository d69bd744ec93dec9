import chunk from 'lodash/chunk.js';
import { KANA_LESSONS } from '../../core/kana/kanaLessons.js';
import { tracksFrom } from '../../core/lessons/tracks.js';
import { getLesson, getLessons } from '../../data/content/lessons.js';
import { readCourseProgress, withStatus } from './lessonStatus.js';

/**
 * @import { Lesson } from '../../core/lessons/lesson.js'
 * @import { Track } from '../../core/lessons/tracks.js'
 * @import { Databases } from '../store/store.js'
 * @import { CourseProgress } from './lessonStatus.js'
 */

/** The next lesson is nearly always among the first, and a level has thousands of items to look up. */
const LESSONS_A_LOOK = 25;

/** @param {Databases} databases @param {Lesson[]} lessons @param {CourseProgress} progress */
async function firstUnfinished({ learner }, lessons, progress) {
  const unfinished = lessons.filter(({ id }) => !progress.get(id)?.isFinished);
  for (const some of chunk(unfinished, LESSONS_A_LOOK)) {
    const next = (await withStatus(learner, some, progress)).find(({ percent }) => percent < 100);
    if (next) return next;
  }
  return null;
}

/**
 * The half-read lessons that Home may offer, the latest first. One of another level counts only if
 * it was read under this target, and later than any of the target's own.
 * @param {Databases} databases @param {CourseProgress} progress
 * @param {Track} target @param {Lesson[]} path The target's own lessons.
 */
async function readHalfDone({ content }, progress, target, path) {
  const onPath = new Map(path.map((lesson) => [lesson.id, lesson]));
  const lessons = [];
  let isBackOnPath = false;
  for (const visit of progress.values()) {
    isBackOnPath ||= onPath.has(visit.lessonId);
    if (visit.isFinished || visit.furthest === 0) continue;
    const isDetour = !isBackOnPath && visit.target === target;
    const lesson = isDetour ? await getLesson(content, visit.lessonId) : onPath.get(visit.lessonId);
    if (lesson) lessons.push(lesson);
  }
  return lessons;
}

/**
 * The lesson that was last left half read. Else the next kana lesson for a learner who cannot read
 * them, or the first unfinished one from the target on.
 * @param {Databases} databases @param {Track} target
 */
export async function readNextLesson(databases, target, readsKana = true) {
  const { content, learner } = databases;
  const progress = await readCourseProgress(learner);
  const path = [...(readsKana ? [] : KANA_LESSONS), ...(await getLessons(content, target))];
  const halfDone = await readHalfDone(databases, progress, target, path);
  let next = await firstUnfinished(databases, [...halfDone, ...path], progress);
  for (const track of tracksFrom(target).slice(1)) {
    next ??= await firstUnfinished(databases, await getLessons(content, track), progress);
  }
  return next;
}
