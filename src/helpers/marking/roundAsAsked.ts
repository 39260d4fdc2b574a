import type { NumericAnswerKey } from '../../types/marking';
import {
  removeResidue,
  roundToDecimalPlaces,
  roundToSignificantFigures,
} from '../numbers/rounding';

/** Rounds `value` to the precision that `key` states, if it states one. */
export function roundAsAsked(key: NumericAnswerKey, value: number): number {
  if (key.significantFigures !== undefined) {
    return roundToSignificantFigures(value, key.significantFigures);
  }
  return key.decimalPlaces === undefined
    ? removeResidue(value)
    : roundToDecimalPlaces(value, key.decimalPlaces);
}
