import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { join } from 'node:path';
import { AppState, DeviceEventEmitter } from 'react-native';
import { DatabaseSync } from '../../../scripts/sqlite/nodeDatabase.js';
import { local } from '../../../testing/localTime.js';
import { device } from '../../../testing/native/device.js';
import { fileDialogs } from '../../../testing/native/fileDialogs.js';
import { installApp, letAppRest, PATIENT, press, sees } from '../../../testing/phoneScreens.js';

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => installApp(os));

  test('a list is imported, browsed, noted, suspended and exported', async () => {
    await press('Review', 'tab');
    await press('Deck');
    await press('Import words');
    fileDialogs.choose('deck.apkg', 'PK\x03\x04');
    await press('Choose a file');
    await sees(/cut short/);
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
    await sees('1 learnt');
    await press('Back');
    await press('Select');
    await press('Select all');
    await sees('2 cards selected');
    await press('Suspend');
    await press('Export deck');
    await sees(/2 cards exported/);
    expect(fileDialogs.saved[0].bytes.toString()).toMatch(/"学校".*"my note","","","suspended"/s);
    await press('Back');
    await sees(/All your cards are suspended/);
    await press('Home', 'tab');
    await sees('Start lesson');
    expect(screen.getByLabelText('New cards: 0')).toBeOnTheScreen();
  });
});

describe('with one word in the deck', () => {
  /** It runs on from there, or no pause in typing would end. */
  function setClock(time) {
    const offset = local(time) - new Date().getTime();
    jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offset);
  }
  const appGoes = (state) =>
    act(async () => AppState.addEventListener.mock.calls.forEach(([, listen]) => listen(state)));
  const noteField = () => screen.findByLabelText('Your note', {}, PATIENT);

  function storedNote() {
    const db = new DatabaseSync(join(device.folders.learner, 'learner.db'));
    const { note } = db.prepare('SELECT note FROM item').get();
    db.close();
    return note;
  }
  async function typeNote(text) {
    await press('Deck');
    await press(/^食べる/);
    await fireEvent.changeText(await noteField(), text);
  }

  beforeEach(async () => {
    // Or `appGoes` would also wake the apps of earlier tests.
    AppState.addEventListener.mockClear();
    setClock('2027-03-01 23:55');
    await installApp('android');
    await press('Dictionary', 'tab');
    await fireEvent.changeText(screen.getByLabelText('Search the dictionary'), 'taberu');
    await press(/^食べる/);
    await press('Add to flashcards');
    await sees('In deck');
    await press('Back');
    await press('Review', 'tab');
  });
  afterEach(() => Date.now.mockRestore());

  test('a note is saved as the app is left, after which no timer may run', async () => {
    await typeNote('my note');
    await appGoes('background');
    await letAppRest();
    expect(storedNote()).toBe('my note');
  });

  test('a note past its stated limit is neither cut nor saved, until it is shortened', async () => {
    await typeNote('𠮟'.repeat(6000));
    await sees('Too long to save, by 1,000 characters. The limit is 5,000 characters.');
    expect((await noteField()).props.maxLength).toBeGreaterThan('𠮟'.repeat(6000).length);
    await press('Back');
    await press('Cancel');
    expect(storedNote()).toBeNull();

    await fireEvent.changeText(await noteField(), '𠮟'.repeat(5000));
    await sees('Up to 5,000 characters');
    await waitFor(() => expect(storedNote()).toBe('𠮟'.repeat(5000)), PATIENT);
  });

  test('a note that found no room is saved when its screen is left', async () => {
    await typeNote('my note');
    device.setStorageFull(true);
    await fireEvent(await noteField(), 'blur');
    await sees(/free space/);
    device.setStorageFull(false);
    await press('Back');
    await waitFor(() => expect(storedNote()).toBe('my note'), PATIENT);
  });

  test('a note is saved with no question when Back comes at once', async () => {
    await typeNote('my note');
    await press('Back');
    await sees('1 card');
    expect(storedNote()).toBe('my note');
    expect(screen.queryByText('Discard this note?')).toBeNull();
  });

  test('a second Back while the note is being saved leaves only its screen', async () => {
    await typeNote('my note');
    await act(() => [1, 2].forEach(() => DeviceEventEmitter.emit('hardwareBackPress')));
    await sees('1 card');
    await letAppRest();
    await sees('1 card');
  });

  test('a note that still finds no room keeps its screen until there is some', async () => {
    device.setStorageFull(true);
    await typeNote('my note');
    await press('Back');
    await sees('Discard this note?');
    await press('Cancel');
    expect(await noteField()).toHaveDisplayValue('my note');
    device.setStorageFull(false);
    await press('Back');
    await sees('1 card');
    expect(storedNote()).toBe('my note');
  });

  test('a note that is discarded is not saved after all', async () => {
    device.setStorageFull(true);
    await typeNote('my note');
    await press('Back');
    await sees('Discard this note?');
    device.setStorageFull(false);
    await press('Discard note');
    await sees('1 card');
    await letAppRest();
    expect(storedNote()).toBeNull();
  });

  test('a card is removed with no question about its unsaved note', async () => {
    device.setStorageFull(true);
    await typeNote('my note');
    await fireEvent(await noteField(), 'blur');
    await sees(/free space/);
    device.setStorageFull(false);
    await press('Remove');
    await press('Remove card');
    await sees('No cards yet');
  });

  test('a card that is removed and added again does not show the old note', async () => {
    await typeNote('my note');
    await fireEvent(await noteField(), 'blur');
    await press('Open the word');
    await press('In deck');
    await press('Remove card');
    await press('Add to flashcards');
    await sees('In deck');
    await press('Back');
    await letAppRest();
    expect(await noteField()).toHaveDisplayValue('');
  });

  describe('that falls due at midnight', () => {
    beforeEach(async () => {
      await press('Show');
      await press('Good, 1 day');
      await sees('100% remembered in 1 review');
      await press('Deck');
    });

    test('an open list of due cards gains it', async () => {
      await press('Filter');
      await press('Due', 'radio');
      await press('Show the cards');
      await sees('No cards match');
      setClock('2027-03-02 08:00');
      await appGoes('active');
      await sees('1 card · Due');
    });

    test('Progress counts it while Review keeps to the day before', async () => {
      setClock('2027-03-02 00:05');
      await appGoes('active');
      await press('Progress');
      await sees(/^1 review in the next 4 weeks/);
    });
  });
});

test('cards selected from a list that is being replaced are not selected in the next', async () => {
  await installApp('android');
  await press('Import from Anki');
  fileDialogs.choose('words.csv', '食べる,たべる,to eat\n学校,がっこう,school');
  await press('Choose a file');
  await press('Add as new');
  await press('Done');
  await press('Review', 'tab');
  await press('Deck');
  await press('Select');
  await press('Filter');
  await letAppRest();
  // The second tap comes before the narrower list has been read.
  await fireEvent.press(screen.getByRole('radio', { name: 'Kanji' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Select all' }));
  await sees('No cards match');
  await letAppRest();
  expect(screen.getByText(/selected$/)).toHaveTextContent('0 cards selected');
});
