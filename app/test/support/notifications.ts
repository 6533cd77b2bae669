import { Platform } from 'react-native';

/** The system's side of expo-notifications, as its documentation and source describe it. */
export const phone = {
  permission: 'granted' as 'granted' | 'unasked' | 'denied',
  scheduled: new Map<string, any>(),
  shown: new Map<string, any>(),
  channels: new Set<string>(),
  hadChannelWhenAsked: [] as boolean[],
  listeners: new Set<(response) => void>(),
  lastResponse: null,
  tap(request) {
    phone.lastResponse = { notification: { request } };
    phone.listeners.forEach((listener) => listener(phone.lastResponse));
  },
  reset() {
    for (const held of [phone.scheduled, phone.shown, phone.channels]) held.clear();
    Object.assign(phone, { permission: 'granted', hadChannelWhenAsked: [], lastResponse: null });
    jest.clearAllMocks();
  },
};

/** Android says "denied" before it has asked, and would ask again after a first refusal. */
function permissions() {
  const isAndroid = Platform.OS === 'android';
  const unasked = isAndroid ? 'denied' : 'undetermined';
  return {
    status: phone.permission === 'unasked' ? unasked : phone.permission,
    canAskAgain: isAndroid || phone.permission !== 'denied',
  };
}

export const notifications = {
  __esModule: true,
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
  getPermissionsAsync: async () => permissions(),
  /** The person refuses. */
  requestPermissionsAsync: jest.fn(async () => {
    phone.hadChannelWhenAsked.push(phone.channels.size > 0);
    phone.permission = 'denied';
    return permissions();
  }),
  setNotificationChannelAsync: async (id) => void phone.channels.add(id),
  scheduleNotificationAsync: jest.fn(async (request) => {
    (request.trigger.type ? phone.scheduled : phone.shown).set(request.identifier, request);
  }),
  getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => void phone.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  dismissNotificationAsync: async (id) => void phone.shown.delete(id),
  dismissAllNotificationsAsync: async () => phone.shown.clear(),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    phone.listeners.add(listener);
    return { remove: () => phone.listeners.delete(listener) };
  },
};
