import type { Mistake, NumericAnswerKey } from '../../types/marking';
import { isWithinTolerance } from '../numbers/isWithinTolerance';
import { isMatchingValue } from './isMatchingValue';
import { isRoundedFrom } from './isRoundedFrom';

/** Rounding an intermediate value to 2 significant figures moves a result by up to 5%. */
const EARLY_ROUNDING_PCT = 5;

function diagnosePowerOfTen(key: NumericAnswerKey, value: number): Mistake | undefined {
  const exponent = Math.round(Math.log10(value / key.correct));
  return Number.isFinite(exponent) && isMatchingValue(key, value / 10 ** exponent, key.correct)
    ? { kind: 'powerOfTen', exponent }
    : undefined;
}

function diagnoseRounding(key: NumericAnswerKey, value: number): Mistake | undefined {
  const isExactKey = key.tolerancePct === 0;
  if (isExactKey && Number.isInteger(key.correct)) {
    return undefined;
  }
  if (isRoundedFrom(value, key.correct)) {
    return { kind: 'tooFewFigures' };
  }
  return !isExactKey && isWithinTolerance(value, key.correct, EARLY_ROUNDING_PCT)
    ? { kind: 'earlyRounding' }
    : undefined;
}

/** Finds the general mistake behind an incorrect `value`, which is in the unit of `key`. */
export function diagnoseValue(key: NumericAnswerKey, value: number): Mistake | undefined {
  if (isMatchingValue(key, -value, key.correct)) {
    return { kind: 'sign', isExpectedNegative: key.correct < 0 };
  }
  return diagnosePowerOfTen(key, value) ?? diagnoseRounding(key, value);
}
