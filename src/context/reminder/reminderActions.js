import { calendarEntry } from '../../core/reminder/calendarEntry.js';
import { saveFile } from '../../platform/files';
import {
  askToNotify,
  cancelReminder,
  canRemind,
  mayNotify,
  openSystemSettings,
} from '../../platform/reminder';
import { reportError } from '../host/errors.js';
import { notify } from '../host/notices.js';
import { changeSettings } from '../settings/settingsActions.js';
import { inTurn } from '../store/inTurn.js';
import { setReminderFor } from './watchReminder.js';

/** @import { Thunk } from '../store/store.js' */

export const CAN_REMIND = canRemind;

/** @returns {Thunk<'refused' | 'done'>} */
export const turnReminderOn = () => async (dispatch) => {
  try {
    if (!(await askToNotify())) return 'refused';
    await dispatch(changeSettings({ reminderOn: true }));
  } catch (error) {
    reportError('turn the reminder on', error);
  }
  return 'done';
};

/** Makes the phone's reminder what the settings say, or the switch what the phone allows. */
export const syncReminder = () =>
  inTurn(async (dispatch, getState) => {
    const { values, source } = getState().settings;
    if (!canRemind || source === 'unreadable') return;
    try {
      if (!values.reminderOn) await cancelReminder();
      else if (await mayNotify()) await setReminderFor(values.reminderTime);
      else {
        await dispatch(changeSettings({ reminderOn: false }));
        notify('The daily reminder is off, as notifications are not allowed. See Settings.');
      }
    } catch (error) {
      reportError('set the reminder', error);
    }
  });

export const openNotificationSettings = () =>
  openSystemSettings().catch((error) => reportError('open the phone’s settings', error));

/** @param {string} time */
export const saveCalendarEntry = (time) =>
  saveFile(calendarEntry(time, Date.now())).then(
    () => notify('Open the downloaded file to add it to your calendar.'),
    (error) => reportError('save the calendar entry', error),
  );
