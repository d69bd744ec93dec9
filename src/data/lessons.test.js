import { buildTiny } from '../../scripts/content/fixtures/buildTiny.js';
import { scratchFolder } from '../../scripts/content/fixtures/scratchFolder.js';
import { getLesson, getLessons } from './lessons.js';

const scratch = scratchFolder();
afterAll(scratch.remove);

let full, starter;
beforeAll(async () => {
  full = await buildTiny(scratch.next());
  starter = await buildTiny(scratch.next(), { starter: true });
});

test('N5 is the course, the same in the starter as in the full dictionary', async () => {
  const lesson = {
    id: 'n5-first-words',
    level: 'N5',
    number: 1,
    title: 'First words',
    preview: '食べる、辛い',
    entryIds: [3000001, 3000003],
  };
  expect(await getLessons(full, 'N5')).toEqual([lesson]);
  expect(await getLessons(starter, 'N5')).toEqual([lesson]);
});

test('only the full dictionary has the other levels', async () => {
  expect(await getLessons(full, 'N4')).toMatchObject([
    { id: 'n4-1', entryIds: [3000002, 3000005] },
  ]);
  expect(await getLessons(starter, 'N4')).toEqual([]);
});

test('finds a lesson by its id, or null', async () => {
  expect(await getLesson(full, 'n4-1')).toEqual((await getLessons(full, 'N4'))[0]);
  expect(await getLesson(starter, 'n4-1')).toBeNull();
});
