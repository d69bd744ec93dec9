import { kanjiLessonFaults } from './checkLessons.js';
import { partDoubts, partFaults, tableFaults } from './checkParts.js';
import { readingChecker } from './checkReadings.js';

const keyed = (key, rows) =>
  new Map(rows.map((row) => [row[key], { of: null, place: 'row', ...row }]));

describe('a reading', () => {
  const KANJIDIC = [
    { character: '学', on: ['ガク'], kun: ['まな.ぶ'] },
    { character: '校', on: ['コウ', 'キョウ'], kun: [] },
    { character: '時', on: ['ジ'], kun: ['とき'] },
    { character: '計', on: ['ケイ'], kun: [] },
    { character: '亡', on: [], kun: ['な.い'] },
  ];
  const course = {
    words: ['学校:がっこう', '時計:とけい', '亡くなる:なくなる'].map((word) => {
      const [writing, reading] = word.split(':');
      return { writing, reading };
    }),
  };
  const entry = {
    spellings: [{ text: '学ぶ', tags: [], priorities: [] }],
    readings: [{ text: 'まなぶ', onlyFor: null }],
    senses: [{ tags: [], glosses: ['to learn'] }],
  };
  const check = readingChecker(course, [entry], KANJIDIC);

  test.each([
    ['校', 'コウ:学校:がっこう', null],
    ['学', 'ガク:学校:がっこう', null],
    ['計', 'ケイ:時計:とけい', null],
    ['亡', 'な.くなる:亡くなる:なくなる', null],
    ['学', 'まな.ぶ:学ぶ:まなぶ:to learn', null],
    ['時', 'ト:時計:とけい', null],
    ['校', 'コ:学校:がっこう', 'KANJIDIC2 lacks コ'],
    ['校', 'キョウ:学校:がっこう', 'does not show キョウ'],
    ['時', 'とき:時計:とけい', 'does not show とき'],
    ['校', 'コウ:時計:とけい', 'is not written with it'],
    ['学', 'まな.ぶ:学ぶ:まなぶ', 'needs its meaning'],
    ['校', 'コウ:校学:こうがく:nothing', 'JMdict has no 校学'],
  ])('%s as %s', (character, member, fault) => {
    const [text, writing, reading, meaning] = member.split(':');
    const { faults } = check({
      character,
      readings: [{ text, word: { writing, reading, meaning } }],
    });
    expect(faults).toEqual(fault ? [expect.stringContaining(fault)] : []);
  });
});

describe('parts', () => {
  const table = keyed('shape', [
    { shape: '木', name: 'tree' },
    { shape: '交', name: 'mingle' },
  ]);
  const page = {
    character: '校',
    readings: [{ text: 'コウ' }],
    parts: ['木', '交'],
    sound: '交',
    aid: '{Tree}s {mingle} at school.',
  };

  test.each([
    [{}, []],
    [{ aid: '{Wood}s {mingle}.' }, ['the aid lacks {tree}', '{wood} names none of its parts']],
    [{ aid: '{Tree}s {mingle} at {school.' }, ['a brace of the aid has no partner']],
    [{ parts: ['木', '交', '亠'] }, ['parts.tsv lacks 亠']],
    [{ sound: '父' }, ['the sound 父 is none of its parts']],
  ])('of a row with %j', (change, faults) => {
    expect(partFaults({ ...page, ...change }, table)).toEqual(faults);
  });

  test('one that KanjiVG does not see is a doubt', () => {
    const drawings = new Map([['校', { shapes: ['校', '木', '父'] }]]);
    expect(partDoubts(page, table, drawings)).toEqual(['KanjiVG sees no 交, but 木父']);
  });

  test('the table needs shapes that the font draws, and shares a name only among forms of one kanji', async () => {
    const rows = [
      { shape: '人', name: 'person' },
      { shape: '亻', name: 'person', of: '人' },
      { shape: '儿', name: 'person' },
      { shape: '𠂇', name: 'left hand' },
    ];
    expect(await tableFaults(keyed('shape', rows))).toEqual([
      expect.stringContaining('儿 and 人 are both "person"'),
      'row: the font does not draw 𠂇',
    ]);
  });
});

describe('lessons', () => {
  const [EARLY, LATE] = ['一二三四五木林森', '六七八九十口品暑'];
  function faultsOf({ first = EARLY, second = LATE, level = 'N5', jft = [], listed = [] }) {
    const lessons = [first, second].map((kanji, at) => ({
      ...{ id: `k${at}`, title: `Title ${at}`, after: `w${at}`, place: `row ${at}` },
      level: at ? level : 'N5',
      kanji: [...kanji],
    }));
    const pages = keyed('character', [
      { character: '林', parts: ['木'] },
      { character: '六', parts: ['一'] },
    ]);
    const course = {
      wordLessons: [{ id: 'w0' }, { id: 'w1' }],
      words: [{ writing: '暑い', level: 'N5' }],
      jftLessonIds: jft,
      kanji: { lessons, pages },
    };
    const kanji = [...EARLY, ...LATE].map((character) => ({ character, isJoyo: true }));
    return kanjiLessonFaults(course, { kanji, levels: new Map(listed) });
  }

  test.each([
    [{}, []],
    [{ first: '一二三四五口林森', second: '六七八九十木品暑' }, ['teaches 林 before its part 木']],
    [{ jft: ['k1', 'k0'] }, ['JFT Basic teaches 六 before its part 一']],
    [{ level: 'N1' }, ['暑 waits until N1']],
    [{ level: 'N4', listed: [['十', 'N5']] }, ['十 is listed for N5']],
    [
      { second: '六七八九十口暑尭' },
      ['尭 is taught, but is no jōyō kanji', 'the jōyō kanji 品 has no lesson'],
    ],
  ])('with %j', (change, faults) => {
    expect(faultsOf(change)).toEqual(faults.map((fault) => expect.stringContaining(fault)));
  });
});
