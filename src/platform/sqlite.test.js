import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import SQLite from 'react-native-sqlite-storage';
import { DatabaseSync } from '../../scripts/sqlite/nodeDatabase.js';
import { device } from '../../testing/native/device.js';
import { discardContent, openContent, openLearner } from './sqlite';

const TABLES = "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name";
const insert = (value) => ['INSERT INTO t VALUES (?)', [value]];
const valuesOf = async (db) => (await db.query('SELECT v FROM t')).map(({ v }) => v);
const learnerPath = () => join(device.folders.learner, 'learner.db');
const packagedPath = () => join(device.folders.package, 'content.db');
const copyPath = () => join(device.folders.content, 'content.db');

async function openWithTable() {
  const db = await openLearner('learner.db');
  await db.batch([['CREATE TABLE t (v UNIQUE)']]);
  return db;
}

/** The message of a rejection that is a real Error. */
async function failureOf(promise) {
  await expect(promise).rejects.toBeInstanceOf(Error);
  return promise.catch(({ message }) => message);
}

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => device.reset(os));

  test('the dictionary opens from the package, read-only', async () => {
    const content = await openContent(() => {});
    expect(await content.query(TABLES)).not.toEqual([]);
    expect(await failureOf(content.batch([['CREATE TABLE t (v)']]))).toMatch(/readonly/);
  });

  test('a package without the dictionary is an error, not a hang', async () => {
    rmSync(packagedPath());
    expect(await failureOf(openContent(() => {}))).toMatch(/unable to/i);
  });

  test('discarding with no working copy leaves the dictionary usable', async () => {
    await discardContent();
    expect(await (await openContent(() => {})).query(TABLES)).not.toEqual([]);
  });

  test('a learner file is made in the backed-up folder and survives a restart', async () => {
    await (await openWithTable()).batch([insert('言葉')]);
    device.restart();
    expect(existsSync(learnerPath())).toBe(true);
    expect(await valuesOf(await openLearner('learner.db'))).toEqual(['言葉']);
  });

  test('timestamps, fractions, text and null come back as they went in', async () => {
    const values = [1798761600123, -1, 2.35, "𠮟'る", '', null];
    const db = await openWithTable();
    await db.batch(values.map(insert));
    expect(await db.query('SELECT v FROM t ORDER BY rowid')).toEqual(values.map((v) => ({ v })));
  });

  test('a batch can migrate, copy, update and delete', async () => {
    const db = await openWithTable();
    await db.batch([
      ['CREATE TABLE gone (v INTEGER)'],
      ['CREATE TRIGGER keep AFTER DELETE ON t BEGIN INSERT INTO gone VALUES (old.v); END'],
      insert(1),
      ['INSERT INTO t SELECT v + ? FROM t', [1]],
      ['UPDATE t SET v = v * ? WHERE v > ?', [10, 1]],
      ['DELETE FROM t WHERE v < ?', [2]],
      ['PRAGMA user_version = 7'],
    ]);
    expect(await valuesOf(db)).toEqual([20]);
    expect(await db.query('SELECT v FROM gone')).toEqual([{ v: 1 }]);
    expect(await db.query('PRAGMA user_version')).toEqual([{ user_version: 7 }]);
  });

  test('a failed batch writes nothing, says why, and leaves the file usable', async () => {
    const db = await openWithTable();
    const failing = db.batch([['PRAGMA user_version = 2'], insert(1), insert(1), insert(2)]);
    expect(await failureOf(failing)).toMatch(/UNIQUE/);
    await db.batch([insert(3)]);
    expect(await valuesOf(db)).toEqual([3]);
    expect(await db.query('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
  });

  describe('when the disk fills in the middle of a batch', () => {
    const overflowing = [insert('before'), insert('x'.repeat(100_000)), insert('after')];
    let db;
    beforeEach(async () => {
      db = await openWithTable();
      await db.batch([['DROP TABLE t'], ['CREATE TABLE t (v)']]);
      await db.query('PRAGMA max_page_count = 4');
    });

    test('nothing is written and the error says "full"', async () => {
      expect(await failureOf(db.batch(overflowing))).toMatch(/full/);
      expect(await valuesOf(db)).toEqual([]);
    });

    test("the library's own sqlBatch would keep the later statements", async () => {
      await new Promise((settle) => {
        const sendBatch = (file) => file.sqlBatch(overflowing, settle, settle);
        SQLite.openDatabase({ name: 'learner.db', location: 'Library' }, sendBatch);
      });
      expect(await valuesOf(db)).toEqual(['after']);
    });
  });

  test('with storage full, reads work, and writes work again once there is room', async () => {
    const db = await openWithTable();
    device.setStorageFull(true);
    expect(await failureOf(db.batch([insert(1)]))).toMatch(/full/);
    expect(await valuesOf(db)).toEqual([]);
    device.setStorageFull(false);
    await db.batch([insert(2)]);
    expect(await valuesOf(db)).toEqual([2]);
  });

  test('a kill before the commit loses the whole batch and nothing else', async () => {
    const db = await openWithTable();
    await db.batch([insert(1)]);
    device.beforeStatement((sql) => sql === 'COMMIT' && device.restart());
    await failureOf(db.batch([insert(2), insert(3)]));
    expect(await valuesOf(await openLearner('learner.db'))).toEqual([1]);
  });

  test('calls made together neither see nor join an open transaction', async () => {
    const db = await openWithTable();
    const [, seen] = await Promise.all([
      failureOf(db.batch([insert(1), insert(2), insert(2)])),
      valuesOf(db),
      db.batch([insert(3)]),
    ]);
    expect(seen).toEqual([]);
    expect(await valuesOf(db)).toEqual([3]);
  });

  test('closing waits for a write, and later calls fail', async () => {
    const db = await openWithTable();
    await Promise.all([db.batch([insert(1)]), db.close()]);
    expect(await failureOf(valuesOf(db))).toMatch(/not open/);
    expect(await valuesOf(await openLearner('learner.db'))).toEqual([1]);
  });

  test('a corrupt learner file is reported and kept', async () => {
    const garbage = 'not what SQLite wrote '.repeat(100);
    writeFileSync(learnerPath(), garbage);
    expect(await failureOf(openLearner('learner.db'))).toMatch(/not a database/);
    expect(readFileSync(learnerPath(), 'utf8')).toBe(garbage);
  });

  test("reading a newer learner file's version changes no byte of it", async () => {
    const newer = new DatabaseSync(learnerPath());
    newer.exec('CREATE TABLE later (v); PRAGMA user_version = 99');
    newer.close();
    const before = readFileSync(learnerPath());
    const db = await openLearner('learner.db');
    expect(await db.query('PRAGMA user_version')).toEqual([{ user_version: 99 }]);
    await db.close();
    expect(readFileSync(learnerPath()).equals(before)).toBe(true);
  });
});

describe('only on Android', () => {
  beforeEach(() => device.reset('android'));
  const copyIsWhole = () => readFileSync(copyPath()).equals(readFileSync(packagedPath()));

  test('query parameters arrive as text, and null as an empty string', async () => {
    const db = await openLearner('learner.db');
    const sql = 'SELECT 1 + 1 > ? AS bare, 1 + 1 > CAST(? AS INTEGER) AS asInteger, ? AS missing';
    expect(await db.query(sql, [1, 1, null])).toEqual([{ bare: 0, asInteger: 1, missing: '' }]);
  });

  test('a truncated copy fails to open, and is whole again once discarded', async () => {
    await (await openContent(() => {})).close();
    truncateSync(copyPath(), 8192);
    expect(await failureOf(openContent(() => {}))).toMatch(/malformed/);
    await discardContent();
    await openContent(() => {});
    expect(copyIsWhole()).toBe(true);
  });

  test("an older version's copy is replaced, with nothing left beside it", async () => {
    const older = new DatabaseSync(copyPath());
    older.exec('CREATE TABLE older (v)');
    older.close();
    await (await openContent(() => {})).close();
    await discardContent();
    await openContent(() => {});
    expect(copyIsWhole()).toBe(true);
    expect(readdirSync(device.folders.content)).toEqual(['content.db']);
  });

  test('a copy that finds no room says "full", and succeeds once there is some', async () => {
    device.setStorageFull(true);
    expect(await failureOf(openContent(() => {}))).toMatch(/full/);
    device.setStorageFull(false);
    await openContent(() => {});
    expect(copyIsWhole()).toBe(true);
  });
});
