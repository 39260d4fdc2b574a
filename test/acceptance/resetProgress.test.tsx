import { screen } from '@testing-library/react-native';
import { changeSettings } from '../../src/store/settingsSlice';
import { createDevice } from '../support/createDevice';
import { pressControl, renderApp } from '../support/renderApp';

it('acceptance check 12: a confirmed reset returns to the first-install state, with no bookmarks', async () => {
  const { services, launchStore } = await renderApp({
    learner: 'regular',
    prepare: store => store.dispatch(changeSettings({ reminderOn: true, displayDp: 4 })),
  });
  expect((await launchStore()).getState().bookmarks.items).not.toEqual([]);
  await pressControl('Progress');

  await pressControl('Reset all progress');
  await pressControl('Reset everything');

  expect(screen.getByText('0 day streak')).toBeOnTheScreen();
  expect(screen.getByText('0 XP')).toBeOnTheScreen();
  expect(screen.getAllByText('Not started')).toHaveLength(11);
  expect(services.reminders.scheduledDates).toEqual([]);
  const firstInstallStore = await createDevice().launchStore();
  expect((await launchStore()).getState()).toEqual(firstInstallStore.getState());
});
