import { join } from 'node:path';
import { addModelCharacters } from '../../../scripts/screens/addModelCharacters.js';
import { device } from '../../../testing/native/device.js';
import { startApp } from '../../../testing/phoneApp.js';
import { kanaChart, SCRIPTS } from '../../core/kana/kanaChart.js';
import { KANA_LESSONS } from '../../core/kana/kanaLessons.js';
import { getKana } from '../../data/content/kana.js';
import { readKanaProgress } from '../kana/kanaReads.js';
import { finishLesson, moveInLesson } from '../lessons/lessonActions.js';
import { readLesson, readTrack } from '../lessons/lessonReads.js';
import { readNextLesson } from '../lessons/nextLesson.js';
import { recordWriting } from './writingActions.js';
import { readExercise } from './writingReads.js';

let app;
beforeEach(async () => {
  device.reset('android');
  await addModelCharacters(join(device.folders.package, 'content.db'));
  app = await startApp();
});

test('a kanji lesson has written pages with parts first, and adds kanji cards', async () => {
  const { lessons } = await readTrack(app.databases, 'N5');
  expect(lessons.find(({ type }) => type === 'kanji').preview[0]).toBe('一');
  const { lesson, subjects } = await readLesson(app.databases, 'n5-kanji-first-verbs');
  const keys = subjects.map(({ key }) => key);
  expect(keys.indexOf('話')).toBeGreaterThan(keys.indexOf('言'));
  const { kanji } = subjects[keys.indexOf('言')];
  expect(kanji.parts).toContainEqual({ shape: '口', name: 'mouth', kanji: '口' });
  expect(kanji.kun.find(({ text }) => text === 'い.う').word.headword).toBe('言う');
  expect((await readExercise(app.databases, keys[0])).next).toBe(keys[1]);
  await app.dispatch(finishLesson(lesson, subjects));
  expect(app.card.kind).toBe('kanji');
});

test('each basic kana has a memory aid', async () => {
  const basic = SCRIPTS.flatMap((script) => kanaChart(script)[0].rows.flat().filter(Boolean));
  const aided = (await getKana(app.databases.content, basic)).filter(({ aid }) => aid);
  expect(aided).toHaveLength(92);
});

test('an attempt is stored, and shows on the chart', async () => {
  expect(await readExercise(app.databases, 'きゃ')).toMatchObject({
    isFirstTime: true,
    characters: { length: 2 },
  });
  await app.dispatch(recordWriting({ target: 'きゃ', correctStrokes: 6, totalStrokes: 7 }));
  expect((await readKanaProgress(app.databases, 'hiragana')).written).toEqual(['きゃ']);
});

test('kana come first only for a learner who cannot read them', async () => {
  const next = async (readsKana) => (await readNextLesson(app.databases, 'N5', readsKana)).id;
  await app.dispatch(moveInLesson('hiragana-vowels', 2));
  expect([await next(false), await next(true)]).toEqual(['hiragana-vowels', 'n5-greetings']);
  for (const lesson of KANA_LESSONS) await app.dispatch(finishLesson(lesson, []));
  expect(await next(false)).toBe('n5-greetings');
});
