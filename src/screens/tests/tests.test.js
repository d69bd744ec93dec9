import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { rightPlace, wrongPlace } from '../../../testing/answerKey.js';
import { moveApp } from '../../../testing/native/appState.js';
import { device } from '../../../testing/native/device.js';
import { pressSystemBack } from '../../../testing/native/window.js';
import { installApp, openApp, PATIENT, press, sees } from '../../../testing/phoneScreens.js';

const realNow = Date.now;
afterEach(() => (Date.now = realNow));

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Answers the question of that number, by a rule that picks a place. */
async function answer(number, placeOf) {
  await sees(`${number} / 10`);
  const options = within(screen.getByLabelText('Options')).getAllByRole('button');
  await userEvent.press(
    options[placeOf(textOf(screen.getByTestId('prompt')), options.map(textOf))],
  );
}

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(async () => {
    await installApp(os);
    await press('Mock test');
  });

  test('acceptance check 6: six right of ten is a pass, and “Add wrong” makes four cards', async () => {
    await press('Start the test');
    for (let number = 1; number <= 10; number += 1) {
      await answer(number, number <= 6 ? rightPlace : wrongPlace);
    }
    await sees('Passed');
    await press('Add wrong to flashcards');
    await sees('4 cards added to your flashcards.');
    await press('Try these again');
    await press('I don’t know');
    await sees('Not yet. It will come again.');
  });

  test('acceptance check 7: a question left for 30 seconds is wrong, and the test goes on', async () => {
    const start = realNow();
    Date.now = () => start;
    await press('Timer', 'switch');
    await press('Start the test');
    await sees('1 / 10');
    Date.now = () => start + 30_000;
    await moveApp('active');
    await sees('Time ran out on the last question.');

    Date.now = () => start + 31_000;
    for (let number = 2; number <= 10; number += 1) await answer(number, rightPlace);
    await sees('9/10');
    await sees('Time ran out');
  });

  test('however long the app is suspended, only the present question runs out', async () => {
    const start = realNow();
    Date.now = () => start;
    await press('Timer', 'switch');
    await press('Start the test');
    await sees('1 / 10');
    Date.now = () => start + 600_000;
    await moveApp('background');
    await sees('1 / 10');
    await moveApp('active');
    await sees('2 / 10');
    expect(screen.getByLabelText('30 seconds left')).toBeOnTheScreen();
  });

  describe('a JFT Basic test', () => {
    const pressAnOption = () =>
      userEvent.press(within(screen.getByLabelText('Options')).getAllByRole('button')[0]);
    async function answerUntil(text) {
      while (!screen.queryByText(text) && screen.queryByLabelText('Options')) await pressAnOption();
      await sees(text);
    }
    async function endSpeech(end) {
      await waitFor(() => expect(device.speaking).toHaveLength(1), PATIENT);
      await act(async () => end());
    }

    beforeEach(() => press('JFT', 'radio'));

    test('waits while the voice has failed, and can go on without listening', async () => {
      const start = realNow();
      Date.now = () => start;
      await press('20', 'radio');
      await press('Timer', 'switch');
      await press('Start the test');
      await sees('1 / 20');
      await answerUntil('Listening');
      await endSpeech(device.failSpeech);
      await sees('The voice did not play');
      expect(screen.queryByLabelText('Options')).toBeNull();

      Date.now = () => start + 90_000;
      await press('Try the voice again');
      await endSpeech(device.finishSpeech);
      await sees('11 / 20');
      expect(screen.getByLabelText('30 seconds left')).toBeOnTheScreen();
      await pressAnOption();
      await endSpeech(device.failSpeech);
      await press('Leave listening out');
      await sees('11 / 15');
      await answerUntil('15 / 15');
      await pressAnOption();
      await sees(/^\d+\/15$/);
      await sees('Listening left out');
    });

    test('with no voice says so first, and then neither passes nor fails', async () => {
      device.setVoices([]);
      await screen.unmount();
      await openApp();
      await press('Mock test');
      await press('JFT', 'radio');
      await sees(/no Japanese voice, so listening will be left out/);
      await press('Start the test');
      await sees('1 / 10');
      await answerUntil('Listening left out');
      expect(screen.queryByText(/^(Passed|Not passed yet|Pass mark)$/)).toBeNull();
      await press('Back');
      await sees(/ · Listening left out$/);
    });
  });

  // Android's key, and the dismissal that iOS reports when it has refused a swipe.
  const goBack = {
    android: pressSystemBack,
    ios: () =>
      act(async () =>
        screen.container
          .queryAll(({ props }) => props.preventNativeDismiss)[0]
          .props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
      ),
  }[os];

  test('the system’s Back asks before it leaves a test', async () => {
    await press('Start the test');
    await answer(1, rightPlace);
    await goBack();
    await press('Cancel');
    await waitFor(() => expect(screen.queryByText('Leave this test?')).toBeNull(), PATIENT);
    await sees('2 / 10');
    await goBack();
    await press('Leave the test');
    await sees('Your N5 scores will be listed here.');
  });
});
