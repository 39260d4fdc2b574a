import { fireEvent, screen } from '@testing-library/react-native';
import { changeSettings } from '../../../../src/store/settingsSlice';
import { advanceTime, pressControl, renderApp, typeText } from '../../../support/renderApp';

async function openMolesCoach(mass, options?) {
  await renderApp(options);
  await pressControl('Moles coach');
  await typeText('Mass, m', mass);
  await typeText('M r or formula', '44');
}

function getCalculateButton() {
  return screen.getByRole('button', { name: 'Calculate' });
}

it('blocks each unlikely value until the learner accepts it', async () => {
  await openMolesCoach('40000');
  expect(getCalculateButton()).toBeDisabled();

  await pressControl('Use this value anyway');
  expect(getCalculateButton()).toBeEnabled();

  await typeText('Mass, m', '400000');
  expect(getCalculateButton()).toBeDisabled();
});

it('holds back the error for a leading zero until typing pauses', async () => {
  await openMolesCoach('4');
  fireEvent(screen.getByLabelText('Mass, m'), 'focus');

  await typeText('Mass, m', '0');
  expect(screen.queryByText('Mass must be more than 0.')).toBeNull();

  await advanceTime(1000);
  expect(screen.getByText('Mass must be more than 0.')).toBeOnTheScreen();
});

it('types the number keys into the focused field', async () => {
  await openMolesCoach('4');
  fireEvent(screen.getByLabelText('Mass, m'), 'focus');

  await pressControl('Times ten to the power');

  expect(screen.getByLabelText('Mass, m')).toHaveDisplayValue('4×10^');
});

it('withdraws the result when an input changes', async () => {
  await openMolesCoach('4.4');
  await pressControl('Calculate');

  await typeText('Mass, m', '8.8');

  expect(screen.queryByText('Amount of substance')).toBeNull();
});

it('shows the result to the decimal places in Settings', async () => {
  await openMolesCoach('10', {
    prepare: store => store.dispatch(changeSettings({ displayDp: 4 })),
  });

  await pressControl('Calculate');

  expect(screen.getByText('0.2273 mol')).toBeOnTheScreen();
});

it('reveals one step per tap in presentation mode', async () => {
  await openMolesCoach('4.4', { learner: 'teacher' });

  await pressControl('Calculate');
  expect(screen.queryByText('Substitute')).toBeNull();

  await pressControl('Show next step');
  expect(screen.queryByText('0.10 mol')).toBeNull();

  await pressControl('Show the answer');
  expect(screen.getByText('0.10 mol')).toBeOnTheScreen();
});

it('restarts the reveal after an input changes in presentation mode', async () => {
  await openMolesCoach('4.4', { learner: 'teacher' });
  await pressControl('Calculate');
  await pressControl('Show next step');
  await pressControl('Show the answer');

  await typeText('Mass, m', '8.8');
  await pressControl('Calculate');

  expect(screen.getByRole('button', { name: 'Show next step' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save working' })).toBeNull();
});

it('ignores the second tap of a double tap on Calculate', async () => {
  await openMolesCoach('4.4');
  fireEvent.press(getCalculateButton());
  await advanceTime(150);

  await pressControl('Save working');

  expect(screen.getByText('0.10 mol')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Label')).toBeNull();
});

describe('a titration', () => {
  async function enterTitration() {
    await renderApp();
    await pressControl('Concentration coach');
    await pressControl('Titration', 'radio');
    await typeText('Balanced equation', 'HCl + NaOH -> NaCl + H2O');
    await pressControl('Mean titre', 'radio');
    await typeText('Concentration', '0.1');
    await typeText('Volume in the flask', '25');
    await typeText('Mean titre', '20');
  }

  it('names the missing choice beside its chips and above Calculate', async () => {
    await enterTitration();
    expect(screen.getAllByText('Choose which concentration you know.')).toHaveLength(2);

    await pressControl(/^H ?Cl$/, 'radio');

    expect(screen.queryByText('Choose which concentration you know.')).toBeNull();
    expect(getCalculateButton()).toBeEnabled();
  });

  it('keeps its values on Back until the learner confirms', async () => {
    await enterTitration();

    await pressControl('Back');
    await pressControl('Keep working');
    expect(screen.getByLabelText('Volume in the flask')).toHaveDisplayValue('25');

    await pressControl('Back');
    await pressControl('Leave');
    expect(screen.queryByLabelText('Volume in the flask')).toBeNull();
  });

  it('leaves without confirmation once it is saved', async () => {
    await enterTitration();
    await pressControl(/^H ?Cl$/, 'radio');
    await pressControl('Calculate');
    await pressControl('Save working');
    await pressControl('Save');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Concentration coach' })).toBeOnTheScreen();
  });
});
