import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { dump } from '../../../testing/learnerFile.js';
import { device } from '../../../testing/native/device.js';
import { setClock, startApp } from '../../../testing/phoneApp.js';
import { sitPlacement } from '../../../testing/sitPlacement.js';
import { MOST_QUESTIONS } from '../../core/placement/placementTest.js';
import { getFaces } from '../../data/content/faces.js';
import { addItems } from '../../data/learner/items.js';
import { saveStarts } from '../../data/learner/placement.js';
import { findLessons } from '../lessons/findLessons.js';
import { readTrack } from '../lessons/lessonReads.js';
import { readTrackProgress } from '../progress/progressReads.js';
import { findKnownWords } from '../reading/knownWords.js';
import { changeSettings } from '../settings/settingsActions.js';
import { startAt, undoPlacement } from './placementActions.js';
import { readSkippedLessons } from './skipped.js';

const TABERU = 1358280;

let app;
beforeEach(async () => {
  device.reset('android');
  setClock('2027-03-01 09:00');
  app = await startApp();
});

const sit = (knownUpTo) => sitPlacement(app.databases.content, knownUpTo, seededRandom(1));
const knowsTaberu = async () => (await findKnownWords(app.databases, [TABERU])).has(TABERU);

test('a beginner is let off early, and skips nothing', async () => {
  const { questions, starts } = await sit(0);
  expect(questions.length).toBeLessThan(MOST_QUESTIONS / 2);
  expect(starts.map(({ knownItems }) => knownItems)).toEqual([0, 0, 0]);
  await app.dispatch(startAt(starts));
  expect((await app.nextLesson()).title).toBe('Greetings');
  expect(await knowsTaberu()).toBe(false);
});

test('each question has four different options, and shows no meaning in its prompt', async () => {
  const { questions } = await sit(2.5);
  expect(questions).toHaveLength(MOST_QUESTIONS);
  for (const { options, prompt, item } of questions) {
    expect(new Set(options).size).toBe(4);
    if (item.kind !== 'grammar') expect(prompt.english).toBeUndefined();
  }
});

test('a placement moves the start and the target, makes no cards, and is undone', async () => {
  const before = await dump(app.databases.learner);
  await app.dispatch(startAt((await sit(2.9)).starts));
  expect(await app.nextLesson()).toMatchObject({ track: 'N3' });
  expect((await app.nextLesson()).number).toBeGreaterThan(10);
  expect(app.state.settings.values).toMatchObject({ targetLevel: 'N3', showRomaji: false });
  expect((await dump(app.databases.learner)).card).toEqual([]);
  expect((await readTrack(app.databases, 'N5')).lessons.every((one) => one.isSkipped)).toBe(true);
  const { kinds } = await readTrackProgress(app.databases, 'N4');
  expect(kinds.map(({ skipped }) => skipped)).toEqual(kinds.map(({ size }) => size));
  expect(await knowsTaberu()).toBe(true);

  await app.dispatch(undoPlacement());
  expect(await dump(app.databases.learner)).toEqual(before);
  expect(await app.nextLesson()).toMatchObject({ track: 'N3', number: 1 });
  expect(await knowsTaberu()).toBe(false);
});

test('a skipped word that gets a card goes by that card', async () => {
  const { content, learner } = app.databases;
  await app.dispatch(startAt((await sit(2.5)).starts));
  const faces = await getFaces(content, [{ kind: 'word', key: String(TABERU) }]);
  await addItems(learner, faces, 'learner', Date.now());
  expect(await knowsTaberu()).toBe(false);
});

test('a second test replaces the first, and a start below the target leads up to it', async () => {
  await app.dispatch(changeSettings({ targetLevel: 'N2' }));
  await app.dispatch(startAt((await sit(9)).starts));
  await app.dispatch(startAt((await sit(1.9)).starts));
  expect(await app.nextLesson()).toMatchObject({ track: 'N4' });
});

test('JFT Basic skips the lessons that it borrows, and keeps its phrases', async () => {
  await app.dispatch(changeSettings({ targetLevel: 'JFT' }));
  await app.dispatch(startAt((await sit(3)).starts));
  expect(await app.nextLesson()).toMatchObject({ track: 'JFT', type: 'phrases' });
});

test('a start whose lesson has been retired skips only the easier levels', async () => {
  const start = { kind: 'word', track: 'N4', lessonId: 'n4-gone', knownItems: 900 };
  await saveStarts(app.databases.learner, [start], Date.now());
  const skipped = [...(await readSkippedLessons(app.databases))];
  expect(skipped).toContain('n5-greetings');
  expect(skipped.filter((id) => !id.startsWith('n5-'))).toEqual([]);
});

test.each([
  ['greet', 'Greetings'],
  ['taberu', 'First verbs'],
  ['食べました', 'First verbs'],
  ['ＥＭＥＲＧ', 'Emergencies'],
  ['雨', 'Sky, weather and flowers'],
])('Learn finds by “%s” the lesson %s', async (text, title) => {
  const found = await findLessons(app.databases, { text, track: 'N5', found: [] });
  expect(found.slice(0, 3).map((lesson) => lesson.title)).toContain(title);
});
