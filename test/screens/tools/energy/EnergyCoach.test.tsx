import { fireEvent, screen } from '@testing-library/react-native';
import { openSavedWorking } from '../../../support/openSavedWorking';
import { pressControl, renderApp, typeText } from '../../../support/renderApp';

async function openCoach(options) {
  await renderApp(options);
  await pressControl('Tools', 'tab');
  await pressControl(/^Energy changes coach/);
}

async function chooseReaction(name) {
  await pressControl(/^Choose a reaction/);
  await pressControl(new RegExp(`^${name}`));
}

it('blocks Calculate on an unlikely bond energy until the learner uses it anyway', async () => {
  await openCoach();
  await chooseReaction('Hydrogen and chlorine');

  await typeText(/Energy of each H–H bond/, '1200');

  expect(screen.getByText('This value is unlikely in a school lab – check it')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Calculate' })).toBeDisabled();
  await pressControl('Use this value anyway');
  await pressControl('Calculate');
  expect(screen.getByText('Endothermic')).toBeOnTheScreen();
  expect(screen.getByLabelText('+579 kilojoules per mole')).toBeOnTheScreen();
});

it('applies the number keys to the focused energy level', async () => {
  await openCoach();
  await pressControl('Energy levels', 'radio');
  await typeText('Energy of the reactants', '0');
  fireEvent(screen.getByLabelText('Energy of the products'), 'focus');
  await typeText('Energy of the products', '286');

  await pressControl('Change sign');
  await pressControl('Calculate');

  expect(screen.getByLabelText('−286 kilojoules per mole')).toBeOnTheScreen();
});

it('withholds the answer in presentation mode until the last step', async () => {
  await openCoach({ learner: 'teacher' });
  await chooseReaction('Hydrogen and chlorine');
  await pressControl('Calculate');

  await pressControl('Show next step');
  expect(screen.queryByText(/185/)).toBeNull();
  await pressControl('Show the answer');

  expect(screen.getByText('Exothermic')).toBeOnTheScreen();
});

it('reopens a saved working on its result, with its inputs behind it', async () => {
  await openCoach();
  await chooseReaction('Hydrogen and chlorine');
  await typeText(/Energy of each H–Cl bond/, '431');
  await pressControl('Calculate');
  await pressControl('Save working');
  await typeText('Label', 'Homework');
  await pressControl('Save');
  await pressControl('Back');

  await openSavedWorking('Homework');

  expect(screen.getByLabelText('−183 kilojoules per mole')).toBeOnTheScreen();
  await pressControl('Edit bonds');
  expect(screen.getByLabelText(/Energy of each H–Cl bond/)).toHaveDisplayValue('431');
});

it('confirms Back only once a chosen reaction has been edited', async () => {
  await openCoach();
  await chooseReaction('Hydrogen and chlorine');
  await pressControl('Back');
  await pressControl(/^Energy changes coach/);
  await chooseReaction('Hydrogen and chlorine');
  await typeText(/Energy of each H–Cl bond/, '431');

  await pressControl('Back');

  expect(screen.getByText('Leave this working?')).toBeOnTheScreen();
});
