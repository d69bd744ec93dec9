import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { clipboard } from '../testing/native/clipboard.js';
import { device, ENGLISH_VOICE, JAPANESE_VOICE } from '../testing/native/device.js';
import { installApp, openApp, PATIENT, press, sees } from '../testing/phoneScreens.js';

async function openTaberu() {
  await press('Dictionary', 'tab');
  await fireEvent.changeText(screen.getByLabelText('Search the dictionary'), 'tabemasu');
  await press(/^食べる/);
  await sees('Meanings');
}

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => installApp(os));

  test('a word is found, spoken through an error, added, reviewed and removed', async () => {
    await openTaberu();
    await press('Speak the word');
    await waitFor(() => expect(device.speaking).toHaveLength(1), PATIENT);
    device.failSpeech();
    await sees('The voice failed or was interrupted. Try it again.');
    await press('Add to flashcards');
    await sees('In deck');
    expect(device.spoken).toEqual([{ text: '食べる', language: 'ja-JP', speed: 1, pitch: 1 }]);

    await press('Back');
    await press('Review', 'tab');
    await press('Show');
    await press('Good, 1 day');
    await sees('100% remembered in 1 review');

    await openTaberu();
    await press('In deck');
    await press('Remove card');
    await sees('Add to flashcards');
  });

  test('a lesson, Settings and About are drawn', async () => {
    await press('Learn', 'tab');
    await press(/^Lesson \d+: Greetings/);
    await press('Start lesson');
    await press('Next');
    await sees(/^2 \/ /);
    await press('Back');
    await press('Home', 'tab');
    await sees('Continue lesson');
    await press('Settings');
    await press('Dark', 'radio');
    await screen.findByRole('radio', { name: 'Dark', checked: true });
    await press('About and credits');
    await sees(/Electronic Dictionary Research and Development Group/);
  });
});

test('without a voice the speaker explains, and it speaks once one is installed', async () => {
  device.reset('android');
  device.setVoices([ENGLISH_VOICE]);
  await openApp();
  await openTaberu();
  await press('Speak the word');
  await sees('Install a Japanese voice in system settings');
  expect(device.spoken).toEqual([]);

  device.setVoices([JAPANESE_VOICE]);
  await act(async () =>
    AppState.addEventListener.mock.calls.slice(-3).forEach(([, listener]) => listener('active')),
  );
  await press('Speak the word');
  await press('Add to flashcards');
  await sees('In deck');
  expect(device.speaking).toEqual(['食べる']);
});

test('an error in one screen shows a way to try again, and its details can be copied', async () => {
  await installApp('android');
  await sees('Start lesson');
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  device.beforeStatement(() => {
    throw new Error('Out of order');
  });
  await press('Learn', 'tab');
  await sees('Something went wrong');
  await press('Copy details');
  expect(clipboard.text).toMatch(
    /^Kotoba Note .* on android[^]*while drawing a screen: .*Out of order/,
  );
  device.beforeStatement(() => {});
  await press('Try again');
  await sees('Greetings');
  consoleError.mockRestore();
});
