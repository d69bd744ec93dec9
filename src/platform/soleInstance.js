/**
 * A phone runs one copy of the app, so there is never another to wait for.
 * @type {(onWait: () => void) => Promise<void>}
 */
export const becomeSoleInstance = async () => {};
