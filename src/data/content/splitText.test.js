import fc from 'fast-check';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { modelDictionary, modelEntry } from '../../../testing/content/modelDictionary.js';
import { addFurigana } from '../../core/reading/furigana.js';
import { withWordHints } from '../../core/reading/wordHints.js';
import { parseMarkup, plainText } from '../../core/text/markup.js';
import { getEntries } from './entries.js';
import { mendLines } from './mendLines.js';
import { splitText } from './splitText.js';

const starter = openNodeDatabase('build/test/content.db', { readOnly: true });
afterAll(() => starter.close());

async function split(markup, db = starter) {
  const segments = parseMarkup(markup).flat();
  const words = await splitText(db, segments);
  return Promise.all(
    words.map(async ({ start, end, candidates, reading }) => ({
      text: plainText(segments).slice(start, end),
      entries: await getEntries(
        db,
        candidates.map(({ id }) => id),
      ),
      form: candidates[0].form,
      reading,
    })),
  );
}
const texts = async (markup, db) => (await split(markup, db)).map(({ text }) => text).join(' ');

test.each([
  '電車 が 遅れています',
  'きのう えいが を みました',
  '今日 は 学校 へ 行きたくなかった',
  'ﾃﾚﾋﾞ を 見る',
  'ことは\u3099 を 勉強する',
  '4月 1日 の 9時 半',
])('splits %s', async (words) => expect(await texts(words)).toBe(words));

test.each([
  ['山田さんが来た', 'さん が 来た'],
  ['大谷翔平が来た', 'が 来た'],
  ['村上春樹の本', 'の 本'],
  ['鈴木一郎先生', '先生'],
  ['ロドリゲスは学生だ', 'は 学生 だ'],
  ['𩸽😀を食べる', 'を 食べる'],
])('leaves the name or unknown run of %s plain', async (text, words) => {
  expect(await texts(text)).toBe(words);
});

test.each([
  ['6本', 'ろっぽん'],
  ['４月１日', 'しがつ ついたち'],
  ['9時半', 'くじ はん'],
  ['三時間半', 'さんじかん はん'],
  ['二人', 'ふたり'],
  ['200万本', 'にひゃくまん ぼん'],
  ['1,500円', 'せんごひゃくえん'],
  ['何時に来ない', 'なんじ に こない'],
  ['持って来ます', 'もってきます'],
  ['雨の日', 'あめ の ひ'],
  ['1.5倍', '?'],
])('reads %s as %s', async (text, readings) => {
  expect((await split(text)).map(({ reading }) => reading ?? '?').join(' ')).toBe(readings);
});

test.each([
  ['そんなの言わねえよ', '言わねえ', '言う'],
  ['もう寝よっか', '寝よっか', '寝る'],
  ['何を食べてんだ', '食べてんだ', '食べる'],
  ['ふざけんなよ', 'ふざけんな', 'ふざける'],
  ['セーターをきます', 'きます', '着る'],
  ['ともだちがきます', 'きます', '来る'],
  ['毎日勉\n強します', '勉\n強します', '勉強'],
])('in %j, %j is %s', async (sentence, text, headword) => {
  const word = (await split(sentence)).find((one) => one.text === text);
  expect(word.entries[0].headword).toBe(headword);
});

test('a large number opens its unit, and its counter opens its own entry', async () => {
  const words = await split('3万円です');
  expect(words.map(({ text, entries }) => `${text} ${entries[0].headword}`)).toEqual([
    '3万 万',
    '円 円',
    'です です',
  ]);
});

test('a reading in brackets is trusted, and gets no second one', async () => {
  const text = '会議を行（おこな）った後、学校へ行（い）きました';
  const words = await splitText(starter, [{ text }]);
  expect(words.map(({ reading }) => reading)).toEqual(
    expect.arrayContaining(['おこなった', 'いきました']),
  );
  const read = addFurigana(text, words).filter(({ reading }) => reading);
  expect(read.map((segment) => segment.text).join('')).not.toContain('行');
});

test('a line break goes only where it cuts a word', async () => {
  expect(await mendLines(starter, '私の一日\n毎日、日本語を勉\n強します。\nでも\n眠い')).toBe(
    '私の一日\n毎日、日本語を勉強します。\nでも\n眠い',
  );
});

test('the underlined word of a lesson opens its own entry', async () => {
  const rows = await starter.query(
    'SELECT entry_id AS id, markup FROM course_word WHERE entry_id % 290 = 0',
  );
  expect(rows.length).toBeGreaterThan(200);
  for (const { id, markup } of rows) {
    const start = plainText(parseMarkup(markup.slice(0, markup.indexOf('{'))).flat()).length;
    const words = await splitText(starter, withWordHints(parseMarkup(markup), id));
    const tapped = words.find((word) => word.start <= start && start < word.end);
    expect([markup, tapped?.candidates[0].id]).toEqual([markup, id]);
  }
}, 60_000);

test('a number stays in the word that shares its furigana', async () => {
  const db = modelDictionary([modelEntry('時半 じはん', 'half past', { pos: 'n-suf' })]);
  expect(await split('八時半[はちじはん]', db)).toMatchObject([
    { text: '八時半', reading: 'はちじはん', entries: [{ headword: '時半' }] },
  ]);
});

describe('a half after a count', () => {
  const half = modelEntry('半 はん', 'half / and a half', { pos: 'n-pref' });
  half.senses[1].pos = ['n-suf'];
  const db = modelDictionary([
    half,
    modelEntry('時 じ', "o'clock", { pos: 'ctr' }),
    modelEntry('時間 じかん', 'hour'),
    modelEntry('時半 じはん', 'half past', { pos: 'suf' }),
  ]);

  test.each([
    ['八時半', ['はちじはん']],
    ['4時半', ['よじはん']],
  ])('%s is read %j', async (text, readings) => {
    expect((await split(text, db)).map(({ reading }) => reading)).toEqual(readings);
  });
});

describe('with homographs', () => {
  const db = modelDictionary([
    modelEntry('市場 いちば', 'market', { tatoebaCount: 2 }),
    modelEntry('市場 しじょう', 'the market', { tatoebaCount: 1 }),
    modelEntry('腕 うで', 'arm'),
    modelEntry('を', 'object', { pos: 'prt' }),
    modelEntry('組む くむ', 'to cross', { pos: 'v5m' }),
    modelEntry('腕を組む うでをくむ', "to fold one's arms", { pos: 'exp v5m', common: false }),
    ...Array.from({ length: 300 }, () => modelEntry('龘 ん', 'filler')),
  ]);
  const readingsOf = ({ entries }) => entries.map(({ reading }) => reading);

  test('both are offered, and no reading is given', async () => {
    const [word] = await split('市場', db);
    expect([readingsOf(word), word.reading]).toEqual([['いちば', 'しじょう'], null]);
  });

  test('furigana choose between them', async () => {
    const [word] = await split('市場[しじょう]', db);
    expect([readingsOf(word)[0], word.reading]).toEqual(['しじょう', 'しじょう']);
  });

  test('an uncommon idiom is offered with each of its words', async () => {
    expect((await split('腕を組んだ', db)).map(readingsOf)).toEqual([
      ['うで', 'うでをくむ'],
      ['を'],
      ['くむ', 'うでをくむ'],
    ]);
  });
});

test('any text gives words in order that lie within it, in a handful of statements', async () => {
  const unit = fc.constantFrom(...'私は食べたいですテレビー々1、・ \n㈱ｶﾞ𠮟\u200B\u3099');
  const text = fc.oneof(fc.string({ unit, maxLength: 200 }), fc.string({ unit: 'binary' }));
  await fc.assert(
    fc.asyncProperty(text, async (given) => {
      const query = jest.fn(starter.query);
      let last = 0;
      for (const { start, end } of await splitText({ query }, [{ text: given }])) {
        expect(last <= start && start < end && end <= given.length).toBe(true);
        last = end;
      }
      expect(query.mock.calls.length).toBeLessThanOrEqual(3);
    }),
    { seed: 1, numRuns: 200 },
  );
});
