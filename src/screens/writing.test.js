import { join } from 'node:path';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import random from 'lodash/random.js';
import { addModelCharacters } from '../../scripts/screens/addModelCharacters.js';
import { device } from '../../testing/native/device.js';
import { drawStroke, touch } from '../../testing/pen.js';
import { letAppRest, openApp, PATIENT, press, sees } from '../../testing/phoneScreens.js';

const SUN = [
  [
    [32, 20],
    [32, 92],
  ],
  [
    [32, 21],
    [78, 21],
    [78, 92],
  ],
  [
    [33, 55],
    [77, 55],
  ],
  [
    [33, 88],
    [77, 88],
  ],
];

const draw = (stroke) => drawStroke(stroke.map(([x, y]) => [x / 109, y / 109]));

async function install(os) {
  device.reset(os);
  await addModelCharacters(join(device.folders.package, 'content.db'));
  await openApp();
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test('acceptance check 10: a stroke of 日 out of order is rejected, and animated after three failures', async () => {
    await install(os);
    await press('Start learning');
    await press('Learn', 'tab');
    await press(/^Hiragana chart/);
    await press(/^あ a/);
    await sees('Draw stroke 1 of 3.');
    await sees(/a swirl of paint/);
    await sees(/a in “father”/);
    expect(device.spoken.map(({ text }) => text)).toEqual(['ア']);
    await press('Back');
    await press('Back');

    await press('Dictionary', 'tab');
    const box = await screen.findByLabelText('Search the dictionary', {}, PATIENT);
    await act(() => box.props.onChangeText('日曜日'));
    await press(/Sunday/);
    await press(/^日 ?day/);
    await press('Practise');
    await sees('Draw stroke 1 of 4.');
    for (const wrong of [1, 2]) await draw(SUN[wrong]);
    await sees('Out of order: that stroke comes later. Try stroke 1 again.');
    await draw(SUN[3]);
    await sees('Out of order: that stroke comes later. Start at the dot.');
    for (const stroke of SUN) await draw(stroke);
    await sees('Done: 3 of 4 strokes right first time.');
    await press('Done');
    await sees('To remember it');
  });
});

async function restart() {
  await letAppRest();
  await screen.unmount();
  await openApp();
}

test('a learner who cannot read kana sees, writes and drills them, and resumes at each stage', async () => {
  await install('android');
  await press('Not yet', 'radio');
  await press('Start learning');
  await sees('Hiragana: the five vowels');
  await sees(/Cards come with words, after the kana/);
  await press('Start lesson');
  for (const page of [1, 2, 3, 4]) {
    await sees(`${page} / 5`);
    await press('Next');
  }
  await press('Write them');
  await sees('Draw stroke 1 of 3.');
  await press('Skip');
  await sees('Draw stroke 1 of 2.');

  await restart();
  await press('Continue lesson');
  await sees('Draw stroke 1 of 2.');
  await press('Skip');
  // The model characters have no strokes for う, え and お.
  for (const aid of [/stone lands/, /runner/]) {
    await sees(aid);
    await press('Next character');
  }
  await sees(/whirlpool/);
  await press('Start the drill');
  await sees('5 to go');

  await restart();
  await press('Continue lesson');
  await sees('5 to go');

  // A second press while the lesson is being saved must not use up the day's second lesson.
  for (;;) {
    const options = within(screen.getByLabelText('Options')).getAllByRole('button');
    await fireEvent.press(options[random(options.length - 1)]);
    if (screen.queryByText('0 to go')) break;
    await fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  }
  const goOn = screen.getByRole('button', { name: 'Continue' });
  await fireEvent.press(goOn);
  await fireEvent.press(goOn);
  await press('Done');
  await sees('Hiragana: k and s rows');
  await screen.findByRole('button', { name: 'Start lesson' }, PATIENT);
  await press('Progress');
  await sees('Kana');
  await sees('5 started');
});

test('a palm on the square drops no stroke, and is none itself', async () => {
  await install('ios');
  await press('Start learning');
  await press('Learn', 'tab');
  await press(/^Hiragana chart/);
  await press(/^い i/);
  await sees('Draw stroke 1 of 2.');
  await touch('down', 7, [0.9, 0.9]);
  await draw([
    [22, 30],
    [23, 60],
    [32, 80],
    [42, 74],
  ]);
  await touch('move', 7, [0.8, 0.95]);
  await draw([
    [72, 34],
    [84, 52],
    [88, 70],
  ]);
  await touch('up', 7, [0.8, 0.95]);
  await sees('Done: 2 of 2 strokes right first time.');
});
