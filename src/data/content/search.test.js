import fc from 'fast-check';
import { modelDictionary, modelEntry } from '../../../testing/content/modelDictionary.js';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { allEntries } from '../../../scripts/search/openDictionary.js';
import { plainScan } from '../../../scripts/search/plainScan.js';
import { sampleQueries } from '../../../scripts/search/sampleQueries.js';
import { romanize } from '../../core/text/romanize.js';
import { searchDictionary } from './search.js';

const headwords = async (db, text) => (await searchDictionary(db, text)).map((r) => r.headword);

/** The entries are in order of frequency. */
const dictionaryOf = (...rows) =>
  modelDictionary(
    rows.map(([forms, meaning, details], index) =>
      modelEntry(forms, meaning, { tatoebaCount: 100 ** (rows.length - index), ...details }),
    ),
  );
const RARE = { common: false };

describe('order', () => {
  test('exact, prefix, word start, then mid-word, and common before rare in each', async () => {
    const db = dictionaryOf(
      ['肉 にく', 'meat'],
      ['外食 がいしょく', 'out to eat'],
      ['食者 しょくしゃ', 'eater', RARE],
      ['食事 しょくじ', 'eatables'],
      ['喫 きつ', 'to eat', RARE],
      ['食う くう', 'to eat'],
    );
    expect(await headwords(db, 'eat')).toEqual(['食う', '喫', '食事', '食者', '外食', '肉']);
  });

  test('a word in Latin letters is found with する', async () => {
    const db = dictionaryOf(['ＯＫ オーケー', 'approval', { pos: 'n vs' }]);
    expect(await headwords(db, 'OKしなくて')).toEqual(['ＯＫ']);
  });

  test('of uncounted words, one with an example is first, and a grim one last', async () => {
    const db = modelDictionary([
      modelEntry('三人殺し さんにんごろし', 'triple murder', RARE),
      modelEntry('三人称 さんにんしょう', 'third person', RARE),
      modelEntry('三人組 さんにんぐみ', 'trio', { ...RARE, sentences: [{}] }),
    ]);
    expect(await headwords(db, '三人')).toEqual(['三人組', '三人称', '三人殺し']);
  });

  test.each([
    ['obasan', ['おばさん', 'aunt', { ...RARE, level: 'N5' }], ['おばあさん', 'grandmother']],
    ['gakou', ['学校 がっこう', 'school'], ['画工 がこう', 'painter', RARE]],
    ['shrine', ['神社 じんじゃ', 'Shinto shrine'], ['殿堂 でんどう', 'palace; hall; shrine', RARE]],
    [
      'to marry',
      ['結婚 けっこん', 'marriage', { pos: 'n vs' }],
      ['娶る めとる', 'to marry', { ...RARE, pos: 'v5r' }],
    ],
    [
      'hungry',
      ['空腹 くうふく', 'hunger'],
      ['飢える うえる', 'to starve; to famish; to be hungry'],
    ],
    [
      'thirsty',
      ['喉が渇く のどがかわく', 'to be thirsty', { ...RARE, pos: 'exp' }],
      ['渇 かつ', 'dry; thirsty', RARE],
    ],
    ['my friend', ['友達 ともだち', 'friend'], ['モナミ', 'my friend', RARE]],
  ])('%s leads with the word that a learner means', async (text, meant, other) => {
    const found = await headwords(dictionaryOf(other, meant), text);
    expect(found).toEqual([meant, other].map(([forms]) => forms.split(' ')[0]));
  });

  test('an uncommon word with a caution ends its band, unless it is the query', async () => {
    const db = dictionaryOf(
      ['三人 ３人 さんにん', 'three people'],
      ['３人婚 さんにんこん', 'three-person marriage', { ...RARE, tags: ['rare'] }],
      ['三人乗り ３人乗り さんにんのり', 'three on one bike', RARE],
      ['第３人称 だいさんにんしょう', 'third person', RARE],
      ['３人婚式 さんにんこんしき', 'wedding of three', RARE],
    );
    expect(await headwords(db, '3人')).toEqual([
      '三人',
      '３人婚式',
      '三人乗り',
      '３人婚',
      '第３人称',
    ]);
    expect(await headwords(db, '3人婚')).toEqual(['３人婚', '３人婚式']);
  });

  test.each([
    [
      'a first sense before a later one',
      'eat',
      ['やる', 'to do / to eat'],
      ['食べる たべる', 'to eat'],
    ],
    [
      'a first gloss before a second',
      'watch',
      ['見る みる', 'to see; to watch'],
      ['腕時計 うでどけい', 'watch'],
    ],
    [
      'a main spelling before a minor one',
      '目標',
      ['目印 目標 めじるし', 'mark'],
      ['目標 もくひょう', 'goal'],
    ],
    [
      'a plain word before an honorific',
      'give',
      ['くださる', 'to give', { tags: ['hon'] }],
      ['あげる', 'to give'],
    ],
    [
      'a verb before a noun after "to"',
      'to fly',
      ['蝿 はえ', 'fly'],
      ['飛ぶ とぶ', 'to fly', { pos: 'v5b' }],
    ],
    [
      'Hepburn before keyboard romaji',
      'kinnen',
      ['禁煙 きんえん', 'no smoking'],
      ['近年 きんねん', 'lately'],
    ],
    [
      'a true length before an unmarked one',
      'tori',
      ['通り とおり', 'street'],
      ['鳥 とり', 'bird'],
    ],
    [
      'an unmarked length before a prefix',
      'tokyo',
      ['渡居所 ときょしょ', 'hut'],
      ['東京 とうきょう', 'capital'],
    ],
    [
      'an exact word before a conjugation',
      'した',
      ['する', 'to do', { pos: 'vs-i' }],
      ['下 した', 'below'],
    ],
    [
      'a common conjugation before a rare word',
      'きて',
      ['来手 きて', 'comer', RARE],
      ['来る くる', 'to come', { pos: 'vk' }],
    ],
    [
      'a plural before its singular',
      'glasses',
      ['硝子 がらす', 'glass'],
      ['眼鏡 めがね', 'glasses'],
    ],
    [
      'an everyday word with its length unmarked before a rare word',
      'gakko',
      ['がっこ', 'pickles', RARE],
      ['学校 がっこう', 'school'],
    ],
    [
      'the shorter chain',
      'つかれました',
      ['着く つく', 'to arrive', { pos: 'v5k' }],
      ['疲れる つかれる', 'to get tired', { pos: 'v1' }],
    ],
    ['a singular before a longer word', 'cats', ['醤 ひしお', 'catsup'], ['猫 ねこ', 'cat']],
  ])('%s', async (_, text, frequent, wanted) => {
    const expected = [wanted, frequent].map(([forms]) => forms.split(' ')[0]);
    expect(await headwords(dictionaryOf(frequent, wanted), text)).toEqual(expected);
  });

  test('a word that is both English and romaji shows both sides', async () => {
    const verbs = ['とる', 'もつ', 'かかる', 'もらう', 'うける'].map((verb) => [verb, 'to take']);
    const db = dictionaryOf(...verbs, ['竹 たけ', 'bamboo']);
    expect((await headwords(db, 'take')).slice(0, 4)).toEqual(['とる', '竹', 'もつ', 'かかる']);
  });
});

describe('what is found', () => {
  const db = dictionaryOf(
    ['切る きる', 'to cut / to hang up (a phone)', { pos: 'v5r' }],
    ['着る きる', 'to wear', { pos: 'v1' }],
    ['駅 えき', 'railway station', { listMeaning: 'station', level: 'N5' }],
    ['𠮟る 叱る しかる', 'to scold', { pos: 'v5r' }],
    ['実は じつは', 'in fact', { pos: 'adv' }],
    ['勉強 べんきょう', 'study', { pos: 'n vs', courseMeaning: 'studies; learning' }],
    ['疲れる つかれる', 'to get tired', { pos: 'v1' }],
    ['半分 はんぶん', "50%; one's half"],
    ['ケーキ', 'cake'],
    ['Ｔシャツ ティーシャツ', 'T-shirt'],
  );

  test.each([
    ['きって', ['切る']],
    ['きて', ['着る']],
    ['station', ['駅']],
    ['learning', ['勉強']],
    ['tired', ['疲れる']],
    ['hang up a phone', ['切る']],
    ['jitsuwa', ['実は']],
    ['benkyo shimasu', ['勉強']],
    ['べんｋ', ['勉強']],
    ['ｹｰｷ', ['ケーキ']],
    ['けーぎ', []],
    ['tシャツ', ['Ｔシャツ']],
    ['t shirt', ['Ｔシャツ']],
    ['𠮟', ['𠮟る']],
    ['%', ['半分']],
    ["'", ['半分']],
    ['_', []],
    ['c_ke', []],
    ['"', []],
    ['\\', []],
    ['😀', []],
  ])('%s gives %j', async (text, expected) => expect(await headwords(db, text)).toEqual(expected));

  test.each([
    ['cut', { reading: 'きる', meaning: 'to cut', form: null, matchedAs: null, common: true }],
    ['hang up', { meaning: 'to hang up (a phone)', matchedAs: null }],
    ['station', { meaning: 'railway station', level: 'N5' }],
    ['study', { meaning: 'studies; learning' }],
    ['叱りました', { headword: '𠮟る', form: 'polite past', matchedAs: '叱る' }],
    ['jitsuwa', { matchedAs: null }],
  ])('the row for %s', async (text, row) => {
    expect((await searchDictionary(db, text))[0]).toMatchObject(row);
  });

  test.each([' ', 'a'.repeat(101)])('a blank or too long text asks nothing', async (text) => {
    const query = jest.fn();
    expect(await searchDictionary({ query }, text)).toEqual([]);
    expect(query).not.toHaveBeenCalled();
  });
});

describe('which sense leads', () => {
  const takeout = modelEntry('お持ち帰り おもちかえり', 'one-night stand / takeout');
  takeout.senses[0] = { ...takeout.senses[0], tags: ['sl'] };
  const db = modelDictionary([
    takeout,
    modelEntry('ブス', 'ugly woman', { tags: ['sl', 'derog'] }),
    modelEntry('と', 'if; when / and / with / quoting', { courseMeaning: 'and; with' }),
  ]);

  test.each([
    ['お持ち帰り', 'takeout', null],
    ['one-night stand', '(slang) one-night stand', 0],
    ['ブス', '(derogatory) ugly woman', null],
    ['with', 'and; with', null],
    ['if', 'if; when', 0],
    ['quoting', 'quoting', 3],
  ])('%s shows "%s"', async (text, meaning, sense) => {
    expect((await searchDictionary(db, text))[0]).toMatchObject({ meaning, sense });
  });
});

describe('the starter dictionary', () => {
  const db = openNodeDatabase('build/test/content.db', { readOnly: true });
  afterAll(() => db.close());

  test.each([
    ['eat', '食べる'],
    ['to run', '走る'],
    ['station', '駅'],
    ['colour', '色'],
    ['children', '子供'],
    ['TABERU', '食べる'],
    ['konnichiwa', 'こんにちは'],
    ['koohii', 'コーヒー'],
    ['kôhî', 'コーヒー'],
    ['kin’youbi', '金曜日'],
    ['ﾃﾚﾋﾞ', 'テレビ'],
    ['でんｗ', '電話'],
    ['「見ました」。', '見る'],
    ['言わなければ', '言う'],
    ['tabemasu', '食べる'],
    ['よかった', 'いい'],
    ['勉強しました', '勉強'],
    ['して', 'する'],
    ['sister', '姉'],
    ['静か（な）', '静か'],
    ['genki (na)', '元気'],
    ['食（た）べる', '食べる'],
    ['經濟', '経済'],
    ['おーきい', '大きい'],
    ['せんせー', '先生'],
    ['歩いたぁ', '歩く'],
    ['行かんかった', '行く'],
    ['ご確認ください', '確認'],
    ['お読みになります', '読む'],
  ])('%s gives %s first', async (text, first) => {
    expect((await headwords(db, text))[0]).toBe(first);
  });

  test('every word is found by its headword and by its romaji', async () => {
    for (const entry of await allEntries(db)) {
      expect(await headwords(db, entry.headword)).toContain(entry.headword);
      expect(await headwords(db, romanize(entry.reading, entry))).toContain(entry.headword);
    }
  });
});

describe('the index', () => {
  // Few letters and many words, so that most grams are frequent and every kind of list is in use.
  const text = (units, maxLength) =>
    fc.string({ unit: fc.constantFrom(...units), minLength: 1, maxLength });
  const gloss = fc.array(text('akest', 5), { minLength: 1, maxLength: 3 }).map((w) => w.join(' '));
  const row = fc.tuple(
    text('日本𠮟', 4),
    text('かたくうん', 6),
    fc.array(gloss, { minLength: 1, maxLength: 2 }),
    fc.constantFrom('n', 'v5k', 'v5u', 'n vs'),
    fc.boolean(),
  );
  const db = modelDictionary(
    fc
      .sample(fc.noBias(row), { seed: 1, numRuns: 3000 })
      .map(([kanji, kana, senses, pos, common]) =>
        modelEntry(`${kanji} ${kana}`, senses.join(' / '), { pos, common }),
      ),
  );

  test('gives the same results as a plain scan', async () => {
    const scan = await plainScan(db);
    for (const { text } of sampleQueries(await allEntries(db), { count: 500, seed: 1 })) {
      expect([text, await searchDictionary(db, text)]).toEqual([text, scan(text)]);
    }
  });

  test('any text takes three reads at most, in statements that Android can bind', async () => {
    const pieces = [
      'n',
      'nn',
      'ō',
      'zu',
      'ji',
      'k',
      'sase',
      'rare',
      'te',
      'our',
      's',
      ' ',
      'ない',
      '㍿',
    ];
    const awkward = fc.oneof(text(pieces, 25), fc.string({ unit: 'binary', maxLength: 100 }));
    await fc.assert(
      fc.asyncProperty(awkward, async (typed) => {
        const query = jest.fn(db.query);
        expect((await searchDictionary({ query }, typed)).length).toBeLessThanOrEqual(50);
        const counts = query.mock.calls.map(([, params]) => params.length);
        expect(Math.max(0, ...counts)).toBeLessThanOrEqual(999);
        // A read goes on in a further statement only after a full one.
        expect(counts.filter((count) => count < 999).length).toBeLessThanOrEqual(3);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
