import fc from 'fast-check';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { modelDictionary, modelEntry } from '../../../testing/content/modelDictionary.js';
import { findPhrases } from '../../core/search/phrases.js';
import { rowsOf } from '../../core/search/rows.js';
import { readPhraseIndex } from './phrases.js';
import { searchDictionary } from './search.js';
import { searchAnything } from './searchAnything.js';

const db = openNodeDatabase('build/test/content.db', { readOnly: true });
afterAll(() => db.close());

const headwords = async (text) => (await searchAnything(db, text)).results.map((r) => r.headword);

test.each([
  ['私は', ['私', 'は']],
  ['電車が遅れています。', ['電車', 'が', '遅れる']],
  ['きのうえいがをみました', ['昨日', '映画', 'を', '見る']],
  ['Watashi wa gakusei desu.', ['私', 'は', '学生', 'です']],
  ['gakko e ikimasu', ['学校', 'へ', '行く']],
  ['koohii o nomimasu', ['コーヒー', 'を', '飲む']],
  ['mizu o', ['水', 'を']],
  ['いぬが', ['犬', 'が']],
  ['1500円', ['円']],
])('%s is listed word by word', async (text, words) => {
  expect((await headwords(text)).slice(0, words.length)).toEqual(words);
  expect((await searchAnything(db, text)).byWord).toBe(true);
});

test.each([
  ['I like sushi', ['好き', '寿司']],
  ['he ate sushi', ['彼', '食べる', '寿司']],
  ['sushi ga suki', ['寿司', 'が', '好き']],
])('%s is read in the language of most of its words', async (text, words) => {
  expect(await headwords(text)).toEqual(words);
});

test.each([
  ['彁を食べる', ['彁']],
  ['iPhoneを買った', ['iPhone']],
  ['watashi wa smith desu', ['smith']],
  ['my name is qwzx', ['qwzx']],
  ['電車が10分遅れています。', []],
])('of %s, the search says that it does not know %j', async (text, parts) => {
  expect((await searchAnything(db, text)).unknown).toEqual(parts);
});

test('a word of a sentence has its form, and a count has its reading', async () => {
  const { results } = await searchAnything(db, '6本飲みました');
  expect(results).toMatchObject([
    { asTyped: '6本（ろっぽん）' },
    { headword: '飲む', asTyped: '飲みました', form: 'polite past' },
  ]);
});

test.each([
  ['日よう日', '日曜日'],
  ['たべ物', '食べ物'],
  ['勉きょうしました', '勉強'],
])('%s, partly in kana, is %s', async (text, word) => {
  expect((await headwords(text))[0]).toBe(word);
});

test.each([
  ['がつこう', '学校'],
  ['でんしや', '電車'],
  ['ちよつと', 'ちょっと'],
  ['おとおさん', 'お父さん'],
  ['つずく', '続く'],
  ['ともたち', '友達'],
  ['まつてください', '待つ'],
  ['kipu', '切符'],
  ['wakata', '分かる'],
  ['tabemas', '食べる'],
  ['doshte', 'どうして'],
  ['gomenasai', 'ごめんなさい'],
  ['postoffice', '郵便局'],
])('%s, with a slip, is %s', async (text, word) => {
  expect((await headwords(text))[0]).toBe(word);
});

describe('beside rare words', () => {
  const rare = { common: false };
  const model = modelDictionary([
    modelEntry('は', 'topic', { pos: 'prt', level: 'N5' }),
    modelEntry('今日 きょう', 'today', { level: 'N5' }),
    modelEntry('電話 でんわ', 'telephone', { level: 'N5' }),
    modelEntry('でん', 'legend'),
    modelEntry('まで', 'until'),
    modelEntry('窒素 ちっそ', 'nitrogen'),
    modelEntry('共和 きょうわ', 'republicanism'),
    modelEntry('教派 きょうは', 'sect', rare),
    modelEntry('不耕 ふこう', 'untilled', rare),
    modelEntry('ニトロベンゼン', 'nitrobenzene', rare),
  ]);

  test.each([
    ['kyou wa', ['今日', 'は', '共和', '教派']],
    ['きょうは', ['今日', 'は', '教派']],
    ['kyouwa', ['共和']],
    ['den wa', ['電話']],
    ['untill', ['まで', '不耕']],
    ['nitrobe', ['ニトロベンゼン']],
  ])('%s gives %j', async (text, words) => {
    const { results } = await searchAnything(model, text);
    expect(results.map(({ headword }) => headword)).toEqual(words);
  });
});

describe('romaji with a particle', () => {
  const model = modelDictionary([
    modelEntry('は', 'topic', { pos: 'prt', level: 'N5' }),
    modelEntry('か', 'question', { pos: 'prt', level: 'N5' }),
    modelEntry('に', 'at', { pos: 'prt', level: 'N5' }),
    modelEntry('です', 'be', { pos: 'cop', level: 'N5' }),
    modelEntry('それ', 'that', { pos: 'pn', level: 'N5' }),
    modelEntry('何 なん', 'what', { pos: 'pn', level: 'N5' }),
    modelEntry('何時 なんじ', 'what time', { level: 'N5' }),
    modelEntry('一緒 いっしょ', 'together', { level: 'N5' }),
    modelEntry('開く あく', 'to open', { pos: 'v5k', level: 'N5' }),
    modelEntry('相手 あいて', 'partner', { level: 'N5' }),
    modelEntry('一緒に いっしょに', 'together', { pos: 'adv' }),
    modelEntry('なんです', 'it is that', { pos: 'aux' }),
    modelEntry('寿司 すし', 'sushi', { level: 'N5' }),
    modelEntry('数詞 すうし', 'numeral'),
    modelEntry('難 なん', 'trouble'),
    modelEntry('夜 よる', 'night', { level: 'N5' }),
    modelEntry('寄る よる', 'to approach', { pos: 'v5r' }),
    modelEntry('によると', 'according to', { pos: 'exp', level: 'N4' }),
    modelEntry('母 はは', 'mother', { level: 'N5' }),
    modelEntry('ははは', 'ha ha ha', { pos: 'int', common: false }),
  ]);

  test.each([
    ['haha wa', ['母', 'は', 'ははは']],
    ['hahaha', ['ははは']],
    ['sushi wa', ['寿司', 'は']],
    ['issho ni', ['一緒に']],
    ['nan desu ka', ['何', 'です', 'か', '難']],
    ['sore wa nan desu ka', ['それ', 'は', '何', 'です', 'か']],
    ['sore wa nan ji', ['それ', 'は', '何時']],
    ['haha ni yoru to', ['母', 'によると']],
    ['sore wa aite imasu', ['それ', 'は', '開く']],
  ])('%s gives %j', async (text, words) => {
    const { results } = await searchAnything(model, text);
    expect(results.map(({ headword }) => headword)).toEqual(words);
  });
});

describe('a participle', () => {
  const model = modelDictionary([
    modelEntry('怖い こわい', 'scary', { pos: 'adj-i' }),
    modelEntry('恐ろしい おそろしい', 'terrifying', { pos: 'adj-i' }),
    modelEntry('怪しい あやしい', 'fishy', { pos: 'adj-i' }),
    modelEntry('興味 きょうみ', 'interest'),
    modelEntry('傷跡 きずあと', 'scar'),
    modelEntry('満足 まんぞく', 'satisfaction', { pos: 'n vs' }),
    modelEntry('混乱 こんらん', 'confusion', { pos: 'n vs' }),
    modelEntry('感心 かんしん', 'admiration; being impressed', { pos: 'n vs' }),
    modelEntry('印象付ける いんしょうづける', 'to impress', { pos: 'v1' }),
    modelEntry('歩行 ほこう', 'walking', { pos: 'n vs' }),
    modelEntry('歩く あるく', 'to walk', { pos: 'v5k' }),
  ]);

  test.each([
    ['scared', ['怖い']],
    ['terrified', ['恐ろしい']],
    ['interested', ['興味']],
    ['satisfied', ['満足']],
    ['confused', ['混乱']],
    ['impressed', ['感心', '印象付ける']],
    ['walked', ['歩く']],
    ['fished', []],
  ])('%s gives %j', async (text, words) => {
    const results = await searchDictionary(model, text);
    expect(results.map(({ headword }) => headword)).toEqual(words);
  });
});

test.each([
  ['hosptial', 'hospital'],
  ['ohspital', 'hospital'],
  ['ospital', null],
  ['libary', 'library'],
  ['tommorow', 'tomorrow'],
  ['post ofice', 'post office'],
  ['hospital', null],
  ['hospit', null],
  ['zzzzqq', null],
])('%s is respelled as %s', async (text, respelled) => {
  expect((await searchAnything(db, text)).respelled).toBe(respelled);
});

test.each(['ぬぺぽ', 'xqzv wq', '😀', ' '])('%j is not made into words', async (text) => {
  expect(await headwords(text)).toEqual([]);
});

test.each(['eat', 'tabem', 'たべも', '食べました', 'gakko'])(
  'the word %s takes at most three statements',
  async (text) => {
    const query = jest.fn(db.query);
    expect((await searchAnything({ query }, text)).results).not.toEqual([]);
    expect(query.mock.calls.length).toBeLessThanOrEqual(3);
  },
);

describe('phrases', () => {
  let index;
  beforeAll(async () => (index = await readPhraseIndex(db)));
  const rowsFor = async (text) =>
    rowsOf(text, await searchAnything(db, text), { phrases: index, points: [] });

  test('each is found by its English, its Japanese and its romaji', () => {
    for (const { result } of index) {
      for (const text of [result.meaning, result.text, result.romaji]) {
        const found = findPhrases(index, text).map(({ id }) => id);
        expect([text, found]).toEqual([text, expect.arrayContaining([result.id])]);
      }
    }
  });

  test.each(['where is the toilet', "Where's the toilet?"])('%s leads with one', async (text) => {
    expect((await rowsFor(text))[0].text).toMatch(/トイレ|手洗い/);
  });

  test('a word comes before the phrases that have it', async () => {
    const rows = await rowsFor('station');
    expect(rows[0].headword).toBe('駅');
    expect(rows.filter((row) => row.text).length).toBeLessThanOrEqual(3);
  });

  test('any text is answered', async () => {
    const pieces = [...'私はをの()（）ーぁ1日\\$[a '].concat('wa ', 'desu', '𠮟', 'constructor');
    const text = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(text, async (typed) => {
        expect((await rowsFor(typed)).length).toBeLessThanOrEqual(53);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
