// In localStorage, which outlives IndexedDB: a browser replaces that with an empty one when it is damaged.

/** @type {typeof import('./spareCopy.js').readSpareCopy} */
export const readSpareCopy = async (key) => localStorage.getItem(`${key}.spare`);

/** @type {typeof import('./spareCopy.js').writeSpareCopy} */
export const writeSpareCopy = async (key, value) => localStorage.setItem(`${key}.spare`, value);
