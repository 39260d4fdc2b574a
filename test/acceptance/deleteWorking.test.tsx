import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../support/renderApp';

async function openSavedWorkings() {
  await pressControl('Progress');
  await pressControl('Saved workings', 'radio');
}

it('acceptance check 11: a saved working that is deleted in Progress stays gone after a restart', async () => {
  const { restartApp } = await renderApp();
  await pressControl('Rates');
  await pressControl('Save working');
  await typeText('Label', 'Marble chips');
  await pressControl(/^Save$/);
  await restartApp();
  await openSavedWorkings();

  await pressControl('Delete Marble chips');
  await pressControl(/^Delete$/);

  expect(screen.queryByText('Marble chips')).not.toBeOnTheScreen();
  await restartApp();
  await openSavedWorkings();
  expect(screen.getByText('No saved workings yet')).toBeOnTheScreen();
});
