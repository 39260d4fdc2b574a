import { screen } from '@testing-library/react-native';
import { playAttempt } from '../../../dev/samples/playAttempt';
import { version } from '../../../package.json';
import { toggleBookmark } from '../../../src/store/savedItemThunks';
import { changeSettings } from '../../../src/store/settingsSlice';
import { startQuiz } from '../../../src/store/startThunks';
import { completeChallenge } from '../../support/completeChallenges';
import { content } from '../../support/content';
import { playQuestions } from '../../support/playQuestions';
import { advanceTime, pressControl, renderApp } from '../../support/renderApp';

async function renderSettings(options) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

it('updates the example as the decimal places change', async () => {
  await renderSettings();
  expect(screen.getByText(/0\.23\smol/)).toBeOnTheScreen();

  await pressControl('4 places', 'radio');

  expect(screen.getByText(/0\.2273\smol/)).toBeOnTheScreen();
});

it('shows the current course', async () => {
  const courseLevel = { tier: 'foundation', course: 'combined' };
  await renderSettings({ prepare: store => store.dispatch(changeSettings({ courseLevel })) });

  expect(screen.getByRole('button', { name: 'My course' })).toHaveTextContent(
    /Combined.*Foundation/,
  );
});

it('opens My course from its row', async () => {
  await renderSettings();

  await pressControl('My course');

  expect(screen.getByRole('radio', { name: /Foundation/ })).toBeOnTheScreen();
});

it('states the version, the course, the authorship and the privacy in About', async () => {
  await renderSettings();

  await pressControl('About Limewater');

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText(/AQA does not endorse it/)).toBeOnTheScreen();
  expect(screen.getByText(/AI model and have not been reviewed by a teacher/)).toBeOnTheScreen();
  expect(screen.getByText(/stays on this device and nothing leaves it/)).toBeOnTheScreen();
});

it('opens the full text of a licence', async () => {
  await renderSettings();
  await pressControl('About Limewater');

  await pressControl(/^Limewater Sans/);

  expect(screen.getByText(/^Copyright 2020 The Inter Project Authors/)).toBeOnTheScreen();
});

it('keeps the progress when a reset is cancelled', async () => {
  const { restartApp } = await renderSettings({ prepare: store => completeChallenge(store) });

  await pressControl('Reset all progress');
  await pressControl('Cancel');
  await restartApp();

  expect(screen.getByText('95 XP')).toBeOnTheScreen();
});

it('has 10 XP, no bookmarks and no reminder after a reset, 10 XP earned and a restart', async () => {
  const { services, restartApp, launchStore } = await renderSettings({
    prepare(store) {
      store.dispatch(startQuiz({ kind: 'topic', topicId: 'energy' }, { topicId: 'energy' }, 2));
      store.dispatch(playAttempt('quiz', [true, true]));
      store.dispatch(toggleBookmark(content.listNotes()[0].id));
      store.dispatch(changeSettings({ reminderOn: true }));
    },
  });

  await pressControl('Reset all progress');
  await pressControl('Reset everything');
  await pressControl('Practice', 'tab');
  await pressControl('Energy changes');
  await pressControl('5 questions', 'radio');
  await pressControl('Start quiz');
  await playQuestions([true, false, false, false, false]);
  await advanceTime(1000);
  await restartApp();

  expect(screen.getByText('10 XP')).toBeOnTheScreen();
  expect((await launchStore()).getState().bookmarks.items).toEqual([]);
  expect(services.reminders.scheduledDates).toEqual([]);
});
