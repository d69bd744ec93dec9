import { differenceOf } from './replay.js';

const step = { sql: '', params: [], rows: [{ id: 1, share: 1 / 3 }] };
const same = { columns: 'id,share', rows: [[1, 0.333333333333333]] };

test('the same rows, as the shell prints them, are no difference', () => {
  expect(differenceOf(step, same)).toBeNull();
});

test.each([
  ['an error', { error: 'syntax error' }, /syntax error/],
  ['a missing row', { rows: [] }, /0 rows/],
  ['text for a number', { rows: [['1', 0.333333333333333]] }, /"1"/],
  ['another column name', { columns: 't.id,share' }, /t\.id/],
])('%s is a difference', (_, change, expected) => {
  expect(differenceOf(step, { ...same, ...change })).toMatch(expected);
});

test('more parameters than Android takes is a difference', () => {
  expect(differenceOf({ ...step, params: Array(1000).fill(1) }, same)).toMatch(/1000 parameters/);
});
