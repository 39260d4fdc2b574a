import { screen } from '@testing-library/react-native';
import { playQuestions } from '../support/playQuestions';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

it('acceptance check 7: four right out of five scores 80%, earns 40 XP and sets mastery to 80%', async () => {
  await renderApp();
  await pressControl('Practice', 'tab');
  await pressControl('Quantitative chemistry');
  await pressControl('5 questions', 'radio');
  await pressControl('Start quiz');

  await playQuestions([true, true, false, true, true]);
  await advanceTime(1000);

  expect(screen.getByLabelText('Score 80%, 4 of 5')).toHaveTextContent(/80%/);
  expect(screen.getByText('+40')).toBeOnTheScreen();
  await pressControl('Done');
  await pressControl('Home', 'tab');
  expect(screen.getByText('40 XP')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Quantitative chemistry' })).toHaveTextContent(
    /80% mastery/,
  );
});
