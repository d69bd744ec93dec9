import fc from 'fast-check';
import { partsNamed, pick, shelvesOf } from './parts.js';

const part = (shape, name, strokeCount, byCount, kanji = null) => ({
  shape,
  name,
  kanji,
  strokeCount,
  holders: Array.from({ length: 20 }, (_, count) => byCount[count] ?? ''),
});
const PARTS = [
  part('口', 'mouth', 3, { 5: '𠮟', 7: '言', 14: '語' }),
  part('氵', 'water', 3, { 7: '沐', 9: '海', 11: '淋' }, '水'),
  part('木', 'tree', 4, { 4: '木', 7: '沐', 8: '林', 11: '淋' }, '木'),
  part('月', 'moon', 4, { 8: '明', 12: '朝' }),
  part('⺝', 'flesh', 4, { 8: '肥', 13: '腹' }, '肉'),
  part('日', 'sun', 4, { 8: '明', 12: '朝', 13: '腹' }),
  part('旦', 'sunrise', 5, {}),
  part('𠆢', 'straw hat', 0, { 6: '会' }),
  part('竜', 'dragon', 16, {}),
];
const shapesOf = (parts) => [...parts].map(({ shape }) => shape).join('');
const picking = (shapes) =>
  pick(
    PARTS,
    [...shapes].map((shape) => PARTS.find((one) => one.shape === shape)),
  );
const found = (shapes) => picking(shapes).kanji.map(({ character }) => character);

test('the kanji that hold every chosen part go by stroke count', () => {
  expect(found('木')).toEqual(['木', '沐', '林', '淋']);
  expect(found('木氵')).toEqual(['沐', '淋']);
  expect(found('口')).toEqual(['𠮟', '言', '語']);
});

test('a part finds the kanji of its twin too', () => {
  expect(found('月')).toEqual(['明', '肥', '朝', '腹']);
  expect(found('日⺝')).toEqual(['明', '朝', '腹']);
});

test('a part is possible exactly when choosing it leaves a kanji', () =>
  fc.assert(
    fc.property(fc.shuffledSubarray(PARTS, { minLength: 1, maxLength: 3 }), (chosen) => {
      const leaving = PARTS.filter((next) => pick(PARTS, [...chosen, next]).kanji.length > 0);
      expect(pick(PARTS, chosen).possible).toEqual(new Set(leaving));
    }),
    { seed: 1 },
  ));

test('every part stands on one shelf after the common ones', () => {
  expect(
    shelvesOf(PARTS)
      .slice(1)
      .map(({ title, parts }) => `${title}: ${shapesOf(parts)}`),
  ).toEqual(['3 strokes: 口氵', '4 strokes: 木月⺝日', '5 strokes: 旦', '12+ strokes: 𠆢竜']);
});

test.each([
  [' Sun', '日旦'],
  ['ｓｕｎｒ', '旦'],
  ['hat', '𠆢'],
  ['at', ''],
  ['水', '氵'],
  ['𠆢', '𠆢'],
  ['.*', ''],
])('the name “%s” finds “%s”', (text, shapes) => {
  expect(shapesOf(partsNamed(PARTS, text))).toBe(shapes);
});
