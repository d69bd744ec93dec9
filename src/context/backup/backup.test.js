import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import zipObject from 'lodash/zipObject.js';
import { asOneTable, dump } from '../../../testing/learnerFile.js';
import { travelTo } from '../../../testing/localTime.js';
import { asyncStorageModule, keyValueStore } from '../../../testing/native/asyncStorage.js';
import { device } from '../../../testing/native/device.js';
import { fileDialogs } from '../../../testing/native/fileDialogs.js';
import { notices, setClock, startApp, startWithCards } from '../../../testing/phoneApp.js';
import { AWKWARD_TEXT, seedLearner } from '../../../testing/seedLearner.js';
import { MAX_BACKUP_BYTES } from '../../core/backup/backupFile.js';
import { GOOD } from '../../core/review/schedule.js';
import { getCard } from '../../data/learner/cards.js';
import { resetProgress } from '../deck/deckActions.js';
import { launch, startWithEmptyDeck } from '../launch/launchActions.js';
import { changeSettings } from '../settings/settingsActions.js';
import { dismissBackup, openBackup } from './openBackup.js';
import { bringBackReplaced, restoreBackup } from './restoreActions.js';
import { saveBackup } from './saveBackup.js';

const NOON = '2027-03-03 12:00';
const FIXTURE = readFileSync('testing/formats/backup-2.jsonl');

const everything = async (app) => ({
  tables: await dump(app.databases.learner),
  settings: app.state.settings.values,
  counts: app.counts,
});

const learnerFiles = () =>
  [
    ...readdirSync(device.folders.learner),
    ...[...fileDialogs.readable.keys()].map((path) => basename(path)),
  ]
    .filter((name) => /^learner.*db$/.test(name))
    .sort();

function open(app, contents = FIXTURE) {
  fileDialogs.choose('backup.jsonl', contents);
  return app.dispatch(openBackup());
}

async function restore(app, contents) {
  await open(app, contents);
  return app.dispatch(restoreBackup());
}

beforeEach(() => travelTo('Europe/Berlin'));
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['android', 'ios'],
  ['ios', 'android'],
])('on %s', (os, otherOs) => {
  test(`backup, wipe and restore gives identical tables, also on ${otherOs}`, async () => {
    device.reset(os);
    setClock(NOON);
    let app = await startApp();
    await seedLearner(app.databases.learner, Date.now());
    await app.dispatch(changeSettings({ theme: 'dark', newPerDay: 3 }));
    await app.finishNextLesson();
    for (let card = 0; card < 5; card += 1) await app.grade(GOOD);
    await app.dispatch(saveBackup());
    const before = await everything(app);
    const [{ name, bytes }] = fileDialogs.saved;
    expect(name).toBe('kotoba-note-backup-2027-03-03.jsonl');
    expect(before.settings.lastBackupAt).toBe(Date.now());
    expect(before.counts.newAvailable).toBeLessThan(3);

    await app.dispatch(resetProgress());
    expect(Object.values(await dump(app.databases.learner)).flat()).toEqual([]);
    await restore(app, bytes);
    expect(await everything(app)).toEqual(before);

    device.reset(otherOs);
    app = await startApp();
    await restore(app, bytes);
    expect(await everything(app)).toEqual(before);
    expect(await everything(await startApp())).toEqual(before);
  });

  test.each([2, 3])('the backup of format %i restores', async (format) => {
    const app = await startWithCards(NOON, os);
    const file = readFileSync(`testing/formats/backup-${format}.jsonl`, 'utf8');
    await restore(app, file);
    const tables = await dump(app.databases.learner);
    const pages = file
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line))
      .filter(({ table }) => table);
    expect(pages.length).toBeGreaterThanOrEqual(10);
    for (const { table, columns, rows } of pages) {
      const restored = table === 'card' ? asOneTable(tables) : tables[table];
      expect(restored).toMatchObject(rows.map((row) => zipObject(columns, row)));
    }
    expect(await getCard(app.databases.learner, { kind: 'own', key: '007' })).toMatchObject({
      note: AWKWARD_TEXT,
    });
    expect(app.state.settings.values).toMatchObject({ theme: 'dark', newPerDay: 4, streak: 2 });
    expect(app.counts).toMatchObject({ due: 2, newAvailable: 1 });
  });

  test('what a restore replaced can be brought back, and that taken back', async () => {
    const app = await startWithCards(NOON, os);
    const original = await everything(app);
    await restore(app);
    await app.grade(GOOD);
    const restored = await everything(app);

    await app.dispatch(bringBackReplaced());
    expect(await everything(app)).toEqual(original);
    const relaunched = await startApp();
    await relaunched.dispatch(bringBackReplaced());
    expect(await everything(relaunched)).toEqual(restored);

    for (let again = 0; again < 3; again += 1) await restore(relaunched);
    expect(learnerFiles()).toHaveLength(2);
  });

  test.each([
    ['cannot be read', () => (keyValueStore.failReads = true)],
    ['is lost', () => keyValueStore.values.clear()],
    ['is cut short', () => keyValueStore.values.set('learnerFile', '{"current":{"fi')],
    ['names no file', () => keyValueStore.values.set('learnerFile', 'null')],
  ])('the restored data opens when the value that names it %s', async (_, harm) => {
    const app = await startWithCards(NOON, os);
    for (let again = 0; again < 2; again += 1) await restore(app);
    await app.grade(GOOD);
    const restored = await dump(app.databases.learner);
    harm();
    expect(await dump((await startApp()).databases.learner)).toEqual(restored);
    expect(learnerFiles()).toEqual(['learner-2.db', 'learner-3.db']);
  });

  test('a kill at any step of a restore leaves the old data or the new', async () => {
    const finished = await startWithCards(NOON, os);
    const before = await everything(finished);
    await restore(finished);
    const after = await everything(finished);

    const { multiSet } = asyncStorageModule;
    const outcomes = new Set();
    let app = await startWithCards(NOON, os);
    for (let killAt = 0, left = -1; left < 0; killAt += 1) {
      left = killAt;
      // Once killed, it writes nothing more.
      const step = () => {
        if (left-- === 0) device.restart();
        keyValueStore.failWrites = left < 0;
        if (left < 0) throw new Error('killed');
      };
      // Each transaction's last moment, and each opening of a file, stand for the steps between.
      device.beforeStatement((sql) => /^(COMMIT|PRAGMA user_version)$/.test(sql) && step());
      jest.spyOn(asyncStorageModule, 'multiSet').mockImplementation((...write) => {
        step();
        return multiSet(...write);
      });
      await restore(app);
      jest.restoreAllMocks();
      device.beforeStatement(() => {});
      keyValueStore.failWrites = false;

      app = await startApp();
      const found = await everything(app);
      const isNew = found.settings.theme === 'dark';
      expect(found).toEqual(isNew ? after : before);
      outcomes.add(`${left < 0 ? 'killed' : 'finished'}, ${isNew ? 'new' : 'old'}`);
      if (isNew) await app.dispatch(bringBackReplaced());
    }
    expect([...outcomes]).toEqual(['killed, old', 'killed, new', 'finished, new']);
  });

  test('a damaged file is kept, and a backup takes its place', async () => {
    await startWithCards(NOON, os);
    device.restart();
    const path = join(device.folders.learner, 'learner.db');
    const damaged = readFileSync(path).fill(0xa5, 4096);
    writeFileSync(path, damaged);
    const app = await startApp();
    expect(app.state.launch.problem).toBe('learnerDamaged');

    await restore(app);
    expect([app.state.launch.phase, app.counts.due]).toEqual(['ready', 2]);
    await restore(app);
    await restore(app);
    expect(device.setAsideFile('learner.db').equals(damaged)).toBe(true);
  });
});

describe('nothing changes', () => {
  let app, before;
  beforeEach(async () => {
    app = await startWithCards(NOON, 'android');
    before = await everything(app);
  });
  afterEach(async () => {
    expect(await everything(await startApp())).toEqual(before);
    expect(learnerFiles()).toEqual(['learner.db']);
  });

  test('while the learner is asked, nor after a no', async () => {
    await open(app);
    expect(app.state.backup.offer.holdings).toEqual({
      cards: 6,
      reviews: 8,
      lessons: 1,
      tests: 1,
      texts: 0,
    });
    await app.dispatch(dismissBackup());
    await app.dispatch(restoreBackup());
  });

  test('after a cancelled dialog', async () => {
    fileDialogs.cancelsSave = true;
    await app.dispatch(saveBackup());
    await app.dispatch(openBackup());
    expect([app.state.backup, notices]).toEqual([{ step: 'idle' }, []]);
  });

  test('after a cut file, or one that is too large', async () => {
    await open(app, FIXTURE.subarray(0, -200));
    expect(app.state.backup.reason).toContain('cut short');
    await open(app, Buffer.alloc(MAX_BACKUP_BYTES + 1));
    expect(app.state.backup.reason).toContain('the limit is 250 MB');
  });

  test('when there is no room', async () => {
    fileDialogs.full = true;
    await app.dispatch(saveBackup());
    device.setStorageFull(true);
    await open(app);
    device.setStorageFull(false);
    expect(notices).toEqual([
      expect.stringMatching(/save the backup.*free space/),
      expect.stringMatching(/read the backup.*free space/),
    ]);
  });
});

test('a backup holds the settings that could not be read at launch', async () => {
  await (await startWithCards(NOON, 'android')).dispatch(changeSettings({ theme: 'dark' }));
  keyValueStore.failReads = true;
  const app = await startApp();
  keyValueStore.failReads = false;
  await app.dispatch(saveBackup());
  await restore(app, fileDialogs.saved[0].bytes);
  expect(app.state.settings.values).toMatchObject({ theme: 'dark', streak: 1 });
});

describe.each([
  ['cannot be fetched', () => (keyValueStore.failReads = true)],
  ['are not JSON', () => keyValueStore.values.set('settings', '{"theme":')],
])('a backup made while the settings %s', (_, harm) => {
  let tables, bytes;
  beforeEach(async () => {
    tables = await dump((await startWithCards(NOON, 'android')).databases.learner);
    harm();
    await (await startApp()).dispatch(saveBackup());
    [{ bytes }] = fileDialogs.saved;
  });

  test('says that it lacks them', () => {
    expect(notices.at(-1)).toMatch(/^Backup saved.*settings and streak could not be read/);
    expect(JSON.parse(bytes.toString().split('\n')[0]).settings).toEqual({});
  });

  test('restores its cards, and leaves the settings and the streak as they are', async () => {
    device.reset();
    const app = await startApp();
    await restore(app);
    await app.grade(GOOD);
    const before = await everything(app);
    expect(before.settings).toMatchObject({ theme: 'dark', streak: 2 });

    await restore(app, bytes);
    const restored = { tables, settings: before.settings };
    expect(await everything(app)).toMatchObject(restored);
    const relaunched = await startApp();
    expect(await everything(relaunched)).toMatchObject(restored);
    await relaunched.dispatch(bringBackReplaced());
    expect(await everything(relaunched)).toEqual(before);
  });
});

test('a change after a restore goes to the restored settings alone', async () => {
  const app = await startWithCards(NOON, 'android');
  await restore(app);
  await app.dispatch(changeSettings({ newPerDay: 7 }));
  const relaunched = await startApp();
  expect(relaunched.state.settings.values).toMatchObject({ theme: 'dark', newPerDay: 7 });
  await relaunched.dispatch(bringBackReplaced());
  expect(relaunched.state.settings.values).toMatchObject({ theme: 'system', newPerDay: 10 });
});

test('leaving the screen just after a yes does not delete the restored file', async () => {
  const app = await startWithCards(NOON, 'android');
  await open(app);
  await Promise.all([app.dispatch(restoreBackup()), app.dispatch(dismissBackup())]);
  expect((await startApp()).counts.due).toBe(2);
});

test('an empty deck is empty, even after a restore that was never confirmed', async () => {
  await open(await startWithCards(NOON, 'ios'));
  const app = await startApp();
  await app.dispatch(startWithEmptyDeck());
  expect((await dump(app.databases.learner)).card).toEqual([]);
});

test('the file that 0.1.0 moved on to is still found', async () => {
  const app = await startWithCards(NOON, 'android');
  keyValueStore.values.set('learnerFile', '3');
  await app.dispatch(launch());
  expect(learnerFiles()).toEqual(['learner-3.db', 'learner.db']);
  expect(app.streak).toBe(1);

  keyValueStore.failReads = true;
  expect((await dump((await startApp()).databases.learner)).card).toEqual([]);
});
