import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../support/renderApp';

it('acceptance check 2: 4.4 g with an Mᵣ of 44 is 0.10 mol, by n = m / Mᵣ', async () => {
  await renderApp();
  await pressControl('Moles coach');
  await pressControl('Moles', 'radio');
  await typeText('Mass, m', '4.4');
  await typeText('M r or formula', '44');

  await pressControl('Calculate');

  expect(screen.getByTestId('result-value')).toHaveTextContent('0.10 mol');
  expect(screen.getByLabelText('n = m ÷ M r = 4.4 ÷ 44 = 0.1 mol')).toBeOnTheScreen();
});

it('acceptance check 3: 250 cm³ at 0.2 mol/dm³ holds 0.05 mol', async () => {
  await renderApp();
  await pressControl('Concentration coach');
  await pressControl('Moles', 'radio');
  await typeText('Concentration, c', '0.2');
  await typeText('Volume, V', '250');

  await pressControl('Calculate');

  expect(screen.getByText('Convert the volume to dm³')).toBeOnTheScreen();
  expect(screen.getByTestId('result-value')).toHaveTextContent('0.05 mol');
});

it('acceptance check 4: 0.5 mol of gas fills 12 dm³', async () => {
  await renderApp();
  await pressControl('Gas volume coach');
  await typeText('Moles, n', '0.5');

  await pressControl('Calculate');

  expect(screen.getByTestId('result-value')).toHaveTextContent('12 dm³');
});

it.each([
  ['an Mᵣ of 0', '4.4', '0', 'Mᵣ must be at least 1.'],
  ['a mass of −3', '−3', '44', 'Mass must be more than 0.'],
])(
  'acceptance check 5: %s disables Calculate and shows a message',
  async (_title, mass, formulaMass, message) => {
    await renderApp();
    await pressControl('Moles coach');

    await typeText('Mass, m', mass);
    await typeText('M r or formula', formulaMass);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Calculate' })).toBeDisabled();
  },
);
