import { travelTo } from '../../../testing/localTime.js';
import { asyncStorageModule, keyValueStore } from '../../../testing/native/asyncStorage.js';
import { setClock, startApp, startWithCards } from '../../../testing/phoneApp.js';
import { GOOD } from '../../core/review/schedule.js';
import { changeSettings } from './settingsActions.js';

beforeEach(() => travelTo('America/New_York'));
afterEach(() => jest.restoreAllMocks());

test('a grade reads no stored value, and writes one', async () => {
  await startWithCards('2027-03-01 08:00');
  const app = await startApp();
  const reads = jest.spyOn(asyncStorageModule, 'multiGet');
  const writes = jest.spyOn(asyncStorageModule, 'multiSet');
  await app.grade(GOOD);
  expect(reads).toHaveBeenCalledTimes(0);
  expect(writes).toHaveBeenCalledTimes(1);
});

test('a change that was refused is not stored with the next one', async () => {
  const app = await startWithCards('2027-03-01 08:00');
  keyValueStore.failWrites = true;
  await app.dispatch(changeSettings({ theme: 'dark' }));
  keyValueStore.failWrites = false;
  await app.grade(GOOD);
  expect((await startApp()).state.settings.values.theme).toBe('system');
});

// This is why every grade stores its time, and not only the first of a day.
test('an evening’s grade is not counted again where that time is the next day', async () => {
  const app = await startWithCards('2027-03-01 08:00');
  setClock('2027-03-01 20:00');
  await app.grade(GOOD);
  travelTo('Asia/Tokyo');
  setClock('2027-03-02 23:00');
  expect((await startApp()).streak).toBe(1);
});
