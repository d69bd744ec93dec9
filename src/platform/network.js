/* global XMLHttpRequest */
import NetInfo from '@react-native-community/netinfo';

// Left on, the library would test the connection by calling Google. iOS is handed these settings,
// and its bridge drops a function without complaint.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Calls back with whether the device has a connection, now and after each change.
 * @param {(isOnline: boolean) => void} listener
 * @returns {() => void} Stops it.
 */
export const watchConnection = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

/**
 * Starts a GET. A phone's `fetch` gives no sign of progress, and so could not stop an endless body.
 * @param {string} url
 * @param {(bytes: number) => void} onProgress With all that has arrived so far.
 * @returns {{ reply: Promise<{ status: number, text: string }>, cancel: () => void }}
 */
export function download(url, onProgress) {
  const request = new XMLHttpRequest();
  const reply = new Promise((resolve, reject) => {
    // Of a compressed reply, Android counts the bytes sent, or gives no count.
    request.onprogress = ({ loaded }) => onProgress(Math.max(loaded, request.responseText.length));
    request.onload = () => resolve({ status: request.status, text: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The request failed.'));
    request.open('GET', url);
    request.withCredentials = false;
    request.setRequestHeader('Cache-Control', 'no-cache');
    request.send();
  });
  return { reply, cancel: () => request.abort() };
}
