import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { moveApp } from '../../../testing/native/appState.js';
import { device, ENGLISH_VOICE } from '../../../testing/native/device.js';
import { pressSystemBack } from '../../../testing/native/window.js';
import {
  installApp,
  letAppRest,
  openApp,
  PATIENT,
  press,
  sees,
} from '../../../testing/phoneScreens.js';

const realNow = Date.now;
afterEach(() => (Date.now = realNow));

async function openPaper(level) {
  await press('Mock test');
  await press(level, 'radio');
  await press('Full exams, and practice by type');
  await press(/^Paper 1/);
}

async function handIn() {
  await press('All questions');
  await press('Hand in this section');
}

async function skipSections(count) {
  for (let done = 0; done < count; done += 1) {
    await press('Start the section');
    await handIn();
  }
}

const isSpeaking = () => waitFor(() => expect(device.speaking).toHaveLength(1), PATIENT);

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => installApp(os));

  test('the clock stops with Back and in the background, and a kill keeps the answers', async () => {
    let now = realNow();
    Date.now = () => now;
    await openPaper('N5');
    await press('Start the section');
    await sees('20:00');
    await press('Next');
    await userEvent.press(screen.getAllByRole('radio')[2]);
    await screen.findByRole('radio', { checked: true }, PATIENT);
    now += 60_000;
    await act(async () => pressSystemBack());
    await sees('Paused, with 19:00 left');
    await press('Continue the section');
    await sees('2 / 21');
    now += 60_000;
    await moveApp('background');
    await sees('Paused, with 18:00 left');

    await letAppRest();
    await screen.unmount();
    device.restart();
    now += 86_400_000;
    await moveApp('active');
    await openApp();
    await openPaper('N5');
    await press('Continue the section');
    await sees('18:00');
    expect(screen.getAllByRole('radio')[2]).toBeChecked();
  });

  test('two speakers differ in pitch, and a voice that fails leaves listening out of the result', async () => {
    await openPaper('JFT');
    await skipSections(2);
    await press('Start the section');
    await isSpeaking();
    device.finishSpeech();
    await waitFor(() => expect(device.spoken).toHaveLength(2), PATIENT);
    expect(device.spoken.map(({ pitch }) => pitch).sort()).toEqual([0.7, 1.3]);
    expect(device.spoken[0].speed).toBeCloseTo(0.85);
    expect(screen.queryByTestId('passage')).toBeNull();

    device.failSpeech();
    await press('Leave listening out');
    await skipSections(1);
    await sees(/^Listening was left out/);
    await sees('0/37');
    await press('Go through the questions');
    await sees('Not answered');
  });

  test('with no voice, listening is never begun', async () => {
    device.setVoices([ENGLISH_VOICE]);
    await moveApp('active');
    await openPaper('N5');
    await skipSections(2);
    await press('Leave listening out');
    await sees('Listening: left out');
    expect(device.spoken).toEqual([]);
  });
});
