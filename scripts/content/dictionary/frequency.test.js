import { sortByUsefulness } from './frequency.js';
import { modelEntry } from '../../../testing/content/modelDictionary.js';

function order(entries, counts = {}) {
  const rows = Object.entries({ filler: 1e6, ...counts }).map(([word, count]) => {
    return [word, { count, pos: word === 'ます' ? '助動詞' : '名詞' }];
  });
  return sortByUsefulness(entries, new Map(rows)).map(({ reading }) => reading);
}

const dog = (details) => modelEntry('犬 いぬ', 'dog', details);
const cat = (details) => modelEntry('猫 ねこ', 'cat', details);

test('a word said more often comes first', () => {
  expect(order([dog(), cat()], { 犬: 10, 猫: 20 })).toEqual(['ねこ', 'いぬ']);
});

test('so does a word with more examples', () => {
  expect(order([dog(), cat({ tatoebaCount: 3 })])).toEqual(['ねこ', 'いぬ']);
});

test('an easier level outweighs a somewhat higher count', () => {
  const entries = [dog({ level: 'N2' }), cat({ level: 'N5' })];
  expect(order(entries, { 犬: 100, 猫: 20 })).toEqual(['ねこ', 'いぬ']);
});

test('a count in kana does not go to a word written in kanji', () => {
  expect(order([dog(), cat()], { 犬: 1, ねこ: 500 })).toEqual(['いぬ', 'ねこ']);
});

test("an auxiliary's count does not go to a noun that sounds like it", () => {
  const trout = modelEntry('ます 鱒', 'trout');
  expect(order([trout, dog()], { 犬: 1, ます: 5000 })).toEqual(['いぬ', 'ます']);
});

test("a spelling's count goes mostly to its most familiar reading", () => {
  const entries = [modelEntry('犬 けん', 'dog', { common: false }), dog(), cat()];
  expect(order(entries, { 犬: 100, 猫: 10 })).toEqual(['いぬ', 'ねこ', 'けん']);
});

test('course words that nothing counts keep the order of the course', () => {
  const taught = { level: 'N5', courseMeaning: 'pet' };
  expect(order([cat(taught), dog(taught)])).toEqual(['ねこ', 'いぬ']);
});
