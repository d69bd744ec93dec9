import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { isStorageRefusal, messageOf } from '../../core/faults.js';
import { copyText } from '../../platform/clipboard';
import { logError, loggedErrors } from '../../platform/log.js';
import { notify } from './notices.js';

/**
 * Logs an error, and tells the learner what failed and why.
 * @param {string} action Such as "save your streak".
 * @param {unknown} error
 */
export function reportError(action, error) {
  logError(`trying to ${action}`, error);
  notify(
    isStorageRefusal(error)
      ? `Couldn’t ${action}. Check that this device has free space, then try again.`
      : `Couldn’t ${action}: ${messageOf(error)}`,
  );
}

/** For an error boundary. @param {unknown} error */
export const logDrawingError = (error) => logError('drawing a screen', error);

export const copyErrorDetails = () =>
  copyText(`Kotoba Note ${version} on ${Platform.OS}\n\n${loggedErrors()}`).then(
    () => notify('The details are on the clipboard.'),
    (error) => reportError('copy the details', error),
  );
