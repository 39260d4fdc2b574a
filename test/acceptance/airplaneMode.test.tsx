import { screen } from '@testing-library/react-native';
import { playQuestions } from '../support/playQuestions';
import { pressControl, renderApp, typeText } from '../support/renderApp';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const originalGlobals = Object.fromEntries(NETWORK_GLOBALS.map(name => [name, globalThis[name]]));
let networkCalls;

beforeEach(() => {
  networkCalls = [];
  for (const name of NETWORK_GLOBALS) {
    globalThis[name] = jest.fn(url => {
      networkCalls.push(`${name} ${url}`);
      throw new Error(`${name} was called with url ${url} in airplane mode`);
    });
  }
});

afterEach(() => Object.assign(globalThis, originalGlobals));

it('acceptance check 10: notes can be searched and read in airplane mode', async () => {
  await renderApp();
  await pressControl('Study', 'tab');
  await typeText('Search notes', 'hand warmers');

  await pressControl(/^Hand warmers and cold packs/);

  expect(screen.getByText('Common mistake')).toBeOnTheScreen();
  expect(networkCalls).toEqual([]);
});

it('acceptance check 10: a quiz is marked and saved in airplane mode', async () => {
  const { restartApp } = await renderApp();
  await pressControl('Practice', 'tab');
  await pressControl('Energy changes');
  await pressControl('5 questions', 'radio');
  await pressControl('Start quiz');

  await playQuestions([true, true, false, true, true]);
  await restartApp();

  expect(screen.getByText('40 XP')).toBeOnTheScreen();
  expect(networkCalls).toEqual([]);
});

it.each([
  ['Moles coach', { 'Mass, m': '4.4', 'M r or formula': 'CO2' }, '0.10 mol'],
  ['Concentration coach', { 'Moles, n': '0.05', 'Volume, V': '250' }, /^0.20\smol/],
  ['Gas volume coach', { 'Moles, n': '0.5' }, '12 dm³'],
])('acceptance check 10: the %s calculates in airplane mode', async (coach, fields, expected) => {
  await renderApp();
  await pressControl(coach);
  for (const [label, text] of Object.entries(fields)) {
    await typeText(label, text);
  }

  await pressControl('Calculate');

  expect(screen.getByTestId('result-value')).toHaveTextContent(expected);
  expect(networkCalls).toEqual([]);
});

it('acceptance check 10: the Balancing coach checks an equation in airplane mode', async () => {
  await renderApp();
  await pressControl('Balancing coach');
  await typeText('Type an equation', 'H2 + Cl2 → HCl');
  await pressControl('Start balancing');

  await pressControl(/^Increase H ?C/);

  expect(screen.getByText('Balanced')).toBeOnTheScreen();
  expect(networkCalls).toEqual([]);
});

it('acceptance check 10: the Rates coach responds in airplane mode', async () => {
  await renderApp();
  await pressControl('Rates coach');

  await pressControl(/^Catalyst/, 'switch');

  expect(screen.getByLabelText(/^Rate of reaction ×\s3$/)).toBeOnTheScreen();
  expect(networkCalls).toEqual([]);
});

it('acceptance check 10: the Energy changes coach calculates in airplane mode', async () => {
  await renderApp();
  await pressControl('Energy changes coach');
  await pressControl('Energy levels', 'radio');
  await typeText('Energy of the reactants', '200');
  await typeText('Energy of the products', '50');

  await pressControl('Calculate');

  expect(screen.getByText('Exothermic')).toBeOnTheScreen();
  expect(networkCalls).toEqual([]);
});
