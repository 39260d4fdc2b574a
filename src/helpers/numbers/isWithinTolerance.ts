import { createDecimal } from './rounding';

/** The tolerance is a percentage of the absolute `expected` value and includes its boundary. */
export function isWithinTolerance(actual: number, expected: number, tolerancePct: number): boolean {
  if (!(tolerancePct >= 0)) {
    throw new RangeError(`tolerancePct must be at least 0, got ${tolerancePct}`);
  }
  if (!Number.isFinite(actual)) {
    return false;
  }
  const expectedDecimal = createDecimal(expected);
  const difference = createDecimal(actual).minus(expectedDecimal).abs();
  return difference.times(100).lte(expectedDecimal.abs().times(tolerancePct));
}
