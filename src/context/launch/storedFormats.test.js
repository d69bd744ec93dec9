// What a learner stored in any release opens, whole, in this one.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync, openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { local, travelTo } from '../../../testing/localTime.js';
import { keyValueStore } from '../../../testing/native/asyncStorage.js';
import { device } from '../../../testing/native/device.js';
import { setClock, startApp } from '../../../testing/phoneApp.js';
import { GOOD } from '../../core/review/schedule.js';
import { asOneTable, dump, keptOf } from '../../../testing/learnerFile.js';
import { wordItem } from '../../core/item.js';
import { getCard } from '../../data/learner/cards.js';
import { getAccuracy } from '../../data/learner/reviews.js';
import { readLesson, readTrack } from '../lessons/lessonReads.js';

/** By the format of the learner's file that they were released with. */
const SETTINGS_FORMATS = { 1: 1, 2: 2, 3: 2 };

const learnerPath = () => join(device.folders.learner, 'learner.db');

function install(os, format) {
  travelTo('Europe/Berlin');
  device.reset(os);
  const file = new DatabaseSync(learnerPath());
  file.exec(readFileSync(`testing/formats/learner-${format}.sql`, 'utf8'));
  file.close();
  keyValueStore.values.set(
    'settings',
    readFileSync(`testing/formats/settings-${SETTINGS_FORMATS[format]}.txt`, 'utf8'),
  );
  setClock('2027-03-02 12:00');
}

async function dumpFile() {
  const db = openNodeDatabase(learnerPath());
  return dump(db).finally(db.close);
}

test.each([
  [1, 'android'],
  [1, 'ios'],
  [2, 'android'],
  [2, 'ios'],
])('format %i keeps every row, wherever %s kills its migration', async (format, os) => {
  install(os, format);
  const before = await dumpFile();
  const settings = keyValueStore.values.get('settings');
  let app;
  let kills = 0;
  do {
    let left = kills++;
    let isMigrating = false;
    device.beforeStatement((sql) => {
      if (sql === 'BEGIN') isMigrating = true;
      if (isMigrating && left-- === 0) device.restart();
      if (sql === 'COMMIT') isMigrating = false;
    });
    app = await startApp();
    if (app.state.launch.phase !== 'ready') expect(await dumpFile()).toEqual(before);
  } while (app.state.launch.phase !== 'ready');

  expect(kills).toBeGreaterThan(20);
  const after = await dump(app.databases.learner);
  expect({ ...after, card: asOneTable(after) }).toMatchObject(keptOf(before));
  expect(keyValueStore.values.get('settings')).toBe(settings);
});

test.each(['android', 'ios'])('format 1 opens on %s', async (os) => {
  install(os, 1);
  const app = await startApp();

  expect(app.state.settings.values).toMatchObject({
    theme: 'dark',
    targetLevel: 'N4',
    newPerDay: 4,
    showRomaji: false,
    speechRate: 0.8,
    streak: 2,
  });
  expect(app.counts).toMatchObject({ due: 1, newAvailable: 3, newWaiting: true });
  expect(await getAccuracy(app.databases.learner, '2027-03-02')).toEqual(
    expect.arrayContaining([
      { day: '2027-03-01', reviews: 4, correct: 4 },
      { day: '2027-03-02', reviews: 4, correct: 3 },
    ]),
  );

  const { lessons } = await readTrack(app.databases, 'N5');
  const started = lessons.filter(({ percent }) => percent > 0);
  expect(started.map(({ id, percent }) => [id, percent])).toEqual([
    ['n5-greetings', 100],
    ['n5-numbers', 35],
  ]);
  expect((await readLesson(app.databases, 'n5-numbers')).resumeAt).toBe(5);
  expect(await getCard(app.databases.learner, wordItem(1289400))).toMatchObject({
    headword: 'こんにちは',
    state: 'review',
    ease: 250,
    intervalDays: 3,
    reps: 2,
    dueAt: local('2027-03-05 09:00'),
    introducedAt: local('2027-03-01 09:00'),
  });

  expect(app.card).toMatchObject({ state: 'relearning', lapses: 1, ease: 215 });
  expect([await app.grade(GOOD), app.counts.due]).toEqual([true, 0]);
});

test.each([
  [2, 'android'],
  [2, 'ios'],
  [3, 'android'],
  [3, 'ios'],
])('format %i opens on %s', async (format, os) => {
  install(os, format);
  const [rows, settings] = [await dumpFile(), JSON.parse(keyValueStore.values.get('settings'))];
  const app = await startApp();
  expect(Object.keys(rows).filter((table) => rows[table].length === 0)).toEqual([]);
  const after = await dump(app.databases.learner);
  expect({ ...after, card: asOneTable(after) }).toMatchObject(keptOf(rows));
  expect(app.state.settings.values).toMatchObject(settings);
  expect(await app.grade(GOOD)).toBe(true);
});
