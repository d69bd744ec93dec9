import fc from 'fast-check';
import _ from 'lodash';
import { checkLessons } from '../checks/checkLessons.js';
import { loadTokenizer } from '../furigana/tokenizer.js';
import { mergeEntries } from '../mergeEntries.js';
import { cutLessons } from './cutLessons.js';

let tokenize;
beforeAll(async () => (tokenize = await loadTokenizer()));

const toKatakana = (id) => `${id}`.replace(/\d/g, (digit) => 'アカサタナハマヤラワ'[digit]);
const listedWord = (id, level, writing = `ン${toKatakana(id)}`, reading = writing) => ({
  id,
  level,
  rows: [{ writing, reading, meaning: 'thing' }],
});

function published({ id, rows }, { gloss = 'thing', priorities = [] } = {}) {
  const readings = [{ text: rows[0].reading, tags: [], onlyFor: null, priorities }];
  const senses = [{ glosses: [gloss], pos: ['n'], tags: [], note: null, onlyFor: [] }];
  return { id, spellings: [], readings, senses, sentences: [] };
}

function cut(
  words,
  { counts = {}, jmdict = words.map((word) => published(word)), course = [] } = {},
) {
  const listed = new Map(words.map((word) => [word.id, word]));
  const wordCounts = new Map(Object.entries(counts).map(([word, count]) => [word, { count }]));
  const entries = mergeEntries(_.flatMap(course, 'words'), listed, jmdict);
  return cutLessons({ course, entries, listed, wordCounts, tokenize });
}

test('every listed word is in one lesson of 10 to 20, and no two titles are alike', () => {
  const size = fc.integer({ min: 10, max: 130 });
  fc.assert(
    fc.property(size, size, (easy, hard) => {
      const words = _.times(easy + hard, (id) => listedWord(id, id < easy ? 'N4' : 'N1'));
      expect(checkLessons(cut(words), _.map(words, 'id'))).toEqual([]);
    }),
    { seed: 1, numRuns: 40, examples: [[21, 22]] },
  );
});

test('no change to JMdict moves a word or renames a lesson id', () => {
  const words = _.times(50, (id) => listedWord(id, 'N3'));
  const counts = Object.fromEntries(words.map(({ id, rows }) => [rows[0].writing, (id * 7) % 11]));
  const lasting = (lessons) => lessons.map(({ id, entryIds }) => ({ id, entryIds }));
  const before = lasting(cut(words, { counts }));
  fc.assert(
    fc.property(fc.shuffledSubarray(words), fc.nat(5), (kept, every) => {
      const jmdict = [...kept, listedWord(99)].map(({ id }) =>
        published(listedWord(id, null, toKatakana(id + every)), {
          gloss: 'changed',
          priorities: id % every ? [] : ['ichi1'],
        }),
      );
      expect(lasting(cut(words, { counts, jmdict }))).toEqual(before);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('the most said come first, and a word earns no count of its homographs or homophones', () => {
  const words = [
    listedWord(1, 'N2', '人', 'じん'),
    listedWord(2, 'N2', '鱒', 'ます'),
    listedWord(3, 'N2', '運転手', 'うんてんしゅ'),
    listedWord(4, 'N2', '殆ど', 'ほとんど'),
    listedWord(5, 'N2', '政治', 'せいじ'),
  ];
  const counts = { 人: 5000, ます: 9000, 鱒: 2, 運転: 800, 手: 4000, ほとんど: 700, 政治: 600 };
  expect(cut(words, { counts })[0].entryIds).toEqual([4, 5, 3, 1, 2]);
});

test('a word that the list spells oddly earns the count of its usual spelling', () => {
  const words = [
    listedWord(1, 'N4', '政治', 'せいじ'),
    listedWord(2, 'N4', '落る', 'おちる'),
    listedWord(3, 'N4', 'ねだん'),
  ];
  const counts = { 政治: 600, 落ちる: 700, 値段: 800 };
  expect(cut(words, { counts })[0].entryIds).toEqual([3, 2, 1]);
});

test('a word of the course is taught there, and not at its listed level', () => {
  const words = [listedWord(1, 'N3'), listedWord(2, 'N3')];
  const taught = { id: 1, writing: 'どうも', reading: 'どうも', meaning: 'thanks' };
  const lessons = cut(words, { course: [{ id: 'n5-hello', title: 'Hello', words: [taught] }] });
  expect(lessons).toEqual([
    { id: 'n5-hello', level: 'N5', number: 1, title: 'Hello', preview: 'どうも', entryIds: [1] },
    { id: 'n3-1', level: 'N3', number: 1, title: 'Thing', preview: 'ンサ', entryIds: [2] },
  ]);
});

test('a title is made of the first plain, mild, one-word meanings', () => {
  const glosses = [
    'to decide',
    'by the way',
    'murder',
    'bank (of a river)',
    'bank',
    'cloud',
    'rain',
  ];
  const words = glosses.map((gloss, id) => listedWord(id, 'N4'));
  const jmdict = words.map((word) => published(word, { gloss: glosses[word.id] }));
  expect(cut(words, { jmdict })[0].title).toBe('Decide, bank, cloud');
});
