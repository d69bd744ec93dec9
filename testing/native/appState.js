import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

afterEach(() => (AppState.currentState = 'active'));
// Or a change of state would also wake the apps of earlier tests.
beforeEach(() => AppState.addEventListener.mockClear());

/** Sends the app to the background or brings it back, and tells those that still listen. */
export async function moveApp(state) {
  AppState.currentState = state;
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter((_call, at) => results[at].value.remove.mock.calls.length === 0);
  await act(async () => listening.forEach(([, listener]) => listener(state)));
}
