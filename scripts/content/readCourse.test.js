import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { TINY_COURSE } from './fixtures/makeSources.js';
import { scratchFolder } from './fixtures/scratchFolder.js';
import { readCourse } from './readCourse.js';

const scratch = scratchFolder();
afterAll(scratch.remove);

const NAME = '01-first-words.tsv';
const LESSON = readFileSync(join(TINY_COURSE, NAME), 'utf8');

function read(files) {
  const dir = scratch.next();
  for (const [name, content] of Object.entries(files)) writeFileSync(join(dir, name), content);
  return readCourse(dir);
}
const withoutPlaces = (lessons) =>
  lessons.map((lesson) => ({ ...lesson, words: lesson.words.map((w) => ({ ...w, place: '' })) }));

test('reads a lesson, with each reading over its own run of kanji', () => {
  const [lesson] = readCourse(TINY_COURSE);
  expect(lesson).toMatchObject({ id: 'n5-first-words', title: 'First words' });
  expect(lesson.words[0]).toEqual({
    id: 3000001,
    writing: '食べる',
    reading: 'たべる',
    pos: ['v1'],
    meaning: 'to eat; to have (a meal)',
    segments: [
      { text: '毎朝', reading: 'まいあさ' },
      { text: 'パンを' },
      { text: '食', reading: 'た' },
      { text: 'べます。' },
    ],
    translation: 'I eat bread every morning.',
    place: `${join(TINY_COURSE, NAME)}:3`,
  });
});

test('orders lessons by number, and passes over other files', () => {
  const other = LESSON.replaceAll('300000', '400000');
  const lessons = read({
    '100-b.tsv': LESSON,
    '99-a.tsv': other,
    '._99-a.tsv': '',
    'notes.md': '',
  });
  expect(lessons.map(({ id }) => id)).toEqual(['n5-a', 'n5-b']);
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
  ['no words', LESSON.split('\n', 2).join('\n'), ':2: no word follows'],
  ['a missing field', LESSON.replace('\tThis curry is hot.', ''), ':4: the field "translation"'],
  ['an extra field', LESSON.replace('is hot.', 'is\thot.'), ':4: there are more than 7'],
  ['a bad number', LESSON.replace('3000003', '3.0E+06'), ':4: "3.0E+06" is not a JMdict number'],
  ['a repeated number', LESSON.replace('3000003', '3000001'), ':4: 3000001 already stands at'],
  ['a reading in romaji', LESSON.replace('\tからい', '\tkarai'), ':4: the reading "karai"'],
  ['a class in capitals', LESSON.replace('adj-i', 'Adj-I'), ':4: the class "Adj-I"'],
  ['kanji with no reading', LESSON.replace('[から]', ''), ':4: in "このカレーは辛いです。"'],
  ['a reading after kana', LESSON.replace('パン', 'パン[ぱん]'), ':3: in "パン[ぱん]を"'],
  ['a fault after blank lines', `${LESSON}\r\n\r\n3000009\n`, ':7: the field "writing"'],
  ['a quote left open', LESSON.replace('This curry', '"This curry'), ':4: '],
])('names the file and line of %s', (_, content, message) => {
  expect(() => read({ [NAME]: content })).toThrow(NAME + message);
});

test('refuses two lessons with one id, and a file name without a slug', () => {
  expect(() => read({ '01-a.tsv': LESSON, '02-a.tsv': LESSON })).toThrow('n5-a already stands');
  expect(() => read({ 'Copy of 01.tsv': LESSON })).toThrow('is named like');
});
