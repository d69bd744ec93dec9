/**
 * @typedef {object} StorageState
 * @property {boolean} mayBeErased
 * @property {'offered' | 'byMenu' | 'done'} install How the app can be installed, if it is not yet.
 */

/** A phone keeps an app's data for as long as the app. @type {StorageState} */
const STATE = { mayBeErased: false, install: 'done' };

export const getStorageState = () => STATE;

/** @type {(listener: () => void) => () => void} */
export const watchStorageState = () => () => {};

export const askForLastingStorage = async () => {};

export const installApp = async () => {};
