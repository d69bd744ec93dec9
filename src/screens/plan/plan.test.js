import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { local } from '../../../testing/localTime.js';
import { installApp, PATIENT, press, sees } from '../../../testing/phoneScreens.js';

afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => installApp(os));

  test('a beginner finds their level, and can undo it', async () => {
    await press('Learn', 'tab');
    await press('Find my level');
    await press('Begin');
    await waitFor(async () => {
      const pass = screen.queryByRole('button', { name: 'I don’t know' });
      if (pass) await fireEvent.press(pass);
      screen.getByText('Start at the beginning');
    }, PATIENT);
    await press('Start here');
    await sees('Greetings');
    await press('Learn', 'tab');
    await press('Find my level');
    await press('Undo, and skip no lessons');
    await sees('Start where it gets new');
  });

  test('a date asks before it raises the limit, and Home counts down to it', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(local('2027-03-01 09:00'));
    await press('Settings');
    await press('N4', 'radio');
    await press('Increase new cards a day');
    await press('Exam date');
    await press('4 Jul', 'radio');
    await press('Save, and raise my limit to 16');
    await press('Back');
    await sees('N4 exam in 125 days');
    await sees(/^On track/);
  });

  test('the calendar makes way for the minutes once a day is chosen, and opens again', async () => {
    await press('Set an exam date');
    await press('Another day', 'radio');
    await press('Next month');
    await press(/^15 /, 'radio');
    await sees('Minutes a day');
    expect(screen.queryByRole('button', { name: 'Next month' })).toBeNull();
    await press(/^15 /);
    await press(/^16 /, 'radio');
    await sees(/^16 [A-Z][a-z]+ 2/);
  });

  test('a lesson is found by a word, and opens at that word from its list', async () => {
    await press('Learn', 'tab');
    await fireEvent.changeText(await screen.findByLabelText('Find a lesson', {}, PATIENT), 'nomu');
    await press(/^N5 lesson \d+: First verbs/);
    await press(/^飲む/);
    await sees('2 / 15');
  });
});
