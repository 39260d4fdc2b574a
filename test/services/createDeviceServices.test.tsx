import { nativeModules } from '../support/installNativeModules';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createDeviceServices } from '../../src/services/createDeviceServices';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const services = createDeviceServices();
const { TimePicker } = services;
const onTimeChange = jest.fn();
const onClose = jest.fn();
const pickerProps = { time: '18:00', isDark: false, onTimeChange, onClose };
const CHOSEN_TIMESTAMP = new Date('2027-01-15T07:05').getTime();

function getLocalTime(timestamp) {
  return new Date(timestamp).toTimeString().slice(0, 5);
}

beforeEach(() => jest.clearAllMocks());

it('stores rows in the limewater database', async () => {
  await services.storage.setMany({ key: 'value' });

  expect(await createAsyncStorage('limewater').getItem('key')).toBe('value');
});

it('creates a different id each time', () => {
  expect(services.idGenerator.createId()).not.toBe(services.idGenerator.createId());
});

it.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
])('plays %s feedback as %s, respecting the system setting', (kind, expectedType) => {
  services.haptics.playFeedback(kind);

  expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    expectedType,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});

it('opens the system settings', () => {
  services.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('hides the splash screen', () => {
  services.hideSplashScreen();

  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  describe('the time dialog', () => {
    const { open, dismiss } = nativeModules.RNCTimePicker;
    let resolveDialog;

    beforeEach(() => open.mockReturnValue(new Promise(resolve => (resolveDialog = resolve))));

    it('opens at the given time', () => {
      render(<TimePicker {...pickerProps} />);

      expect(getLocalTime(open.mock.lastCall[0].value)).toBe('18:00');
    });

    it('reports the confirmed time and closes', async () => {
      render(<TimePicker {...pickerProps} />);

      await act(async () =>
        resolveDialog({ action: 'timeSetAction', timestamp: CHOSEN_TIMESTAMP }),
      );

      expect(onTimeChange.mock.calls).toEqual([['07:05']]);
      expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('closes without a change when cancelled', async () => {
      render(<TimePicker {...pickerProps} />);

      await act(async () => resolveDialog({ action: 'dismissedAction' }));

      expect(onTimeChange).not.toHaveBeenCalled();
      expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('closes when the dialog cannot open', async () => {
      open.mockRejectedValue(new Error('No current activity'));

      render(<TimePicker {...pickerProps} />);
      await act(async () => {});

      expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('stays open across a render and calls the latest callback', async () => {
      const latestOnClose = jest.fn();
      render(<TimePicker {...pickerProps} />);

      screen.rerender(<TimePicker {...pickerProps} onClose={latestOnClose} />);
      await act(async () => resolveDialog({ action: 'dismissedAction' }));

      expect(open).toHaveBeenCalledTimes(1);
      expect(latestOnClose).toHaveBeenCalledTimes(1);
    });

    it('is dismissed on unmount', () => {
      render(<TimePicker {...pickerProps} />).unmount();

      expect(dismiss).toHaveBeenCalledTimes(1);
    });
  });
} else {
  describe('the time spinner', () => {
    it('follows the theme', () => {
      render(<TimePicker {...pickerProps} isDark />);

      expect(screen.getByLabelText('Reminder time')).toHaveProp('themeVariant', 'dark');
    });

    it('shows a time that a clock change skips today', () => {
      jest.setSystemTime(new Date('2027-03-28T12:00'));

      render(<TimePicker {...pickerProps} time="01:30" />);

      expect(getLocalTime(screen.getByLabelText('Reminder time').props.date)).toBe('01:30');
    });

    it('reports a change and stays open', () => {
      render(<TimePicker {...pickerProps} />);

      fireEvent(screen.getByLabelText('Reminder time'), 'change', {
        nativeEvent: { timestamp: CHOSEN_TIMESTAMP },
      });

      expect(onTimeChange.mock.calls).toEqual([['07:05']]);
      expect(onClose).not.toHaveBeenCalled();
    });
  });
}
