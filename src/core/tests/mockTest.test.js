import { addedReport, hasPassed, planTest } from './mockTest.js';

test.each([
  [5, 10, false],
  [6, 10, true],
  [11, 20, false],
  [12, 20, true],
  [23, 40, false],
  [24, 40, true],
])('%i of %i passes: %s', (score, count, passes) => {
  expect(hasPassed({ score, count, leftOut: [] })).toBe(passes);
  expect(hasPassed({ score, count, leftOut: ['Listening'] })).toBe(false);
});

test.each([
  [4, 4, '4 cards added to your flashcards.'],
  [1, 2, '1 card added to your flashcards. 1 was already in your deck.'],
  [0, 3, 'No cards added: 3 were already in your deck.'],
])('adding %i of %i wrong words says so', (added, wrong, report) => {
  expect(addedReport(added, wrong)).toBe(report);
});

test('a course too small for a test says so, and repeats no word', () => {
  const pools = { word: ['1', '2', '3'], reading: ['1', '2'] };
  expect(() => planTest({ track: 'N5', count: 10 }, pools, Math.random)).toThrow('too little');
});
