import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { hideMessage } from 'react-native-flash-message';
import { newsItem, startFeedServer } from '../../../testing/feedServer.js';
import { device } from '../../../testing/native/device.js';
import { installNetworking, setConnected } from '../../../testing/native/network.js';
import {
  installApp,
  letAppRest,
  openApp,
  PATIENT,
  press,
  sees,
} from '../../../testing/phoneScreens.js';

let feed;
beforeEach(async () => {
  installNetworking();
  setConnected(true);
  feed = await startFeedServer();
  feed.answer = [newsItem(1), newsItem(2)];
  process.env.NEWS_URL = feed.url;
});
afterEach(() => {
  feed.stop();
  delete process.env.NEWS_URL;
});

const rows = () => screen.getAllByRole('button', { name: /^ニュース/ });
const isSaying = (...texts) => waitFor(() => expect(device.speaking).toEqual(texts), PATIENT);

/** Then puts it away, so that its timer does not outlive the test. */
async function seesNotice(text) {
  await sees(text);
  await act(() => hideMessage());
  await waitFor(() => expect(screen.queryByText(text)).toBeNull(), PATIENT);
}

async function openNews(os) {
  await installApp(os);
  await press('News', 'tab');
  await sees('ニュース2番');
  await letAppRest();
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test('acceptance check 9: cached news opens offline with a banner, and a refresh fails without clearing it', async () => {
    await openNews(os);
    await screen.unmount();
    setConnected(false);
    device.restart();
    await openApp();
    await press('News', 'tab');
    await sees('You are offline. Saved articles still open.');

    const [list] = screen.container.queryAll(({ props }) => props.refreshControl);
    await act(() => list.props.refreshControl.props.onRefresh());
    await seesNotice('Couldn’t update news. You are offline.');
    expect(rows()).toHaveLength(2);
    expect(feed.requests).toBe(1);

    feed.answer = [newsItem(3)];
    await act(async () => setConnected(true));
    await sees('ニュース3番');
  });

  test('an article is spoken by the sentence until a word is tapped, which becomes a card', async () => {
    await openNews(os);
    await press(/^ニュース2番/);
    await press('Speak');
    await isSaying('ニュース2番');
    device.finishSpeech();
    await isSaying('電車が遅れています。');

    const paragraph = screen.getByRole('img', { name: /^電車が/ });
    await fireEvent.press(within(paragraph).getByText('待'), { nativeEvent: {} });
    await sees('Here: polite past');
    await isSaying();
    await press('Add to flashcards');
    await sees('In deck');
    await press('Close');
    await press('Resume');
    await isSaying('電車が遅れています。');
    await press('Back');
    await isSaying();
    await sees('Read');

    await press('Review', 'tab');
    await press('Show');
    await screen.findByRole('img', { name: '駅で友達を待ちました。' }, PATIENT);
  });
});

test('an endless reply is cut off at the limit', async () => {
  await openNews('android');
  feed.answer = (response) => response.write(`[${' '.repeat(5_100_000)}`);
  await press('Update news');
  await seesNotice('Couldn’t update news. The server sent more than 5 MB.');
  expect(rows()).toHaveLength(2);
});

test('with no voice, Speak says how to get one, and marks nothing', async () => {
  await openNews('android');
  device.setVoices([{ id: 'en', language: 'en-US' }]);
  device.setSpeechEngine('missing');
  await screen.unmount();
  device.restart();
  await openApp();
  await press('News', 'tab');
  await press(/^ニュース2番/);
  await press('Speak');
  await seesNotice('Install a Japanese voice in system settings');
  await sees('Speak');
});

test('a failure of the voice ends the reading, and a word’s other matches can be chosen', async () => {
  feed.answer = [newsItem(2, { body: 'はしです。雨です。', bodyRuby: null })];
  await openNews('android');
  await press(/^ニュース2番/);
  await press('Speak');
  await isSaying('ニュース2番');
  device.failSpeech();
  await sees('Speak');

  const paragraph = screen.getByRole('img', { name: /^はし/ });
  await fireEvent.press(within(paragraph).getByText('は'), { nativeEvent: {} });
  await sees('It could also be');
  const isOffered = (name) => screen.queryByRole('button', { name }) !== null;
  const other = isOffered(/^箸/) ? /^箸/ : /^橋/;
  await press(other);
  expect(isOffered(other)).toBe(false);
  expect(screen.getByText(other)).toBeOnTheScreen();
  await sees('A card keeps it as it is here: はし');
});
