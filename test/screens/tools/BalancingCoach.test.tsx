import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp, typeText } from '../../support/renderApp';

const FIELD_LABEL = 'Type an equation';

async function openCoach() {
  await renderApp();
  await pressControl('Tools', 'tab');
  await pressControl(/^Balancing/);
}

async function startBalancing(text) {
  await openCoach();
  await typeText(FIELD_LABEL, text);
  await pressControl('Start balancing');
}

it('waits for a pause in typing before it names an error, then corrects it in one tap', async () => {
  await openCoach();
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'focus');

  await typeText(FIELD_LABEL, 'h2 + o2 -> h2o');
  expect(screen.queryByText(/Check the capitals/)).toBeNull();
  await advanceTime(1000);
  expect(screen.getByText(/Check the capitals/)).toBeOnTheScreen();
  await pressControl(/^Use /);

  expect(screen.getByText('Reads as H₂ + O₂ → H₂O')).toBeOnTheScreen();
});

it('inserts keys at the cursor', async () => {
  await openCoach();
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'focus');
  await typeText(FIELD_LABEL, 'SO -> S');
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'selectionChange', {
    nativeEvent: { selection: { start: 2, end: 2 } },
  });

  await pressControl('4');
  await pressControl('Charge 2 minus');

  expect(screen.getByText('Reads as SO₄²⁻ → S')).toBeOnTheScreen();
});

it.each([
  ['4Fe2O3 + 6C -> 8Fe + 6CO2', 'Balanced, but not in lowest terms'],
  ['4C + 3O2 -> 2CO + 2CO2', 'Balanced'],
  ['Mg + H2O -> MgCl2 + H2O', /^Cl is on one side only/],
  ['Mg + O -> MgO', /oxygen is O₂/],
  ['C8H18 + O2 -> CO2 + H2O', '2C₈H₁₈ + 25O₂ → 16CO₂ + 18H₂O'],
])('answers %s at once with %s', async (text, expected) => {
  await startBalancing(text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('keeps the coefficients when the equation is edited', async () => {
  await startBalancing('H2 + O2 -> H2O');
  await pressControl('Increase H 2 O');

  await pressControl(/^Edit equation/);

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('H₂ + O₂ → 2H₂O');
});
