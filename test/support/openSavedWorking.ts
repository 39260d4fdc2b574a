import { pressControl } from './renderApp';

/** Starts from any tab. */
export async function openSavedWorking(label) {
  await pressControl('Home', 'tab');
  await pressControl('Progress');
  await pressControl('Saved workings', 'radio');
  await pressControl(new RegExp(`^${label}`));
}
