import notifee, { EventType } from 'react-native-notify-kit';
import { observeReminderPresses } from '../../src/services/observeReminderPresses';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

async function launchApp(pressedId) {
  notifee.getInitialNotification.mockResolvedValueOnce(
    pressedId ? { notification: { id: pressedId } } : null,
  );
  const addPressListener = observeReminderPresses();
  await Promise.resolve();
  return addPressListener;
}

function emitEvent(source, id, type = EventType.PRESS) {
  const [observer] = notifee[source].mock.lastCall;
  return observer({ type, detail: { notification: { id } } });
}

const listener = jest.fn();

beforeEach(() => listener.mockClear());

it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports each press from %s', async source => {
  const addPressListener = await launchApp();
  addPressListener(listener);

  await emitEvent(source, 'monday');
  await emitEvent(source, 'tuesday');

  expect(listener).toHaveBeenCalledTimes(2);
});

it.each(['DELIVERED', 'DISMISSED'])('ignores a %s event', async typeName => {
  const addPressListener = await launchApp();
  addPressListener(listener);

  await emitEvent('onBackgroundEvent', 'monday', EventType[typeName]);

  expect(listener).not.toHaveBeenCalled();
});

it('holds the press that launched the app until a listener is added', async () => {
  const addPressListener = await launchApp('monday');

  addPressListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports the launching press once when it also arrives as an event', async () => {
  const addPressListener = await launchApp('monday');
  addPressListener(listener);

  await emitEvent('onBackgroundEvent', 'monday');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not repeat the launching press for a later listener', async () => {
  const addPressListener = await launchApp('monday');
  addPressListener(jest.fn());

  addPressListener(listener);

  expect(listener).not.toHaveBeenCalled();
});

it('stops calling a removed listener', async () => {
  const addPressListener = await launchApp();
  const removeListener = addPressListener(listener);

  removeListener();
  await emitEvent('onForegroundEvent', 'monday');

  expect(listener).not.toHaveBeenCalled();
});
