import { answerOf, LIKELIHOOD } from './answer.js';
import { layOut } from './rows.js';

const rows = (...ids) => ids.map((id) => ({ id }));

test('the likeliest guess that found anything leads, whatever the order of the ways', () => {
  const guesses = [
    { likelihood: LIKELIHOOD.unmarkedSentence, results: rows(5, 6), byWord: true },
    null,
    { likelihood: LIKELIHOOD.markedSentence, results: [], byWord: true },
    { likelihood: LIKELIHOOD.respelled, results: rows(3, 2), respelled: 'until' },
  ];
  const expected = {
    results: rows(3, 2, 1),
    respelled: 'until',
    byWord: false,
    names: [],
    unknown: [],
  };
  expect(answerOf(rows(1, 2), guesses)).toEqual(expected);
  expect(answerOf(rows(1, 2), guesses.toReversed())).toEqual(expected);
});

test('a sentence keeps a word that it has twice', () => {
  const sentence = { likelihood: 0, results: rows(1, 2, 3, 2), byWord: true };
  expect(answerOf(rows(2, 4), [sentence]).results).toEqual(rows(1, 2, 3, 2, 4));
});

describe('names', () => {
  const name = { text: '佐藤', uses: [{ kind: 'surname', readings: ['さとう'] }] };
  const word = (id, details) => ({ id, common: false, level: null, whole: false, ...details });
  const listed = (matches) =>
    layOut('sato', answerOf(matches, [], [name]), [], []).map((row) => row.id ?? 'names');

  test('stand below the everyday words and above the rare ones', () => {
    const matches = [word(1, { common: true, whole: true }), word(2, { level: 'N1' }), word(3)];
    expect(listed(matches)).toEqual([1, 2, 'names', 3]);
    expect(listed([word(3)])).toEqual(['names', 3]);
    expect(listed([])).toEqual(['names']);
  });

  test('are not taken apart into words', () => {
    const cutUp = { likelihood: LIKELIHOOD.unmarkedSentence, results: rows(5, 6), byWord: true };
    expect(answerOf([], [cutUp], [name])).toMatchObject({ results: [], byWord: false });
  });
});

test('the phrase that a sentence is goes before its words, and any other after them', () => {
  const results = [1, 2].map((id) => ({ id, asTyped: 'x' }));
  const answer = answerOf([], [{ likelihood: 0, results, byWord: true }]);
  const phrases = [
    { id: 'same', isWhole: true },
    { id: 'longer', isWhole: false },
  ];
  expect(layOut('文', answer, phrases, []).map(({ id }) => id)).toEqual(['same', 1, 2, 'longer']);
});
