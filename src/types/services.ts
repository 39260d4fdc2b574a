import type { ComponentType } from 'react';

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<string[]>;
  /** Writes all of the entries or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type Clock = { getCurrentTime(): Date };

export type IdGenerator = { createId(): string };

export type Haptics = { playFeedback(kind: 'success' | 'error' | 'selection'): void };

export type PermissionStatus = 'granted' | 'denied';

export type Reminders = {
  /** Replaces every scheduled reminder with one for each of `dates`. */
  scheduleReminders(dates: Date[]): Promise<void>;
  cancelReminders(): Promise<void>;
  requestPermission(): Promise<PermissionStatus>;
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Also reports the press that launched the app. Returns a function that removes the listener. */
  addPressListener(listener: () => void): () => void;
};

/** Mounted while the learner picks a time. Times are local, as HH:mm. */
export type TimePickerProps = {
  time: string;
  isDark: boolean;
  onTimeChange(time: string): void;
  onClose(): void;
};

export type Services = {
  storage: KeyValueStorage;
  clock: Clock;
  idGenerator: IdGenerator;
  haptics: Haptics;
  reminders: Reminders;
  TimePicker: ComponentType<TimePickerProps>;
  openSystemSettings(): void;
  hideSplashScreen(): void;
};
