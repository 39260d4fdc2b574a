import notifee, { AlarmType, AuthorizationStatus, TriggerType } from 'react-native-notify-kit';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createReminders } from '../../src/services/createReminders';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const NOW = new Date('2027-03-27T12:00');
const TODAY = new Date('2027-03-27T18:00');
const TOMORROW = new Date('2027-03-28T18:00');

let scheduledDates;
let reminders;

beforeEach(() => {
  jest.clearAllMocks();
  scheduledDates = new Map();
  notifee.createTriggerNotification.mockImplementation(async ({ id }, { timestamp }) => {
    await Promise.resolve();
    scheduledDates.set(id, new Date(timestamp));
  });
  notifee.cancelTriggerNotifications.mockImplementation(async () => scheduledDates.clear());
  notifee.cancelAllNotifications.mockImplementation(async () => scheduledDates.clear());
  reminders = createReminders(createFakeClock(NOW));
});

describe('scheduling', () => {
  it('schedules one reminder for each date', async () => {
    await reminders.scheduleReminders([TODAY, TOMORROW]);

    expect([...scheduledDates.values()]).toEqual([TODAY, TOMORROW]);
  });

  it('uses an inexact alarm that does not repeat', async () => {
    await reminders.scheduleReminders([TODAY]);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(expect.anything(), {
      type: TriggerType.TIMESTAMP,
      timestamp: TODAY.getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('posts to the channel that it creates, with the small icon', async () => {
    await reminders.scheduleReminders([TODAY]);

    const [channel] = notifee.createChannel.mock.lastCall;
    const [notification] = notifee.createTriggerNotification.mock.lastCall;
    expect(notification.android).toMatchObject({
      channelId: channel.id,
      smallIcon: 'ic_notification',
    });
  });

  it('skips dates that have passed or are about to', async () => {
    const yesterday = new Date('2027-03-26T18:00');

    await reminders.scheduleReminders([yesterday, NOW, new Date(NOW.getTime() + 500), TODAY]);

    expect([...scheduledDates.values()]).toEqual([TODAY]);
  });

  it('keeps only the dates of the last of two overlapping calls', async () => {
    await Promise.all([
      reminders.scheduleReminders([TODAY]),
      reminders.scheduleReminders([TOMORROW]),
    ]);

    expect([...scheduledDates.values()]).toEqual([TOMORROW]);
  });

  it('leaves no reminder when cancelled while scheduling', async () => {
    await Promise.all([
      reminders.scheduleReminders([TODAY, TOMORROW]),
      reminders.cancelReminders(),
    ]);

    expect(scheduledDates.size).toBe(0);
  });

  it('rejects a failed call and still runs the next', async () => {
    notifee.createChannel.mockRejectedValueOnce(new Error('createChannel failed'));

    await expect(reminders.scheduleReminders([TODAY])).rejects.toThrow('createChannel failed');
    await reminders.scheduleReminders([TOMORROW]);

    expect([...scheduledDates.values()]).toEqual([TOMORROW]);
  });
});

describe('permission', () => {
  it.each([
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
    ['DENIED', 'denied'],
    ['NOT_DETERMINED', 'denied'],
  ])('reports %s as %s', async (statusName, expected) => {
    const settings = { authorizationStatus: AuthorizationStatus[statusName] };
    notifee.requestPermission.mockResolvedValueOnce(settings);
    notifee.getNotificationSettings.mockResolvedValueOnce(settings);

    expect(await reminders.requestPermission()).toBe(expected);
    expect(await reminders.getPermissionStatus()).toBe(expected);
  });

  it('treats a rejected request as a denial', async () => {
    notifee.requestPermission.mockRejectedValueOnce(new Error('requestPermission failed'));

    expect(await reminders.requestPermission()).toBe('denied');
  });

  it('treats a blocked channel as a denial', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await reminders.getPermissionStatus()).toBe('denied');
  });

  it('reads the status without prompting', async () => {
    await reminders.getPermissionStatus();

    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });
});
