import { fireEvent, screen } from '@testing-library/react-native';
import { openSavedWorking } from '../../../support/openSavedWorking';
import { advanceTime, pressControl, renderApp, typeText } from '../../../support/renderApp';

async function openCoach() {
  await renderApp();
  await pressControl('Tools', 'tab');
  await pressControl(/^Rates coach/);
}

function getSlider(name) {
  return screen.getByRole('adjustable', { name });
}

async function adjustSlider(name, actionName) {
  fireEvent(getSlider(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

it('moves one level for a screen reader, and explains the factor just changed', async () => {
  await openCoach();

  await adjustSlider('Temperature', 'increment');
  await adjustSlider('Concentration', 'decrement');

  expect(getSlider('Temperature')).toHaveAccessibilityValue({ text: /30\s°C/ });
  expect(screen.getByLabelText(/^Collision frequency ×\s0.55$/)).toBeOnTheScreen();
  expect(screen.getByText('Lower concentration')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^8 acid particles/)).toBeOnTheScreen();
});

it('raises the rate with a catalyst but not the collision frequency, until reset', async () => {
  await openCoach();

  await pressControl('Catalyst', 'switch');

  expect(screen.getByLabelText(/^Collision frequency ×\s1$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rate of reaction ×\s3$/)).toBeOnTheScreen();
  await pressControl('Reset to the baseline');
  expect(screen.getByLabelText(/^Rate of reaction ×\s1$/)).toBeOnTheScreen();
});

it('reopens a saved working with its conditions', async () => {
  await openCoach();
  await adjustSlider('Surface area', 'increment');
  await pressControl('Save working');
  await typeText('Label', 'Marble chips');
  await pressControl('Save');
  await pressControl('Back');

  await openSavedWorking('Marble chips');

  expect(getSlider('Surface area')).toHaveAccessibilityValue({ text: 'Granules' });
});

test('the buttons beside a slider step it by one level', async () => {
  await openCoach();
  await pressControl('Increase temperature');
  await pressControl('Increase temperature');
  await pressControl('Decrease temperature');
  expect(getSlider('Temperature')).toHaveAccessibilityValue({ text: /30\s°C/ });
});
