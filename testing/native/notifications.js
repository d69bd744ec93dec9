import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';

const DAY_MS = 86_400_000;
const [NOT_ASKED, DENIED, ALLOWED] = [-1, 0, 1];
const [PRESS, DELIVERED] = [1, 3];
/** SET and SET_AND_ALLOW_WHILE_IDLE. Any other needs a permission that the app does not ask for. */
const INEXACT_ALARMS = [0, 1];
const EVENT = 'app.notifee.notification-event';

const fresh = () => ({
  permission: NOT_ASKED,
  /** What the learner answers when the system asks. */
  allows: true,
  timesAsked: 0,
  isChannelBlocked: false,
  channels: new Set(),
  /** By id, as `{ notification, trigger, clockTime }`. */
  scheduled: new Map(),
});

/** The library reads the system once, as it loads, and tests use both. */
function runLibraryAs(os) {
  const flags = require('@notifee/react-native/dist/utils');
  Object.assign(flags, { isAndroid: os === 'android', isIOS: os === 'ios' });
}

let headlessTask;

/** Loads the library as on iOS, and catches the task that it registers on Android. */
function loadLibrary() {
  runLibraryAs('ios');
  require('@notifee/react-native');
  runLibraryAs('android');
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  const { default: Api } = require('@notifee/react-native/dist/NotifeeApiModule');
  new Api({ nativeModuleName: 'NotifeeApiModule', nativeEvents: [] });
  headlessTask = register.mock.calls.find(([name]) => name === EVENT)[1];
  register.mockRestore();
}

const clockTimeOf = (date) => [date.getHours(), date.getMinutes(), date.getSeconds()];

/** Android adds 24 hours at a time. iOS keeps only the clock's time, and matches that. */
function nextTimeOf({ trigger, clockTime }) {
  const now = Date.now();
  if (Platform.OS === 'android') {
    return (
      trigger.timestamp + DAY_MS * Math.max(0, 1 + Math.floor((now - trigger.timestamp) / DAY_MS))
    );
  }
  const date = new Date(now);
  if (date.setHours(...clockTime, 0) > now) return date.getTime();
  date.setDate(date.getDate() + 1);
  return date.setHours(...clockTime, 0);
}

/** iOS tells a closed app nothing of a delivery, and every tap arrives with the app in front. */
async function send(type) {
  const [{ notification }] = notifications.scheduled.values();
  const event = { type, detail: { notification } };
  if (Platform.OS === 'android') await headlessTask()(event);
  else if (type === PRESS) DeviceEventEmitter.emit(EVENT, event);
}

/** The phone's side of notifications, after notifee's native source. */
export const notifications = {
  ...fresh(),

  reset() {
    Object.assign(notifications, fresh());
    if (!headlessTask) loadLibrary();
    runLibraryAs(Platform.OS);
  },

  /** When each scheduled notification next comes. */
  get nextTimes() {
    return [...notifications.scheduled.values()].map(nextTimeOf);
  },

  allowInSettings: () => void (notifications.permission = ALLOWED),
  withdrawPermission: () => void (notifications.permission = DENIED),
  deliver: () => send(DELIVERED),
  tap: () => send(PRESS),
};

async function getNotificationSettings() {
  const { permission } = notifications;
  const authorizationStatus = Platform.OS === 'android' ? Math.max(permission, DENIED) : permission;
  return { authorizationStatus, android: { alarm: 0 }, ios: {} };
}

export const notifeeModule = {
  ANDROID_API_LEVEL: 34,
  addListener() {},
  removeListeners() {},
  getNotificationSettings,

  requestPermission() {
    if (notifications.permission === NOT_ASKED) {
      notifications.timesAsked += 1;
      notifications.permission = notifications.allows ? ALLOWED : DENIED;
    }
    return getNotificationSettings();
  },

  createChannel: async ({ id }) => void notifications.channels.add(id),
  isChannelBlocked: async (id) => notifications.channels.has(id) && notifications.isChannelBlocked,
  getInitialNotification: async () => null,

  /** Android reports success even for one that it will never show. */
  async createTriggerNotification(notification, trigger) {
    const willShow =
      Platform.OS === 'ios' ||
      (notifications.channels.has(notification.android.channelId) &&
        INEXACT_ALARMS.includes(trigger.alarmManager?.type));
    const clockTime = clockTimeOf(new Date(trigger.timestamp));
    if (willShow)
      notifications.scheduled.set(notification.id, { notification, trigger, clockTime });
  },

  cancelTriggerNotification: async (id) => void notifications.scheduled.delete(id),
  cancelAllNotificationsWithIds: async (ids) =>
    ids.forEach((id) => notifications.scheduled.delete(id)),
};
