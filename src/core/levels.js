/** The JLPT levels, easiest first. */
export const LEVELS = /** @type {const} */ (['N5', 'N4', 'N3', 'N2', 'N1']);

/** @typedef {(typeof LEVELS)[number]} Level */
