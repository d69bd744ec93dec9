// Drives the phone's own screens and libraries: bundling alone would not catch a removed API.
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { hideMessage } from 'react-native-flash-message';
import { App } from '../src/App.js';
import { device } from './native/device.js';

export const PATIENT = { timeout: 20_000 };
const NOTICE_TIMERS_MS = 100;
const QUIET_TURNS = 30;

// The fake phone answers between one step and the next, as a real one does, and so outside act().
beforeEach(() => (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(async () => {
  await letAppRest();
  await act(() => hideMessage());
});

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }, PATIENT));

export const sees = async (text) =>
  expect((await screen.findAllByText(text, {}, PATIENT))[0]).toBeOnTheScreen();

/**
 * Waits until a notice's timers have run and the app sends no more SQL. A read that outlived its app would
 * wait for ever on a closed file, and hold up all later work on that file.
 */
export async function letAppRest() {
  await setTimeout(NOTICE_TIMERS_MS);
  let quietTurns = 0;
  device.beforeStatement(() => (quietTurns = 0));
  while (quietTurns++ < QUIET_TURNS) await setImmediate();
}

export const openApp = () => render(<App />);

/** A fresh install, with Welcome's defaults accepted. */
export async function installApp(os) {
  device.reset(os);
  await openApp();
  await press('Start learning');
}
