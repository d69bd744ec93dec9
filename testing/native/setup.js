import { NativeModules, Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { device, nativeModules } from './device.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest resolves files as iOS does, whose BackHandler does nothing. Android's only waits for an event.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android.js'),
);

Object.assign(NativeModules, nativeModules);
device.reset(Platform.OS);
afterAll(device.erase);

// Many tests cause errors on purpose, and read the app's own log for them.
const { warn } = console;
console.warn = (first, ...rest) => /^Error while /.test(first) || warn(first, ...rest);
