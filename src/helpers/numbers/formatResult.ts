import { formatDecimalPlaces } from './formatDecimalPlaces';
import { formatSignificantFigures } from './formatSignificantFigures';
import { needsStandardForm } from './needsStandardForm';
import { getExponent, removeResidue, roundToDecimalPlaces } from './rounding';

const MIN_FIGURE_COUNT = 2;
const FALLBACK_FIGURE_COUNT = 3;

/**
 * Shows a calculated value to `decimalPlaces`, which apply to the mantissa in standard form.
 * An exact whole number has no places. Where the places would leave an inexact value with fewer
 * than 2 significant figures, it is shown to 3.
 */
export function formatResult(value: number, decimalPlaces: number): string {
  const exact = removeResidue(value);
  const rounded = roundToDecimalPlaces(exact, decimalPlaces);
  if (needsStandardForm(exact) || needsStandardForm(rounded)) {
    const figureCount = decimalPlaces + 1;
    return formatSignificantFigures(
      exact,
      figureCount < MIN_FIGURE_COUNT ? FALLBACK_FIGURE_COUNT : figureCount,
    );
  }
  if (Number.isInteger(exact)) {
    return formatDecimalPlaces(exact, 0);
  }
  const figureCount = rounded === 0 ? 0 : getExponent(rounded) + 1 + decimalPlaces;
  return rounded !== exact && figureCount < MIN_FIGURE_COUNT
    ? formatSignificantFigures(exact, FALLBACK_FIGURE_COUNT)
    : formatDecimalPlaces(exact, decimalPlaces);
}
