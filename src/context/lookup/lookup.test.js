import { join } from 'node:path';
import { addModelLookup } from '../../../scripts/screens/addModelCharacters.js';
import { device } from '../../../testing/native/device.js';
import { startApp } from '../../../testing/phoneApp.js';
import { wordItem } from '../../core/item.js';
import { pick } from '../../core/lookup/parts.js';
import { openRecogniser } from '../../data/content/drawingIndex.js';
import { getPart, getParts } from '../../data/content/parts.js';
import { getStrokes } from '../../data/content/strokes.js';
import { getRecentLookups, saveLookup } from '../../data/learner/recentLookups.js';
import { clearLookups } from './recentLookups.js';

let app;
beforeEach(async () => {
  device.reset('android');
  await addModelLookup(join(device.folders.package, 'content.db'));
  app = await startApp();
});

test('the stored index finds kanji and full-size kana, and no small one', async () => {
  const { content } = app.databases;
  const recognise = await openRecogniser(content);
  const strokes = await getStrokes(content, [...'言あゃ']);
  expect((await recognise(strokes.言))[0]).toBe('言');
  expect((await recognise(strokes.あ))[0]).toBe('あ');
  expect(await recognise(strokes.ゃ)).not.toContain('ゃ');
});

test('the stored parts find a kanji of the course by a part of its part', async () => {
  const { content } = app.databases;
  const parts = await getParts(content);
  const chosen = parts.filter(({ shape }) => '艹木'.includes(shape));
  expect(pick(parts, chosen).kanji.map(({ character }) => character)).toContain('菜');
  expect(await getPart(content, '氵')).toMatchObject({ name: 'water', kanji: '水' });
  expect(await getPart(content, 'constructor')).toBeNull();
});

test('the last ten lookups are kept in order while the clock runs backwards, until cleared', async () => {
  const { learner } = app.databases;
  const countRows = async () => (await learner.query('SELECT key FROM recent_lookup')).length;
  const ids = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 5];
  for (const [at, id] of ids.entries()) await saveLookup(learner, wordItem(id), 2e12 - at);
  expect(await getRecentLookups(learner)).toEqual([5, 12, 11, 10, 9, 8, 7, 6, 4, 3].map(wordItem));
  expect(await countRows()).toBe(10);

  await app.dispatch(clearLookups());
  expect(await countRows()).toBe(0);
});
