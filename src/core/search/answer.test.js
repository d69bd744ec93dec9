import { answerOf, LIKELIHOOD } from './answer.js';

const rows = (...ids) => ids.map((id) => ({ id }));

test('the likeliest guess that found anything leads, whatever the order of the ways', () => {
  const guesses = [
    { likelihood: LIKELIHOOD.unmarkedSentence, results: rows(5, 6), byWord: true },
    null,
    { likelihood: LIKELIHOOD.markedSentence, results: [], byWord: true },
    { likelihood: LIKELIHOOD.respelled, results: rows(3, 2), respelled: 'until' },
  ];
  const expected = { results: rows(3, 2, 1), respelled: 'until', byWord: false };
  expect(answerOf(rows(1, 2), guesses)).toEqual(expected);
  expect(answerOf(rows(1, 2), guesses.toReversed())).toEqual(expected);
});

test('a sentence keeps a word that it has twice', () => {
  const sentence = { likelihood: 0, results: rows(1, 2, 3, 2), byWord: true };
  expect(answerOf(rows(2, 4), [sentence]).results).toEqual(rows(1, 2, 3, 2, 4));
});
