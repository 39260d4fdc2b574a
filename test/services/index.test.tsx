import { nativeModules } from '../support/installNativeModules';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import notifee from 'react-native-notify-kit';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  jest.requireActual('../../index');
});

it('registers the background notification handler before anything renders', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it('starts the app on the device services and hides the splash screen', async () => {
  const [appName, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();

  render(<Root />);

  expect(appName).toBe('Limewater');
  expect(await screen.findByText('Study')).toBeOnTheScreen();
  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled();
});
