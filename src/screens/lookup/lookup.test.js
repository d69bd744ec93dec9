import { join } from 'node:path';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addModelLookup } from '../../../scripts/screens/addModelCharacters.js';
import { device } from '../../../testing/native/device.js';
import { pressSystemBack } from '../../../testing/native/window.js';
import { drawStroke } from '../../../testing/pen.js';
import {
  installApp,
  letAppRest,
  openApp,
  PATIENT,
  press,
  sees,
} from '../../../testing/phoneScreens.js';
import { loggedErrors } from '../../platform/log.js';

const BOX = [
  [0.8, 0.8],
  [0.2, 0.8],
  [0.2, 0.2],
  [0.8, 0.2],
  [0.8, 0.8],
];
const BAR = [
  [0.8, 0.5],
  [0.2, 0.5],
];

const searchBox = () => screen.getByLabelText('Search the dictionary');
const hasQuery = (text) => waitFor(() => expect(searchBox()).toHaveDisplayValue(text), PATIENT);
const isFirstCandidate = (character) =>
  waitFor(
    () => expect(screen.getAllByRole('button', { name: /^.$/u })[0]).toHaveTextContent(character),
    PATIENT,
  );

async function openDictionary(os) {
  device.reset(os);
  await addModelLookup(join(device.folders.package, 'content.db'));
  await openApp();
  await press('Start learning');
  await press('Dictionary', 'tab');
}

async function lookUp(text, meaning) {
  await fireEvent.changeText(searchBox(), text);
  // They stay until the results come, and may hold the same word.
  await waitFor(() => expect(screen.queryByText('Recent lookups')).toBeNull(), PATIENT);
  await press(meaning);
  await sees('Meanings');
  await press('Back');
  await press('Clear the search');
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test('a word is built from a drawing and from parts', async () => {
    await openDictionary(os);
    await press('Pick by parts');
    await fireEvent.changeText(
      await screen.findByLabelText('Find a part by name', {}, PATIENT),
      'go out',
    );
    await press('出 go out', 'checkbox');
    await press('出');
    await hasQuery('出');

    await press('Draw a kanji');
    await drawStroke(BOX);
    await isFirstCandidate('口');
    await drawStroke(BAR);
    await isFirstCandidate('日');
    await press('Undo');
    await isFirstCandidate('口');
    await press('口');
    await hasQuery('出口');
    await sees('でぐち');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('recent lookups go latest first, and a full disk neither stops one nor nags', async () => {
    await installApp(os);
    await press('Dictionary', 'tab');
    await lookUp('かさ', /umbrella/);
    await lookUp('えんぴつ', /pencil/);
    await lookUp('かさ', /umbrella/);
    await letAppRest();
    device.setStorageFull(true);
    await lookUp('ねこ', /cat/);
    await letAppRest();
    expect(loggedErrors()).toContain('noting a lookup');
    expect(screen.queryByText(/Couldn’t/)).toBeNull();
    const rows = screen.getAllByRole('button', { name: /^[傘鉛猫]/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/umbrella/);

    device.setStorageFull(false);
    await press('Clear recent lookups');
    await waitFor(() => expect(screen.queryByText('Recent lookups')).toBeNull(), PATIENT);
  });
});

test('Android’s Back closes the pad before it leaves the tab', async () => {
  await openDictionary('android');
  await press('Draw a kanji');
  await sees(/^Draw one kanji/);
  expect(await pressSystemBack()).toBe(false);
  expect(screen.queryByText(/^Draw one kanji/)).toBeNull();
  expect(screen.getByRole('tab', { name: 'Dictionary' })).toBeSelected();
});

test('a kanji’s part leads to its page, and what is opened from a page is no lookup', async () => {
  await openDictionary('android');
  await fireEvent.changeText(searchBox(), '日曜日');
  await press(/Sunday/);
  await press(/^曜/);
  await press(/^隹/);
  await sees(/^In \d+ kanji of the course$/);
  await press(/^集/);
  await sees('To remember it');
  for (let screens = 0; screens < 4; screens += 1) await pressSystemBack();
  await press('Clear the search');
  await sees('Recent lookups');
  expect(screen.getAllByRole('button', { name: /^[日曜集]/ })).toHaveLength(1);
});
