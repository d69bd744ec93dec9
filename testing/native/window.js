// What the system tells an app about its window, sent as the events that React Native listens for.
import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

const emit = (event, payload) => act(async () => DeviceEventEmitter.emit(event, payload));

export const UPRIGHT = { width: 360, height: 800 };
export const ON_ITS_SIDE = { width: 800, height: 360 };

export function turnPhone(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  return emit('didUpdateDimensions', { window: metrics, screen: metrics });
}

/** iOS tells of the keyboard before it moves, and Android after. */
const keyboardEvent = (change) => `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;

export const showKeyboard = ({ top }) =>
  emit(keyboardEvent('Show'), { endCoordinates: { screenY: top } });

export const hideKeyboard = () => emit(keyboardEvent('Hide'));

/** The dialogs and sheets that are showing, the top one last. */
export const openModals = () => screen.container.queryAll(({ type }) => type === 'Modal');

/** Android's Back. Resolves with whether the app let the system close it. */
export async function pressSystemBack() {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  // A modal is a window of its own, which takes the key from the activity.
  const modal = openModals().at(-1);
  await (modal ? act(async () => modal.props.onRequestClose()) : emit('hardwareBackPress'));
  const closed = exit.mock.calls.length > 0;
  exit.mockRestore();
  return closed;
}
