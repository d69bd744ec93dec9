import { screen, userEvent } from '@testing-library/react-native';
import { sentencesOf } from '../../../testing/grammarKey.js';
import { installApp, PATIENT, press, sees } from '../../../testing/phoneScreens.js';

const [first] = sentencesOf('te-wa-ikenai');

async function search(text) {
  await press('Dictionary', 'tab');
  const box = await screen.findByLabelText('Search the dictionary', {}, PATIENT);
  await userEvent.paste(box, text);
}

async function submit(label, text) {
  const field = await screen.findByLabelText(label, {}, PATIENT);
  await userEvent.clear(field);
  await userEvent.type(field, text, { submitEditing: true });
}

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => installApp(os));

  test('a point is found, added, and reviewed as a gap', async () => {
    await search('てはいけません');
    await press(/must not/);
    await sees('How it is made');
    await press('Add to flashcards');
    await press('Back');
    await press(/^Review/, 'tab');
    await sees(first.translation);
    await submit('Type it, if you like', first.kana);
    await sees(`Correct: ${first.kana}`);
    await press(/^Good,/);
    await sees('All caught up');
  });

  test('a verb’s class and forms open their points, and the drill asks its forms', async () => {
    await search('nomu');
    await press(/to drink/);
    await userEvent.press((await screen.findAllByRole('link', { name: /godan verb/ }, PATIENT))[0]);
    await sees(/godan verbs:/);
    await press('Back');
    await press('Add to flashcards');
    await press('Te form: 飲んで');
    await press('Drill this form');
    await submit('Romaji or Japanese', 'nomite');
    await sees('Not yet. It will come again.');
    await press('Continue');
    await submit('Romaji or Japanese', 'nonde');
    await sees('Correct');
    await press('Continue');
    await sees('Te form of 飲む');
  });
});
