import { readdirSync, readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from '../../../scripts/sqlite/nodeDatabase.js';
import { dump } from '../../../testing/learnerFile.js';
import { keyValueStore } from '../../../testing/native/asyncStorage.js';
import { device } from '../../../testing/native/device.js';
import { notices, setClock, startApp, startWithCards } from '../../../testing/phoneApp.js';
import { GOOD } from '../../core/review/schedule.js';
import { DEFAULT_SETTINGS } from '../../core/settings.js';
import { removeFromDeck, resetProgress } from '../deck/deckActions.js';
import { startWithEmptyDeck } from './launchActions.js';
import { searchDictionary } from '../../data/content/search.js';
import { undoGrade } from '../review/reviewActions.js';
import { changeSettings } from '../settings/settingsActions.js';

const MORNING = '2027-03-01 09:00';
const PAGE = 4096;

const learnerPath = () => join(device.folders.learner, 'learner.db');
const contentPath = () => join(device.folders.content, 'content.db');
const firstResult = async (app) =>
  (await searchDictionary(app.databases.content, 'taberu'))[0].headword;

function edit(path, sql) {
  const db = new DatabaseSync(path);
  db.exec(sql);
  db.close();
}
const scribbleOn = (path, from) => writeFileSync(path, readFileSync(path).fill(0xa5, from));

describe.each(['android', 'ios'])('on %s', (os) => {
  test.each(['UPDATE card', 'INSERT INTO review_log', 'UPDATE day_tally', 'COMMIT'])(
    'killed at “%s” of a grade, it opens as it was before',
    async (statement) => {
      const app = await startWithCards(MORNING, os);
      const before = await dump(app.databases.learner);
      device.beforeStatement((sql) => sql.startsWith(statement) && device.restart());
      expect(await app.grade(GOOD)).toBe(false);
      device.beforeStatement(() => {});
      expect(await dump((await startApp()).databases.learner)).toEqual(before);
    },
  );

  test.each([
    ['a grade', (app) => app.grade(GOOD)],
    ['an undo', (app) => app.dispatch(undoGrade())],
    ['a finished lesson', (app) => app.finishNextLesson()],
    ['a removal', (app) => app.dispatch(removeFromDeck([app.card.deckId]))],
    ['a reset', (app) => app.dispatch(resetProgress())],
  ])('with storage full, %s is refused aloud, changes nothing, and works later', async (_, act) => {
    const app = await startWithCards(MORNING, os);
    await app.grade(GOOD);
    const before = [await dump(app.databases.learner), app.state];
    device.setStorageFull(true);
    expect(await act(app)).toBeFalsy();
    expect(notices).toEqual([expect.stringContaining('free space')]);
    expect([await dump(app.databases.learner), app.state]).toEqual(before);
    device.setStorageFull(false);
    expect(await act(app)).toBeTruthy();
  });

  test.each([
    ['is not a database', () => scribbleOn(learnerPath(), 0)],
    ['is damaged inside', () => scribbleOn(learnerPath(), PAGE)],
    ['is cut short', () => truncateSync(learnerPath(), 3 * PAGE)],
  ])('a learner file that %s is reported, and kept even after a fresh start', async (_, damage) => {
    await startWithCards(MORNING, os);
    damage();
    const damaged = readFileSync(learnerPath());
    const app = await startApp();
    expect(app.state.launch).toMatchObject({ phase: 'failed', problem: 'learnerDamaged' });

    await app.dispatch(startWithEmptyDeck());
    await app.finishNextLesson();
    expect((await startApp()).counts.newAvailable).toBe(10);
    expect(device.setAsideFile('learner.db').equals(damaged)).toBe(true);
  });

  test('a learner file from a newer version is refused and left untouched', async () => {
    await startWithCards(MORNING, os);
    edit(learnerPath(), 'PRAGMA user_version = 999');
    const [bytes, files] = [readFileSync(learnerPath()), readdirSync(device.folders.learner)];
    expect((await startApp()).state.launch).toMatchObject({
      phase: 'failed',
      problem: 'learnerNewer',
    });
    expect(readFileSync(learnerPath()).equals(bytes)).toBe(true);
    expect(readdirSync(device.folders.learner)).toEqual(files);
  });
});

// iOS reads the dictionary inside the app package, so only Android has a copy to go wrong.
describe('Android’s copy of the dictionary', () => {
  test.each([
    ['missing', () => rmSync(contentPath())],
    ['empty, as after a kill during the first copy', () => truncateSync(contentPath(), 0)],
    ['cut short', () => truncateSync(contentPath(), statSync(contentPath()).size - PAGE)],
    ['not a database', () => scribbleOn(contentPath(), 0)],
    ['outdated', () => edit(contentPath(), "UPDATE info SET version = '0123456789ab'")],
  ])('is replaced at launch when %s, and the cards stay', async (_, damage) => {
    const before = await dump((await startWithCards(MORNING)).databases.learner);
    device.restart();
    damage();
    const app = await startApp();
    expect(readFileSync(contentPath()).equals(readFileSync('build/test/content.db'))).toBe(true);
    expect(await firstResult(app)).toBe('食べる');
    expect(await dump(app.databases.learner)).toEqual(before);
  });

  test('is replaced when searches run into damage that the launch could not see', async () => {
    device.reset('android');
    await startApp();
    const db = new DatabaseSync(contentPath());
    const roots = db.prepare("SELECT rootpage FROM sqlite_master WHERE tbl_name = 'entry'").all();
    const { page_size: size } = db.prepare('PRAGMA page_size').get();
    db.close();
    const bytes = readFileSync(contentPath());
    for (const { rootpage } of roots) bytes.fill(0xa5, (rootpage - 1) * size, rootpage * size);
    writeFileSync(contentPath(), bytes);

    const app = await startApp();
    expect(readFileSync(contentPath()).equals(bytes)).toBe(true);
    expect(await Promise.all([firstResult(app), firstResult(app)])).toEqual(['食べる', '食べる']);
  });

  test('that has no room is reported, and made once there is', async () => {
    await startWithCards(MORNING);
    rmSync(contentPath());
    device.setStorageFull(true);
    expect((await startApp()).state.launch).toMatchObject({
      problem: 'content',
      detail: expect.stringContaining('full'),
    });
    device.setStorageFull(false);
    expect((await startApp()).counts.newAvailable).toBe(10);
  });

  test('may lose a word, whose card is then studied from what it remembers', async () => {
    const { card } = await startWithCards(MORNING);
    edit(learnerPath(), `UPDATE item SET key = '1' WHERE id = ${card.deckId}`);
    const app = await startApp();
    expect(app.state.review.current).toMatchObject({
      card: { headword: card.headword, meaning: card.meaning },
      subject: null,
    });
    expect(await app.grade(GOOD)).toBe(true);
  });
});

describe('settings', () => {
  const STORED = JSON.stringify({
    theme: 'dark',
    newPerDay: 900,
    streak: 40,
    lastStudyDate: '2027-02-28',
    later: 1,
  });
  function storeSettings(text) {
    device.reset();
    setClock(MORNING);
    keyValueStore.values.set('settings', text);
  }

  test('that are partly invalid keep their good fields, and fields of a later version', async () => {
    storeSettings(STORED);
    const app = await startApp();
    expect(app.state.settings.values).toMatchObject({ theme: 'dark', newPerDay: 10, streak: 40 });
    await app.dispatch(changeSettings({ showRomaji: false }));
    expect(JSON.parse(keyValueStore.values.get('settings'))).toMatchObject({
      theme: 'dark',
      later: 1,
      showRomaji: false,
    });
  });

  test.each(['{"theme":"da', '[]', 'null'])(
    'stored as %s give the defaults, and the text is kept',
    async (text) => {
      storeSettings(text);
      const app = await startApp();
      expect(app.state.settings.values).toEqual(DEFAULT_SETTINGS);
      expect(notices).toEqual([expect.stringContaining('settings could not be read')]);
      expect(keyValueStore.values.get('settings')).toBe(text);
      await app.dispatch(changeSettings({ theme: 'dark' }));
      expect(keyValueStore.values.get('settings.unreadable')).toBe(text);
    },
  );

  test('are not overwritten after a failed read', async () => {
    storeSettings(STORED);
    keyValueStore.failReads = true;
    const app = await startApp();
    await app.finishNextLesson();
    expect(await app.dispatch(changeSettings({ theme: 'light' }))).toBe(false);
    expect(keyValueStore.values.get('settings')).toBe(STORED);

    keyValueStore.failReads = false;
    await app.grade(GOOD);
    expect(app.state.settings.values).toMatchObject({ theme: 'dark', streak: 41 });
  });

  test('get a day of streak back when the app died between the grade and the streak', async () => {
    const app = await startWithCards(MORNING);
    await app.comeBackAt('2027-03-02 09:00');
    keyValueStore.failWrites = true;
    await app.grade(GOOD);
    keyValueStore.failWrites = false;
    setClock('2027-03-03 09:00');
    expect((await startApp()).streak).toBe(2);
  });
});
