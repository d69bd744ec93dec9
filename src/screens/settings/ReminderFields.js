import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { SettingRow } from '../../components/ui/SettingRow.js';
import { Stepper } from '../../components/ui/Stepper.js';
import { Toggle } from '../../components/ui/Toggle.js';
import {
  CAN_REMIND,
  openNotificationSettings,
  saveCalendarEntry,
  turnReminderOn,
} from '../../context/reminder/reminderActions.js';
import { changeSettings } from '../../context/settings/settingsActions.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { joinTime, splitTime, twoDigits } from '../../core/reminder/reminderTime.js';

const PARTS = /** @type {const} */ ([
  ['hour', { min: 0, max: 23, step: 1 }],
  ['minute', { min: 0, max: 55, step: 5 }],
]);

function TimeField() {
  const dispatch = useAppDispatch();
  const time = splitTime(useSettings().reminderTime);
  /** @param {keyof typeof time} part @param {(value: number) => number} step */
  const change = (part, step) =>
    dispatch(
      changeSettings(({ reminderTime }) => {
        const stored = splitTime(reminderTime);
        return { reminderTime: joinTime({ ...stored, [part]: step(stored[part]) }) };
      }),
    );
  return (
    <View style={styles.time}>
      {PARTS.map(([part, range]) => (
        <View key={part} style={styles.part}>
          <Stepper
            label={`Reminder ${part}`}
            value={time[part]}
            range={range}
            format={(value) => (part === 'hour' ? twoDigits(value) : `:${twoDigits(value)}`)}
            onChange={(step) => change(part, step)}
          />
        </View>
      ))}
    </View>
  );
}

function PhoneReminder() {
  const dispatch = useAppDispatch();
  const { reminderOn, reminderTime } = useSettings();
  const [status, setStatus] = useState(/** @type {'asking' | 'refused' | 'done'} */ ('done'));

  /** @param {boolean} isOn */
  async function turn(isOn) {
    if (isOn) {
      setStatus('asking');
      setStatus(await dispatch(turnReminderOn()));
    } else await dispatch(changeSettings({ reminderOn: false }));
  }
  return (
    <>
      <SettingRow label="Daily reminder" hint={reminderOn ? `Every day at ${reminderTime}` : ''}>
        <Toggle label="Daily reminder" isOn={reminderOn || status === 'asking'} onChange={turn} />
      </SettingRow>
      {reminderOn && <TimeField />}
      {status === 'refused' && (
        <>
          <AppText role="alert" aria-live="polite" variant="small" color="vermilion">
            Notifications are off for Kotoba Note. Allow them in your phone’s settings, then turn
            this on again.
          </AppText>
          <Button kind="secondary" label="Open phone settings" onPress={openNotificationSettings} />
        </>
      )}
    </>
  );
}

function CalendarReminder() {
  const { reminderTime } = useSettings();
  return (
    <>
      <SettingRow
        stacked
        label={`Daily reminder at ${reminderTime}`}
        hint="A browser cannot remind you, but your calendar can."
      >
        <TimeField />
      </SettingRow>
      <Button
        kind="secondary"
        icon={CalendarPlus}
        label="Add to calendar"
        onPress={() => saveCalendarEntry(reminderTime)}
      />
    </>
  );
}

export const ReminderFields = CAN_REMIND ? PhoneReminder : CalendarReminder;

const styles = StyleSheet.create({
  time: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  part: { flexGrow: 1 },
});
