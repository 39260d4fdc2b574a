import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { Reminders } from '../types/services';

/**
 * Merges the library's three sources of presses, and returns the function that subscribes to them.
 * A press that arrives before any listener is held for the first one.
 */
export function observeReminderPresses(): Reminders['addPressListener'] {
  const listeners = new Set<() => void>();
  const pressedIds = new Set<Notification['id']>();
  let hasPendingPress = false;

  function flushPendingPress(): void {
    if (hasPendingPress && listeners.size > 0) {
      hasPendingPress = false;
      listeners.forEach(listener => listener());
    }
  }

  /** The press that launches the app arrives both as an event and as the initial notification. */
  function recordPress(notification: Notification | undefined): void {
    if (notification && !pressedIds.has(notification.id)) {
      pressedIds.add(notification.id);
      hasPendingPress = true;
      flushPendingPress();
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      recordPress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(async event => handleEvent(event));
  notifee.onForegroundEvent(handleEvent);
  void notifee.getInitialNotification().then(initial => recordPress(initial?.notification));

  return listener => {
    listeners.add(listener);
    flushPendingPress();
    return () => void listeners.delete(listener);
  };
}
