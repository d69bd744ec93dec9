import { NativeModules, Platform } from 'react-native';
import { device, nativeModules } from './device.js';

Object.assign(NativeModules, nativeModules);
device.reset(Platform.OS);
afterAll(device.erase);
