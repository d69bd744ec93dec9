import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { copyTinyCourse, TINY_COURSE } from '../../../testing/content/makeSources.js';
import { scratchFolder } from '../../../testing/content/scratchFolder.js';
import { readCourse } from './readCourse.js';

const scratch = scratchFolder();
afterAll(scratch.remove);

const NAME = 'n5/01-first-words.tsv';
const LESSON = readFileSync(join(TINY_COURSE, NAME), 'utf8');

const read = (files) => readCourse(copyTinyCourse(scratch.next(), files));
const withoutPlaces = ({ words }) => words.map((word) => ({ ...word, place: '' }));

test('reads a lesson, with each reading over its own run of kanji', () => {
  const [lesson] = readCourse(TINY_COURSE).wordLessons;
  expect(lesson).toMatchObject({ id: 'n5-first-words', level: 'N5', title: 'First words' });
  expect(lesson.words[0]).toMatchObject({
    id: 3000001,
    writing: '食べる',
    reading: 'たべる',
    pos: ['v1'],
    meaning: 'to eat; to have (a meal)',
    translation: 'I eat bread every morning.',
    note: 'Soup takes のむ.',
    place: `${join(TINY_COURSE, NAME)}:3`,
  });
  expect(lesson.words[0].words[0]).toEqual([{ text: '毎朝', reading: 'まいあさ' }]);
});

test('orders lessons by number, and passes over other files', () => {
  const { wordLessons } = read({
    'n4/100-b.tsv': LESSON.replaceAll('300000', '400000'),
    'n4/99-a.tsv': LESSON.replaceAll('300000', '500000'),
    'n4/._99-a.tsv': '',
    'n4/notes.md': '',
  });
  expect(wordLessons.slice(2).map(({ id }) => id)).toEqual(['n4-a', 'n4-b']);
});

test('refuses a file that is cut short anywhere', () => {
  const dir = copyTinyCourse(scratch.next());
  const bytes = Buffer.from(LESSON.trimEnd());
  for (let length = 0; length < bytes.length; length += 1) {
    writeFileSync(join(dir, NAME), bytes.subarray(0, length));
    expect(() => readCourse(dir)).toThrow('01-first-words.tsv');
  }
});

test.each([
  ['jft.tsv', 'phrases-asking', 'phrases-none', ':3: no lesson is phrases-none'],
  ['pictures.tsv', '辛い', '甘い', ':3: the course has no 甘い'],
  ['phrases/01-asking.tsv', 'where-is', 'Where is', ':3: "Where is-the-toilet" is no id'],
])('names a fault in %s', (name, right, wrong, message) => {
  const content = readFileSync(join(TINY_COURSE, name), 'utf8').replace(right, wrong);
  expect(() => read({ [name]: content })).toThrow(name + message);
});

test.each([
  ['CRLF', LESSON.replaceAll('\n', '\r\n')],
  ['mixed line ends', LESSON.replace('\n', '\r\n')],
  ['a byte order mark', `\ufeff${LESSON}`],
  ['UTF-16 from a spreadsheet', Buffer.from(`\ufeff${LESSON}`, 'utf16le')],
  ['blank lines', `${LESSON.replaceAll('\n', '\n\n')} \n\t\t\n`],
  ['no last line end', LESSON.trimEnd()],
  ['padded fields', LESSON.replaceAll('\t', ' \t ')],
  ['trailing tabs', LESSON.replaceAll('\n', '\t\t\n')],
  ['quoted fields', LESSON.replace(/[^\t\n]+/g, '"$&"')],
  ['decomposed dakuten', LESSON.normalize('NFD')],
])('reads the same with %s', (_, content) => {
  expect(withoutPlaces(read({ [NAME]: content }))).toEqual(withoutPlaces(readCourse(TINY_COURSE)));
});

test.each([
  ['an empty file', '', ':1: expected "# Title"'],
  ['no title', LESSON.replace('# First words\n', ''), ':1: expected "# Title"'],
  ['commas for tabs', LESSON.replaceAll('\t', ','), ':2: expected the header'],
  ['no words', LESSON.replace(/^3.*\n/gm, ''), ':2: no row follows'],
  ['a missing field', LESSON.replace('\tThis curry is hot.', ''), ':4: the field "translation"'],
  ['an extra field', LESSON.replace('is hot.', 'is\thot\t.'), ':4: there are more than 8'],
  ['a bad number', LESSON.replace('3000003', '3.0E+06'), ':4: "3.0E+06" is not a JMdict number'],
  ['a repeated number', LESSON.replace('3000003', '3000001'), ':4: 3000001 already stands at'],
  ['a reading in romaji', LESSON.replace('\tからい', '\tkarai'), ':4: the reading "karai"'],
  ['a class in capitals', LESSON.replace('adj-i', 'Adj-I'), ':4: the class "Adj-I"'],
  ['kanji with no reading', LESSON.replace('[から]', ''), ':4: in "辛い"'],
  ['a reading after kana', LESSON.replace('パン', 'パン[ぱん]'), ':3: in "パン[ぱん]"'],
  [
    'a fault after blank lines',
    LESSON.replace('# End', '\r\n\r\n3000009\n# End'),
    ':7: the field "writing"',
  ],
  ['no marked word', LESSON.replace(/[{}]/g, ''), ':3: the sentence needs one pair'],
  ['a quote left open', LESSON.replace('This curry', '"This curry'), ':4: '],
])('names the file and line of %s', (_, content, message) => {
  expect(() => read({ [NAME]: content })).toThrow(NAME + message);
});

test('refuses two lessons with one id, and a file name without a slug', () => {
  expect(() => read({ 'n5/02-first-words.tsv': LESSON })).toThrow('n5-first-words already stands');
  expect(() => read({ 'n5/Copy of 01.tsv': LESSON })).toThrow('is named like');
  expect(() => read({ 'n4/02-12.tsv': LESSON })).toThrow('a retired id');
});
