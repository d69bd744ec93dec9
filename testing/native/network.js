import { DeviceEventEmitter } from 'react-native';

let isConnected = true;
const state = () => ({ type: isConnected ? 'wifi' : 'none', isConnected, details: {} });

/** The native side of NetInfo. Like iOS, it does not say whether the internet can be reached. */
export const netInfoModule = {
  configure() {},
  getCurrentState: async () => state(),
  addListener() {},
  removeListeners() {},
};

export function setConnected(connected) {
  isConnected = connected;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state());
}
