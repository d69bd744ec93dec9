import { logError } from './log.js';
import { areFilesForbidden } from './privateWindow.web.js';

/** @type {import('./lastingStorage.js').StorageState} */
let state = {
  risk: null,
  install: matchMedia('(display-mode: standalone)').matches ? 'done' : 'byMenu',
};
const changes = new EventTarget();
let hasAsked = false;
/** @type {any} Chromium's way to install, which other browsers lack. */
let installOffer;

/** @param {Partial<typeof state>} change */
function update(change) {
  state = { ...state, ...change };
  changes.dispatchEvent(new Event('change'));
}

/** @param {'persisted' | 'persist'} method */
async function learnFrom(method) {
  try {
    if (await areFilesForbidden()) update({ risk: 'privateWindow' });
    else update({ risk: (await navigator.storage[method]()) ? null : 'eviction' });
  } catch (error) {
    logError('asking about lasting storage', error);
    update({ risk: 'eviction' });
  }
}

learnFrom('persisted');
addEventListener('beforeinstallprompt', (event) => {
  event.preventDefault();
  installOffer = event;
  update({ install: 'offered' });
});
addEventListener('appinstalled', () => {
  update({ install: 'done' });
  learnFrom('persist');
});

export const getStorageState = () => state;

/** @param {() => void} listener */
export function watchStorageState(listener) {
  changes.addEventListener('change', listener);
  return () => changes.removeEventListener('change', listener);
}

/** Once a visit at most, since Firefox puts the question to the learner. */
export async function askForLastingStorage() {
  if (hasAsked) return;
  hasAsked = true;
  await learnFrom('persist');
}

/** The browser's offer is good for one try. */
export async function installApp() {
  update({ install: 'byMenu' });
  await installOffer.prompt();
}
