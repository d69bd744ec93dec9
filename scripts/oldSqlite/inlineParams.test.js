import { connect } from '../sqlite/nodeConnection.js';
import { inlineParams } from './inlineParams.js';

test.each([
  ['plain marks', 'SELECT ?, ?, ?', [1n, 2.5, null]],
  ['numbered marks', 'SELECT ?2, ?1, ?, ?1', ['a', 'b', 'c']],
  ['marks in strings and comments', `SELECT '?', 'it''s ?' /* ? */, ? AS "?" -- ?`, ['a']],
  ['quotes and control characters', 'SELECT ?', ["it's\n.quit\r\t𠮟$&"]],
  ['a negative number after a minus', 'SELECT 1-?', [-1n]],
  ['text against a number', 'SELECT 2 > ?', ['1']],
])('inlining gives what binding gives: %s', (_, sql, params) => {
  const { run } = connect(':memory:', { readOnly: false });
  const valuesOf = (rows) => rows.map(Object.values);
  const named = (select) => `WITH q AS (${select}\n) SELECT * FROM q`;
  expect(valuesOf(run(named(inlineParams(sql, params))))).toEqual(
    valuesOf(run(named(sql), params)),
  );
});
