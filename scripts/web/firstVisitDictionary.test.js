import { copyFileSync, readFileSync } from 'node:fs';
import { getContentInfo } from '../../src/data/content/contentInfo.js';
import { getStrokes, packStrokes } from '../../src/data/content/strokes.js';
import { getPools, getWordMaterial } from '../../src/data/content/testMaterial.js';
import { scratchFolder } from '../../testing/content/scratchFolder.js';
import { buildPaths } from '../content/buildFolder.js';
import { DatabaseSync, openNodeDatabase } from '../sqlite/nodeDatabase.js';
import { writeFirstVisitDictionary } from './firstVisitDictionary.js';

const STROKES = [
  [
    [0.25, 0.5],
    [0.75, 0.5],
  ],
];

const scratch = scratchFolder();
afterAll(scratch.remove);

test('a first visit has the full dictionary’s kana strokes and first set of wrong options, under a version of its own', async () => {
  const folders = {
    starterFolder: 'build/test',
    contentFolder: scratch.next(),
    outFolder: scratch.next(),
  };
  const [starter, full, made] = Object.values(folders).map(buildPaths);
  copyFileSync(starter.database, full.database);
  const editor = new DatabaseSync(full.database);
  editor.exec("UPDATE test_word SET foils = '1 2 3,4 5 6'; UPDATE test_pool SET keys = '1358280'");
  for (const character of 'あン日') {
    editor
      .prepare('INSERT INTO strokes VALUES (unicode(?), ?, NULL)')
      .run(character, packStrokes(STROKES));
  }
  editor.close();
  await writeFirstVisitDictionary(folders);

  const db = openNodeDatabase(made.database, { readOnly: true });
  const { word: keys } = await getPools(db, 'N5');
  expect(Object.values(await getWordMaterial(db, keys))).toMatchObject([
    { foilSets: [['1', '2', '3']] },
  ]);
  expect(await getStrokes(db, [...'あン日'])).toEqual({ あ: STROKES, ン: STROKES });
  const [before, after] = [starter, made].map(({ manifest }) =>
    JSON.parse(readFileSync(manifest, 'utf8')),
  );
  expect(await getContentInfo(db)).toMatchObject({ kind: 'starter', version: after.version });
  expect(after.version).not.toBe(before.version);
  expect(readFileSync(made.database).subarray(-after.version.length).toString()).toBe(
    after.version,
  );
});
