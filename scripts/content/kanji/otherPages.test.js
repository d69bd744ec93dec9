import { otherPages } from './otherPages.js';

let lastId = 0;
const word = (
  headword,
  reading,
  gloss,
  { tags = [], common = true, spelling = headword } = {},
) => ({
  ...{ id: (lastId += 1), headword, reading, common, tatoebaCount: 0, courseMeaning: null },
  spellings: [{ text: spelling, tags: [] }],
  senses: [{ glosses: [gloss], tags }],
});
const NAMES = { 木: 'tree', 甲: 'armor', 宀: 'roof' };

function pageOf(kanji, entries = [], drawing = {}) {
  const entry = { character: '狎', meanings: [], on: [], kun: [], ...kanji };
  const parts = new Map(Object.entries(NAMES).map(([shape, name]) => [shape, { name }]));
  return otherPages({
    course: { kanji: { parts, pages: new Map() } },
    characters: { kanji: [entry], drawings: new Map([[entry.character, drawing]]) },
    entries,
    freqRanks: new Map(),
  })(entry);
}

test.each([
  [['10**16', '11PM-1AM', 'sign of the rat', 'tame'], ['tame']],
  [['Inst.', '(kokuji)', 'used in proper names', 'name of a river'], []],
  [['tame (of animals)', 'dog radical (no. 94)'], ['tame']],
  [['rape', 'noisy'], ['noisy']],
  [
    ['one', 'two', 'three', 'four'],
    ['one', 'two', 'three'],
  ],
])('of the meanings %j, %j are shown', (meanings, shown) => {
  expect(pageOf({ meanings }).meanings).toEqual(shown);
});

test('a meaning that its words bear out comes first, and one that only a hurtful word has goes', () => {
  const entries = [
    word('狎れる', 'なれる', 'to become familiar'),
    word('某', 'ぼう', 'cripple', { tags: ['sens'] }),
  ];
  expect(pageOf({ meanings: ['cripple', 'tame', 'familiar'] }, entries).meanings).toEqual([
    'familiar',
    'tame',
  ]);
});

test('a radical goes by the name that the table gives it', () => {
  const meanings = ['shaped crown', 'katakana u radical (no. 40)'];
  expect(pageOf({ character: '宀', meanings }).meanings).toEqual(['roof (as a part)']);
});

test('only words that are in use and fit are shown, in kanji even if they seldom are', () => {
  const entries = [
    word('狎む', 'なむ', 'a coarse thing', { tags: ['vulg'] }),
    word('狎る', 'なる', 'a rare thing', { common: false }),
    word('なれる', 'なれる', 'to get used to (someone)', { spelling: '狎れる' }),
  ];
  const { readings, words } = pageOf({ kun: ['な.む', 'な.る', 'な.れる'] }, entries).details;
  expect(readings).toEqual([
    ['な.れる', entries[2].id, '狎れる', 'なれる', 'to get used to'],
    ['な.む'],
    ['な.る'],
  ]);
  expect(words).toEqual([]);
});

test.each([
  ['木甲', true, ['tree', 'armor']],
  ['木甲', false, []],
  ['木甲丿', true, []],
])('parts %s that hold every stroke (%s) are shown as %j', (shapes, isAllParts, names) => {
  const drawing = { parts: [...shapes].map((shape) => ({ shape })), isAllParts };
  expect(pageOf({}, [], drawing).details.parts.map(([, name]) => name)).toEqual(names);
});
