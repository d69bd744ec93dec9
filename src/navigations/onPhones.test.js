import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { device } from '../../testing/native/device.js';
import {
  hideKeyboard,
  ON_ITS_SIDE,
  openModals,
  pressSystemBack,
  showKeyboard,
  turnPhone,
  UPRIGHT,
} from '../../testing/native/window.js';
import { installApp, PATIENT, press, sees } from '../../testing/phoneScreens.js';

const isOnTab = (name) => screen.findByRole('tab', { name, selected: true }, PATIENT);
const isSpeaking = (count) => waitFor(() => expect(device.speaking).toHaveLength(count), PATIENT);

async function search(text) {
  await press('Dictionary', 'tab');
  await fireEvent.changeText(screen.getByLabelText('Search the dictionary'), text);
}

async function openWord() {
  await search('taberu');
  await press(/^食べる/);
  await sees('Meanings');
}

async function openLesson() {
  await press('Learn', 'tab');
  await press(/^Lesson \d+: Greetings/);
  await press('Start lesson');
}

async function speakWord() {
  await press('Speak the word');
  await isSpeaking(1);
}

async function openDialog() {
  await press('Settings');
  await press('Reset progress');
  await sees('Reset progress?');
}

async function install(os) {
  await turnPhone(UPRIGHT);
  await installApp(os);
}

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => install(os));

  test('rotation moves the footer beside the page, and keeps the page and its speech', async () => {
    await openLesson();
    await press('Next');
    await sees(/^2 \/ /);
    await speakWord();
    const body = () => screen.getByTestId('screen').children.at(-1);

    await turnPhone(ON_ITS_SIDE);
    expect(body()).toHaveStyle({ flexDirection: 'row' });
    await sees(/^2 \/ /);
    expect(device.speaking).toHaveLength(1);

    await turnPhone(UPRIGHT);
    expect(body()).not.toHaveStyle({ flexDirection: 'row' });
    await press('Next');
    await sees(/^3 \/ /);
  });

  test('rotation keeps a search, and a card face up', async () => {
    await openWord();
    await press('Add to flashcards');
    await sees('In deck');
    await press('Back');
    await turnPhone(ON_ITS_SIDE);
    expect(screen.getByLabelText('Search the dictionary')).toHaveDisplayValue('taberu');

    await press('Review', 'tab');
    await press('Show');
    await turnPhone(UPRIGHT);
    await press('Good, 1 day');
    await sees('100% remembered in 1 review');
  });

  test('a dialog turns with the phone', async () => {
    await openDialog();
    await turnPhone(ON_ITS_SIDE);
    // Without this, iOS turns the whole app upright for as long as the dialog shows.
    expect(openModals()[0].props.supportedOrientations).toContain('landscape');
    await press('Reset');
    await sees('Your progress has been reset.');
  });

  test('a screen ends where the keyboard begins', async () => {
    await search('taberu');
    const column = screen.getByTestId('screen');
    const layout = { x: 0, y: 24, width: 360, height: 700 };
    await fireEvent(column, 'layout', { persist() {}, nativeEvent: { layout } });
    await showKeyboard({ top: 500 });
    expect(column).toHaveStyle({ paddingBottom: 224 });
    await hideKeyboard();
    expect(column).toHaveStyle({ paddingBottom: 0 });
  });

  test('speech stops when its page is turned, and when its screen is left', async () => {
    await openLesson();
    await speakWord();
    await press('Next');
    await isSpeaking(0);
    await speakWord();
    await press('Back');
    await isSpeaking(0);
  });

  test('speech stops when another tab is opened', async () => {
    await openWord();
    await press('Add to flashcards');
    await sees('In deck');
    await press('Back');
    await press('Review', 'tab');
    await press('Show');
    await speakWord();
    await press('Home', 'tab');
    await isSpeaking(0);
  });

  test('only VoiceOver, which has no tab role, is told in words where a tab stands', async () => {
    const { accessibilityValue } = (await isOnTab('Home')).props;
    const place = `tab, 1 of ${screen.getAllByRole('tab').length}`;
    expect(accessibilityValue.text).toBe(os === 'ios' ? place : undefined);
  });
});

describe("Android's Back", () => {
  beforeEach(() => install('android'));

  test('retraces the tabs, and closes the app from the first', async () => {
    await press('Learn', 'tab');
    await press('Review', 'tab');
    for (const tab of ['Learn', 'Home']) {
      expect(await pressSystemBack()).toBe(false);
      await isOnTab(tab);
    }
    expect(await pressSystemBack()).toBe(true);
  });

  test('leaves a word for its search, and stops its speech', async () => {
    await openWord();
    await speakWord();
    expect(await pressSystemBack()).toBe(false);
    await isOnTab('Dictionary');
    expect(screen.getByLabelText('Search the dictionary')).toHaveDisplayValue('taberu');
    await isSpeaking(0);
  });

  test('cancels a dialog, and only then leaves its screen', async () => {
    await openDialog();
    await pressSystemBack();
    await waitFor(() => expect(openModals().length).toBe(0), PATIENT);
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.queryByText('Your progress has been reset.')).toBeNull();
    expect(await pressSystemBack()).toBe(false);
    await isOnTab('Home');
  });
});
