import { percentDone } from './lessonProgress.js';

test.each([
  ['never opened', 0, 0, 0],
  ['half read', 5, 0, 50],
  ['on its last page', 9, 0, 90],
  ['read further than it now goes', 15, 0, 90],
  ['never opened, with seven in the deck', 0, 7, 70],
  ['half read, with two in the deck', 5, 2, 50],
  ['all in the deck', 0, 10, 100],
])('a lesson of ten words, %s', (_, furthest, inDeck, percent) => {
  expect(percentDone({ size: 10, furthest, inDeck })).toBe(percent);
});
