import { screen } from '@testing-library/react-native';
import { content } from '../../support/content';
import { pressControl, renderApp } from '../../support/renderApp';
import { playTopicQuiz, startTopicQuiz } from '../../support/storeActions';

it('says which part of the data was corrupt, until the notice is dismissed', async () => {
  const app = await renderApp();
  await app.memory.setItem('bookmarks', '{');
  await app.restartApp();
  expect(screen.getByText(/couldn’t read your bookmarks/)).toBeOnTheScreen();

  await pressControl('OK');

  expect(screen.queryByText(/couldn’t read/)).not.toBeOnTheScreen();
});

it('brings unreadable XP back when the learner tries again', async () => {
  const app = await renderApp({ prepare: store => playTopicQuiz(store, [true, true]) });
  app.faults.shouldFailRead = key => key.startsWith('progress');
  await app.restartApp();
  expect(screen.getByText(/new progress isn’t being saved/)).toBeOnTheScreen();
  app.faults.shouldFailRead = undefined;

  await pressControl('Try again');

  expect(screen.getByText('20 XP')).toBeOnTheScreen();
  expect(screen.queryByText(/isn’t being saved/)).not.toBeOnTheScreen();
});

it('recovers from a render error on Home, with the quiz still on offer', async () => {
  // React logs the error that the boundary catches.
  console.error.mockImplementationOnce(() => {});
  const getQuestion = () => {
    throw new Error('Simulated render failure');
  };
  await renderApp({
    prepare: store => startTopicQuiz(store, 5),
    appContent: { ...content, getQuestion },
  });
  expect(console.error).toHaveBeenCalledTimes(1);
  console.error.mockClear();

  await pressControl('Back to Home');

  expect(screen.getByRole('button', { name: 'Finish your quiz' })).toBeOnTheScreen();
});
