import { modelDictionary, modelEntry } from '../../../testing/content/modelDictionary.js';
import { writeNames } from '../../../scripts/content/names/writeNames.js';
import { readingsOf } from '../../core/names/nameList.js';
import { namesInText } from '../../core/search/ways/namesInText.js';
import { findNames } from './names.js';
import { searchAnything } from './searchAnything.js';

const [SURNAME, GIVEN, PLACE] = ['人名,姓', '人名,名', '地域,一般'];
const MORPHEMES = [
  ['山崎', 'ヤマサキ', SURNAME, 9000],
  ['山崎', 'ヤマザキ', SURNAME, 4000],
  ['山崎', 'ヤマノサキ', PLACE, 9200],
  ['佐藤', 'サトウ', SURNAME, 4000],
  ['高橋', 'タカハシ', SURNAME, 3000],
  ['森', 'モリ', SURNAME, 7000],
  ['花子', 'ハナコ', GIVEN, 8100],
  ['新宿', 'シンジュク', PLACE, 3700],
  ['新宿', 'アラジュク', PLACE, 9700],
  ['奥沼', 'オクヌマ', PLACE, 9000],
].map(([spelling, reading, kind, cost]) => ({
  spelling,
  reading,
  cost,
  classes: `名詞,固有名詞,${kind}`,
  isTrained: true,
}));

const db = modelDictionary([modelEntry('森 もり', 'forest'), modelEntry('砂糖 さとう', 'sugar')]);
writeNames(
  { prepare: (sql) => ({ run: (...values) => db.query(sql, values) }) },
  {
    openJtalk: () => ({ morphemes: () => MORPHEMES }),
    wordCounts: new Map([['花子', { count: 40, pos: '名詞-固有名詞-人名-名' }]]),
  },
);

const shown = (names) => names.map((name) => [name.text, ...readingsOf(name)].join(' '));

test.each([
  ['山崎', ['山崎 やまざき やまさき']],
  ['ヤマサキ', ['山崎 やまさき']],
  ['Sato', ['佐藤 さとう']],
  ['satō', ['佐藤 さとう']],
  ['さと', []],
  ['髙橋', ['高橋 たかはし']],
  ['花子', ['花子 はなこ']],
  ['新宿', ['新宿 しんじゅく']],
  ['奥沼', []],
])('%s finds the names %j', async (text, names) => {
  expect(shown((await findNames(db, [text]))[0])).toEqual(names);
});

test('a word that is also a name finds both, with no further statement', async () => {
  const query = jest.fn(db.query);
  const { results, names } = await searchAnything({ query }, '森');
  expect([results[0].meaning, ...shown(names)]).toEqual(['forest', '森 もり']);
  expect(query).toHaveBeenCalledTimes(2);
});

describe('in a text', () => {
  const dictionary = { names: (texts) => findNames(db, texts) };
  const found = async (text, ...words) => {
    const spans = words.map(([start, end]) => ({ start, end, isEveryday: true }));
    return (await namesInText(text, spans, [], dictionary)).map(({ name }) => name.text);
  };

  test('a full name is a surname and a given name', async () => {
    expect(await found('山崎花子です', [0, 1], [2, 3], [3, 4], [4, 6])).toEqual(['山崎', '花子']);
  });

  test('an everyday word is a name only before a title', async () => {
    expect(await found('森さん', [0, 1], [1, 3])).toEqual(['森']);
    expect(await found('森です', [0, 1], [1, 3])).toEqual([]);
  });

  test('no name cuts through a word', async () => {
    expect(await found('最新宿題', [0, 2], [2, 4])).toEqual([]);
  });
});
