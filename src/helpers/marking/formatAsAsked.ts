import type { NumericAnswerKey } from '../../types/marking';
import { formatDecimalPlaces } from '../numbers/formatDecimalPlaces';
import { formatExactNumber } from '../numbers/formatExactNumber';
import { formatSignificantFigures } from '../numbers/formatSignificantFigures';

/** Shows `value`, without a unit, to the precision that `key` states. */
export function formatAsAsked(key: NumericAnswerKey, value: number): string {
  if (key.significantFigures !== undefined) {
    return formatSignificantFigures(value, key.significantFigures);
  }
  return key.decimalPlaces === undefined
    ? formatExactNumber(value)
    : formatDecimalPlaces(value, key.decimalPlaces);
}
