import { showMessage } from 'react-native-flash-message';

const NOTICE_MS = 5000;

/**
 * Not animated: at the end of a slide out, the library erases a notice that came during it.
 * @param {string} message
 */
export const notify = (message) => showMessage({ message, duration: NOTICE_MS, animated: false });
