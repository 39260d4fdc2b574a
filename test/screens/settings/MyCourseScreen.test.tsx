import { screen } from '@testing-library/react-native';
import { changeSettings } from '../../../src/store/settingsSlice';
import { pressControl, renderApp } from '../../support/renderApp';

it('narrows the course from the card on Home, and keeps it after a restart', async () => {
  const { restartApp } = await renderApp();
  await pressControl('Choose your course');
  expect(screen.getByText('All 124 sections')).toBeOnTheScreen();

  await pressControl('Combined Science', 'radio');
  await pressControl('Foundation', 'radio');

  expect(screen.getByText('80 of 124 sections')).toBeOnTheScreen();
  await restartApp();
  expect(screen.queryByText('Choose your course')).toBeNull();
  await pressControl('Energy changes');
  expect(screen.getByText('0 of 2 sections secure')).toBeOnTheScreen();
});

it('keeps the last three taught topics, and says why', async () => {
  await renderApp({
    prepare: store =>
      store.dispatch(changeSettings({ taughtTopicIds: ['bonding', 'energy', 'rates'] })),
  });
  await pressControl('Choose your course');

  await pressControl('Energy changes', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Energy changes' })).toBeChecked();
  expect(screen.getByText(/Keep at least 3 topics/)).toBeOnTheScreen();
});

it('keeps the card on Home dismissed after a restart', async () => {
  const { restartApp } = await renderApp();

  await pressControl('Dismiss course reminder');
  await restartApp();

  expect(screen.queryByText('Choose your course')).toBeNull();
});
