import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { Clock, PermissionStatus, Reminders } from '../types/services';
import { observeReminderPresses } from './observeReminderPresses';

const CHANNEL: AndroidChannel = {
  id: 'daily-reminder',
  name: 'Daily reminder',
  description: 'A reminder on days when you have not done the challenge.',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

const REMINDER: Notification = {
  title: 'Today’s challenge is ready',
  body: 'Five quick questions to keep your chemistry fresh.',
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    color: '#0C5247',
    pressAction: { id: 'default', launchActivity: 'default' },
  },
  ios: { sound: 'default' },
};

/** The library reads the time again, and throws if the timestamp has passed by then. */
const MINIMUM_LEAD_MS = 1000;

async function replaceReminders(dates: Date[], clock: Clock): Promise<void> {
  await notifee.createChannel(CHANNEL);
  await notifee.cancelTriggerNotifications();
  for (const date of dates) {
    const timestamp = date.getTime();
    if (timestamp - clock.getCurrentTime().getTime() >= MINIMUM_LEAD_MS) {
      await notifee.createTriggerNotification(
        { ...REMINDER, id: `reminder-${timestamp}` },
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // An inexact alarm needs no special permission on Android.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    }
  }
}

/** Android can block the channel while the app as a whole stays authorised. */
async function resolvePermissionStatus({
  authorizationStatus,
}: NotificationSettings): Promise<PermissionStatus> {
  const isAuthorised =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isAuthorised && !(await notifee.isChannelBlocked(CHANNEL.id)) ? 'granted' : 'denied';
}

export function createReminders(clock: Clock): Reminders {
  let lastUpdate = Promise.resolve();

  /** Starts `update` once the previous one has settled, so that the latest call wins. */
  function enqueueUpdate(update: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  }

  return {
    scheduleReminders: dates => enqueueUpdate(() => replaceReminders(dates, clock)),
    cancelReminders: () => enqueueUpdate(() => notifee.cancelAllNotifications()),
    async requestPermission() {
      try {
        return await resolvePermissionStatus(await notifee.requestPermission());
      } catch {
        return 'denied';
      }
    },
    getPermissionStatus: () => notifee.getNotificationSettings().then(resolvePermissionStatus),
    addPressListener: observeReminderPresses(),
  };
}
