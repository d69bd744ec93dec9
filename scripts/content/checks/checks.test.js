import _ from 'lodash';
import { makeSources, TINY_COURSE } from '../fixtures/makeSources.js';
import { scratchFolder } from '../fixtures/scratchFolder.js';
import { parseFurigana } from '../furigana/notation.js';
import { readCourse } from '../readCourse.js';
import { readSources } from '../sources/readSources.js';
import { checkCourse } from './checkCourse.js';
import { checkLessons } from './checkLessons.js';
import { measureFurigana } from './measureFurigana.js';

describe('the course against JMdict', () => {
  const scratch = scratchFolder();
  afterAll(scratch.remove);
  const [{ words }] = readCourse(TINY_COURSE);
  let check;
  beforeAll(async () => {
    const dir = scratch.next();
    const { jmdict, listed } = await readSources(dir, makeSources(dir));
    check = (course) => checkCourse(course, jmdict.entries, listed);
  });

  test('passes when they agree', () => {
    expect(check(words)).toEqual([]);
  });

  test.each([
    [{ id: 3000009 }, 'JMdict has no entry 3000009'],
    [{ writing: '鹹い' }, 'entry 3000003 is not written 鹹い'],
    [{ reading: 'つらい' }, '辛い is not read つらい'],
    [{ pos: ['adj-i', 'n'] }, 'no sense of 辛い has the class n'],
    [{ id: 3000002, writing: '為る', reading: 'する' }, '為る is an unusual form (rK)'],
    [{ id: 3000005, writing: '大根', reading: 'ダイコン' }, '大根 is not read ダイコン'],
  ])('reports %j', (change, fault) => {
    expect(check([words[0], { ...words[1], ...change }])).toEqual([`${words[1].place}: ${fault}`]);
  });

  test('reports a missing N5 word', () => {
    expect(check(words.slice(1))).toEqual(['the course lacks the N5 word 食べる (3000001)']);
  });
});

test('lessons are checked for size, title and each listed word', () => {
  const lessons = [
    { id: 'a', level: 'N4', title: 'Same', entryIds: _.range(0, 20) },
    { id: 'b', level: 'N4', title: 'Same', entryIds: _.range(19, 28) },
  ];
  expect(checkLessons(lessons, [0, 19, 99])).toEqual([
    'lesson b has 9 words',
    'lesson b repeats the title "Same"',
    'word 19 is in 2 lessons',
    'word 99 is in 0 lessons',
  ]);
});

test('furigana are measured on the sentences that need them and that the reference has', () => {
  const ours = ['猫[ねこ]だ', '犬[けん]だ', '鳥だ', 'はい', '魚[さかな]だ'].map(parseFurigana);
  const reference = { 猫だ: 'ネコだ', 犬だ: 'いぬだ', 鳥だ: 'とりだ', はい: 'はい' };
  expect(measureFurigana(ours, new Map(Object.entries(reference)))).toEqual({
    compared: 3,
    annotated: 2,
    agreeing: 1,
  });
});
