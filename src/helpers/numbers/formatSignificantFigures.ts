import { formatDecimalPlaces } from './formatDecimalPlaces';
import { needsStandardForm } from './needsStandardForm';
import { getExponent, roundToSignificantFigures } from './rounding';
import { formatSuperscript } from './scriptDigits';

/** Keeps trailing zeros, so that 2.4 to 3 significant figures is `2.40`. */
export function formatSignificantFigures(value: number, figureCount: number): string {
  const rounded = roundToSignificantFigures(value, figureCount);
  if (rounded === 0) {
    return '0';
  }
  const exponent = getExponent(rounded);
  if (!needsStandardForm(rounded)) {
    return formatDecimalPlaces(rounded, Math.max(0, figureCount - 1 - exponent));
  }
  const mantissa = formatDecimalPlaces(rounded / 10 ** exponent, figureCount - 1);
  return `${mantissa} × 10${formatSuperscript(exponent)}`;
}
