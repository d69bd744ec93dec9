import { nextReminderAt, REMINDER_TEXT } from '../../core/reminder/reminderTime.js';
import { logError } from '../../platform/log.js';
import { listenToReminder, setReminder } from '../../platform/reminder';
import { refreshTimeZone } from '../../platform/timeZone.js';
import { readSettings } from '../settings/storedSettings.js';

/** @type {(() => void) | null} */
let tapListener = null;
let isTapWaiting = false;

/** @param {string} time */
export function setReminderFor(time) {
  refreshTimeZone();
  return setReminder(REMINDER_TEXT, nextReminderAt(time, Date.now()));
}

/** Keeps Android's reminder at its local time through a change of clocks, with the app closed. */
async function setNextReminder() {
  const { values } = await readSettings();
  if (values.reminderOn) await setReminderFor(values.reminderTime);
}

/** For a phone's entry file, since these events can come before any screen, or with none. */
export const watchReminder = () =>
  listenToReminder({
    onShown: () => setNextReminder().catch((error) => logError('setting the reminder', error)),
    onTap() {
      isTapWaiting = !tapListener;
      tapListener?.();
    },
  }).catch((error) => logError('listening for the reminder', error));

/** Also calls back for a tap that launched the app. @param {() => void} listener */
export function onReminderTap(listener) {
  tapListener = listener;
  if (isTapWaiting) listener();
  isTapWaiting = false;
  return () => {
    tapListener = null;
  };
}
