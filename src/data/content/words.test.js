import { buildTiny } from '../../../testing/content/buildTiny.js';
import { TINY_JMDICT } from '../../../testing/content/makeSources.js';
import { scratchFolder } from '../../../testing/content/scratchFolder.js';
import { romanizeSentence } from '../../core/text/romanizeSentence.js';
import { getWords } from './words.js';

const [EAT, DO, SPICY, PAINFUL, RADISH] = [3000001, 3000002, 3000003, 3000004, 3000005];

const scratch = scratchFolder();
afterAll(scratch.remove);

let full;
beforeAll(async () => (full = await buildTiny(scratch.next())));

const getWord = async (id, db = full) => (await getWords(db, [id]))[0];

test('gives words in the order asked for, without those it lacks', async () => {
  const words = await getWords(full, [RADISH, 42, DO]);
  expect(words.map(({ headword }) => headword)).toEqual(['大根', 'する']);
  expect(await getWords(full, [])).toEqual([]);
});

test('takes few statements, none with more parameters than Android allows', async () => {
  const query = jest.fn(full.query);
  const absent = Array.from({ length: 1500 }, (_, id) => id);
  const words = await getWords({ query }, [DO, ...absent, EAT]);
  expect(words.map(({ id }) => id)).toEqual([DO, EAT]);
  expect(query.mock.calls.length).toBeLessThanOrEqual(11);
  expect(Math.max(...query.mock.calls.map(([, params]) => params.length))).toBeLessThan(1000);
});

test("reads the same with Android's binding of every parameter as text", async () => {
  const android = { query: (sql, params) => full.query(sql, params.map(String)) };
  expect(await getWords(android, [EAT, SPICY])).toEqual(await getWords(full, [EAT, SPICY]));
});

test('the course sets the level and meaning, over the lists and JMdict', async () => {
  expect(await getWord(SPICY)).toMatchObject({
    level: 'N5',
    courseMeaning: 'hot (to the taste)',
    senses: [{ glosses: ['spicy'] }],
  });
  expect(await getWord(RADISH)).toMatchObject({ level: null, courseMeaning: null, common: false });
});

test("of Tatoeba's sentences, a violent one comes last", async () => {
  const { examples } = await getWord(EAT);
  expect(examples.map(({ tatoebaId }) => tatoebaId)).toEqual([12, 11]);
  expect(examples[0].translation).toBe('The two of us ate a radish.');
  expect(examples[0].segments.slice(0, 2)).toEqual([
    { text: '二人', reading: 'ふたり' },
    { text: 'で' },
  ]);
});

test('a word of the course has its sentence, romaji, note and picture', async () => {
  const [eat, spicy, radish] = await getWords(full, [EAT, SPICY, RADISH]);
  expect(eat.course).toMatchObject({
    example: { spoken: '毎朝パンを食べます。', tatoebaId: null },
    note: 'Soup takes のむ.',
    picture: null,
  });
  expect(romanizeSentence(eat.course.example.words)).toBe('maiasa pan o tabemasu.');
  expect(spicy.course.picture).toMatch(/^<svg.*<\/svg>$/);
  expect(spicy.course.example.spoken).toBe('このカレーはからいです。');
  expect(radish.course).toBeNull();
});

test('a common word borrows a sentence when its own shows a vulgar sense', async () => {
  const jmdict = TINY_JMDICT.replace('<keb>大根</keb>', '$&<ke_pri>ichi1</ke_pri>');
  const { examples } = await getWord(RADISH, await buildTiny(scratch.next(), { jmdict }));
  expect(examples).toMatchObject([{ tatoebaId: 12 }, { tatoebaId: 14 }]);
});

test('a word in doubt has no reading', async () => {
  const text = '辛い鱻だ。';
  const db = await buildTiny(scratch.next(), {
    jmdict: TINY_JMDICT.replace('冬の朝は辛い。', text),
  });
  const [example] = (await getWord(PAINFUL, db)).examples;
  expect(example.segments).toEqual([{ text: '辛', reading: 'つら' }, { text: 'い鱻だ。' }]);
});

test('speaks kanji only where the reading shown is their usual one', async () => {
  const words = await getWords(full, [EAT, RADISH, SPICY, PAINFUL, DO]);
  expect(words.map(({ spoken }) => spoken)).toEqual(['食べる', '大根', 'からい', 'つらい', 'する']);
});

test('names the other words with the same headword', async () => {
  const words = await getWords(full, [SPICY, PAINFUL, EAT]);
  expect(words.map(({ lookalikes }) => lookalikes)).toEqual([
    [{ reading: 'つらい', meaning: 'hard to bear' }],
    [{ reading: 'からい', meaning: 'hot (to the taste)' }],
    [],
  ]);
});

test('names the codes of each word, and only those', async () => {
  const words = await getWords(full, [EAT, DO]);
  expect(words.map(({ tagNames }) => tagNames)).toEqual([
    { v1: 'ichidan verb', food: 'the kitchen', ksb: 'Kansai dialect' },
    { 'vs-i': 'irregular verb (suru)', uk: 'usually written in kana', rK: 'rare kanji' },
  ]);
});

test('the starter makes a word from its row in the course', async () => {
  const starter = await buildTiny(scratch.next(), { starter: true });
  expect(await getWords(starter, [EAT, RADISH])).toMatchObject([
    {
      headword: '食べる',
      level: 'N5',
      senses: [{ glosses: ['to eat', 'to have (a meal)'], pos: ['v1'] }],
      examples: [],
      tagNames: { v1: 'ichidan verb' },
    },
  ]);
});

test('words of the course outlive their respelling or removal by JMdict', async () => {
  const jmdict = TINY_JMDICT.replace('<keb>食べる', '<keb>喰べる')
    .replace(`${SPICY}`, '3000008')
    .replace(`${RADISH}`, '3000009');
  const db = await buildTiny(scratch.next(), { jmdict });
  expect(await getWords(db, [EAT, SPICY, RADISH])).toMatchObject([
    { headword: '食べる', spellings: [{ text: '食べる' }, { text: '喰べる' }] },
    { headword: '辛い', reading: 'からい', senses: [{ glosses: ['hot (to the taste)'] }] },
  ]);
});
