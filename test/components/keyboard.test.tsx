import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Keyboard, Platform } from 'react-native';
import { pressControl, renderApp } from '../support/renderApp';

const PORTRAIT = { width: 390, height: 844, scale: 2, fontScale: 1 };
const LANDSCAPE = { ...PORTRAIT, width: 844, height: 390 };

function emitKeyboardEvent(name) {
  return act(async () =>
    DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 190, height: 200 } }),
  );
}

async function focusField(label) {
  fireEvent(screen.getByLabelText(label), 'focus');
  await emitKeyboardEvent('keyboardDidShow');
}

async function openMolesCoach(window) {
  Dimensions.set({ window });
  await renderApp();
  await pressControl(/^Moles coach/);
}

test('closing the keyboard blurs the field on Android only', async () => {
  await openMolesCoach(PORTRAIT);
  await focusField('Mass, m');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await emitKeyboardEvent('keyboardDidHide');
  expect(dismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a portrait phone keeps the footer above the keyboard', async () => {
  await openMolesCoach(PORTRAIT);
  await focusField('Mass, m');
  expect(screen.getByRole('button', { name: 'Calculate' })).toBeVisible();
});

test('a landscape phone shows only the number keys until the keyboard closes', async () => {
  await openMolesCoach(LANDSCAPE);
  await focusField('Mass, m');
  expect(screen.getByRole('button', { name: 'Change sign' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Back|Calculate)$/ })).toBeNull();
  await emitKeyboardEvent('keyboardDidHide');
  expect(screen.getAllByRole('button', { name: /^(Back|Calculate)$/ })).toHaveLength(2);
});

test('a field in a sheet does not affect the page behind it', async () => {
  Dimensions.set({ window: LANDSCAPE });
  await renderApp();
  await pressControl(/^Energy changes coach/);
  await pressControl('Add a bond broken');
  await focusField(/^Choose a bond/);
  expect(screen.getByRole('button', { name: 'Calculate' })).toBeVisible();
});
