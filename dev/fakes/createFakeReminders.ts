import type { PermissionStatus, Reminders } from '../../src/types/services';

export type FakeReminders = Reminders & {
  permissionStatus: PermissionStatus;
  scheduledDates: Date[];
  /** Simulates a tap on a reminder. */
  pressReminder(): void;
};

export function createFakeReminders(): FakeReminders {
  const listeners = new Set<() => void>();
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
      return () => listeners.delete(listener);
    },
    pressReminder: () => listeners.forEach(listener => listener()),
  };
  return reminders;
}
