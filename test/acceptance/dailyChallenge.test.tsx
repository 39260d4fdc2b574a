import { screen } from '@testing-library/react-native';
import { completeStreak } from '../support/completeChallenges';
import { playQuestions } from '../support/playQuestions';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

it('acceptance check 8: the next day’s challenge raises the streak to 2, pays 15 each plus 20 and starts the countdown', async () => {
  await renderApp({ prepare: (store, { clock }) => completeStreak(store, clock, '2027-01-10', 1) });
  await pressControl('Challenge', 'tab');
  expect(screen.getByText('1 day streak')).toBeOnTheScreen();

  await pressControl('Start');
  await playQuestions([true, true, false, true, true]);
  await advanceTime(1000);
  await pressControl('Done');

  expect(screen.getByText('2 day streak')).toBeOnTheScreen();
  expect(screen.getByText('+80 XP')).toBeOnTheScreen();
  expect(screen.getByText('Come back tomorrow')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/^14:18:\d\d$/);
  await pressControl('Home', 'tab');
  expect(screen.getByText(`${95 + 80} XP`)).toBeOnTheScreen();
});

it('acceptance check 9: a skipped day shows a streak of 0 and keeps the longest streak of 3', async () => {
  await renderApp({ prepare: (store, { clock }) => completeStreak(store, clock, '2027-01-09', 3) });

  expect(screen.getByText('0 day streak')).toBeOnTheScreen();
  await pressControl('Progress');
  expect(screen.getByLabelText('Longest streak: 3')).toBeOnTheScreen();
});
