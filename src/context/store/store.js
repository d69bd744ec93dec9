import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { backupReducer } from '../backup/backupSlice.js';
import { downloadReducer } from '../launch/downloadSlice.js';
import { launchReducer } from '../launch/launchSlice.js';
import { reviewReducer } from '../review/reviewSlice.js';
import { settingsReducer } from '../settings/settingsSlice.js';
import { mockTestReducer } from '../tests/mockTestSlice.js';
import { api } from './api.js';

/**
 * @import { Database } from '../../data/database.js'
 *
 * @typedef {{ content: Database, learner: Database }} Databases Filled in by the launch.
 *
 * @typedef {object} Services
 * @property {Databases} databases
 * @property {Mutex} turns For `inTurn`.
 * @property {boolean} hasTurn
 *
 * @typedef {{ [Slice in keyof typeof reducer]: ReturnType<(typeof reducer)[Slice]> }} AppState
 * @typedef {import('@reduxjs/toolkit').ThunkDispatch<AppState, Services, import('@reduxjs/toolkit').UnknownAction>} AppDispatch
 */

/**
 * @template [Result=void]
 * @typedef {(dispatch: AppDispatch, getState: () => AppState, services: Services) => Promise<Result>} Thunk
 */

const reducer = {
  launch: launchReducer,
  download: downloadReducer,
  settings: settingsReducer,
  review: reviewReducer,
  backup: backupReducer,
  mockTest: mockTestReducer,
  api: api.reducer,
};

/** @param {Databases} databases */
export function createAppStore(databases) {
  /** @type {Services} */
  const services = { databases, turns: new Mutex(), hasTurn: false };
  return configureStore({
    reducer,
    // In development these checks would walk every lesson of a level on each action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // By default an answer would wait for the next frame before React heard of it.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });
}
