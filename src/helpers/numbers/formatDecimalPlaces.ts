import { createDecimal, roundToDecimalPlaces } from './rounding';

/** Shows exactly `decimalPlaces` places, with a true minus sign and never in standard form. */
export function formatDecimalPlaces(value: number, decimalPlaces: number): string {
  return createDecimal(roundToDecimalPlaces(value, decimalPlaces))
    .toFixed(decimalPlaces)
    .replace('-', '−');
}
