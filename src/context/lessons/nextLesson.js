import chunk from 'lodash/chunk.js';
import { KANA_LESSONS } from '../../core/kana/kanaLessons.js';
import { tracksFrom, tracksUpTo } from '../../core/lessons/tracks.js';
import { getLesson, getLessons } from '../../data/content/lessons.js';
import { getStarts } from '../../data/learner/placement.js';
import { readSkippedLessons } from '../placement/skipped.js';
import { readCourseProgress, withStatus } from './lessonStatus.js';

/**
 * @import { Lesson } from '../../core/lessons/lesson.js'
 * @import { Track } from '../../core/lessons/tracks.js'
 * @import { Databases } from '../store/store.js'
 * @import { CourseProgress } from './lessonStatus.js'
 *
 * The lessons that lead to a target, in order, and what the learner has done of any lesson.
 * @typedef {{ target: Track, lessons: Lesson[], progress: CourseProgress, skipped: Set<string> }} Path
 */

/** The next lesson is nearly always among the first, and a level has thousands of items to look up. */
const LESSONS_A_LOOK = 25;

/**
 * Kana for a learner who cannot read them, and then the target's lessons. After a placement, those
 * from where it starts.
 * @param {Databases} databases @param {Track} target @param {boolean} readsKana
 * @returns {Promise<Path>}
 */
export async function readPath(databases, target, readsKana) {
  const { content, learner } = databases;
  const [progress, starts] = await Promise.all([readCourseProgress(learner), getStarts(learner)]);
  const tracks = tracksUpTo(
    target,
    starts.map(({ track }) => track),
  );
  const [skipped, ofTracks] = await Promise.all([
    readSkippedLessons(databases, starts),
    Promise.all(tracks.map((track) => getLessons(content, track))),
  ]);
  const lessons = ofTracks.flat().filter(({ id }) => !skipped.has(id));
  return { target, progress, skipped, lessons: [...(readsKana ? [] : KANA_LESSONS), ...lessons] };
}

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
 * The half-read lessons that Home may offer, the latest first. One off the path counts only if it was
 * read under this target, and later than any on the path.
 * @param {Databases} databases @param {Path} path
 */
async function readHalfDone({ content }, { target, progress, lessons: ofPath }) {
  const onPath = new Map(ofPath.map((lesson) => [lesson.id, lesson]));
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
 * The lesson that was last left half read, or else the path's first unfinished one.
 * @param {Databases} databases @param {Path} path
 * @param {Lesson[]} [preferred] These go before the rest of the path.
 */
export async function readNextOnPath(databases, path, preferred = []) {
  const halfDone = await readHalfDone(databases, path);
  return firstUnfinished(databases, [...halfDone, ...preferred, ...path.lessons], path.progress);
}

/** The same, but it goes on to the other levels once the path is done. @param {Databases} databases @param {Path} path */
export async function readNextInCourse(databases, path) {
  let next = await readNextOnPath(databases, path);
  for (const track of tracksFrom(path.target).slice(1)) {
    next ??= await firstUnfinished(
      databases,
      (await getLessons(databases.content, track)).filter(({ id }) => !path.skipped.has(id)),
      path.progress,
    );
  }
  return next;
}

/** @param {Databases} databases @param {Track} target */
export const readNextLesson = async (databases, target, readsKana = true) =>
  readNextInCourse(databases, await readPath(databases, target, readsKana));
