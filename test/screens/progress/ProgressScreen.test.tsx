import { screen } from '@testing-library/react-native';
import { playAttempt } from '../../../dev/samples/playAttempt';
import { SAMPLE_COACH_SESSIONS } from '../../../dev/samples/sampleCoachSessions';
import { saveCoachSession } from '../../../src/store/savedItemThunks';
import { startQuiz } from '../../../src/store/startThunks';
import { getTab, pressControl, renderApp } from '../../support/renderApp';

const HISTORY_ENTRY = /^Today · 4 of 5 · \+40\sXP$/;

function takeQuiz(store) {
  store.dispatch(startQuiz({ kind: 'topic', topicId: 'energy' }, { topicId: 'energy' }, 5));
  store.dispatch(playAttempt('quiz', [true, true, false, true, true]));
}

async function renderProgress(options) {
  const app = await renderApp(options);
  await pressControl('Progress');
  return app;
}

async function renderHistory(options) {
  await renderProgress(options);
  await pressControl('Quiz history', 'radio');
}

it('leads from an empty history to Practice', async () => {
  await renderHistory();

  await pressControl('Take a quiz');

  expect(getTab('Practice')).toBeSelected();
});

it('describes the chart to screen readers', async () => {
  await renderProgress({ prepare: takeQuiz });

  expect(screen.getByRole('img', { name: /Energy changes: 80% mastery/ })).toBeOnTheScreen();
});

it('sets up a quiz on the weakest topic', async () => {
  await renderProgress({ prepare: takeQuiz });

  await pressControl('Practise');

  expect(screen.getByRole('button', { name: 'Start quiz' })).toBeOnTheScreen();
  expect(screen.getByText('Energy changes')).toBeOnTheScreen();
});

it('opens with a row for each topic below the chart', async () => {
  await renderProgress();

  expect(screen.getByRole('radio', { name: 'Topics' })).toBeChecked();
  expect(screen.getByRole('button', { name: /^Atomic structure/ })).toBeOnTheScreen();
});

it('opens a topic from its row', async () => {
  await renderProgress({ prepare: takeQuiz });

  await pressControl('80% mastery');

  expect(screen.getByRole('button', { name: 'Quiz this topic' })).toBeOnTheScreen();
});

it('opens the answers of a history entry', async () => {
  await renderHistory({ prepare: takeQuiz });

  await pressControl(HISTORY_ENTRY);

  expect(screen.getByText('Answer 1 of 5')).toBeOnTheScreen();
});

it('keeps a history entry when its deletion is cancelled', async () => {
  await renderHistory({ prepare: takeQuiz });

  await pressControl(/^Delete Energy changes/);
  await pressControl('Cancel');

  expect(screen.getByText(HISTORY_ENTRY)).toBeOnTheScreen();
});

it('keeps the XP and mastery of a deleted history entry', async () => {
  await renderHistory({ prepare: takeQuiz });

  await pressControl(/^Delete Energy changes/);
  await pressControl(/^Delete$/);

  expect(screen.getByText('No quizzes yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total XP: 40')).toBeOnTheScreen();
  expect(screen.getByText('Weakest · 80%')).toBeOnTheScreen();
});

it('reopens a saved working in its coach', async () => {
  const [session] = SAMPLE_COACH_SESSIONS;
  await renderProgress({ prepare: store => store.dispatch(saveCoachSession(session)) });
  await pressControl('Saved workings', 'radio');

  await pressControl(session.label);

  expect(screen.getByText('Moles coach')).toBeOnTheScreen();
  expect(screen.getAllByText(/0\.10/)).not.toEqual([]);
});

it('mounts only a few rows of a long history', async () => {
  await renderHistory({ learner: 'attempts3000' });

  await pressControl('Show more');

  expect(screen.getAllByLabelText(/^Delete /).length).toBeLessThan(30);
});

it('reads an older page of the history for Show more', async () => {
  const { memory } = await renderProgress({ learner: 'attempts3000' });
  await pressControl('Quiz history', 'radio');
  const getItem = jest.spyOn(memory, 'getItem');

  await pressControl('Show more');

  expect(getItem.mock.calls).toEqual([['history/28/0']]);
});

it('says when older quizzes cannot be read', async () => {
  const { faults } = await renderProgress({ learner: 'attempts3000' });
  await pressControl('Quiz history', 'radio');
  faults.shouldFailRead = () => true;

  await pressControl('Show more');

  expect(screen.getByText(/couldn’t open your older quizzes/)).toBeOnTheScreen();
});
