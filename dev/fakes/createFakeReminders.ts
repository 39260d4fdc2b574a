import type { PermissionStatus, Reminders } from '../../src/types/services';

export type FakeReminders = Reminders & {
  permissionStatus: PermissionStatus;
  scheduledDates: Date[];
  /** Simulates a tap on a reminder. A tap before any listener is added goes to the first one. */
  pressReminder(): void;
};

export function createFakeReminders(): FakeReminders {
  const listeners = new Set<() => void>();
  let hasPendingPress = false;
  const reminders: FakeReminders = {
    permissionStatus: 'granted',
    scheduledDates: [],
    async scheduleReminders(dates) {
      reminders.scheduledDates = dates;
    },
    async cancelReminders() {
      reminders.scheduledDates = [];
    },
    requestPermission: async () => reminders.permissionStatus,
    getPermissionStatus: async () => reminders.permissionStatus,
    addPressListener(listener) {
      listeners.add(listener);
      if (hasPendingPress) {
        reminders.pressReminder();
      }
      return () => listeners.delete(listener);
    },
    pressReminder() {
      hasPendingPress = listeners.size === 0;
      listeners.forEach(listener => listener());
    },
  };
  return reminders;
}
