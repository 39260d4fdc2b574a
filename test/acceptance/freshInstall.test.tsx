import { screen } from '@testing-library/react-native';
import { content } from '../support/content';
import { renderApp } from '../support/renderApp';

it('acceptance check 1: a fresh install shows no streak, no XP and nothing started', async () => {
  await renderApp();

  expect(screen.getByText('0 day streak')).toBeOnTheScreen();
  expect(screen.getByText('0 XP')).toBeOnTheScreen();
  for (const topic of content.topics) {
    expect(screen.getByRole('button', { name: topic.title })).toHaveTextContent(/Not started/);
  }
  // The ten topics and the challenge.
  expect(screen.getAllByText('Not started')).toHaveLength(11);
});
