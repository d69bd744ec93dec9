import { buildTiny } from '../../../testing/content/buildTiny.js';
import { scratchFolder } from '../../../testing/content/scratchFolder.js';
import { wordItem } from '../../core/item.js';
import { getLesson, getLessonIds, getLessons, getSomeLessons } from './lessons.js';
import { getSubjects } from './subjects.js';

const scratch = scratchFolder();
afterAll(scratch.remove);

let full, starter;
beforeAll(async () => {
  full = await buildTiny(scratch.next());
  starter = await buildTiny(scratch.next(), { starter: true });
});

test('a lesson has a type, a track and items', async () => {
  expect(await getLesson(full, 'n5-first-words')).toEqual({
    id: 'n5-first-words',
    type: 'vocab',
    track: 'N5',
    number: 1,
    title: 'First words',
    preview: ['食べる', '辛い'],
    items: [3000001, 3000003].map(wordItem),
  });
  expect(await getLesson(full, 'n4-1')).toBeNull();
});

test('the starter has the lessons above N5 too', async () => {
  expect(await getLessonIds(starter, 'N4')).toContain('n4-doing');
});

test('JFT borrows lessons from the levels, under its own numbers', async () => {
  const lessons = await getLessons(full, 'JFT');
  const borrowed = lessons.find(({ id }) => id === 'n5-first-words');
  expect(borrowed.number).toBe(lessons.find(({ type }) => type === 'phrases').number + 1);
  expect(await getLesson(full, 'n5-first-words', 'JFT')).toEqual(borrowed);
  expect(await getSomeLessons(full, 'JFT', { after: borrowed.number - 1, count: 1 })).toEqual([
    borrowed,
  ]);
});

test('items of several kinds are read in order, without those that have no entry', async () => {
  const items = [
    { kind: 'phrase', key: 'where-is-the-toilet' },
    { kind: 'own', key: 'x' },
    wordItem(42),
    wordItem(3000001),
  ];
  expect(await getSubjects(full, items)).toMatchObject([
    {
      headword: 'トイレはどこですか。',
      meaning: 'Where is the toilet?',
      phrase: { example: { spoken: 'トイレはどこですか。' } },
    },
    { kind: 'word', key: '3000001', headword: '食べる', meaning: 'to eat; to have (a meal)' },
  ]);
});
