import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { tuneForReading, readRows } from './dictionaryTables.js';

const db = openNodeDatabase('build/test/content.db', { readOnly: true });
afterAll(() => db.close());

test('a mapped dictionary reads as before', async () => {
  const before = await readRows(db, [3, 1, 2]);
  await tuneForReading(db);
  expect(before.map(({ freqRank }) => freqRank).sort()).toEqual([1, 2, 3]);
  expect(await readRows(db, [3, 1, 2])).toEqual(before);
});

test('no lock is held between reads, for which iOS may kill a suspended app', async () => {
  await tuneForReading(db);
  expect(await db.query('PRAGMA locking_mode')).toMatchObject([{ locking_mode: 'normal' }]);
});
