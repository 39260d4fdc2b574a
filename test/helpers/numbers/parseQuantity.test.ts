import { parseQuantity } from '../../../src/helpers/numbers/parseQuantity';
import { unwrapError, unwrapValue } from '../../support/unwrapResult';

it.each([
  ['4.4 g', 'g', 4.4],
  ['4.4G ', 'g', 4.4],
  ['25 cm3', 'cm³', 25],
  ['0,5 mol/dm^3', 'mol/dm³', 0.5],
  ['2.5 × 10⁻³ mol', 'mol', 0.0025],
  ['-92 kj/mol', 'kJ/mol', -92],
  ['80%', '%', 80],
])('reads "%s" in a field whose unit is %s', (text, unit, expected) => {
  expect(unwrapValue(parseQuantity(text, { unit }))).toBe(expected);
});

it.each([
  ['4.4 kg', 'g'],
  ['4.4 g', 'kg'],
  ['2 g/dm3', 'dm³'],
  ['3 g', undefined],
  ['80%', undefined],
])('points to the unit picker for "%s" when the unit is %s', (text, unit) => {
  expect(unwrapError(parseQuantity(text, { unit, hasUnitPicker: true }))).toContain(
    'Choose the unit beside it',
  );
});

it('mentions no picker for a field that has none', () => {
  expect(unwrapError(parseQuantity('3 g', { unit: 'mol' }))).not.toContain('Choose');
});
