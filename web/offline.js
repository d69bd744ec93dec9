import { notify } from '../src/context/host/notices.js';

/** Asks the browser to keep the app, and moves on to new versions. */
export function keepForOffline() {
  // The launch screen explains an insecure address, where none of this exists.
  if (!('serviceWorker' in navigator)) return;

  if (navigator.serviceWorker.controller) {
    navigator.serviceWorker.addEventListener('controllerchange', () => {
      if (navigator.userActivation.hasBeenActive)
        notify('A new version is ready for your next visit.');
      else location.reload();
    });
  }
  navigator.serviceWorker
    .register('serviceWorker.js')
    // Offline, the check for a new version fails, and the present one carries on.
    .then((registration) => registration.update().catch(() => {}))
    .catch(() => notify('This browser would not keep the app for offline use.'));
}
