import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { rightPlace, wrongPlace } from '../../../testing/answerKey.js';
import { pressSystemBack } from '../../../testing/native/window.js';
import { installApp, PATIENT, press, sees } from '../../../testing/phoneScreens.js';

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
    await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
    await sees('Time ran out on the last question.');

    Date.now = () => start + 31_000;
    for (let number = 2; number <= 10; number += 1) await answer(number, rightPlace);
    await sees('9/10');
    await sees('Time ran out');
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
