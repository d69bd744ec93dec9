import { percentDone } from './lessonProgress.js';

const progress = (fields) => ({ position: 0, furthest: 0, completedAt: null, ...fields });

test.each([
  ['never opened', undefined, 0, 0],
  ['half read, then paged back', progress({ furthest: 5, position: 1 }), 0, 50],
  ['on its last page', progress({ furthest: 9 }), 0, 90],
  ['read further than it now goes', progress({ furthest: 15 }), 0, 90],
  ['finished, and its cards removed', progress({ completedAt: 2 }), 0, 100],
  ['never opened, with seven in the deck', undefined, 7, 70],
  ['half read, with two in the deck', progress({ furthest: 5 }), 2, 50],
  ['all in the deck', undefined, 10, 100],
])('a lesson of ten words, %s', (_, row, inDeck, percent) => {
  expect(percentDone(row, { size: 10, inDeck })).toBe(percent);
});
