import { readFileSync } from 'node:fs';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { dump, newLearnerDatabase } from '../../../testing/learnerFile.js';
import { seedLearner } from '../../../testing/seedLearner.js';
import { BackupError } from '../../core/backup/BackupError.js';
import { readBackup } from '../../core/backup/backupFile.js';
import { DEFAULT_SETTINGS } from '../../core/settings.js';
import { countHoldings, fillFromBackup, writeBackup } from './backupTables.js';
import { LEARNER_FORMAT } from './migrations.js';

const NOW = Date.UTC(2027, 2, 3, 12);

const save = async (db, onProgress = () => {}) =>
  (await writeBackup(db, { savedAt: NOW, settings: DEFAULT_SETTINGS }, onProgress)).bytes;

async function restore(contents) {
  const db = openNodeDatabase(':memory:');
  await fillFromBackup(db, readBackup(Buffer.from(contents), LEARNER_FORMAT), () => {});
  return db;
}

const schemaOf = (db) => db.query('SELECT type, name FROM sqlite_master ORDER BY name');

let seeded, text;
beforeAll(async () => {
  seeded = await newLearnerDatabase();
  await seedLearner(seeded, NOW);
  text = Buffer.from(await save(seeded)).toString();
});

test('every table comes back the same, with its indexes and triggers', async () => {
  const before = await dump(seeded);
  expect(Object.keys(before).filter((table) => before[table].length === 0)).toEqual([]);
  const restored = await restore(text);
  expect(await dump(restored)).toEqual(before);
  expect(await schemaOf(restored)).toEqual(await schemaOf(seeded));
  expect(await countHoldings(restored)).toEqual({
    cards: 6,
    reviews: 8,
    lessons: 1,
    tests: 1,
    texts: 1,
  });
});

test('an empty learner comes back empty', async () => {
  const empty = await newLearnerDatabase();
  expect(await dump(await restore(await save(empty)))).toEqual(await dump(empty));
});

test('long tables go page by page, also where pages part rows that share half a key', async () => {
  const db = await newLearnerDatabase();
  const numbers = 'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 6500)';
  await db.batch([
    [
      `INSERT INTO review_log ${numbers} SELECT 3 * i, 1, 3, i, '2027-03-01', 0, 1, 'new', 'sm2', NULL FROM n`,
    ],
    [
      `INSERT INTO answer_tally ${numbers}
        SELECT CASE WHEN i < 1500 THEN 'kanji' ELSE 'word' END, i, 1, 0, 1, i FROM n`,
    ],
  ]);
  const onProgress = jest.fn();
  const backup = readBackup(await save(db, onProgress), LEARNER_FORMAT);
  expect(onProgress.mock.calls.length).toBeGreaterThan(6);
  expect(onProgress).toHaveBeenLastCalledWith(1);

  const restored = await newLearnerDatabase();
  const batch = jest.spyOn(restored, 'batch');
  await fillFromBackup(restored, backup, () => {});
  expect(batch.mock.calls.flat(2).length).toBeLessThan(13_000 / 50);
  expect(JSON.stringify(await dump(restored))).toBe(JSON.stringify(await dump(db)));
});

test.each([
  ['a byte-order mark', () => `\ufeff${text}`],
  ['CRLF and empty lines', () => text.replaceAll('\n', '\r\n\r\n')],
  ['no last line feed', () => text.trimEnd()],
  ['spaces', () => text.replace('"app":', ' "app": ')],
])('a file saved again with %s restores the same', async (_, resaved) => {
  expect(await dump(await restore(resaved()))).toEqual(await dump(seeded));
});

test('a file cut at any byte is refused as cut', () => {
  const bytes = Buffer.from(text.trimEnd());
  for (let length = 0; length < bytes.length; length += 1) {
    const read = () => [...readBackup(bytes.subarray(0, length), LEARNER_FORMAT).pages];
    expect(read).toThrow('cut short');
  }
});

test('a file in which any one digit has changed is refused', async () => {
  const digits = [...text.matchAll(/\d/g)].map(({ index }) => index);
  expect(digits.length).toBeGreaterThan(1000);
  for (const at of digits) {
    const changed = text.slice(0, at) + ((Number(text[at]) + 9) % 10) + text.slice(at + 1);
    const read = () => [...readBackup(Buffer.from(changed), LEARNER_FORMAT).pages];
    expect(read).toThrow(BackupError);
  }
});

test('a backup of format 2 has no checksum, and is checked by its values', async () => {
  const old = readFileSync('testing/formats/backup-2.jsonl', 'utf8');
  const file = old.replace('"本文",null,1803898800000,null', '"本文",null,1803898800000,"N9"');
  await expect(restore(file)).rejects.toThrow('"N9" is out of range for article.level');
});

/** The file, with its header or the page of a table changed. */
function edited(table, change) {
  const lines = text
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  change(lines.find((line) => line.table === table));
  return lines.map((line) => JSON.stringify(line)).join('\n');
}
const withHeader = (fields) => edited(undefined, (header) => Object.assign(header, fields));

test.each([
  ['not a Kotoba Note backup', () => '食べる,たべる,to eat\n'],
  ['not a Kotoba Note backup', () => Uint8Array.of(0x50, 0x4b, 3, 4, 0xff)],
  ['not a Kotoba Note backup', () => withHeader({ app: 'Kotoba Notebook' })],
  ['newer version', () => withHeader({ format: LEARNER_FORMAT + 1, settings: 'other' })],
  ['first line is wrong', () => withHeader({ format: '2' })],
  ['first line is wrong', () => withHeader({ format: 1 })],
  ['has changed since', () => text.replace('a spy', 'a spa')],
  ['first line is wrong', () => withHeader({ savedAt: null })],
  ['newPerDay is out of range', () => withHeader({ settings: { newPerDay: 51 } })],
  ['more rows than it says', () => withHeader({ rowCount: 1 })],
  ['line 2 cannot be read', () => text.replace('"table"', 'table')],
  ['a line is not a table', () => text.replace('\n', '\nnull\n')],
  ['a line is not a table', () => edited('card', ({ rows }) => rows[1].pop())],
  ['unknown table', () => edited('card', (page) => (page.table = 'card; DROP TABLE card'))],
  ['unknown table', () => edited('card', (page) => (page.table = 'sqlite_master'))],
  ['stray column', () => edited('card', ({ columns }) => (columns[1] = 'kind) --'))],
  ['stray column', () => edited('card', ({ columns }) => (columns[2] = 'item_id'))],
  [
    'lacks the column id',
    () => edited('card', ({ columns, rows }) => [columns, ...rows].forEach((row) => row.shift())),
  ],
  ['the same row twice', () => edited('card', ({ rows }) => (rows[1] = rows[0]))],
])('a file is refused with “%s” (%#)', async (cause, contents) => {
  const error = await restore(contents()).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(BackupError);
  expect(error.message).toContain(cause);
});

test.each([
  ['card', 'ease', 129],
  ['card', 'interval_days', 36_501],
  ['card', 'due_at', 1e18],
  ['card', 'due_at', '1800000000000'],
  ['card', 'reps', -1],
  ['card', 'lapses', 0.5],
  ['card', 'state', 'buried'],
  ['card', 'stability', -0.5],
  ['item', 'kind', 'new'],
  ['item', 'origin', 2],
  ['article', 'level', 'N9'],
  ['item', 'headword', null],
  ['item', 'note', { text: 'a' }],
  ['card', 'id', null],
  ['review_log', 'grade', 5],
  ['review_log', 'day', '2027-02-30'],
  ['day_tally', 'introduced', -1],
  ['lesson_progress', 'target', 'N6'],
  ['test_answer', 'question', '{"prompt":'],
  ['test_answer', 'question', '{"prompt":{},"options":["a"],"answer":1}'],
  ['test_answer', 'question', '{"prompt":{"picture":"<image/>"},"options":["a"],"answer":0}'],
])('%s.%s may not be %j', async (table, column, value) => {
  const file = edited(table, ({ columns, rows }) => (rows[0][columns.indexOf(column)] = value));
  await expect(restore(file)).rejects.toThrow(`out of range for ${table}.${column}`);
});
