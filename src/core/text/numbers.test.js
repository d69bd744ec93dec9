import fc from 'fast-check';
import { numeralValue, readCount, readNumber } from './numbers.js';

test.each([
  ['二十五', 25],
  ['１９８４', 1984],
  ['３万５０００', 35000],
  ['一億二千万', 120000000],
  ['二三', NaN],
  ['００７', NaN],
  ['1.5', NaN],
])('%s is %d', (numeral, value) => {
  expect(numeralValue(numeral)).toBe(value);
});

test('a numeral in digits has its value, with or without commas', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2e9 }), (value) => {
      expect([`${value}`, value.toLocaleString('en')].map(numeralValue)).toEqual([value, value]);
    }),
    { seed: 1 },
  );
});

test.each([
  [11, 'じゅういち'],
  [100, 'ひゃく'],
  [3680, 'さんぜんろっぴゃくはちじゅう'],
  [10000, 'いちまん'],
  [8_300_000, 'はっぴゃくさんじゅうまん'],
])('%d is read %s', (value, reading) => {
  expect(readNumber(value)).toBe(reading);
});

test.each([
  [1, '本', 'ほん', 'いっぽん'],
  [3, '本', 'ほん', 'さんぼん'],
  [4, '本', 'ほん', 'よんほん'],
  [4, '分', 'ふん', 'よんぷん'],
  [6, '回', 'かい', 'ろっかい'],
  [6, '冊', 'さつ', 'ろくさつ'],
  [8, '歳', 'さい', 'はっさい'],
  [20, '歳', 'さい', 'はたち'],
  [300, '個', 'こ', 'さんびゃっこ'],
  [14, '人', 'にん', 'じゅうよにん'],
  [11, '人', 'にん', 'じゅういちにん'],
  [7, '月', 'がつ', 'しちがつ'],
  [29, '日', 'にち', 'にじゅうくにち'],
  [1, 'キロ', 'きろ', 'いちきろ'],
  [50, 'キロ', 'きろ', 'ごじゅっきろ'],
])('%d%s', (value, text, reading, expected) => {
  expect(readCount(value, { text, reading })).toBe(expected);
});
