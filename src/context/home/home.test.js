import { device } from '../../../testing/native/device.js';
import { startWithCards } from '../../../testing/phoneApp.js';
import { readAgain } from '../launch/launchActions.js';
import { api } from '../store/api.js';
import { readHomeAhead } from './homeQueries.js';

test('a failure that Home has kept does not outlast “Try again”', async () => {
  const app = await startWithCards('2027-03-01 09:00', 'android');
  const { originalArgs } = await app.dispatch(readHomeAhead());
  const inFront = app.dispatch(api.endpoints.home.initiate(originalArgs));
  device.beforeStatement(() => {
    throw new Error('Out of order');
  });
  expect((await inFront.refetch()).isError).toBe(true);
  inFront.unsubscribe();
  device.beforeStatement(() => {});

  await app.dispatch(readAgain());
  expect((await app.dispatch(readHomeAhead())).status).toBe('fulfilled');
});
