import { fireEvent, screen } from '@testing-library/react-native';
import { device } from '../../../testing/native/device.js';
import { installApp, letAppRest, PATIENT, press, sees } from '../../../testing/phoneScreens.js';

beforeEach(() => installApp('android'));

const search = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Search the dictionary'), text);

/** Takes a step while some statements fail, and mends them once the screen has. */
async function fail(statements, step) {
  await letAppRest();
  const drawingErrors = jest.spyOn(console, 'error').mockImplementation(() => {});
  device.beforeStatement((sql) => {
    if (sql.includes(statements)) throw new Error('Out of order');
  });
  await step();
  await screen.findByRole('button', { name: 'Try again' }, PATIENT);
  await letAppRest();
  drawingErrors.mockRestore();
}

test('the results stay while a word covers them', async () => {
  await press('Dictionary', 'tab');
  await search('tabemasu');
  await press(/^食べる/);
  await sees('Meanings');
  await letAppRest();
  const covered = screen.getAllByText('polite', { exact: false, includeHiddenElements: true });
  await press('Back');
  await letAppRest();
  expect(screen.getByText('polite', { exact: false })).toBe(covered[0]);
});

test('a search that failed is not kept, but run again', async () => {
  await press('Dictionary', 'tab');
  await fail('FROM posting', () => search('tabemasu'));
  await press('Try again');
  await search('tabemasu');
  await press(/^食べる/);
  await sees('Meanings');
});

test('a covered screen does not fail with the one in front, though they share a read', async () => {
  await press('Dictionary', 'tab');
  await search('tabemasu');
  await press(/^食べる/);
  await press('Add to flashcards');
  await sees('In deck');
  await press('Back');
  await press('Review', 'tab');
  await press('Show');
  await fail('FROM lesson_progress', () => press('Good, 1 day'));
  await press('Try again');
  await sees('All caught up');
  await press('Home', 'tab');
  await screen.findByRole('button', { name: 'Start lesson' }, PATIENT);
});
