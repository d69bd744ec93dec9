/** @import { AppDispatch, Thunk } from './store.js' */

/**
 * Runs a thunk once those before it have ended, so that a slow read cannot land on top of a later
 * write. Thunks that it dispatches share its turn: if they waited, they would wait for ever.
 * @template Result
 * @param {Thunk<Result>} thunk
 * @returns {Thunk<Result>}
 */
export const inTurn = (thunk) => (dispatch, getState, services) => {
  if (services.hasTurn) return thunk(dispatch, getState, services);

  const shared = { ...services, hasTurn: true };
  const dispatchInTurn = /** @type {AppDispatch} */ (
    (/** @type {any} */ action) =>
      typeof action === 'function' ? action(dispatchInTurn, getState, shared) : dispatch(action)
  );
  return services.turns.runExclusive(() => thunk(dispatchInTurn, getState, shared));
};
