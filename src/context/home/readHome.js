import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { shiftDay } from '../../core/days.js';
import { outlookOf } from '../../core/plan/examPlan.js';
import { sittingOfDay } from '../../core/plan/papers.js';
import { SKILL_NAMES } from '../../core/plan/skills.js';
import { catchUpPlan } from '../../core/review/backlog.js';
import { getCardsOfDay, getSteps } from '../../data/learner/daySteps.js';
import { getPlan, getSatSections } from '../../data/learner/plans.js';
import { countNewCards } from '../../data/learner/queue.js';
import { readForecast } from '../deck/deckReads.js';
import { readNextInCourse, readNextOnPath, readPath } from '../lessons/nextLesson.js';
import { readWorkLeft } from '../plan/planReads.js';
import { readWeakCards } from '../tests/roundReads.js';
import { readSkill } from './readSkill.js';

/**
 * @import { Path } from '../lessons/nextLesson.js'
 * @import { Databases } from '../store/store.js'
 *
 * @typedef {import('../plan/planReads.js').Student & { newPerDay: number, hasVoice: boolean, hasBacklog: boolean }} Asked
 * @typedef {Awaited<ReturnType<typeof readHome>>} Home
 */

/** Skills take turns by how often each was done in so many days. */
const DAYS_OF_TURNS = 7;

/**
 * A candidate's lessons end with the target's. Where they cannot all fit, each day opens with grammar,
 * which has few cards and much of the exam.
 * @param {Databases} databases @param {Path} path @param {Asked} asked
 * @param {import('../../core/plan/examPlan.js').Plan} plan @param {number} lessonsDone
 */
async function readCandidate(databases, path, asked, plan, lessonsDone) {
  const { targetLevel, today, ways } = asked;
  const [work, sat] = await Promise.all([
    readWorkLeft(databases, path, ways),
    getSatSections(databases.learner, targetLevel),
  ]);
  const outlook = outlookOf(plan, work, asked);
  const opensWithGrammar = outlook.share < 1 && lessonsDone === 0;
  const next = await readNextOnPath(
    databases,
    path,
    path.lessons.filter(({ type }) => opensWithGrammar && ['kana', 'grammar'].includes(type)),
  );
  return {
    plan: { ...plan, ...outlook },
    lesson: outlook.daysLeft > 0 ? next : null,
    section: sittingOfDay(targetLevel, sat, { ...outlook, today }),
  };
}

/** @param {Databases} databases @param {Asked} asked @param {number} reviewed */
async function readCatchUpSize(databases, { today, ways }, reviewed) {
  const [due, ...coming] = await readForecast(databases, { day: today, ways });
  return catchUpPlan(due + reviewed, coming).size;
}

/**
 * All that Home needs besides the queue's counts. `stepsOf` makes the day's steps of the two.
 * @param {Databases} databases @param {Asked} asked
 */
export async function readHome(databases, asked) {
  const { learner } = databases;
  const { targetLevel, readsKana, today, hasVoice, hasBacklog } = asked;
  const [path, stored, cards, waiting, steps, { length: weakCards }] = await Promise.all([
    readPath(databases, targetLevel, readsKana),
    getPlan(learner, targetLevel, today),
    getCardsOfDay(learner, today),
    countNewCards(learner),
    getSteps(learner, shiftDay(today, -DAYS_OF_TURNS), today),
    readWeakCards(databases, today),
  ]);
  const [todays, lately] = partition(steps, { day: today });
  /** @param {string} name */
  const timesDone = (name) => sumBy(todays, ({ step, times }) => (step === name ? times : 0));
  const lessonsDone = timesDone('lesson');
  const { plan, lesson, section } = stored
    ? await readCandidate(databases, path, asked, stored, lessonsDone)
    : { plan: null, lesson: await readNextInCourse(databases, path), section: null };

  const isPutOff = timesDone('skipped') > 0;
  const skillDone = SKILL_NAMES.find(timesDone);
  const skillToDo =
    skillDone || section || isPutOff
      ? null
      : await readSkill(databases, { path, lesson, weakCards, hasVoice, lately });
  return {
    ...{ ...cards, waiting, lessonsDone, lesson, plan, weakCards, skillDone, skillToDo },
    section: isPutOff && !section?.isDone ? null : section,
    skill: skillDone || skillToDo ? { isDone: !skillToDo } : null,
    minutes: plan?.minutes ?? null,
    catchUpSize:
      hasBacklog && !plan ? await readCatchUpSize(databases, asked, cards.reviewed) : null,
  };
}
