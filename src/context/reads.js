// What each screen reads, for `useRead`.
import { wordFromFace } from '../core/cardFace.js';
import { levelsFrom, percentDone } from '../core/lessonProgress.js';
import { getCard } from '../data/learner/cards.js';
import { getLessonProgress, getOpenLessonId } from '../data/learner/progress.js';
import { getAccuracy } from '../data/learner/reviews.js';
import { getLesson, getLessons } from '../data/lessons.js';
import { searchDictionary } from '../data/search.js';
import { getWords } from '../data/words.js';

/**
 * @import { Databases } from './store.js'
 * @import { Lesson } from '../data/lessons.js'
 * @import { Level } from '../core/levels.js'
 *
 * @typedef {Lesson & { percent: number, isStarted: boolean, previewWords: string[] }} LessonStatus
 */

/** @param {Databases['learner']} learner @param {Lesson[]} lessons @returns {Promise<LessonStatus[]>} */
async function withStatus(learner, lessons) {
  const progress = await getLessonProgress(
    learner,
    lessons.map(({ id }) => id),
  );
  return lessons.map((lesson) => ({
    ...lesson,
    percent: percentDone(progress[lesson.id], lesson.entryIds.length),
    isStarted: lesson.id in progress,
    previewWords: lesson.preview.split('、'),
  }));
}

/** @param {Databases} databases @param {string} text */
export const readSearch = async ({ content }, text) => ({
  text,
  results: await searchDictionary(content, text),
});

/** @param {Databases} databases @param {number} entryId */
export async function readWord({ content, learner }, entryId) {
  const [[word], card] = await Promise.all([
    getWords(content, [entryId]),
    getCard(learner, entryId),
  ]);
  return { word: word ?? (card && wordFromFace(card)), card, isInDictionary: word !== undefined };
}

/** @param {Databases} databases @param {Level} level */
export async function readLevel({ content, learner }, level) {
  return { level, lessons: await withStatus(learner, await getLessons(content, level)) };
}

/** @param {Databases} databases @param {string} lessonId */
export async function readLesson({ content, learner }, lessonId) {
  const lesson = await getLesson(content, lessonId);
  if (!lesson) return null;
  const words = await getWords(content, lesson.entryIds);
  const { position = 0 } = (await getLessonProgress(learner, [lessonId]))[lessonId] ?? {};
  return { lesson, words, resumeAt: Math.min(position, words.length - 1) };
}

/**
 * The lesson left open, or else the first unfinished one from the target level on.
 * @param {Databases} databases @param {Level} target
 */
export async function readNextLesson(databases, target) {
  const openId = await getOpenLessonId(databases.learner);
  const open = openId === null ? null : await getLesson(databases.content, openId);
  if (open) return (await withStatus(databases.learner, [open]))[0];
  for (const level of levelsFrom(target)) {
    const next = (await readLevel(databases, level)).lessons.find(({ percent }) => percent < 100);
    if (next) return next;
  }
  return null;
}

/** @param {Databases} databases @param {string} today */
export const readAccuracy = ({ learner }, today) => getAccuracy(learner, today);
