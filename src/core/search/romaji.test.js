import fc from 'fast-check';
import { HEPBURN } from '../text/kana.js';
import { romanize } from '../text/romanize.js';
import { readRomaji } from './romaji.js';

const readings = (text) => readRomaji(text).whole.map(({ kana }) => kana);
const beginnings = (text) =>
  readRomaji(text).unfinished.flatMap(({ kana, next }) => next.map((more) => kana + more));

test.each([
  ['taberu', 'たべる'],
  ['onna', 'おんな'],
  ["kin'en", 'きんえん'],
  ['kin-en', 'きんえん'],
  ['kin en', 'きんえん'],
  ['kinen', 'きねん'],
  ['kinnen', 'きんねん'],
  ['konnnichiha', 'こんにちは'],
  ['honn', 'ほん'],
  ['kampai', 'かんぱい'],
  ['matcha', 'まっちゃ'],
  ['maccha', 'まっちゃ'],
  ['tyoutyo', 'ちょうちょ'],
  ['tudukeru', 'つづける'],
  ['huzisan', 'ふじさん'],
  ['faia', 'ふぁいあ'],
  ['ko-hi-', 'こーひー'],
  ['pa-thi-', 'ぱーてぃー'],
  ['axtu', 'あっ'],
  ['ki o tsukeru', 'きをつける'],
  ['sore de wa', 'それでは'],
  ['食beru', '食べる'],
])('%s is first of all %s', (text, kana) => expect(readings(text)[0]).toBe(kana));

test.each([
  ['kinnen', 'きんえん'],
  ['bonyari', 'ぼんやり'],
  ['tōri', 'とうり'],
  ['tōri', 'とおり'],
  ['tôri', 'とーり'],
  ['koohii', 'こーひー'],
  ['otoosan', 'おとうさん'],
  ['sensee', 'せんせい'],
  ['ohsaka', 'おおさか'],
  ['tsuzuku', 'つづく'],
  ['ti', 'てぃ'],
  ['o-cha', 'おちゃ'],
])('%s can be %s', (text, kana) => expect(readings(text)).toContain(kana));

test.each([
  ["kin'en", 'きねん'],
  ['kinen', 'きんねん'],
  ['onna', 'おな'],
  ['kite', 'きって'],
  ['wana', 'はな'],
  ['na', 'んあ'],
  ['tori', 'とおり'],
])('%s cannot be %s', (text, kana) => expect(readings(text)).not.toContain(kana));

test.each(['school', 'tabem', 'ta%', '123'])('%s is not whole romaji', (text) => {
  expect(readings(text)).toEqual([]);
});

test.each([
  ['tabem', 'たべも'],
  ['jitens', 'じてんし'],
  ['gak', 'がっこ'],
  ['gakk', 'がっこ'],
  ['benky', 'べんきょ'],
  ['kon', 'この'],
  ['でんw', 'でんわ'],
])('%s may go on as %s', (text, kana) => expect(beginnings(text)).toContain(kana));

test.each(['n', 'ō', 'oo', 'zu', 'nya'])('a hundred of %s have few readings', (letters) => {
  expect(readings(letters.repeat(100)).length).toBeLessThan(30);
});

test('reads back the romaji that the app shows', () => {
  const syllable = fc.constantFrom(...HEPBURN.keys());
  const sound = fc
    .tuple(syllable, fc.constantFrom('', '', 'ん', 'ー'))
    .map((kana) => kana.join(''));
  const word = fc.array(sound, { minLength: 1, maxLength: 2 }).map((sounds) => sounds.join(''));
  fc.assert(
    fc.property(
      word.filter((kana) => !kana.endsWith('は')),
      (kana) => readings(romanize(kana)).includes(kana),
    ),
    { seed: 1, numRuns: 2000 },
  );
});
