import { describeAccent, fitsAccent, moraeOf, pitchesOf } from './pitch.js';

/** H is high, L is low, and a backslash is the fall. */
const drawn = (kana, accent) =>
  pitchesOf(kana, accent)
    .map(({ isHigh, falls }) => (isHigh ? 'H' : 'L') + (falls ? '\\' : ''))
    .join('');

test.each([
  ['たんじょうび', 'た ん じょ う び'],
  ['きって', 'き っ て'],
  ['パーティー', 'パ ー ティ ー'],
])('%s is counted by mora', (kana, morae) => expect(moraeOf(kana).join(' ')).toBe(morae));

test.each([
  ['はし', 1, 'H\\L'],
  ['かき', 2, 'LH\\'],
  ['かき', 0, 'LH'],
  ['たんじょうび', 3, 'LHH\\LL'],
  ['き', 1, 'H\\'],
  ['き', 0, 'L'],
])('%s with accent %i is %s', (kana, accent, line) => expect(drawn(kana, accent)).toBe(line));

test('the three kinds of accent are told apart in words', () => {
  expect(describeAccent('たんじょうび', 3)).toMatch(/falls after たんじょ\./);
  expect(describeAccent('かき', 2)).toMatch(/particle is low/);
  expect(describeAccent('かき', 0)).toMatch(/does not fall/);
});

test('the pitch cannot fall outside the word, or after a mora that is no syllable', () => {
  const possible = [-1, 0, 1, 2, 3, 4, NaN].filter((accent) => fitsAccent('きって', accent));
  expect(possible).toEqual([0, 1, 3]);
});
