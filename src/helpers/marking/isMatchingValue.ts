import type { NumericAnswerKey } from '../../types/marking';
import { isWithinTolerance } from '../numbers/isWithinTolerance';
import { removeResidue } from '../numbers/rounding';
import { isRoundedFrom } from './isRoundedFrom';
import { roundAsAsked } from './roundAsAsked';

const DEFAULT_TOLERANCE_PCT = 1;
/** A calculator and a key may cut off a recurring decimal at different digits. */
const UNROUNDED_TOLERANCE_PCT = 0.001;

/**
 * Whether `value` counts as `target`, both in the unit of `key`: it is within the tolerance, or it
 * is `target` rounded to at least the precision that `key` states.
 */
export function isMatchingValue(key: NumericAnswerKey, value: number, target: number): boolean {
  if (isWithinTolerance(value, target, key.tolerancePct ?? DEFAULT_TOLERANCE_PCT)) {
    return true;
  }
  const roundedTarget = roundAsAsked(key, target);
  if (roundedTarget === removeResidue(target)) {
    return false;
  }
  return (
    removeResidue(value) === roundedTarget ||
    isWithinTolerance(value, target, UNROUNDED_TOLERANCE_PCT) ||
    (isRoundedFrom(value, target) && Math.abs(value - target) < Math.abs(roundedTarget - target))
  );
}
