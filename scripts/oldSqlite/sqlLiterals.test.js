import { findSqlLiterals, isMadeFrom } from './sqlLiterals.js';

test('statements and fragments are found, and other text is not', () => {
  const source = [
    "import a from './a.js'; // SELECT in a comment",
    'query(`SELECT ${a} FROM t WHERE ${late ? "at > ?" : "1"}`);',
    "throw new Error('Is the file damaged?');",
  ].join('\n');
  expect(findSqlLiterals(source)).toEqual([
    { line: 2, parts: ['SELECT ', ' FROM t WHERE ', ''] },
    { line: 2, parts: ['at > ?'] },
  ]);
});

test.each([
  ['SELECT a FROM t', true],
  ['SELECT a FROM u', false],
  ['DELETE FROM t WHERE a IN (SELECT 1)', false],
])('"%s" is made from a SELECT on t: %s', (sql, expected) => {
  expect(isMadeFrom(sql, ['SELECT ', ' FROM t'])).toBe(expected);
});
