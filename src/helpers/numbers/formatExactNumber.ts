import { formatSignificantFigures } from './formatSignificantFigures';
import { countSignificantFigures } from './rounding';

/** Shows every digit of a typed or given value, without padding or floating-point residue. */
export function formatExactNumber(value: number): string {
  return formatSignificantFigures(value, countSignificantFigures(value));
}
