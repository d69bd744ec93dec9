import { notify } from '../src/context/host/notices.js';
import { connectionError } from '../src/platform/contentDownload.web.js';
import { keepTrying, lineIsFree } from '../src/platform/download.web.js';
import { logError } from '../src/platform/log.js';

/** A browser takes minutes to give up an install that has stalled. */
const SLOW_INSTALL_MS = 60_000;

const register = () => navigator.serviceWorker.register('serviceWorker.js');

/** Resolves once a service worker holds all that the app needs to open offline. */
async function install() {
  const registration = await register().catch((error) => {
    throw connectionError(String(error));
  });
  const worker = registration.installing;
  // Its first change of state is to "installed", or to "redundant" after a failure.
  if (worker) await new Promise((resolve) => (worker.onstatechange = resolve));
  if (!registration.waiting && !registration.active) {
    throw connectionError('The app’s files could not be kept.');
  }
}

async function installFirstVersion() {
  await lineIsFree;
  let hasWarned = false;
  function warn() {
    if (!hasWarned) notify('The app is not saved for offline use yet. It will keep trying.');
    hasWarned = true;
  }
  const timer = setTimeout(warn, SLOW_INSTALL_MS);
  await keepTrying(install, warn);
  clearTimeout(timer);
  if (hasWarned) notify('The app now opens offline too.');
}

function moveToNewVersion() {
  if (navigator.userActivation.hasBeenActive) notify('A new version is ready for your next visit.');
  else location.reload();
}

/** Asks the browser to keep the app, and moves on to new versions. */
export function keepForOffline() {
  // The launch screen explains an insecure address, where none of this exists.
  if (!('serviceWorker' in navigator)) return;

  let { controller } = navigator.serviceWorker;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (controller) moveToNewVersion();
    controller = navigator.serviceWorker.controller;
  });
  if (!controller) installFirstVersion();
  else if (navigator.onLine) {
    register()
      .then((registration) => registration.update())
      .catch((error) => logError('looking for a new version', error));
  }
}
