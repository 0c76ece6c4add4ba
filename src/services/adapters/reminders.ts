import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n';
import type { Reminder, ReminderPermission, ReminderService } from '@/services/reminders';

const CHANNEL_ID = 'reminders';

// Without a handler, the system drops a notification that is due while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function convertPermission(
  status: Notifications.NotificationPermissionsStatus,
): ReminderPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'undetermined' : 'denied';
}

// Android shows no permission prompt until a channel exists. On iOS the call does nothing.
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.reminders.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleReminder({ eventId, title, body, timestamp }: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: eventId,
    content: { title, body },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: timestamp,
      channelId: CHANNEL_ID,
    },
  });
}

export const deviceReminders: ReminderService = {
  async getPermission() {
    return convertPermission(await Notifications.getPermissionsAsync());
  },
  async requestPermission() {
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },
  async replaceAll(reminders) {
    await createChannel();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all(reminders.map(scheduleReminder));
  },
  onPress(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
