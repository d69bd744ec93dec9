import { KANA_LESSONS } from '../../core/kana/kanaLessons.js';
import { tracksFrom } from '../../core/lessons/tracks.js';
import { getLesson, getLessonIds, getLessons, getSomeLessons } from '../../data/content/lessons.js';
import { getSubjects } from '../../data/content/subjects.js';
import { recallNotes } from '../../data/learner/lessonsInDeck.js';
import { getLessonPosition } from '../../data/learner/progress.js';
import { readCourseProgress, withStatus } from './lessonStatus.js';

/**
 * @import { Databases } from '../store/store.js'
 * @import { Track } from '../../core/lessons/tracks.js'
 * @import { CourseProgress, LessonStatus } from './lessonStatus.js'
 */

/** The next lesson is nearly always the first unfinished one, so few are held against the deck. */
const CHECKED_AT_ONCE = 4;

/** @param {Databases} databases @param {Track} track */
export async function readTrack({ content, learner }, track) {
  const [lessons, progress, notes] = await Promise.all([
    getLessons(content, track),
    readCourseProgress(learner),
    recallNotes(learner),
  ]);
  return { track, lessons: await withStatus(learner, lessons, progress, notes) };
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

/** @param {LessonStatus[]} lessons */
const firstUnfinished = (lessons) => lessons.find(({ percent }) => percent < 100) ?? null;

/** @param {Databases} databases @param {CourseProgress} progress @param {Track} target @param {boolean} readsKana */
async function readHalfDoneLesson({ content, learner }, progress, target, readsKana) {
  for (const visit of progress.halfDone) {
    const kanaLesson = readsKana ? undefined : findKanaLesson(visit.lessonId);
    const lesson = kanaLesson ?? (await getLesson(content, visit.lessonId, target));
    if (!lesson) continue;
    if ((visit.target ?? lesson.track) !== target) return null;
    const next = firstUnfinished(await withStatus(learner, [lesson], progress));
    if (next) return next;
  }
  return null;
}

/** @param {Databases} databases @param {CourseProgress} progress @param {Track} track */
async function readFirstUnfinished({ content, learner }, progress, track) {
  const ids = await getLessonIds(content, track);
  let after = ids.findIndex((id) => !progress.finished.has(id));
  // Doubling, since a learner who marked a level as known has passed hundreds without finishing them.
  for (let count = CHECKED_AT_ONCE; after >= 0 && after < ids.length; count *= 2) {
    const lessons = await getSomeLessons(content, track, { after, count });
    const next = firstUnfinished(await withStatus(learner, lessons, progress));
    if (next) return next;
    after += count;
  }
  return null;
}

/**
 * The unfinished lesson in which a page was last turned, unless the target has changed since. Else
 * the next kana lesson for a learner who cannot read them, or the first unfinished one from the target on.
 * @param {Databases} databases @param {Track} target
 */
export async function readNextLesson(databases, target, readsKana = true) {
  const progress = await readCourseProgress(databases.learner);
  let next = await readHalfDoneLesson(databases, progress, target, readsKana);
  if (!readsKana)
    next ??= firstUnfinished(await withStatus(databases.learner, KANA_LESSONS, progress));
  for (const track of tracksFrom(target))
    next ??= await readFirstUnfinished(databases, progress, track);
  return next;
}
