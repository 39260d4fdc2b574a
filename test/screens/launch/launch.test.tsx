import { screen } from '@testing-library/react-native';
import { content } from '../../support/content';
import { renderApp } from '../../support/renderApp';

it('shows Home with a review due without loading any question', async () => {
  const getQuestion = jest.fn(content.getQuestion);

  await renderApp({ learner: 'regular', appContent: { ...content, getQuestion } });

  expect(screen.getByText(/questions to review/)).toBeOnTheScreen();
  expect(getQuestion).not.toHaveBeenCalled();
});
