import { modelDictionary, modelEntry } from '../../../testing/content/modelDictionary.js';
import { getEntries } from './entries.js';

const full = {
  id: 1358280,
  headword: 'タバコ',
  reading: 'タバコ',
  spellings: [
    { text: '煙草', tags: ['ateji'] },
    { text: '莨', tags: ['rK', 'io'] },
  ],
  readings: [
    { text: 'たばこ', tags: [], onlyFor: ['煙草'] },
    { text: 'タバコ', tags: [], onlyFor: [] },
    { text: 'えんそう', tags: ['rk'], onlyFor: null },
  ],
  senses: [
    {
      glosses: ['coffin nail'],
      pos: ['n'],
      tags: ['derog'],
      note: 'a "note"\nof two lines',
      onlyFor: [],
    },
    {
      glosses: ['Tobacco (leaf)', '1'],
      pos: ['n', 'vs'],
      tags: [],
      note: null,
      onlyFor: ['タバコ'],
    },
  ],
  courseMeaning: 'cigarette',
  listMeaning: 'tobacco,cigarettes',
  level: 'N5',
  common: true,
};
const asBuilt = (form) => ({ ...form, priorities: [] });
const bare = modelEntry('ねこ', 'cat', { common: false });
const db = modelDictionary([
  {
    ...full,
    spellings: full.spellings.map(asBuilt),
    readings: full.readings.map(asBuilt),
    tatoebaCount: 0,
  },
  bare,
]);

test('gives an entry back whole', async () => {
  expect(await getEntries(db, [full.id])).toEqual([{ ...full, freqRank: 1 }]);
});

test('gives back the empty fields of a bare entry', async () => {
  expect(await getEntries(db, [bare.id])).toMatchObject([
    { spellings: [], level: null, common: false, courseMeaning: null, listMeaning: null },
  ]);
});

test('keeps the order of the numbers, and leaves out those that it lacks', async () => {
  const entries = await getEntries(db, [bare.id, full.id + 1, -1, NaN, full.id, bare.id]);
  expect(entries.map(({ id }) => id)).toEqual([bare.id, full.id, bare.id]);
  expect(await getEntries(db, [])).toEqual([]);
});

test('binds no more parameters than Android allows, however many numbers it gets', async () => {
  const query = jest.fn(db.query);
  const scattered = Array.from({ length: 3000 }, (_, index) => 2e6 + 1000 * index);
  expect(await getEntries({ query }, [...scattered, full.id])).toHaveLength(1);
  expect(Math.max(...query.mock.calls.map(([, params]) => params.length))).toBeLessThan(1000);
});
