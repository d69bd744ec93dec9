import { listParts } from './listParts.js';

const byFirst = (rows, toValue) => new Map(rows.map((row) => [row[0], toValue(...row)]));
const content = {
  course: {
    kanji: {
      parts: byFirst(
        [['亅'], ['水'], ['氵', '水'], ['木'], ['林'], ['月'], ['⺝', '肉'], ['丷'], ['干']],
        (shape, of = null) => ({ shape, name: shape, of }),
      ),
      pages: byFirst(
        [
          ['水', '亅'],
          ['林', '木木'],
          ['森', '木林'],
          ['平', '干丷'],
          ['肝', '⺝干'],
        ],
        (character, parts) => ({ character, parts: [...parts] }),
      ),
    },
  },
  characters: {
    kanji: [{ character: '干', strokeCount: 3 }],
    drawings: byFirst(
      [
        ['水', 4, ''],
        ['林', 8, '木'],
        ['森', 12, '林'],
        ['淋', 11, '氵水林'],
        ['沐', 7, '氵水木'],
        ['杆', 7, '木干'],
        ['腔', 12, '月肉空'],
        ['平', 5, ''],
      ],
      (_character, strokeCount, shapes) => ({ strokeCount, shapes: [...shapes] }),
    ),
  },
};
const parts = listParts([...'水平森林杆淋沐腔'], content);
const partOf = (shape) => parts.find((part) => part.shape === shape);
const holdersOf = (shape) => partOf(shape).holders.join('');

test('a part is found at any depth and outside the course, by stroke count and then use', () => {
  expect(holdersOf('木')).toBe('杆沐林淋森');
});

test('a form counts as its kanji, but does not hold that kanji’s parts', () => {
  expect(holdersOf('水')).toBe('水沐淋');
  expect(holdersOf('氵')).toBe('沐淋');
  expect(holdersOf('亅')).toBe('水');
});

test('the flesh of a kanji outside the course is no moon', () => {
  expect([holdersOf('⺝'), holdersOf('月')]).toEqual(['腔', '']);
});

test('a shape that no source lists has the strokes that its kanji leave over', () => {
  expect(partOf('丷').strokeCount).toBe(2);
});
