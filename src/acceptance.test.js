// The specification's checks, through the phone's own screens. Checks 6, 7, 9, 10 and 12 stand
// beside their screens.
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { join } from 'node:path';
import { DatabaseSync } from '../scripts/sqlite/nodeDatabase.js';
import { local } from '../testing/localTime.js';
import { device, ENGLISH_VOICE } from '../testing/native/device.js';
import { installApp, letAppRest, openApp, PATIENT, press, sees } from '../testing/phoneScreens.js';
import { DARK, LIGHT } from './context/theme/theme.js';

const realNow = Date.now;
afterEach(() => (Date.now = realNow));

/** The clock runs on from this time, which the pause before a search needs. */
function startClockAt(time) {
  const offset = local(time) - realNow();
  Date.now = () => realNow() + offset;
}

async function restart(whileClosed = () => {}) {
  await letAppRest();
  await screen.unmount();
  device.restart();
  whileClosed();
  await openApp();
}

function storedSql(sql) {
  const file = new DatabaseSync(join(device.folders.learner, 'learner.db'));
  const rows = file.prepare(sql).all();
  file.close();
  return rows;
}

async function search(text) {
  await press('Dictionary', 'tab');
  await fireEvent.changeText(screen.getByLabelText('Search the dictionary'), text);
  return within(await screen.findByTestId('results', {}, PATIENT)).getAllByRole('button');
}

async function addTaberu() {
  await search('taberu');
  await press(/^食べる/);
  await press('Add to flashcards');
  await sees('In deck');
}

async function review(grade) {
  await press('Review', 'tab');
  await press('Show');
  await press(grade);
  await sees('All caught up');
}

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => {
    startClockAt('2027-03-01 09:00');
    return installApp(os);
  });

  test('acceptance check 1: "taberu" shows 食べる first with an N5 badge', async () => {
    expect((await search('taberu'))[0]).toHaveTextContent(/^食べる.*N5/);
  });

  test('acceptance check 2: "eat" lists common entries before rare ones', async () => {
    const exact = (await search('eat')).filter((row) =>
      within(row).queryByText(/(^|; )to eat( \(.*\))?(;|$)/),
    );
    const isCommon = exact.map((row) => within(row).queryByText('common') !== null);
    expect(isCommon[0]).toBe(true);
    expect(isCommon.indexOf(false)).toBeGreaterThan(isCommon.lastIndexOf(true));
  });

  test('acceptance check 3: after the first N5 lesson, Home and Review offer 10 new cards', async () => {
    await press('Start lesson');
    for (let page = 2; page <= 14; page += 1) {
      await press('Next');
      await sees(`${page} / 14`);
    }
    await press('Finish');
    await press('Skip to Home');
    await screen.findByLabelText('New cards: 10', {}, PATIENT);
    await press('Review 10 cards');
    await sees('10 left');
  });

  test('acceptance check 4: Good gives 1 day, and Good the next day gives 3', async () => {
    const daysToWait = () =>
      (storedSql('SELECT due_at FROM card')[0].due_at - Date.now()) / 86_400_000;
    await addTaberu();
    await press('Back');
    await review('Good, 1 day');
    expect(daysToWait()).toBeCloseTo(1);
    await restart(() => startClockAt('2027-03-02 08:00'));
    await review('Good, 3 days');
    expect(daysToWait()).toBeCloseTo(3);
  });

  test('acceptance check 5: at ease 1.3, Again keeps the ease and is due in 10 minutes', async () => {
    await addTaberu();
    await restart(() =>
      storedSql(
        "UPDATE card SET ease = 130, state = 'review', interval_days = 8, introduced_at = 1",
      ),
    );
    await review('Again, 10 minutes');
    expect(
      storedSql('SELECT ease, due_at - reviewed_at AS wait FROM card, review_log'),
    ).toMatchObject([{ ease: 130, wait: 600_000 }]);
  });

  test('acceptance check 8: with no Japanese voice, the speaker shows the message', async () => {
    await restart(() => device.setVoices([ENGLISH_VOICE]));
    await addTaberu();
    await press('Speak the word');
    await sees('Install a Japanese voice in system settings');
    expect(device.spoken).toEqual([]);
  });

  test('acceptance check 11: the dark theme covers every tab, and survives a restart', async () => {
    const lightPaper = new RegExp(`"(${LIGHT.colors.background}|${LIGHT.colors.sunken})"`);
    const drawn = () =>
      JSON.stringify(screen.toJSON(), (key, value) => (key.startsWith('_') ? undefined : value));
    await press('Settings');
    expect(drawn()).toMatch(lightPaper);
    await press('Dark', 'radio');
    await waitFor(() => expect(drawn()).not.toMatch(lightPaper), PATIENT);

    await restart();
    for (const tab of ['Dictionary', 'Learn', 'Review', 'News', 'Home']) await press(tab, 'tab');
    expect(drawn()).toContain(DARK.colors.background);
    expect(drawn()).not.toMatch(lightPaper);
  });
});
