// expo-notifications in memory, with the behaviour that its docs and source describe.
import { Platform } from 'react-native';

const idle = () => ({
  permission: 'undetermined',
  /** What the user answers when asked. */
  answer: 'granted',
  prompts: 0,
  channels: new Set(),
  scheduled: new Map(),
  lastResponse: null,
  listeners: new Set(),
});

export const notifications = {
  ...idle(),
  reset: () => void Object.assign(notifications, idle()),
  times: () =>
    [...notifications.scheduled.values()].map(
      ({ trigger }) => `${trigger.type} ${trigger.hour}:${trigger.minute}`,
    ),
  tap() {
    const [request] = notifications.scheduled.values();
    notifications.lastResponse = { notification: { request } };
    for (const listener of notifications.listeners) listener(notifications.lastResponse);
  },
};

const getPermissionsAsync = async () => ({
  status: notifications.permission,
  granted: notifications.permission === 'granted',
});

export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  getPermissionsAsync,
  async requestPermissionsAsync() {
    const canPrompt = Platform.OS === 'ios' || notifications.channels.size > 0;
    if (notifications.permission === 'undetermined' && canPrompt) {
      notifications.prompts += 1;
      notifications.permission = notifications.answer;
    }
    return getPermissionsAsync();
  },
  setNotificationChannelAsync: async (id) => void notifications.channels.add(id),
  scheduleNotificationAsync: async (request) =>
    void notifications.scheduled.set(request.identifier ?? Symbol(), request),
  cancelScheduledNotificationAsync: async (id) => void notifications.scheduled.delete(id),
  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse: () => void (notifications.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    notifications.listeners.add(listener);
    return { remove: () => notifications.listeners.delete(listener) };
  },
};
