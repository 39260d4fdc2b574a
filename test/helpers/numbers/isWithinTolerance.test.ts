import fc from 'fast-check';
import { isWithinTolerance } from '../../../src/helpers/numbers/isWithinTolerance';

describe('isWithinTolerance', () => {
  it.each([
    [1.98, 2, 1, true],
    [2.02, 2, 1, true],
    [2.021, 2, 1, false],
    [0, 2e-23, 1, false],
    [0.3, 0.1 * 3, 0, true],
    [-484, -486, 1, true],
    [486, -486, 1, false],
    [0, 0, 1, true],
    [0.001, 0, 1, false],
    [NaN, 2, 1, false],
  ])('compares %p with %p at %p%% as %p', (actual, expected, tolerancePct, isWithin) => {
    expect(isWithinTolerance(actual, expected, tolerancePct)).toBe(isWithin);
  });

  it('throws for a negative tolerance', () => {
    expect(() => isWithinTolerance(1, 1, -1)).toThrow('tolerancePct must be at least 0, got -1');
  });

  it('includes both boundaries and nothing beyond them, at any magnitude', () => {
    const digits = fc.integer({ min: -9999, max: 9999 }).filter(value => value !== 0);
    fc.assert(
      fc.property(digits, fc.integer({ min: -25, max: 25 }), (mantissa, exponent) => {
        const expected = Number(`${mantissa}e${exponent}`);
        const outcomes = [0.98999, 0.99, 1.01, 1.01001].map(factor =>
          isWithinTolerance(expected * factor, expected, 1),
        );
        expect(outcomes).toEqual([false, true, true, false]);
      }),
    );
  });
});
