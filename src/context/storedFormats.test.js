// What a learner stored in any release opens, whole, in this one.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from '../../scripts/nodeDatabase.js';
import { local, travelTo } from '../../testing/localTime.js';
import { keyValueStore } from '../../testing/native/asyncStorage.js';
import { device } from '../../testing/native/device.js';
import { setClock, startApp } from '../../testing/phoneApp.js';
import { GOOD } from '../core/scheduler.js';
import { readAccuracy, readLesson, readLevel, readWord } from './reads.js';

test.each(['android', 'ios'])('format 1 opens on %s', async (os) => {
  travelTo('Europe/Berlin');
  device.reset(os);
  const file = new DatabaseSync(join(device.folders.learner, 'learner.db'));
  file.exec(readFileSync('testing/formats/learner-1.sql', 'utf8'));
  file.close();
  keyValueStore.values.set('settings', readFileSync('testing/formats/settings-1.txt', 'utf8'));
  setClock('2027-03-02 12:00');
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
  expect(await readAccuracy(app.databases, '2027-03-02')).toEqual(
    expect.arrayContaining([
      { day: '2027-03-01', reviews: 4, correct: 4 },
      { day: '2027-03-02', reviews: 4, correct: 3 },
    ]),
  );

  const { lessons } = await readLevel(app.databases, 'N5');
  const started = lessons.filter(({ isStarted }) => isStarted);
  expect(started.map(({ id, percent }) => [id, percent])).toEqual([
    ['n5-greetings', 100],
    ['n5-numbers', 35],
  ]);
  expect((await readLesson(app.databases, 'n5-numbers')).resumeAt).toBe(5);
  expect((await readWord(app.databases, 1289400)).card).toMatchObject({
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
