import { reportError } from '../host/errors.js';
import { api } from './api.js';
import { inTurn } from './inTurn.js';

/** @import { Thunk } from './store.js' */

/**
 * Makes a thunk of a change to the learner's data. It waits its turn, and then has the screens read
 * again what it changed. A failure is told to the learner and answered with false, so that the
 * screen stays where it is; inside another change, it fails that one.
 * @template Result
 * @param {readonly import('./api.js').Topic[]} topics What it changes.
 * @param {Thunk<Result>} change
 * @returns {Thunk<(Result extends void ? true : Result) | false>}
 */
export const saveChange = (topics, change) => async (dispatch, getState, services) => {
  try {
    const result = await inTurn(change)(dispatch, getState, services);
    if (topics.length) dispatch(api.util.invalidateTags([...topics]));
    return /** @type {any} */ (result ?? true);
  } catch (error) {
    if (services.hasTurn) throw error;
    reportError('save that', error);
    return false;
  }
};
