import { screen } from '@testing-library/react-native';
import { content } from '../../support/content';
import { answerQuestion } from '../../support/playQuestions';
import { pressControl, renderApp } from '../../support/renderApp';

/** Starts a quiz whose only question is `questionId`. */
async function openQuestion(questionId) {
  const summaries = [content.getQuestion(questionId)];
  await renderApp({ appContent: { ...content, listQuestionSummaries: () => summaries } });
  await pressControl('Practice', 'tab');
  await pressControl('Quantitative chemistry');
  await pressControl('Start quiz');
}

it('opens the coach with the question’s values, and returns to the same feedback', async () => {
  await openQuestion('mass-concentration:1');
  await answerQuestion(false);

  await pressControl('Open in coach');

  expect(screen.getByDisplayValue('33.2')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('400')).toBeOnTheScreen();
  expect(screen.getByTestId('result-value')).toHaveTextContent(/^83\sg/);

  await pressControl('Back');

  expect(screen.queryByTestId('result-value')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Not quite' })).toBeOnTheScreen();
  expect(screen.getByText(/left the volume in/)).toBeOnTheScreen();
});
