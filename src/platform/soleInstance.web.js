/** A page being reloaded lets go of the lock a moment after the new one asks for it. */
const RELOAD_GRACE_MS = 400;

/** @type {Promise<void> | undefined} */
let claim;

/**
 * Resolves once no other tab has the app open: only one can hold the database files.
 * @param {() => void} onWait Called if another tab does.
 */
export async function becomeSoleInstance(onWait) {
  if (!window.isSecureContext) {
    throw new Error('Browsers give an app storage only over HTTPS or on localhost.');
  }
  claim ??= new Promise((resolve, reject) => {
    const timer = setTimeout(onWait, RELOAD_GRACE_MS);
    const holdUntilClosed = () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request('kotoba-storage', holdUntilClosed).catch((error) => {
      clearTimeout(timer);
      reject(error);
    });
  });
  return claim;
}
