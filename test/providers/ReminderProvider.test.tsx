import { screen } from '@testing-library/react-native';
import { answerQuestions } from '../../dev/samples/playAttempt';
import { changeSettings } from '../../src/store/settingsSlice';
import { openChallenge } from '../../src/store/startThunks';
import { playQuestions } from '../support/playQuestions';
import { pressControl, renderApp, returnToForeground } from '../support/renderApp';

const enableReminder = store => store.dispatch(changeSettings({ reminderOn: true }));
const pressSwitch = () => pressControl('Daily reminder', 'switch');
const getSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });

async function renderSettings(options) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return { ...app, reminders: app.services.reminders };
}

describe('the schedule', () => {
  it('is filled when the switch is turned on, and emptied when it is turned off', async () => {
    const { reminders } = await renderSettings();

    await pressSwitch();
    expect(reminders.scheduledDates[0]).toEqual(new Date('2027-01-11T18:00'));
    await pressSwitch();

    expect(reminders.scheduledDates).toEqual([]);
  });

  it('starts tomorrow when 07:30 is chosen at 19:00', async () => {
    const { reminders } = await renderSettings({
      time: '2027-01-11T19:00',
      prepare: enableReminder,
    });

    await pressControl('Time');
    await pressControl('07:30', 'radio');

    expect(reminders.scheduledDates[0]).toEqual(new Date('2027-01-12T07:30'));
  });

  it('drops today once the challenge is completed', async () => {
    const { services } = await renderApp({
      prepare(store) {
        enableReminder(store);
        store.dispatch(openChallenge());
        store.dispatch(answerQuestions('challenge', [true, true, true, true]));
      },
    });
    expect(services.reminders.scheduledDates[0]).toEqual(new Date('2027-01-11T18:00'));

    await pressControl('Continue');
    await playQuestions([true]);

    expect(services.reminders.scheduledDates[0]).toEqual(new Date('2027-01-12T18:00'));
  });

  it('is extended on return to the foreground', async () => {
    const { services, clock } = await renderApp({ prepare: enableReminder });

    clock.setTime('2027-03-01T09:00');
    await returnToForeground();

    expect(services.reminders.scheduledDates.at(-1)).toEqual(new Date('2027-03-31T18:00'));
  });

  it('reports a failure until a retry succeeds', async () => {
    const { reminders } = await renderSettings();
    jest.spyOn(reminders, 'scheduleReminders').mockRejectedValueOnce(new Error('Alarm limit'));

    await pressSwitch();
    expect(screen.getByText('We couldn’t update your reminder')).toBeOnTheScreen();
    await pressControl('Try again');

    expect(screen.queryByText('We couldn’t update your reminder')).not.toBeOnTheScreen();
    expect(reminders.scheduledDates).toHaveLength(31);
  });
});

describe('permission', () => {
  it('is requested only when the switch is turned on', async () => {
    const { reminders, restartApp } = await renderSettings();
    jest.spyOn(reminders, 'requestPermission');

    await pressSwitch();
    await returnToForeground();
    await restartApp();

    expect(reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('reverts the switch and offers system settings when denied', async () => {
    const { reminders, services } = await renderSettings();
    reminders.permissionStatus = 'denied';
    jest.spyOn(services, 'openSystemSettings');

    await pressSwitch();
    await pressControl('Open system settings');

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
    expect(reminders.scheduledDates).toEqual([]);
  });

  it('clears the message once it is granted in system settings', async () => {
    const { reminders } = await renderSettings();
    reminders.permissionStatus = 'denied';
    await pressSwitch();

    reminders.permissionStatus = 'granted';
    await returnToForeground();

    expect(screen.queryByText('Notifications are blocked')).not.toBeOnTheScreen();
  });

  it.each([
    ['in the background', returnToForeground],
    ['closed', ({ restartApp }) => restartApp()],
  ])('turns the reminder off and says so when withdrawn with the app %s', async (_name, reopen) => {
    const app = await renderApp({ prepare: enableReminder });

    app.services.reminders.permissionStatus = 'denied';
    await reopen(app);

    expect(screen.getByText('Your reminder has been turned off')).toBeOnTheScreen();
    expect(app.services.reminders.scheduledDates).toEqual([]);
    await pressControl('Settings');
    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  });
});
