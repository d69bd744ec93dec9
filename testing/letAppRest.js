import { device } from './native/device.js';
import { letNoticeArrive } from './phoneScreens.js';

const QUIET_TURNS = 30;

/**
 * Waits until the app sends no more SQL. A read that outlived its test would wait for ever on a file
 * that the next fresh install has closed, and hold up all later work on that file.
 */
export async function letAppRest() {
  await letNoticeArrive();
  let quietTurns = 0;
  device.beforeStatement(() => (quietTurns = 0));
  while (quietTurns++ < QUIET_TURNS) await new Promise(setImmediate);
}
