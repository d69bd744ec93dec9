import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking } from 'react-native';

/** Of the one notification, so that setting it again replaces it, and of its channel on Android. */
const ID = 'daily-reminder';

export const canRemind = /** @type {boolean} */ (true);

/** On Android the learner can also turn off this one kind of notification. */
export async function mayNotify() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAllowed = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAllowed && !(await notifee.isChannelBlocked(ID));
}

/** The system asks once or twice. After that it gives the same answer without asking. */
export async function askToNotify() {
  await notifee.requestPermission({ badge: false, carPlay: false });
  return mayNotify();
}

export const openSystemSettings = () => Linking.openSettings();

/**
 * iOS repeats it by the local clock, and Android every 24 hours.
 * @param {{ title: string, body: string }} text @param {number} timestamp Of the first.
 */
export async function setReminder(text, timestamp) {
  await notifee.createChannel({ id: ID, name: 'Daily reminder', sound: 'default' });
  await notifee.createTriggerNotification(
    {
      id: ID,
      ...text,
      android: { channelId: ID, smallIcon: 'ic_reminder', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      repeatFrequency: RepeatFrequency.DAILY,
      // It needs no permission for exact alarms, and still wakes a phone that is dozing.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export const cancelReminder = () => notifee.cancelTriggerNotification(ID);

/**
 * Call it once, as the app loads: Android may have started it with no screens, only for an event.
 * @param {{ onShown: () => Promise<void>, onTap: () => void }} listeners
 */
export async function listenToReminder({ onShown, onTap }) {
  /** @param {import('@notifee/react-native').Event} event */
  async function onEvent({ type }) {
    if (type === EventType.PRESS) onTap();
    if (type === EventType.DELIVERED) await onShown();
  }
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  if (await notifee.getInitialNotification()) onTap();
}
