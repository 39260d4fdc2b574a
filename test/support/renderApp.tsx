import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createSampleRows } from '../../dev/samples/createSampleRows';
import { App } from '../../src/App';
import { content } from './content';
import { createDevice, DEFAULT_TIME, waitForStorage } from './createDevice';

/** Advances the fake timers, and settles the promises and renders that follow. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A tab is a button on iOS, where only its `selected` state tells it from other buttons. */
export function getTab(name) {
  return screen
    .getAllByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name })
    .find(control => control.props.accessibilityState.selected !== undefined);
}

/** Presses a control by role and accessible name, then lets the next screen settle. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(role === 'tab' ? getTab(name) : screen.getByRole(role, { name }));
  await advanceTime(300);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export function returnToForeground() {
  return act(async () => {
    for (const [index, [, listener]] of AppState.addEventListener.mock.calls.entries()) {
      if (AppState.addEventListener.mock.results[index].value.remove.mock.calls.length === 0) {
        listener('active');
      }
    }
  });
}

/**
 * Launches the whole app on a fake device. `learner` names a sample learner, and `prepare(store,
 * device)` changes the stored data first. `restartApp` kills the app and launches it again.
 */
export async function renderApp({
  time = DEFAULT_TIME,
  learner = 'new',
  prepare,
  appContent = content,
} = {}) {
  const device = createDevice({
    time,
    rows: await createSampleRows(learner, content, new Date(time)),
  });
  if (prepare) {
    const store = await device.launchStore();
    await prepare(store, device);
    await waitForStorage(store);
  }
  const services = createFakeServices(device.services);

  async function launchApp() {
    render(
      <SafeAreaProvider>
        <App services={services} content={appContent} />
      </SafeAreaProvider>,
    );
    await advanceTime(300);
  }

  async function restartApp() {
    await advanceTime(0);
    screen.unmount();
    await launchApp();
  }

  await launchApp();
  return { ...device, services, restartApp };
}
