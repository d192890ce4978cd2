import type * as ExpoNotifications from 'expo-notifications';
import type { PermissionState, ReminderScheduler } from './reminders.types';

// Without a fixed id, each call would add another notification.
const ID = 'daily-reminder';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- only those who use a reminder load it
const notifications = (): typeof ExpoNotifications => require('expo-notifications');

/** Android asks for permission only once a channel exists. iOS ignores this. */
async function ensureChannel(): Promise<void> {
  const { setNotificationChannelAsync, AndroidImportance } = notifications();
  await setNotificationChannelAsync(ID, {
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
  });
}

const stateOf = ({ granted, status }: { granted: boolean; status: string }): PermissionState =>
  granted ? 'granted' : status === 'denied' ? 'denied' : 'undetermined';

/** Null where there are no reminders. */
export const reminderScheduler: ReminderScheduler | null = {
  async schedule(time) {
    const { scheduleNotificationAsync, SchedulableTriggerInputTypes } = notifications();
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    await ensureChannel();
    await scheduleNotificationAsync({
      identifier: ID,
      content: { title: 'One thing today', body: 'Clear one item from your home and log it.' },
      trigger: { type: SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: ID },
    });
  },

  cancel: () => notifications().cancelScheduledNotificationAsync(ID),

  permissionState: async () => stateOf(await notifications().getPermissionsAsync()),

  async requestPermission() {
    await ensureChannel();
    return stateOf(await notifications().requestPermissionsAsync());
  },

  onOpened(listener) {
    const library = notifications();
    const answer = (response: ExpoNotifications.NotificationResponse | null): void => {
      if (response?.notification.request.identifier !== ID) return;
      library.clearLastNotificationResponse();
      listener();
    };
    const subscription = library.addNotificationResponseReceivedListener(answer);
    answer(library.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
