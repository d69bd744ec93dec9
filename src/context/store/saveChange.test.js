import { notices, startWithCards } from '../../../testing/phoneApp.js';
import { loggedErrors } from '../../platform/log.js';
import { changeSettings } from '../settings/settingsActions.js';
import { saveChange } from './saveChange.js';

let app;
beforeEach(async () => (app = await startWithCards('2027-03-01 09:00')));

test('a change awaited inside another shares its turn', async () => {
  const outer = saveChange([], (dispatch) => dispatch(changeSettings({ newPerDay: 3 })));
  expect(await app.dispatch(outer)).toBe(true);
  expect(app.counts.newAvailable).toBe(3);
});

test('a bug is logged and told once as what it is, not as a full disk', async () => {
  const inner = saveChange([], async () => null.quota);
  const after = jest.fn();
  expect(await app.dispatch(saveChange([], (dispatch) => dispatch(inner).then(after)))).toBe(false);
  expect(after).not.toHaveBeenCalled();
  expect(notices).toEqual([expect.stringMatching(/^Couldn’t save that: Cannot read/)]);
  expect(loggedErrors()).toMatch(/while trying to save that: TypeError/);
});

test('a misspelt table is no damaged file', async () => {
  await app.dispatch(saveChange([], () => app.databases.learner.query('SELECT * FROM crad')));
  expect(notices).toEqual([expect.stringContaining('no such table')]);
  expect(app.state.launch.phase).toBe('ready');
});
