import { screen } from '@testing-library/react-native';
import { answerQuestions } from '../../../dev/samples/playAttempt';
import { deleteAttempt } from '../../../src/store/historySlice';
import { openChallenge } from '../../../src/store/startThunks';
import { completeChallenge, completeStreak } from '../../support/completeChallenges';
import { playQuestions } from '../../support/playQuestions';
import { advanceTime, pressControl, renderApp, returnToForeground } from '../../support/renderApp';

async function renderChallengeTab(options) {
  const app = await renderApp(options);
  await pressControl('Challenge', 'tab');
  return app;
}

const renderDoneAt = time =>
  renderChallengeTab({ time, prepare: store => completeChallenge(store) });

function answerFourQuestions(store) {
  store.dispatch(openChallenge());
  store.dispatch(answerQuestions('challenge', [true, true, true, true]));
}

it('names each calendar date and whether it was done', async () => {
  await renderChallengeTab({
    prepare: (store, { clock }) => completeStreak(store, clock, '2027-01-10', 2),
  });

  expect(screen.getAllByLabelText(/: done$/).map(day => day.props['aria-label'])).toEqual([
    'Saturday 9 January: done',
    'Sunday 10 January: done',
  ]);
  expect(screen.getAllByLabelText(/: not done$/)).toHaveLength(5);
});

it('is still done at 23:30 on a 25-hour day, with 30 minutes on the countdown', async () => {
  const { clock, restartApp } = await renderDoneAt('2027-10-31T00:30');

  clock.setTime('2027-10-31T23:30');
  await restartApp();
  await pressControl('Challenge', 'tab');

  expect(screen.getByRole('timer')).toHaveTextContent('00:30:00');
});

it('ticks every second while the tab is focused, and only then', async () => {
  await renderDoneAt('2027-01-11T21:00');
  await advanceTime(2000);
  const timer = screen.getByRole('timer');
  expect(timer).toHaveTextContent('02:59:58');

  await pressControl('Home', 'tab');
  await advanceTime(60_000);
  expect(timer).toHaveTextContent('02:59:58');

  await pressControl('Challenge', 'tab');
  expect(timer).toHaveTextContent('02:58:57');
});

it('offers the new challenge when the countdown reaches midnight', async () => {
  await renderDoneAt('2027-01-11T23:59:50');

  await advanceTime(10_000);

  expect(screen.getByText('Not started')).toBeOnTheScreen();
  expect(screen.getByText('1 day streak')).toBeOnTheScreen();
});

it('offers the new challenge after a night in the background', async () => {
  const { clock } = await renderDoneAt('2027-01-11T21:00');

  clock.setTime('2027-01-12T07:00');
  await returnToForeground();

  expect(screen.getByText('Not started')).toBeOnTheScreen();
});

it('credits a challenge played across midnight to its own date, and offers the new one', async () => {
  await renderChallengeTab({ time: '2027-01-11T23:58', prepare: answerFourQuestions });
  await pressControl('Continue');

  await advanceTime(4 * 60_000);
  await playQuestions([true]);
  await advanceTime(1000);
  await pressControl('Done');

  expect(screen.getByLabelText('Monday 11 January: done')).toBeOnTheScreen();
  expect(screen.getByText('Not started')).toBeOnTheScreen();
});

it('abandons Monday’s paused challenge on Tuesday’s return to the foreground', async () => {
  const { clock } = await renderChallengeTab({
    time: '2027-01-11T20:00',
    prepare: answerFourQuestions,
  });
  expect(screen.getByText('4 of 5 answered')).toBeOnTheScreen();

  clock.setTime('2027-01-12T08:00');
  await returnToForeground();

  expect(screen.getByText('Not started')).toBeOnTheScreen();
  await pressControl('Home', 'tab');
  await pressControl('Progress');
  await pressControl('Quiz history', 'radio');
  expect(screen.getByText('Yesterday · left early')).toBeOnTheScreen();
});

it('reviews today’s answers even after their history entry is deleted', async () => {
  await renderChallengeTab({
    prepare: store => store.dispatch(deleteAttempt(completeChallenge(store).id)),
  });

  await pressControl('Review today’s answers');

  expect(screen.getByText('Answer 1 of 5')).toBeOnTheScreen();
});

it('offers the due review only once the challenge is done', async () => {
  await renderChallengeTab({ learner: 'regular', prepare: answerFourQuestions });
  expect(screen.queryByText(/questions to review/)).not.toBeOnTheScreen();

  await pressControl('Continue');
  await playQuestions([true]);
  await advanceTime(1000);
  await pressControl('Done');
  await pressControl(/questions to review/);

  expect(screen.getByTestId(/^question-/)).toBeOnTheScreen();
});

it('links to the reminder setting after the challenge is done', async () => {
  await renderDoneAt('2027-01-11T21:00');

  await pressControl(/^Daily reminder/);

  expect(screen.getByRole('switch', { name: /^Daily reminder/ })).not.toBeChecked();
});
