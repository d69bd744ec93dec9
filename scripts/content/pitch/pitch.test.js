import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CONTENT_DIR, readCourse } from '../course/readCourse.js';
import { readTable } from '../course/readTable.js';
import { findAccents } from './findAccents.js';
import { readCorrections } from './writePitch.js';

const word = (headword, reading, pos = 'n') => ({
  id: headword,
  headword,
  reading,
  spellings: headword === reading ? [] : [{ text: headword, tags: [] }],
  readings: [{ text: reading, tags: [], onlyFor: null }],
  senses: [{ pos: [pos] }],
  common: true,
  level: 'N5',
});
const row = (spelling, reading, accent, classes = '名詞,一般', inflection = '*') => ({
  spelling,
  reading,
  accent,
  classes,
  inflection,
});
const found = (words, rows) => Object.fromEntries(findAccents(words, rows));

test('words that sound alike each get their own accent, and none from a row in kana', () => {
  const words = [word('橋', 'はし'), word('箸', 'はし'), word('端', 'はし')];
  const rows = [row('橋', 'ハシ', 2), row('箸', 'ハシ', 1), row('はし', 'ハシ', 1)];
  expect(found(words, rows)).toEqual({ 橋: 2, 箸: 1 });
});

test('affixes, stems and other kinds of word do not count', () => {
  const rows = [
    row('ある', 'アル', 1, '動詞,自立', '基本形'),
    row('ある', 'アル', 0, '連体詞'),
    row('ある', 'アル', 0, '動詞,自立', '連用形'),
    row('店', 'テン', 1, '名詞,接尾,一般'),
  ];
  expect(found([word('ある', 'ある', 'v5r-i'), word('店', 'てん')], rows)).toEqual({ ある: 1 });
});

test('there is no accent where rows disagree or give an impossible one', () => {
  const words = [word('雨', 'あめ'), word('本', 'ほん'), word('調べる', 'しらべる', 'v1')];
  const rows = [
    row('雨', 'アメ', 1),
    row('雨', 'アメ', 0),
    row('本', 'ホン', 2),
    row('調べる', 'シラベル', 1, '動詞,自立', '基本形'),
  ];
  expect(found(words, rows)).toEqual({});
});

describe('corrections', () => {
  function read(line) {
    const dir = mkdtempSync(join(tmpdir(), 'pitch-'));
    const path = join(dir, 'pitch.tsv');
    writeFileSync(path, `# Pitch\nwriting\treading\taccents\n${line}\n# End\n`);
    try {
      return readCorrections(path, [word('父', 'ちち')]);
    } finally {
      rmSync(dir, { recursive: true });
    }
  }

  test('give several accents or none', () => {
    expect(read('父\tちち\t2 1')).toEqual([['父', [2, 1]]]);
    expect(read('父\tちち\tnone')).toEqual([['父', []]]);
  });

  test.each(['3', 'flat'])('refuse the accent %s', (accent) => {
    expect(() => read(`父\tちち\t${accent}`)).toThrow(/pitch.tsv:3: ちち cannot have/);
  });

  test('are all of words that the course teaches', () => {
    const taught = new Set(readCourse(CONTENT_DIR).words.map((one) => one.writing + one.reading));
    const { rows } = readTable(join(CONTENT_DIR, 'pitch.tsv'), ['writing', 'reading', 'accents']);
    expect(rows.filter(({ writing, reading }) => !taught.has(writing + reading))).toEqual([]);
  });
});
