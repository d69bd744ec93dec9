import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { local, travelTo } from '../../../testing/localTime.js';
import { rememberOffsets } from '../../../testing/native/hermesTimeZone.js';
import { notifications } from '../../../testing/native/notifications.js';
import {
  installApp,
  letAppRest,
  openApp,
  PATIENT,
  press,
  sees,
} from '../../../testing/phoneScreens.js';
import { watchReminder } from '../../context/reminder/watchReminder.js';

const setClock = (time) => jest.spyOn(Date, 'now').mockReturnValue(local(time));

const flipSwitch = () => press('Daily reminder', 'switch');
const seesSwitch = (checked) =>
  screen.findByRole('switch', { name: 'Daily reminder', checked }, PATIENT);

const remindsAt = (...times) =>
  waitFor(() => expect(notifications.nextTimes).toEqual(times.map(local)), PATIENT);

async function turnOn() {
  await flipSwitch();
  await remindsAt('2027-03-26 19:00');
}

const comeBack = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listen]) => listen('active')));

async function closeApp() {
  await screen.unmount();
  AppState.addEventListener.mockClear();
}

async function seesReview() {
  await screen.findByRole('tab', { name: 'Review', selected: true }, PATIENT);
  await sees('No cards yet');
}

beforeAll(watchReminder);
// Or `comeBack` would also wake the apps of earlier tests.
beforeEach(() => AppState.addEventListener.mockClear());
afterEach(() => Date.now.mockRestore());

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(async () => {
    travelTo('Europe/Berlin');
    setClock('2027-03-26 12:00');
    await installApp(os);
    await press('Settings');
  });

  test('acceptance check 12: with permission denied, the switch returns to off and the help message shows', async () => {
    notifications.allows = false;
    expect(notifications.timesAsked).toBe(0);
    await flipSwitch();
    await sees(/Notifications are off for Kotoba Note\. Allow them in your phone’s settings/);
    await seesSwitch(false);
    expect([notifications.timesAsked, notifications.nextTimes]).toEqual([1, []]);
    Linking.openSettings.mockResolvedValueOnce();
    await press('Open phone settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    notifications.allowInSettings();
    await turnOn();
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test('a new time replaces the reminder, and off cancels it', async () => {
    await turnOn();
    await press('Increase reminder hour');
    await press('Increase reminder minute');
    await sees('Every day at 20:05');
    await remindsAt('2027-03-26 20:05');
    await flipSwitch();
    await remindsAt();
  });

  test('it keeps its local time through daylight saving, with the app closed', async () => {
    await turnOn();
    await closeApp();
    for (const day of [26, 27, 28]) {
      setClock(`2027-03-${day} 19:01`);
      await notifications.deliver();
      expect(notifications.nextTimes).toEqual([local(`2027-03-${day + 1} 19:00`)]);
    }
  });

  test('it is set again after a change of zone, and at launch', async () => {
    await turnOn();
    travelTo('Asia/Tokyo');
    await comeBack();
    await remindsAt('2027-03-27 19:00');

    await closeApp();
    notifications.scheduled.clear();
    await openApp();
    await remindsAt('2027-03-27 19:00');
  });

  test('after each flight, today and the reminder follow the new zone, which Hermes is not told of', async () => {
    const flyTo = rememberOffsets();
    await turnOn();
    await press('Back');
    for (const [zone, today, reminder] of [
      ['Pacific/Kiritimati', /^Saturday.* 27/, '2027-03-27T19:00+14:00'],
      ['America/New_York', /^Friday.* 26/, '2027-03-26T19:00-04:00'],
    ]) {
      flyTo(zone);
      await comeBack();
      await sees(today);
      await waitFor(() => expect(notifications.nextTimes).toEqual([Date.parse(reminder)]), PATIENT);
    }
  });

  test('with permission withdrawn later, the switch goes off on return', async () => {
    await turnOn();
    notifications.withdrawPermission();
    await comeBack();
    await sees(/The daily reminder is off/);
    await seesSwitch(false);
    await remindsAt();
  });

  test('a tap opens Review, from another screen or with the app closed', async () => {
    await turnOn();
    await notifications.tap();
    await seesReview();

    await closeApp();
    await notifications.tap();
    await openApp();
    await seesReview();
  });
});

test('on Android, turning off only the reminder’s channel counts as a refusal', async () => {
  setClock('2027-03-26 12:00');
  await installApp('android');
  await press('Settings');
  await turnOn();
  notifications.isChannelBlocked = true;
  await comeBack();
  await seesSwitch(false);
  await flipSwitch();
  await sees(/Notifications are off/);
  await letAppRest();
});

test('on Android, a reminder that comes after a flight sets the next by the new zone', async () => {
  travelTo('Europe/Berlin');
  setClock('2027-03-26 12:00');
  await installApp('android');
  await press('Settings');
  const flyTo = rememberOffsets();
  await turnOn();
  await closeApp();
  setClock('2027-03-26 19:01');
  flyTo('Asia/Tokyo');
  await notifications.deliver();
  expect(notifications.nextTimes).toEqual([Date.parse('2027-03-27T19:00+09:00')]);
});
