// A browser backs up nothing by itself.

/** @type {typeof import('./cloudBackup.js').backUpOnly} */
export const backUpOnly = async () => {};

/** @type {typeof import('./cloudBackup.js').wasLeftBehind} */
export const wasLeftBehind = async () => false;
