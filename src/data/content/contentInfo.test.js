import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildPaths } from '../../../scripts/content/buildFolder.js';
import { buildTiny } from '../../../testing/content/buildTiny.js';
import { scratchFolder } from '../../../testing/content/scratchFolder.js';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { getContentInfo } from './contentInfo.js';

const scratch = scratchFolder();
afterAll(scratch.remove);

const outDir = scratch.next();
let full;
beforeAll(async () => (full = await buildTiny(outDir)));

test('describes the full dictionary, with the version of its manifest', async () => {
  const { version } = JSON.parse(readFileSync(buildPaths(outDir).manifest, 'utf8'));
  const info = { version, kind: 'full', dictionaryDate: '2030-01-02', entryCount: 5 };
  expect(await getContentInfo(full)).toEqual(info);
});

test('describes the starter, which has no date', async () => {
  const info = await getContentInfo(await buildTiny(scratch.next(), { starter: true }));
  expect(info).toMatchObject({ kind: 'starter', dictionaryDate: null, entryCount: 3 });
});

test.each([
  ['is empty', (bytes) => bytes.subarray(0, 0)],
  ['is cut in half', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['lacks its last page', (bytes) => bytes.subarray(0, -4096)],
  ['lacks its last byte', (bytes) => bytes.subarray(0, -1)],
  ['has its full length but a blank second half', (bytes) => bytes.fill(0, bytes.length / 2)],
])('throws on a file that %s', async (_, damage) => {
  const path = join(scratch.next(), 'content.db');
  writeFileSync(path, damage(readFileSync(buildPaths(outDir).database)));
  await expect(getContentInfo(openNodeDatabase(path, { readOnly: true }))).rejects.toMatchObject({
    message: expect.stringMatching(/no such table|malformed|damaged/),
  });
});
