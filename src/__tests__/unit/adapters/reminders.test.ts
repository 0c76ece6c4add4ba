import * as Notifications from 'expo-notifications';

import { deviceReminders } from '@/services/adapters/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the status %j to %s', async (status, expectedPermission) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(
    status as Notifications.NotificationPermissionsStatus,
  );

  expect(await deviceReminders.getPermission()).toBe(expectedPermission);
});

it('cancels the old reminders before it schedules the new ones', async () => {
  const { cancelAllScheduledNotificationsAsync: cancel, scheduleNotificationAsync: schedule } =
    nativeModule;

  await deviceReminders.replaceAll([
    { eventId: 'event-1', title: 'Title', body: 'Body', timestamp: 1000 },
  ]);

  expect(cancel.mock.invocationCallOrder[0]).toBeLessThan(schedule.mock.invocationCallOrder[0]);
  expect(schedule).toHaveBeenCalledWith({
    identifier: 'event-1',
    content: { title: 'Title', body: 'Body' },
    trigger: { type: 'date', date: 1000, channelId: 'reminders' },
  });
});

it('reports and clears the reminder that launched the app', () => {
  const response = { notification: { request: { identifier: 'event-1' } } };
  nativeModule.getLastNotificationResponse.mockReturnValue(
    response as Notifications.NotificationResponse,
  );
  const listener = jest.fn();

  deviceReminders.onPress(listener);

  expect(listener).toHaveBeenCalledWith('event-1');
  expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
});
