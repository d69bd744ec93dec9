import { copyFileSync, readFileSync } from 'node:fs';
import { getContentInfo } from '../../src/data/content/contentInfo.js';
import { getPools, getWordMaterial } from '../../src/data/content/testMaterial.js';
import { scratchFolder } from '../../testing/content/scratchFolder.js';
import { buildPaths } from '../content/buildFolder.js';
import { DatabaseSync, openNodeDatabase } from '../sqlite/nodeDatabase.js';
import { writeFirstVisitDictionary } from './firstVisitDictionary.js';

const scratch = scratchFolder();
afterAll(scratch.remove);

test('a first visit has the full dictionary’s first set of wrong options, under a version of its own', async () => {
  const folders = {
    starterFolder: 'build/test',
    contentFolder: scratch.next(),
    outFolder: scratch.next(),
  };
  const [starter, full, made] = Object.values(folders).map(buildPaths);
  copyFileSync(starter.database, full.database);
  const editor = new DatabaseSync(full.database);
  editor.exec("UPDATE test_word SET foils = '1 2 3,4 5 6'; UPDATE test_pool SET keys = '1358280'");
  editor.close();
  await writeFirstVisitDictionary(folders);

  const db = openNodeDatabase(made.database, { readOnly: true });
  const { word: keys } = await getPools(db, 'N5');
  expect(Object.values(await getWordMaterial(db, keys))).toMatchObject([
    { foilSets: [['1', '2', '3']] },
  ]);
  const [before, after] = [starter, made].map(({ manifest }) =>
    JSON.parse(readFileSync(manifest, 'utf8')),
  );
  expect(await getContentInfo(db)).toMatchObject({ kind: 'starter', version: after.version });
  expect(after.version).not.toBe(before.version);
  expect(readFileSync(made.database).subarray(-after.version.length).toString()).toBe(
    after.version,
  );
});
