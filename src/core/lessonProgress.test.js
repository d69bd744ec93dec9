import { levelsFrom, openLessonId, percentDone } from './lessonProgress.js';

const progress = (fields) => ({ lessonId: 'a', position: 0, furthest: 0, openedAt: 1, completedAt: null, ...fields });

test.each([
  ['never opened', undefined, 0],
  ['half read, then paged back', progress({ furthest: 5, position: 1 }), 50],
  ['on its last page', progress({ furthest: 9 }), 90],
  ['read further than it now goes', progress({ furthest: 15 }), 90],
  ['finished', progress({ completedAt: 2 }), 100],
])('a lesson of ten words, %s', (_, row, percent) => {
  expect(percentDone(row, 10)).toBe(percent);
});

test.each([
  ['none at first', [], null],
  ['the last one opened', [progress(), progress({ lessonId: 'b', openedAt: 2 })], 'b'],
  ['none once another is finished', [progress(), progress({ lessonId: 'b', completedAt: 3 })], null],
  ['not a finished one read again', [progress({ openedAt: 5 }), progress({ lessonId: 'b', completedAt: 3, openedAt: 9 })], 'a'],
])('the open lesson: %s', (_, rows, id) => {
  expect(openLessonId(rows)).toBe(id);
});

test('lessons go on upwards from the target before they go back down', () => {
  expect(levelsFrom('N3')).toEqual(['N3', 'N2', 'N1', 'N4', 'N5']);
});
