/**
 * A phone app is never reloaded.
 * @type {(value: unknown) => void}
 */
export const keepForReload = () => {};

export const keptBeforeReload = /** @type {unknown} */ (undefined);
