import { percentOf } from './wording.js';

test.each([
  [199, 200, 99],
  [200, 200, 100],
  [1, 500, 1],
  [0, 500, 0],
  [2, 3, 67],
])('%i of %i is %i%%', (part, whole, percent) => {
  expect(percentOf(part, whole)).toBe(percent);
});
