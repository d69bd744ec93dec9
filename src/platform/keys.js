/**
 * Shortcuts are for the browser: React Native reports no keys outside a text field.
 * @type {(actions: Record<string, () => void>) => () => void}
 */
export const listenForKeys = () => () => {};
