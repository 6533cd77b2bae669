import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushGateway, Reminder } from './push-gateway';

const RECIPIENT_KEY = 'reminders.recipient';
const ASKED_KEY = 'reminders.asked';
const channelId = 'reminders';

// On first use, since importing it at start-up has crashed Expo Go on Android.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const load = () => require('expo-notifications') as typeof Notifications;

/** What a notification carries. The reminder is JSON, which both systems give back unchanged. */
type Payload = { recipient: string | null; reminder: string };
const payloadOf = ({ content }: Notifications.NotificationRequest) => content.data as Payload;
const reminderOf = (request: Notifications.NotificationRequest) =>
  JSON.parse(payloadOf(request).reminder) as Reminder;

/** Android shows neither its permission prompt nor a notification until there is a channel. */
async function loadWithChannel() {
  const native = load();
  if (Platform.OS === 'android') {
    const importance = native.AndroidImportance.DEFAULT;
    await native.setNotificationChannelAsync(channelId, { name: 'Reminders', importance });
  }
  return native;
}

function triggerOf({ when }: Reminder) {
  const { DATE, DAILY } = load().SchedulableTriggerInputTypes;
  if (when === 'now') return { channelId };
  return 'at' in when
    ? ({ type: DATE, date: Date.parse(when.at), channelId } as const)
    : ({ type: DAILY, hour: when.dailyAtHour, minute: 0, channelId } as const);
}

/** Raises notifications on the device itself, with no push vendor. */
export const gateway: PushGateway = {
  async register(token) {
    if (token === (await AsyncStorage.getItem(RECIPIENT_KEY))) return;
    const native = load();
    await native.cancelAllScheduledNotificationsAsync();
    await native.dismissAllNotificationsAsync();
    await (token
      ? AsyncStorage.setItem(RECIPIENT_KEY, token)
      : AsyncStorage.removeItem(RECIPIENT_KEY));
  },

  async schedule(reminder) {
    if ((await gateway.permission()) !== 'granted') return;
    const { id, title, body } = reminder;
    const recipient = await AsyncStorage.getItem(RECIPIENT_KEY);
    const data: Payload = { recipient, reminder: JSON.stringify(reminder) };
    const native = await loadWithChannel();
    await native.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: triggerOf(reminder),
    });
  },

  onReceive(handler) {
    const native = load();
    async function receive({ notification: { request } }: Notifications.NotificationResponse) {
      // Otherwise the same tap would be followed again after the next sign-in.
      native.clearLastNotificationResponse();
      const recipient = await AsyncStorage.getItem(RECIPIENT_KEY);
      if (payloadOf(request).recipient === recipient) handler(reminderOf(request));
    }
    const startedBy = native.getLastNotificationResponse();
    if (startedBy) void receive(startedBy);
    const subscription = native.addNotificationResponseReceivedListener((tap) => void receive(tap));
    return () => subscription.remove();
  },

  async scheduled() {
    return (await load().getAllScheduledNotificationsAsync()).map(reminderOf);
  },

  async cancel(id) {
    const native = load();
    await native.cancelScheduledNotificationAsync(id);
    await native.dismissNotificationAsync(id);
  },

  async permission() {
    const native = load();
    // Not `granted`, which on Android stays true while the app's notifications are switched off.
    const { status, canAskAgain } = await native.getPermissionsAsync();
    if (status === native.PermissionStatus.GRANTED) return 'granted';
    // Android answers the same before it has asked as after a first refusal.
    return canAskAgain && !(await AsyncStorage.getItem(ASKED_KEY)) ? 'unasked' : 'denied';
  },

  async requestPermission() {
    await (await loadWithChannel()).requestPermissionsAsync();
    await AsyncStorage.setItem(ASKED_KEY, 'yes');
  },
};
