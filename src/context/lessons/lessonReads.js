import filter from 'lodash/filter.js';
import minBy from 'lodash/minBy.js';
import { KANA_LESSONS } from '../../core/kana/kanaLessons.js';
import { isBehind } from '../../core/lessons/units.js';
import { getLesson, getLessons } from '../../data/content/lessons.js';
import { getSubjects } from '../../data/content/subjects.js';
import { getLessonPosition } from '../../data/learner/progress.js';
import { readSkippedLessons } from '../placement/skipped.js';
import { readCourseProgress, withStatus } from './lessonStatus.js';

/**
 * @import { Databases } from '../store/store.js'
 * @import { Track } from '../../core/lessons/tracks.js'
 */

/** A track's lessons, and which of them comes next. @param {Databases} databases @param {Track} track */
export async function readTrack(databases, track) {
  const { content, learner } = databases;
  const [all, progress, skipped] = await Promise.all([
    getLessons(content, track),
    readCourseProgress(learner),
    readSkippedLessons(databases),
  ]);
  const lessons = await withStatus(learner, all, progress, skipped);
  const open = lessons.filter((lesson) => !isBehind(lesson));
  const latestFirst = [...progress.keys()];
  const halfRead = minBy(filter(open, 'isStarted'), ({ id }) => latestFirst.indexOf(id));
  return { track, lessons, nextId: (halfRead ?? open.at(0))?.id };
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
