/** @import { Database } from '../../src/data/database.js' */
/** @import { Exam } from '../../src/core/exams/sitting.js' */
/** @import { Level } from '../../src/core/levels.js' */
import _ from 'lodash';
import { readHome } from '../../src/context/home/readHome.js';
import { readPath } from '../../src/context/lessons/nextLesson.js';
import { offerOf, readPlanning, readWorkLeft } from '../../src/context/plan/planReads.js';
import { dayOf, daysBetween, shiftDay, startOfDay } from '../../src/core/days.js';
import { MINUTE_MS, openSections, questionsOf } from '../../src/core/exams/sitting.js';
import { minutesWithSection } from '../../src/core/plan/examPlan.js';
import { longestSitting, sittingsLeft } from '../../src/core/plan/papers.js';
import { nextStep, stepsOf } from '../../src/core/plan/today.js';
import { AGAIN } from '../../src/core/review/schedule.js';
import { FIRST_WAY } from '../../src/core/review/ways.js';
import { DEFAULT_SETTINGS } from '../../src/core/settings.js';
import { getPaper } from '../../src/data/content/exams.js';
import { getFaces } from '../../src/data/content/faces.js';
import { getLesson } from '../../src/data/content/lessons.js';
import { markRead } from '../../src/data/learner/articles.js';
import { countStep } from '../../src/data/learner/daySteps.js';
import {
  beginExam,
  closeExam,
  closeSection,
  getExam,
  listExams,
} from '../../src/data/learner/exams.js';
import { migrate } from '../../src/data/learner/migrations.js';
import { getSatSections, savePlan } from '../../src/data/learner/plans.js';
import { saveFinishedLesson } from '../../src/data/learner/progress.js';
import { countQueue, getNextCard } from '../../src/data/learner/queue.js';
import { saveReview } from '../../src/data/learner/reviews.js';
import { seededRandom } from '../chance/seededRandom.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';
import { modelStudent } from './modelStudent.js';

const FIRST_DAY = '2027-01-04';
const EVENING_MS = 18 * 3_600_000;

/**
 * A simulated learner sets a date, accepts the pace that is offered, and from then on only presses
 * Home's button until it says that the day is done.
 * @param {Database} content @param {{ target: Level, days: number, seed: number }} candidate
 */
export async function followPlan(content, { target, days, seed }) {
  const learner = openNodeDatabase(':memory:');
  await migrate(learner);
  const databases = { content, learner };
  const student = modelStudent(seededRandom(seed));
  /** @type {Omit<import('../../src/context/plan/planReads.js').Student, 'today'>} */
  const who = { targetLevel: target, readsKana: true, ways: [FIRST_WAY] };

  const dates = { madeDay: FIRST_DAY, examDay: shiftDay(FIRST_DAY, days) };
  const planning = await readPlanning(databases, { ...who, today: FIRST_DAY });
  /** @param {number} limit */
  const offerAt = (limit) => offerOf(planning, dates, { today: FIRST_DAY, newPerDay: limit });
  const newPerDay = Math.max(DEFAULT_SETTINGS.newPerDay, offerAt(0).pace);
  const { minutes } = offerAt(newPerDay);
  const paperMinutes = minutesWithSection(minutes, longestSitting(target));
  await savePlan(learner, target, { ...dates, minutes });

  let now = 0;
  let slowness = 1;
  /** @param {number} seconds */
  const spend = (seconds) => (now += Math.round(1000 * seconds * slowness));
  const count = () => countQueue(learner, now, newPerDay);

  /** Review goes on until no card is left, or its goal is met while some are still due. @param {number} goal */
  async function review(goal) {
    for (let passed = 0; ;) {
      const counts = await count();
      const card = await getNextCard(learner, counts);
      if (!card || (passed >= goal && counts.due > 0)) return;
      const [grade, seconds] = student.review(
        card,
        daysBetween(dayOf(card.gradedAt ?? now), counts.day),
      );
      await saveReview(learner, card, grade, spend(seconds));
      if (grade !== AGAIN) passed += 1;
    }
  }

  /** @param {string} lessonId */
  async function takeLesson(lessonId) {
    const items = (await getLesson(content, lessonId))?.items ?? [];
    spend(student.secondsForLesson(items));
    await saveFinishedLesson(learner, { lessonId, target, now }, await getFaces(content, items));
  }

  /** A section is sat to its last minute. @param {{ paper: number, minutes: number }} sitting */
  async function sit({ paper, minutes: length }) {
    await beginExam(learner, { track: target, paper }, now);
    const [{ id: examId }] = await listExams(learner, target);
    const [section, ...later] = openSections(/** @type {Exam} */ (await getExam(learner, examId)));
    const questions = questionsOf(
      (await getPaper(content, { track: target, paper })) ?? [],
      section,
    );
    now += length * MINUTE_MS;
    await learner.batch([
      ...closeSection({ examId, section: section.id }, questions, length * MINUTE_MS, now),
      ...(later.length ? [] : [closeExam(examId, now)]),
    ]);
  }

  /** @param {import('../../src/core/plan/skills.js').Skill} skill */
  function practise(skill) {
    spend(student.secondsForSkill());
    return skill.name === 'read'
      ? markRead(learner, { source: 'practice', id: skill.id }, now)
      : learner.batch([countStep(skill.name, now)]);
  }

  /** @param {string} today */
  async function study(today) {
    const began = (now = startOfDay(today) + EVENING_MS);
    slowness = student.slownessToday();
    for (;;) {
      const asked = { ...who, today, newPerDay, hasVoice: true, hasBacklog: false };
      const [home, counts] = [await readHome(databases, asked), await count()];
      const step = nextStep(stepsOf(home, counts));
      if (!step) {
        const taken = (now - began) / MINUTE_MS;
        const promised = home.section ? paperMinutes : minutes;
        return { taken, overrun: taken / promised };
      }
      if (step.name === 'lesson' && home.lesson) await takeLesson(home.lesson.id);
      else if (step.name === 'section' && home.section) await sit(home.section);
      else if (step.name === 'skill' && home.skillToDo) await practise(home.skillToDo);
      else await review(step.size ?? Infinity);
    }
  }

  const studied = [];
  for (const day of _.range(days)) {
    if (!student.missesToday()) studied.push(await study(shiftDay(FIRST_DAY, day)));
  }
  const left = await readWorkLeft(databases, await readPath(databases, target, true), who.ways);
  const sectionsLeft = sittingsLeft(target, await getSatSections(learner, target)).length;
  await learner.close();
  return {
    ...{ newPerDay, minutes, paperMinutes, cardsLeft: left.cards, sectionsLeft },
    daysMissed: days - studied.length,
    meanMinutes: _.meanBy(studied, 'taken'),
    worstOverrun: Math.max(..._.map(studied, 'overrun')),
  };
}
