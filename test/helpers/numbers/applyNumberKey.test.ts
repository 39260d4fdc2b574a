import { applyNumberKey } from '../../../src/helpers/numbers/applyNumberKey';

it.each([
  ['92', 'sign', '−92'],
  ['-92', 'sign', '92'],
  ['', 'sign', '−'],
  ['3×10^5', 'sign', '3×10^−5'],
  ['', 'point', '0.'],
  ['−', 'point', '−0.'],
  ['4.4', 'point', '4.4'],
  ['3', 'power', '3×10^'],
  ['', 'power', '1×10^'],
  ['3×10^2', 'power', '3×10^2'],
])('turns "%s" with the %s key into "%s"', (text, key, expectedText) => {
  expect(applyNumberKey(text, key)).toBe(expectedText);
});
