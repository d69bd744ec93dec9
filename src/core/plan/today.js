import compact from 'lodash/compact.js';
import { cardsReady, isDeckEmpty } from '../review/queue.js';
import { minutesWithSection } from './examPlan.js';
import { A_CARD, A_GRADE, A_LESSON, A_SKILL } from './minutes.js';

/**
 * @import { QueueCounts } from '../review/queue.js'
 *
 * What has been done today, and what could be.
 * @typedef {object} Day
 * @property {number} grades
 * @property {number} reviewed Cards that were begun before today.
 * @property {number} begun New cards.
 * @property {number} waiting New cards that have not been begun, within the limit or past it.
 * @property {number} lessonsDone
 * @property {{ type: import('../lessons/lesson.js').Lesson['type'], isStarted: boolean } | null} lesson The next.
 * @property {{ minutes: number, isDone: boolean } | null} section Of a paper.
 * @property {{ isDone: boolean } | null} skill
 * @property {number | null} minutes What the plan promised, where there is one.
 * @property {number | null} catchUpSize Without a plan, how much of a backlog makes a day.
 *
 * A step that is `held` is not for today. `size` is how many cards it takes.
 * @typedef {object} Step
 * @property {'review' | 'lesson' | 'new' | 'section' | 'skill'} name
 * @property {'todo' | 'done' | 'held'} state
 * @property {number} [size]
 */

/** After missed days, a day may run this much over what was promised. The rest waits. */
const STRETCH = 1.15;

/** Fewer than this are not worth calling the learner back for, on a day that is full. */
const FEWEST_CARDS = 10;

/** The size of a catch-up creeps up as its own cards fall due again, so most of it counts as all. */
const ENOUGH_OF_A_CATCH_UP = 0.8;

const KANA_LESSONS_A_DAY = 2;

/** A section's minutes are set aside whether or not it has been sat yet. @param {Day} day */
function minutesLeft({ minutes, section, skill, grades, lessonsDone }, stretch = STRETCH) {
  if (minutes === null) return Infinity;
  const promised = section ? minutesWithSection(minutes, section.minutes) : minutes;
  const spent = grades * A_GRADE + lessonsDone * A_LESSON + (skill?.isDone ? A_SKILL : 0);
  return stretch * promised - spent - (section?.minutes ?? 0);
}

/** How many cards Review should take now. Where some that are due must wait, new ones do too. @param {Day} day @param {QueueCounts} counts */
function cardsForNow(day, counts) {
  const { catchUpSize, reviewed } = day;
  if (catchUpSize !== null && reviewed >= ENOUGH_OF_A_CATCH_UP * catchUpSize) return 0;
  const fitting = Math.floor(minutesLeft(day) / A_CARD);
  if (counts.due === 0 || counts.due <= fitting) return cardsReady(counts);
  return fitting < FEWEST_CARDS ? 0 : fitting;
}

/** A lesson is wanted while the cards that wait cannot fill the day's limit. @param {Day} day @param {QueueCounts} counts */
function isLessonWanted({ lesson, lessonsDone, waiting, begun }, counts) {
  if (!lesson) return false;
  if (lesson.type === 'kana') return lessonsDone < KANA_LESSONS_A_DAY;
  return waiting < counts.newPerDay - begun || (isDeckEmpty(counts) && lessonsDone === 0);
}

/** @param {Step['name']} name @param {{ isToDo: boolean, isDone: boolean, size?: number }} facts @returns {Step} */
const step = (name, { isToDo, isDone, size }) => ({
  name,
  state: isToDo ? 'todo' : isDone ? 'done' : 'held',
  size,
});

/**
 * The day's steps in order. On a day that cannot hold them all, a paper comes first, then reviews,
 * then the lesson, and the skill last.
 * @param {Day} day @param {QueueCounts} counts
 * @returns {Step[]}
 */
export function stepsOf(day, counts) {
  const { lesson, section, skill } = day;
  const size = cardsForNow(day, counts);
  const afterCards = minutesLeft(day) - size * A_CARD;
  const isBehind = size < counts.due || day.catchUpSize !== null;
  const takesLesson = !isBehind && afterCards >= A_LESSON && isLessonWanted(day, counts);
  // Only what the date depends on may stretch the day.
  const afterLesson = minutesLeft(day, 1) - size * A_CARD - (takesLesson ? A_LESSON : 0);
  const bringsCards = takesLesson && lesson?.type !== 'kana' && counts.newPerDay > day.begun;
  const hasNew = !isBehind && counts.newAvailable > 0;
  const takesSkill = skill !== null && !skill.isDone && afterLesson >= A_SKILL;
  return compact([
    (counts.due > 0 || day.reviewed > 0) &&
      step('review', { isToDo: counts.due > 0 && size > 0, isDone: true, size }),
    (lesson || day.lessonsDone > 0) &&
      step('lesson', { isToDo: takesLesson, isDone: day.lessonsDone > 0 }),
    (hasNew || bringsCards || day.begun > 0) &&
      step('new', { isToDo: hasNew || bringsCards, isDone: true, size }),
    section && step('section', { isToDo: !section.isDone, isDone: true }),
    (takesSkill || skill?.isDone) && step('skill', { isToDo: takesSkill, isDone: true }),
  ]);
}

/** The one that Home's button takes. Undefined once the day is done. @param {Step[]} steps */
export const nextStep = (steps) => steps.find(({ state }) => state === 'todo');

/** Whether more cards wait than today and tomorrow will begin. @param {Day} day @param {QueueCounts} counts */
export const doManyWait = ({ waiting }, { newAvailable, newPerDay }) =>
  waiting > newAvailable + newPerDay;
