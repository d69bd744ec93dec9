// What each screen reads, for `useRead`.
import keyBy from 'lodash/keyBy.js';
import { wordFromFace } from '../core/cardFace.js';
import { levelsFrom, openLessonId, percentDone } from '../core/lessonProgress.js';
import { getCard } from '../data/learner/cards.js';
import { getLessonProgress } from '../data/learner/progress.js';
import { getAccuracy } from '../data/learner/reviews.js';
import { getLesson, getLessons } from '../data/lessons.js';
import { searchDictionary } from '../data/search.js';
import { getWords } from '../data/words.js';

/**
 * @import { Databases } from './store.js'
 * @import { Lesson } from '../data/lessons.js'
 * @import { Level } from '../core/levels.js'
 * @import { LessonProgress } from '../core/lessonProgress.js'
 *
 * @typedef {Lesson & { percent: number, isStarted: boolean, previewWords: string[] }} LessonStatus
 */

/** @param {Lesson} lesson @param {LessonProgress | undefined} progress @returns {LessonStatus} */
const withStatus = (lesson, progress) => ({
  ...lesson,
  percent: percentDone(progress, lesson.entryIds.length),
  isStarted: progress !== undefined,
  previewWords: lesson.preview.split('、'),
});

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
  const [lessons, progress] = await Promise.all([
    getLessons(content, level),
    getLessonProgress(learner),
  ]);
  const byLesson = keyBy(progress, 'lessonId');
  return { level, lessons: lessons.map((lesson) => withStatus(lesson, byLesson[lesson.id])) };
}

/** @param {Databases} databases @param {string} lessonId */
export async function readLesson({ content, learner }, lessonId) {
  const lesson = await getLesson(content, lessonId);
  if (!lesson) return null;
  const [words, progress] = await Promise.all([
    getWords(content, lesson.entryIds),
    getLessonProgress(learner),
  ]);
  const { position = 0 } = progress.find((row) => row.lessonId === lessonId) ?? {};
  return { lesson, words, resumeAt: Math.min(position, words.length - 1) };
}

/**
 * The lesson left open, or else the first unfinished one from the target level on.
 * @param {Databases} databases @param {Level} target
 */
export async function readNextLesson({ content, learner }, target) {
  const progress = await getLessonProgress(learner);
  const byLesson = keyBy(progress, 'lessonId');
  const openId = openLessonId(progress);
  const open = openId === null ? null : await getLesson(content, openId);
  if (open) return withStatus(open, byLesson[open.id]);
  for (const level of levelsFrom(target)) {
    const next = (await getLessons(content, level)).find(({ id }) => !byLesson[id]?.completedAt);
    if (next) return withStatus(next, byLesson[next.id]);
  }
  return null;
}

/** @param {Databases} databases @param {string} today */
export const readAccuracy = ({ learner }, today) => getAccuracy(learner, today);
