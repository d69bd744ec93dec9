import { levelsFrom, percentDone } from './lessonProgress.js';

const progress = (fields) => ({
  lessonId: 'a',
  position: 0,
  furthest: 0,
  openedAt: 1,
  completedAt: null,
  ...fields,
});

test.each([
  ['never opened', undefined, 0],
  ['half read, then paged back', progress({ furthest: 5, position: 1 }), 50],
  ['on its last page', progress({ furthest: 9 }), 90],
  ['read further than it now goes', progress({ furthest: 15 }), 90],
  ['finished', progress({ completedAt: 2 }), 100],
])('a lesson of ten words, %s', (_, row, percent) => {
  expect(percentDone(row, 10)).toBe(percent);
});

test('lessons go on upwards from the target before they go back down', () => {
  expect(levelsFrom('N3')).toEqual(['N3', 'N2', 'N1', 'N4', 'N5']);
});
