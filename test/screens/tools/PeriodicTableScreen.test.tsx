import { screen } from '@testing-library/react-native';
import { getSpokenText } from '../../../src/helpers/text/getSpokenText';
import { startQuestions } from '../../../src/store/startThunks';
import { content } from '../../support/content';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

async function openFromTools() {
  await renderApp();
  await pressControl('Tools', 'tab');
  await pressControl(/^Periodic table/);
}

it('shows an element’s details, with no neutron count', async () => {
  await openFromTools();

  await pressControl(/^chlorine, Cl/);

  expect(screen.getByText('7 (halogens)')).toBeOnTheScreen();
  expect(screen.getByText('2,8,7')).toBeOnTheScreen();
  expect(screen.queryByText(/neutron/i)).toBeNull();
});

it('calculates Mᵣ with its sum and the percentages by mass', async () => {
  await openFromTools();
  await pressControl(/calculator$/);

  await typeText('Formula', 'CO2');

  expect(screen.getByText('12 + (2 × 16) = 44')).toBeOnTheScreen();
  expect(screen.getByText('27.27%')).toBeOnTheScreen();
});

it('fills the empty calculator from an example formula', async () => {
  await openFromTools();
  await pressControl(/calculator$/);

  await pressControl(getSpokenText('CuSO₄·5H₂O'));

  expect(screen.getByTestId('result-value')).toHaveTextContent('249.5');
});

it('opens from a question without details or a calculator, and keeps the typed answer', async () => {
  const question = content
    .listQuestionSummaries()
    .find(({ id }) => content.getQuestion(id)?.type === 'numeric');
  await renderApp({
    prepare: store => store.dispatch(startQuestions({ kind: 'review' }, [question.id])),
  });
  await typeText('Your answer', '0.2');

  await pressControl('Periodic table');
  expect(screen.getByLabelText(/^chlorine, Cl.* 35\.5$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^chlorine|calculator$/ })).toBeNull();
  await pressControl('Back');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('0.2');
});
