// Drives the phone's own screens and libraries: bundling alone would not catch a removed API.
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { hideMessage } from 'react-native-flash-message';
import { App } from '../src/App.js';
import { device } from './native/device.js';

export const PATIENT = { timeout: 20_000 };

// The fake phone answers between one step and the next, as a real one does, and so outside act().
beforeEach(() => (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(() => act(() => hideMessage()));

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }, PATIENT));

export const sees = async (text) =>
  expect((await screen.findAllByText(text, {}, PATIENT))[0]).toBeOnTheScreen();

/** A notice that is still sliding in when its test ends would leave a timer to fire in the next file. */
export const letNoticeArrive = () => new Promise((resolve) => setTimeout(resolve, 100));

export const openApp = () => render(<App />);

/** A fresh install, with Welcome's defaults accepted. */
export async function installApp(os) {
  device.reset(os);
  await openApp();
  await press('Start learning');
}
