import { configureStore } from '@reduxjs/toolkit';
import { launchReducer } from './launchSlice.js';
import { reviewReducer } from './reviewSlice.js';
import { settingsReducer } from './settingsSlice.js';

/**
 * @import { Database } from '../data/database.js'
 *
 * @typedef {{ content: Database, learner: Database }} Databases Filled in by the launch.
 *
 * @typedef {object} Services
 * @property {Databases} databases
 * @property {<T>(task: () => Promise<T>) => Promise<T>} inTurn Runs tasks one after another, so
 *   that a slow read cannot land on top of a later write.
 *
 * @typedef {{ [Slice in keyof typeof reducer]: ReturnType<(typeof reducer)[Slice]> }} AppState
 * @typedef {import('@reduxjs/toolkit').ThunkDispatch<AppState, Services, import('@reduxjs/toolkit').UnknownAction>} AppDispatch
 */

/**
 * @template [Result=void]
 * @typedef {(dispatch: AppDispatch, getState: () => AppState, services: Services) => Promise<Result>} Thunk
 */

const reducer = { launch: launchReducer, settings: settingsReducer, review: reviewReducer };

/** @param {Databases} databases */
export function createAppStore(databases) {
  /** @type {Promise<unknown>} */
  let lastTask = Promise.resolve();
  /** @type {Services['inTurn']} */
  function inTurn(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }
  return configureStore({
    reducer,
    middleware: (defaults) => defaults({ thunk: { extraArgument: { databases, inTurn } } }),
  });
}
