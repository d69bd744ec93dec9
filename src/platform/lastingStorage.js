import { isOverQuota } from './cloudBackup.js';
import { logError } from './log.js';

/**
 * @typedef {object} StorageState
 * @property {'eviction' | 'privateWindow' | 'cloudQuota' | null} risk How the learner's data could be lost.
 * @property {'offered' | 'byMenu' | 'done'} install How the app can be installed, if it is not yet.
 */

/** A phone keeps an app's data for as long as the app, and its backup beyond that. @type {StorageState} */
let state = { risk: null, install: 'done' };

export const getStorageState = () => state;

/** The data grows slowly, so it is measured only when a screen begins to watch. @param {() => void} listener */
export function watchStorageState(listener) {
  isOverQuota().then(
    (isOver) => {
      const risk = isOver ? 'cloudQuota' : null;
      if (risk !== state.risk) state = { ...state, risk };
      listener();
    },
    (error) => logError('measuring the learner’s files', error),
  );
  return () => {};
}

export const askForLastingStorage = async () => {};

export const installApp = async () => {};
