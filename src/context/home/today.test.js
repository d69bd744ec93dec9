import { device } from '../../../testing/native/device.js';
import { setClock, startApp } from '../../../testing/phoneApp.js';
import { dayOf } from '../../core/days.js';
import { nextStep, stepsOf } from '../../core/plan/today.js';
import { GOOD } from '../../core/review/schedule.js';
import { getDaysStudied } from '../../data/learner/daySteps.js';
import { readLesson } from '../lessons/lessonReads.js';
import { finishLesson } from '../lessons/lessonActions.js';
import { dropPlan, keepPlan, noteStep } from '../plan/planActions.js';
import { changeSettings } from '../settings/settingsActions.js';
import { readHome } from './readHome.js';

let app;
beforeEach(async () => {
  device.reset('android');
  setClock('2027-03-01 09:00');
  app = await startApp();
});

const home = () =>
  readHome(app.databases, {
    ...app.state.settings.values,
    today: dayOf(Date.now()),
    ways: app.counts.ways,
    hasVoice: true,
    hasBacklog: false,
  });
const steps = async () => stepsOf(await home(), app.counts);
const planFor = (examDay, newPerDay = 10) =>
  app.dispatch(keepPlan({ examDay, madeDay: '2027-03-01', minutes: 30 }, newPerDay));

/** Presses Home's button until the day is done. */
async function followHome() {
  const taken = [];
  for (let step = nextStep(await steps()); step; step = nextStep(await steps())) {
    const { lesson, skillToDo } = await home();
    taken.push(step.name === 'lesson' ? lesson.type : step.name);
    if (step.name === 'lesson') {
      await app.dispatch(
        finishLesson(lesson, (await readLesson(app.databases, lesson.id)).subjects),
      );
    } else if (step.name === 'skill') await app.dispatch(noteStep(skillToDo.name));
    else while (app.card) await app.grade(GOOD);
  }
  return taken;
}

test('the first days each come to an end, with as many lessons as fill the limit', async () => {
  expect(await followHome()).toEqual(['vocab', 'new', 'skill']);
  await app.comeBackAt('2027-03-02 09:00');
  expect(await followHome()).toEqual(['review', 'grammar', 'grammar', 'new', 'skill']);
  expect(await home()).toMatchObject({ reviewed: 10, begun: 10, lessonsDone: 2 });
  await app.comeBackAt('2027-03-04 09:00');
  await app.dispatch(noteStep('skipped'));
  expect(await getDaysStudied(app.databases.learner, '2027-03-01', '2027-03-31')).toEqual([
    '2027-03-01',
    '2027-03-02',
  ]);
});

test('no lesson is offered while many cards wait', async () => {
  for (let lesson = 0; lesson < 4; lesson += 1) await app.finishNextLesson();
  await app.comeBackAt('2027-03-02 09:00');
  expect(await followHome()).toEqual(['new', 'skill']);
  expect(await steps()).toContainEqual({ name: 'lesson', state: 'held' });
});

test('missed days raise the pace that is needed, and leave the limit alone', async () => {
  await planFor('2027-08-01');
  expect((await home()).plan).toMatchObject({ pace: 10, share: 1 });
  await app.comeBackAt('2027-04-10 09:00');
  const { plan } = await home();
  expect(plan.pace).toBe(14);
  expect(plan.share).toBeLessThan(1);
  expect(app.state.settings.values.newPerDay).toBe(10);
});

test('where the level cannot fit, each day opens with grammar', async () => {
  await app.dispatch(changeSettings({ targetLevel: 'N3' }));
  await planFor('2027-05-10');
  expect((await home()).plan.isPaceAllowed).toBe(false);
  expect((await followHome()).slice(0, 2)).toEqual(['grammar', 'vocab']);
});

test('a new limit changes the minutes, and a plan ends with its exam or its removal', async () => {
  await planFor('2027-08-01');
  await app.dispatch(changeSettings({ newPerDay: 30 }));
  expect((await home()).minutes).toBeGreaterThan(45);
  await app.comeBackAt('2027-08-01 07:00');
  expect(await home()).toMatchObject({ plan: { daysLeft: 0 }, lesson: null, section: null });
  await app.comeBackAt('2027-08-02 07:00');
  expect((await home()).plan).toBeNull();
  await planFor('2027-12-05');
  await app.dispatch(dropPlan());
  expect((await home()).plan).toBeNull();
});

test('the last weeks bring a section of a paper, which can be put off for the day', async () => {
  await planFor('2027-08-01');
  await app.comeBackAt('2027-07-10 09:00');
  expect((await home()).section).toBeNull();
  await app.comeBackAt('2027-07-11 09:00');
  expect((await home()).section).toMatchObject({ paper: 1, name: 'Vocabulary', isDone: false });
  await app.dispatch(noteStep('skipped'));
  expect(await home()).toMatchObject({ section: null, skill: null });
});

test('a finished paper counts as a day studied, and its weakest type is practised next', async () => {
  const { learner } = app.databases;
  await learner.batch([
    ["INSERT INTO exam VALUES (1, 'N5', 1, ?1, ?1)", [Date.now()]],
    [
      "INSERT INTO exam_section (exam_id, section, finished_at) VALUES (1, 'reading', ?)",
      [Date.now()],
    ],
    [
      `INSERT INTO exam_answer (exam_id, question_id, section, type, correct) VALUES
        (1, 'a', 'reading', 'grammar', 1), (1, 'b', 'reading', 'order', 0)`,
    ],
  ]);
  expect(await getDaysStudied(learner, '2027-03-01', '2027-03-31')).toEqual(['2027-03-01']);
  expect((await home()).skillToDo).toMatchObject({ name: 'practice', type: 'order' });
});
