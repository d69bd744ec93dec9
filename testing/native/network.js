import { get } from 'node:http';
import { DeviceEventEmitter, NativeModules } from 'react-native';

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

/** Puts React Native's own XMLHttpRequest in place, over a native side that makes real requests. */
export function installNetworking() {
  const requests = [];
  NativeModules.Networking.sendRequest.mockImplementation(({ url, headers }, giveId) => {
    const id = requests.length;
    const emit = (event, ...values) => DeviceEventEmitter.emit(event, [id, ...values]);
    const fail = ({ message }) => emit('didCompleteNetworkResponse', message, false);
    giveId(id);
    if (!isConnected) return void setImmediate(fail, { message: 'Unable to resolve host' });
    requests[id] = get(url, { headers }, (response) => {
      emit('didReceiveNetworkResponse', response.statusCode, response.headers, url);
      response
        .setEncoding('utf8')
        .on('data', (text) => emit('didReceiveNetworkIncrementalData', text, -1, -1))
        .on('end', () => emit('didCompleteNetworkResponse', null, false))
        .on('error', fail);
    }).on('error', fail);
  });
  NativeModules.Networking.abortRequest.mockImplementation((id) => requests[id]?.destroy());
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
}
