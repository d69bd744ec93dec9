import { showMessage } from 'react-native-flash-message';

const NOTICE_MS = 5000;

/** @param {string} message */
export const notify = (message) => showMessage({ message, duration: NOTICE_MS });
