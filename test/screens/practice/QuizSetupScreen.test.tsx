import { screen } from '@testing-library/react-native';
import { content } from '../../support/content';
import { getShownQuestion, playQuestions } from '../../support/playQuestions';
import { pressControl, renderApp } from '../../support/renderApp';

async function openSetup(appContent = content) {
  await renderApp({ appContent });
  await pressControl('Practice', 'tab');
  await pressControl('Energy changes');
}

it('starts a subtopic quiz only once a subtopic is ticked', async () => {
  await openSetup();

  await pressControl('Choose subtopics', 'radio');
  expect(screen.getByRole('button', { name: 'Start quiz' })).toBeDisabled();
  await pressControl('Cells and fuel cells', 'checkbox');
  await pressControl('Start quiz');

  expect(getShownQuestion().specRef).toMatch(/^4\.5\.2\./);
});

it('says when a practical has too few questions, uses them all and sets no best score', async () => {
  const summaries = content
    .listQuestionSummaries()
    .filter(summary => summary.practicalId === 'rp4')
    .slice(0, 2);
  await openSetup({ ...content, listQuestionSummaries: () => summaries });

  await pressControl('Required practical 4', 'radio');
  expect(
    screen.getByText(/only 2 questions, so the quiz will be shorter than 10/),
  ).toBeOnTheScreen();
  await pressControl('Start quiz');
  await playQuestions([true, true]);
  await pressControl('Done');

  expect(screen.getByRole('button', { name: 'Energy changes' })).toHaveTextContent(
    /No best score yet/,
  );
});
