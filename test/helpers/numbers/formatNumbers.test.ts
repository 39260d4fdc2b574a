import fc from 'fast-check';
import { formatExactNumber } from '../../../src/helpers/numbers/formatExactNumber';
import { formatResult } from '../../../src/helpers/numbers/formatResult';
import { formatSignificantFigures } from '../../../src/helpers/numbers/formatSignificantFigures';
import { isWithinTolerance } from '../../../src/helpers/numbers/isWithinTolerance';
import { parseNumber } from '../../../src/helpers/numbers/parseNumber';
import { roundToSignificantFigures } from '../../../src/helpers/numbers/rounding';
import { unwrapValue } from '../../support/unwrapResult';

const values = fc
  .tuple(fc.integer({ min: -99999999, max: 99999999 }), fc.integer({ min: -30, max: 20 }))
  .map(([digits, exponent]) => Number(`${digits}e${exponent}`));

describe('formatResult', () => {
  it.each([
    [0.1, '0.10'],
    [0.05, '0.05'],
    [12, '12'],
    [0.1 * 24, '2.40'],
    [1.005, '1.01'],
    [-1.005, '−1.01'],
    [11.996, '12.00'],
    [-185, '−185'],
    [0, '0'],
    [-0, '0'],
    [0.1 * 3 * 10, '3'],
    [0.00125, '0.00125'],
    [0.0025, '0.00250'],
    [0.051, '0.0510'],
    [0.0996, '0.10'],
    [-0.004, '−0.00400'],
    [0.0001, '0.000100'],
    [0.000025, '2.50 × 10⁻⁵'],
    [3.01e23, '3.01 × 10²³'],
    [999999, '999999'],
    [1e6, '1.00 × 10⁶'],
    [999999.999, '1.00 × 10⁶'],
    [9.999e9, '1.00 × 10¹⁰'],
  ])('shows %p at 2 places as %s', (value, expected) => {
    expect(formatResult(value, 2)).toBe(expected);
  });

  it.each([
    [0.00125, '0.0013'],
    [1 / 3, '0.3333'],
    [12, '12'],
    [3.01e23, '3.0100 × 10²³'],
  ])('shows %p at 4 places as %s', (value, expected) => {
    expect(formatResult(value, 4)).toBe(expected);
  });

  it('throws for a value that is not finite', () => {
    expect(() => formatResult(NaN, 2)).toThrow('value must be finite, got NaN');
  });

  it('never loses the second significant figure', () => {
    fc.assert(
      fc.property(values, fc.integer({ min: 2, max: 4 }), (value, decimalPlaces) => {
        const shown = unwrapValue(parseNumber(formatResult(value, decimalPlaces)));
        return isWithinTolerance(shown, value, 5.3);
      }),
    );
  });
});

describe('formatSignificantFigures', () => {
  it.each([
    [2.4, 3, '2.40'],
    [0.125, 2, '0.13'],
    [-0.125, 2, '−0.13'],
    [9.996, 3, '10.0'],
    [12345, 3, '12300'],
    [0, 3, '0'],
    [6e23, 3, '6.00 × 10²³'],
    [0.00009999, 3, '0.000100'],
    [0.00004, 1, '4 × 10⁻⁵'],
  ])('shows %p to %i figures as %s', (value, figureCount, expected) => {
    expect(formatSignificantFigures(value, figureCount)).toBe(expected);
  });

  it('shows text that reads back as the rounded value', () => {
    fc.assert(
      fc.property(values, fc.integer({ min: 1, max: 6 }), (value, figureCount) => {
        const shown = unwrapValue(parseNumber(formatSignificantFigures(value, figureCount)));
        expect(shown).toBe(roundToSignificantFigures(value, figureCount));
      }),
    );
  });
});

describe('formatExactNumber', () => {
  it.each([
    [0.1 * 3, '0.3'],
    [24000, '24000'],
    [-4.4, '−4.4'],
    [6.02e23, '6.02 × 10²³'],
  ])('shows %p as %s', (value, expected) => {
    expect(formatExactNumber(value)).toBe(expected);
  });

  it('shows text that reads back as the same value', () => {
    fc.assert(
      fc.property(values, value => {
        expect(unwrapValue(parseNumber(formatExactNumber(value)))).toBe(value);
      }),
    );
  });
});
