import { fireEvent, screen } from '@testing-library/react-native';
import { fileDialogs } from '../../../testing/native/fileDialogs.js';
import { installApp, PATIENT, press, sees } from '../../../testing/phoneScreens.js';

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => installApp(os));

  test('a list is imported, browsed, noted, suspended and exported', async () => {
    await press('Review', 'tab');
    await press('Deck');
    await press('Import words');
    fileDialogs.choose('deck.apkg', 'PK');
    await press('Choose a file');
    await sees(/This is an Anki package/);
    fileDialogs.choose('words.csv', '食べる,たべる,to eat\n学校,がっこう,school');
    await press('Choose a file');
    await sees('2 cards to add');
    await press('Add as new');
    await press('Done');

    await press(/^学校/);
    await fireEvent.changeText(await screen.findByLabelText('Your note', {}, PATIENT), 'my note');
    await press('I know this');
    await sees('Marked as known');
    await press('Back');
    await press('Progress');
    await sees(/^1 of \d+ learnt/);
    await press('Back');
    await press('Select');
    await press('Select all');
    await sees('2 cards selected');
    await press('Suspend');
    await press('Export deck');
    await sees(/2 cards exported/);
    expect(fileDialogs.saved[0].bytes.toString()).toMatch(/"学校".*"my note","","suspended"/);
    await press('Back');
    await sees(/All your cards are suspended/);
    await press('Home', 'tab');
    await sees('All caught up');
  });
});
