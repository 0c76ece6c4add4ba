import type { Reminder, ReminderPermission, ReminderService } from '@/services/reminders';

import { createFakeStore } from './createFakeStore';

export const useFakeRemindersStore = createFakeStore('reminders', {
  permission: 'undetermined' as ReminderPermission,
  scheduled: [] as Reminder[],
});

const pressListeners = new Set<(eventId: string) => void>();

export function pressFakeReminder(eventId: string): void {
  pressListeners.forEach((listener) => listener(eventId));
}

export const fakeReminders: ReminderService = {
  getPermission: async () => useFakeRemindersStore.getState().permission,
  async requestPermission() {
    const permission =
      useFakeRemindersStore.getState().permission === 'denied' ? 'denied' : 'granted';
    useFakeRemindersStore.setState({ permission });
    return permission;
  },
  async replaceAll(scheduled) {
    useFakeRemindersStore.setState({ scheduled });
  },
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
