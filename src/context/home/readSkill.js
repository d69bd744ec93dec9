import compact from 'lodash/compact.js';
import countBy from 'lodash/countBy.js';
import { isHeard, QUESTION_TYPES } from '../../core/exams/questionTypes.js';
import { weakestType } from '../../core/exams/result.js';
import { latestBySection } from '../../core/plan/sectionResults.js';
import { chooseSkill, chooseText } from '../../core/plan/skills.js';
import { getLesson } from '../../data/content/lessons.js';
import { listReadings } from '../../data/content/readings.js';
import { getReadPractice } from '../../data/learner/articles.js';
import { listExams } from '../../data/learner/exams.js';

/**
 * @import { Skill } from '../../core/plan/skills.js'
 * @import { Databases } from '../store/store.js'
 */

/** @param {Databases} databases @param {Parameters<typeof chooseText>[1]} place @returns {Promise<Skill | undefined>} */
async function readText({ content, learner }, place) {
  const [texts, read] = await Promise.all([listReadings(content), getReadPractice(learner)]);
  const text = chooseText(
    texts.filter(({ id }) => !read.has(id)),
    place,
  );
  return text && { name: 'read', id: text.id, title: text.englishTitle };
}

/** A kana lesson is not in the dictionary, and has nothing to repeat. @param {Databases} databases @param {string} [lessonId] @returns {Promise<Skill | null>} */
async function readListening({ content }, lessonId) {
  const lesson = lessonId ? await getLesson(content, lessonId) : null;
  return lesson && { name: 'listen', lessonId: lesson.id, title: lesson.title };
}

/**
 * @param {Databases} databases @param {import('../../core/lessons/tracks.js').Track} track @param {boolean} hasVoice
 * @returns {Promise<Skill | undefined>}
 */
async function readWeakestType({ learner }, track, hasVoice) {
  const scores = latestBySection(track, await listExams(learner, track)).flatMap(
    (one) => one.scores,
  );
  const type = weakestType(scores.filter((score) => hasVoice || !isHeard(score.type)));
  return type && { name: 'practice', type, title: QUESTION_TYPES[type].name };
}

/**
 * What to read, hear or practise today.
 * @param {Databases} databases
 * @param {object} facts
 * @param {import('../lessons/nextLesson.js').Path} facts.path
 * @param {import('../lessons/lessonStatus.js').LessonStatus | null} facts.lesson The next.
 * @param {number} facts.weakCards
 * @param {boolean} facts.hasVoice
 * @param {{ step: string }[]} facts.lately The steps of the last days.
 */
export async function readSkill(databases, { path, lesson, weakCards, hasVoice, lately }) {
  const lastFinished = [...path.progress.values()].find(({ isFinished }) => isFinished);
  const skills = await Promise.all([
    readWeakestType(databases, path.target, hasVoice),
    weakCards > 0 && /** @type {Skill} */ ({ name: 'revision', cards: weakCards }),
    lesson?.type !== 'kana' &&
      readText(databases, lesson ?? { track: path.target, number: Infinity }),
    hasVoice && readListening(databases, lastFinished?.lessonId ?? lesson?.id),
  ]);
  return chooseSkill(compact(skills), countBy(lately, 'step'));
}
