import { itemId } from '../../core/item.js';
import { KANA_LESSONS } from '../../core/kana/kanaLessons.js';
import { percentDone } from '../../core/lessons/lessonProgress.js';
import { tracksFrom } from '../../core/lessons/tracks.js';
import { getLesson, getLessonIds, getLessons } from '../../data/content/lessons.js';
import { getSubjects } from '../../data/content/subjects.js';
import { findInDeck } from '../../data/learner/cards.js';
import { getHalfDoneLessons, getLessonProgress } from '../../data/learner/progress.js';

/**
 * @import { Databases } from '../store/store.js'
 * @import { Lesson } from '../../core/lessons/lesson.js'
 * @import { Track } from '../../core/lessons/tracks.js'
 *
 * @typedef {Omit<Lesson, 'items'> & { size: number, percent: number, isStarted: boolean }} LessonStatus
 */

/** The next lesson is nearly always the first unfinished one, so few are held against the deck. */
const CHECKED_AT_ONCE = 8;

/** @param {Databases['learner']} learner @param {Lesson[]} lessons @returns {Promise<LessonStatus[]>} */
export async function withStatus(learner, lessons) {
  const progress = await getLessonProgress(
    learner,
    lessons.map(({ id }) => id),
  );
  const unfinished = lessons.filter(({ id }) => !progress[id]?.completedAt);
  const deck = await findInDeck(
    learner,
    unfinished.flatMap(({ items }) => items),
  );
  return lessons.map(({ items, ...lesson }) => {
    const inDeck = deck.size ? items.filter((item) => deck.has(itemId(item))).length : 0;
    return {
      ...lesson,
      size: items.length,
      percent: percentDone(progress[lesson.id], { size: items.length, inDeck }),
      isStarted: Boolean(progress[lesson.id]?.furthest),
    };
  });
}

/** @param {Databases} databases @param {Track} track */
export async function readTrack({ content, learner }, track) {
  return { track, lessons: await withStatus(learner, await getLessons(content, track)) };
}

/** @param {string} lessonId */
const findKanaLesson = (lessonId) => KANA_LESSONS.find(({ id }) => id === lessonId);

/** @param {Databases} databases @param {string} lessonId */
export async function readLesson({ content, learner }, lessonId) {
  const lesson = findKanaLesson(lessonId) ?? (await getLesson(content, lessonId));
  if (!lesson) return null;
  const subjects = await getSubjects(content, lesson.items);
  const { position = 0 } = (await getLessonProgress(learner, [lessonId]))[lessonId] ?? {};
  return { lesson, subjects, resumeAt: Math.min(position, subjects.length - 1) };
}

/** @param {Databases} databases @param {Track} target @param {boolean} readsKana */
async function readHalfDoneLesson({ content, learner }, target, readsKana) {
  for (const visit of await getHalfDoneLessons(learner, Date.now())) {
    const kanaLesson = readsKana ? undefined : findKanaLesson(visit.lessonId);
    const lesson = kanaLesson ?? (await getLesson(content, visit.lessonId, target));
    if (!lesson) continue;
    if ((visit.target ?? lesson.track) !== target) return null;
    const [status] = await withStatus(learner, [lesson]);
    if (status.percent < 100) return status;
  }
  return null;
}

/** @param {Databases} databases @param {Track} track */
async function readFirstUnfinished({ content, learner }, track) {
  const ids = await getLessonIds(content, track);
  const progress = await getLessonProgress(learner, ids);
  const first = ids.findIndex((id) => !progress[id]?.completedAt);
  for (let after = first; after >= 0 && after < ids.length; after += CHECKED_AT_ONCE) {
    const lessons = await getLessons(content, track, { after, count: CHECKED_AT_ONCE });
    const next = (await withStatus(learner, lessons)).find(({ percent }) => percent < 100);
    if (next) return next;
  }
  return null;
}

/**
 * The unfinished lesson in which a page was last turned, unless the target has changed since. Else
 * the next kana lesson for a learner who cannot read them, or the first unfinished one from the target on.
 * @param {Databases} databases @param {Track} target
 */
export async function readNextLesson(databases, target, readsKana = true) {
  let next = await readHalfDoneLesson(databases, target, readsKana);
  if (!next && !readsKana) {
    const kana = await withStatus(databases.learner, KANA_LESSONS);
    next = kana.find(({ percent }) => percent < 100) ?? null;
  }
  for (const track of tracksFrom(target)) next ??= await readFirstUnfinished(databases, track);
  return next;
}
