/** A page being reloaded lets go of the lock a moment after the new one asks for it. */
const RELOAD_GRACE_MS = 400;

/** @type {Promise<void> | undefined} */
let claim;

// Browsers differ on whether a page in the back/forward cache keeps its lock, and another tab may
// change the data meanwhile. So the page lets go as it leaves, and starts afresh when it is back.
const left = new AbortController();
addEventListener('pagehide', ({ persisted }) => persisted && left.abort());
addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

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
    const holdUntilLeft = () => {
      clearTimeout(timer);
      resolve();
      return new Promise((release) => left.signal.addEventListener('abort', release));
    };
    navigator.locks
      .request('kotoba-storage', { signal: left.signal }, holdUntilLeft)
      .catch((error) => {
        clearTimeout(timer);
        if (!left.signal.aborted) reject(error);
      });
  });
  return claim;
}
