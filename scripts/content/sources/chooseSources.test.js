import { resolve } from 'node:path';
import { SOURCES } from './catalogue.js';
import { chooseSources } from './chooseSources.js';

const CACHE = { dir: '.cache/sources', download: true };

test.each([
  [undefined, CACHE],
  ['', CACHE],
  ['none', null],
  ['../copies', { dir: resolve('../copies'), download: false }],
])('CONTENT_SOURCES=%s', (setting, origin) => {
  expect(chooseSources(setting)).toEqual({ sources: SOURCES, origin });
});

test('a mirror serves the same files, under the same checks', () => {
  const { sources, origin } = chooseSources('http://127.0.0.1:8000/copies/');
  expect(origin).toEqual(CACHE);
  expect(sources).toEqual(
    SOURCES.map((source) => ({ ...source, url: `http://127.0.0.1:8000/copies/${source.name}` })),
  );
});
