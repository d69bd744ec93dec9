import { notify } from './notices.js';

/** @import { Thunk } from './store.js' */

/**
 * Makes a thunk of a change to the learner's data. It waits its turn, and a failure is told to the
 * learner and answered with false, so that the screen stays where it is.
 * @param {Thunk<unknown>} change
 * @returns {Thunk<boolean>}
 */
export const saving = (change) => (dispatch, getState, services) =>
  services
    .inTurn(() => change(dispatch, getState, services))
    .then(
      () => true,
      () => {
        notify('Couldn’t save that. Check that this device has free space, then try again.');
        return false;
      },
    );
