import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { createTar } from 'nanotar';
import { makeSources } from '../../../testing/content/makeSources.js';
import { scratchFolder } from '../../../testing/content/scratchFolder.js';
import { TINY_OPEN_JTALK } from '../../../testing/content/tinyOpenJtalk.js';
import { OPEN_JTALK_FILE } from './catalogue.js';
import { readOpenJtalk } from './readOpenJtalk.js';
import { findFault } from './verifySource.js';

const scratch = scratchFolder();
afterAll(scratch.remove);

let path, source;
beforeEach(() => {
  const dir = scratch.next();
  source = makeSources(dir).find(({ name }) => name === OPEN_JTALK_FILE);
  path = join(dir, OPEN_JTALK_FILE);
});

test('gives the rows of both tables, and no accent for a compound', () => {
  const rows = [...readOpenJtalk(path).morphemes()];
  expect(rows[2]).toEqual({
    spelling: '食べ',
    cost: 6100,
    context: 2,
    classes: '動詞,自立',
    conjugation: '一段',
    inflection: '連用形',
    base: '食べる',
    reading: 'タベ',
    accent: 2,
    isTrained: true,
  });
  expect(rows[4]).toMatchObject({ reading: 'モリカワハナコ', accent: null });
  expect(rows[5]).toMatchObject({ spelling: '辛い', isTrained: false });
});

test('gives the cost of one context after another', () => {
  const { size, costs } = readOpenJtalk(path).joins();
  expect([costs[1 * size + 2], costs[2 * size + 1]]).toEqual([450, 0]);
});

test('the pinned hash is of the files, however they are packed', () => {
  writeFileSync(path, gzipSync(gunzipSync(TINY_OPEN_JTALK), { level: 0 }));
  expect(findFault(source, path)).toBeNull();
  writeFileSync(path, gzipSync(createTar([{ name: 'README', data: 'moved' }])));
  expect(findFault(source, path)).toMatch('it has no naist-jdic.csv');
});
