import { local } from '../../../testing/localTime.js';
import { lookalikeHint } from '../dictionary/lookalikeHint.js';
import { whatComesNext } from './advice.js';
import { nextRecountAt } from './queue.js';

const now = local('2027-03-01 23:00');
const counts = (fields) => ({
  now,
  due: 0,
  newAvailable: 0,
  newWaiting: false,
  newPerDay: 10,
  nextRelearnAt: null,
  nextDueAt: null,
  ...fields,
});

test.each([
  [{}, 'Finish a lesson, or add words from the dictionary.'],
  [
    { nextRelearnAt: now + 541_000, nextDueAt: now + 9e7 },
    'A card you missed returns in 10 minutes.',
  ],
  [{ nextRelearnAt: now + 1 }, 'A card you missed returns in 1 minute.'],
  [{ nextDueAt: local('2027-03-02 00:30') }, 'Your next review is tomorrow.'],
  [{ nextDueAt: local('2027-03-04 01:00') }, 'Your next review is in 3 days.'],
  [{ newWaiting: true }, 'You have reached today’s limit of new cards. More come tomorrow.'],
  [{ newWaiting: true, newPerDay: 0 }, 'New cards are paused: your daily limit is 0.'],
])('with %j: %s', (fields, text) => {
  expect(whatComesNext(counts(fields))).toBe(text);
});

test('the counts are taken again at midnight, and as each minute of a wait ends', () => {
  expect(nextRecountAt(counts())).toBe(local('2027-03-02 00:00'));
  expect(nextRecountAt(counts({ nextRelearnAt: now + 125_000 }))).toBe(now + 5000);
  expect(nextRecountAt(counts({ nextRelearnAt: now + 120_000 }))).toBe(now + 60_000);
});

test.each([
  [
    'another reading',
    'からい',
    [{ reading: 'つらい', meaning: 'painful; hard' }],
    'Not つらい “painful”',
  ],
  [
    'the same reading, which it keeps back',
    'いる',
    [{ reading: 'いる', meaning: 'to need' }],
    'Not “to need”',
  ],
  ['none', 'みず', [], null],
])('a lookalike with %s', (_, reading, lookalikes, hint) => {
  expect(lookalikeHint({ reading, lookalikes })).toBe(hint);
});
