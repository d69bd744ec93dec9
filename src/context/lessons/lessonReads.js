import { KANA_LESSONS } from '../../core/kana/kanaLessons.js';
import { getLesson, getLessons } from '../../data/content/lessons.js';
import { getSubjects } from '../../data/content/subjects.js';
import { getLessonPosition } from '../../data/learner/progress.js';
import { readCourseProgress, withStatus } from './lessonStatus.js';

/**
 * @import { Databases } from '../store/store.js'
 * @import { Track } from '../../core/lessons/tracks.js'
 */

/** @param {Databases} databases @param {Track} track */
export async function readTrack({ content, learner }, track) {
  const [lessons, progress] = await Promise.all([
    getLessons(content, track),
    readCourseProgress(learner),
  ]);
  return { track, lessons: await withStatus(learner, lessons, progress) };
}

/** @param {string} lessonId */
const findKanaLesson = (lessonId) => KANA_LESSONS.find(({ id }) => id === lessonId);

/** @param {Databases} databases @param {string} lessonId */
export async function readLesson({ content, learner }, lessonId) {
  const lesson = findKanaLesson(lessonId) ?? (await getLesson(content, lessonId));
  if (!lesson) return null;
  const [subjects, position] = await Promise.all([
    getSubjects(content, lesson.items),
    getLessonPosition(learner, lessonId),
  ]);
  return { lesson, subjects, resumeAt: Math.min(position, subjects.length - 1) };
}
