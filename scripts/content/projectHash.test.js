import { join } from 'node:path';
import { codeBehind } from './projectHash.js';

test('follows imports into the app and the libraries, and no further', () => {
  const code = [...codeBehind(join('scripts/content/build.js'))];
  const expected = [
    'src/core/text/numbers.js',
    'scripts/content/dictionary/writeDictionary.js',
    'src/core/text/segments.js',
    'node_modules/csv-parse/package.json',
  ];
  expect(code).toEqual(expect.arrayContaining(expected.map((path) => join(path))));
  expect(code).not.toContain(join('src/core/review/scheduler.js'));
});
