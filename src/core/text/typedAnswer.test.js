import fc from 'fast-check';
import { parseMarkup } from './markup.js';
import { typedAs } from './typedAnswer.js';

const FURIGANA = parseMarkup('来[く]る 来[こ]ない 高[たか]い').flat();

test.each([
  ['たかくなかったです', 'たかくなかったです'],
  ['高くなかったです', 'たかくなかったです'],
  ['タカイ', 'たかい'],
  [' takaku nakatta desu. ', 'たかくなかったです'],
  ['ｔａｋａｉ', 'たかい'],
  ['te wa ikemasen', 'てはいけません'],
  ['tehaikemasenn', 'てはいけません'],
  ['wa', 'は'],
  ['o', 'を'],
  ['wo', 'を'],
  ['deshō', 'でしょう'],
  ['来ない', 'こない'],
  ['ませn', 'ません'],
  ['だけでなく', 'だけでなく、'],
])('%s is %s', (typed, kana) => {
  expect(typedAs(typed, FURIGANA)(kana)).toBe(true);
});

test.each([
  ['わ', 'は'],
  ['お', 'を'],
  ['ite', 'いって'],
  ['desho', 'でしょう'],
  ['猫い', 'たかい'],
  ['.*', 'は'],
  ['たか', 'たかい'],
])('%s is not %s', (typed, kana) => {
  expect(typedAs(typed, FURIGANA)(kana)).toBe(false);
});

test('any text can be typed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => {
      expect(typedAs(typed, FURIGANA)('さかなをたべませんでした')).toBe(false);
    }),
    { seed: 1 },
  );
});
