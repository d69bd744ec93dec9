import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseMarkup } from '../../../../src/core/text/markup.js';
import {
  copyTinyCourse,
  makeSources,
  TINY_COURSE,
} from '../../../../testing/content/makeSources.js';
import { scratchFolder } from '../../../../testing/content/scratchFolder.js';
import { readCourse } from '../../course/readCourse.js';
import { loadTokenizer } from '../../furigana/tokenizer.js';
import { readSources } from '../../sources/readSources.js';
import { readingJudge } from './allowedReadings.js';
import { checkCourse } from './checkCourse.js';
import { checkDepartures } from './checkDepartures.js';
import { sentenceFaults } from './checkSentence.js';
import { wordFaults } from './checkWord.js';
import { wordGrader } from './gradeWords.js';

const scratch = scratchFolder();
afterAll(scratch.remove);

const course = readCourse(TINY_COURSE);
const spicy = course.words[1];
let jmdict, listed;
beforeAll(async () => {
  const dir = scratch.next();
  ({ jmdict, listed } = await readSources(dir, makeSources(dir)));
});
const faultsOf = (word) =>
  wordFaults(
    word,
    jmdict.entries.find(({ id }) => id === word.id),
  );

test('rows that agree with JMdict pass', () => {
  expect(course.words.flatMap(faultsOf)).toEqual([]);
});

test.each([
  [{ id: 3000009 }, 'JMdict has no entry 3000009'],
  [{ writing: '鹹い' }, 'entry 3000003 is not written 鹹い'],
  [{ reading: 'つらい' }, '辛い is not read つらい'],
  [{ pos: ['adj-i', 'n'] }, 'no sense of 辛い has the class n'],
  [{ id: 3000002, writing: '為る', reading: 'する' }, '為る is an unusual form (rK)'],
  [{ words: parseMarkup('{辛[つら]かった}。') }, 'the braces hold no form of 辛い read からい'],
  [{ meaning: 'hot '.repeat(11) }, 'the meaning has over 40 characters'],
])('a row with %j is reported', (change, fault) => {
  expect(faultsOf({ ...spicy, ...change })).toContain(fault);
});

describe('furigana', () => {
  const entry = (spelling, reading, pos = 'n') => ({
    spellings: [{ text: spelling }],
    readings: [{ text: reading, onlyFor: null }],
    senses: [{ pos: [pos] }],
  });
  const isAllowed = readingJudge([
    entry('大きな', 'おおきな'),
    entry('大', 'だい'),
    entry('行く', 'いく', 'v5k-s'),
    entry('行う', 'おこなう', 'v5u'),
    entry('来る', 'くる', 'vk'),
    entry('本', 'ほん'),
    entry('棚', 'たな'),
  ]);

  test.each([
    ['行[い]きました', true],
    ['行[おこな]きました', false],
    ['来[こ]ない', true],
    ['来[こ]ます', false],
    ['大[だい]きな', false],
    ['三本[さんぼん]', true],
    ['三本[さんほん]', false],
    ['本棚[ほんだな]', true],
    ['田中[たなか] さん', true],
  ])('of %s: allowed is %s', (markup, allowed) => {
    expect(sentenceFaults(parseMarkup(markup), isAllowed)).toHaveLength(allowed ? 0 : 1);
  });
});

test('a short lesson, a repeated sentence and a stamped frame are reported', () => {
  const words = [...'あいうえおかか'].map((kana, at) => {
    const sentence = `これ は {${kana}} です。`;
    return { ...spicy, place: `row ${at}`, sentence, words: parseMarkup(sentence) };
  });
  expect(checkCourse({ ...course, words }, jmdict.entries)).toEqual(
    expect.arrayContaining([
      'これはかです。 stands at row 5, row 6',
      expect.stringMatching(/^これ は … です。 stands at row 0/),
      expect.stringMatching(/01-first-words.tsv: it has 2 rows$/),
    ]),
  );
});

test('words above the level are counted, apart from the one that is taught', async () => {
  const taught = [
    { level: 'N5', forms: ['食べる'] },
    { level: 'N2', forms: ['大根'] },
  ];
  const grade = wordGrader(taught, await loadTokenizer());
  expect(grade(parseMarkup('{毎朝[まいあさ]} 大根[だいこん] を 食[た]べます。'), 'N4')).toEqual({
    known: ['食べます'],
    unknown: ['大根'],
  });
});

test('each departure from the lists is recorded, and nothing else is', () => {
  expect(checkDepartures(TINY_COURSE, course, listed)).toEqual([]);
  const wrong = readFileSync(join(TINY_COURSE, 'departures.tsv'), 'utf8').replace(
    '3000003',
    '3000001',
  );
  const dir = copyTinyCourse(scratch.next(), { 'departures.tsv': wrong });
  expect(checkDepartures(dir, course, listed)).toEqual([
    expect.stringContaining('does not depart from the lists'),
    'departures.tsv needs a row for 3000003 at level N5',
  ]);
});
