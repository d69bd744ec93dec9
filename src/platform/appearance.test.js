import NativeAppearance from 'react-native/Libraries/Utilities/NativeAppearance';
import { applyAppearance } from './appearance';

jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => ({
  __esModule: true,
  default: {
    setColorScheme: jest.fn(),
    getColorScheme: () => 'dark',
    addListener() {},
    removeListeners() {},
  },
}));

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'auto'],
])('the choice "%s" reaches the native side as "%s"', (choice, scheme) => {
  applyAppearance({ choice, dark: true, background: '#14171C' });
  expect(NativeAppearance.setColorScheme).toHaveBeenLastCalledWith(scheme);
});
