import { resolve } from 'node:path';
import { run } from '../../src/platform/sqliteStatements.web.js';

// The library is an ES module that finds its WebAssembly by itself, so Node loads it, not Jest.
const load = process.getBuiltinModule('node:module').createRequire(resolve('package.json'));

let query;
beforeEach(async () => {
  const sqlite = await load('@sqlite.org/sqlite-wasm').default();
  const connection = new sqlite.oo1.DB();
  query = (sql, params) => run(sqlite, connection, sql, params);
});

test.each([
  [null, 'null'],
  [0, 'integer'],
  [-1, 'integer'],
  [Number.MAX_SAFE_INTEGER, 'integer'],
  [0.1 + 0.2, 'real'],
  ['', 'text'],
  ['𠮟る', 'text'],
  ['\uFEFFa\0b', 'text'],
])('the browser’s SQLite gives %j back as %s', (value, type) => {
  expect(query('SELECT ?1 AS value, typeof(?1) AS type', [value])).toEqual({
    names: ['value', 'type'],
    cells: [value, type],
  });
});

test('a text that makes SQLite’s memory grow comes back whole', () => {
  const text = '語'.repeat(10_000_000);
  expect(query('SELECT ?', [text]).cells[0] === text).toBe(true);
});

test('a blob is a copy, which the next row does not overwrite', () => {
  const { cells } = query("VALUES (x'0100ff'), (x''), (x'020304')");
  expect(cells.map((blob) => [...blob])).toEqual([[1, 0, 255], [], [2, 3, 4]]);
});

test('a value too many is refused, and is not left for the next run', () => {
  expect(() => query('SELECT ?', [1, 2])).toThrow('SQLITE_RANGE');
  expect(query('SELECT ?').cells).toEqual([null]);
});
